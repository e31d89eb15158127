import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../src/services/file-client';
import { FakeFileClient, openMemoryStream, type MemoryFile } from '../test/fakes/fake-file-client';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Stands in for the document picker with the browser's file dialog, and for the share sheet with a download. */
export class BrowserFileClient extends FakeFileClient {
  override async pickFile(): Promise<PickedFile | null> {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
      open: async () => openMemoryStream(new Uint8Array(await file.arrayBuffer())),
    };
  }

  protected override shareFile({ name, mimeType, bytes }: MemoryFile): void {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIMEOUT_MS);
  }
}
