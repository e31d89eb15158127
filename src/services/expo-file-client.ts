import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileClient, InputStream } from './file-client';

/** A share target such as Drive may read its file long after the share sheet has closed. */
const SHARED_FILE_RETENTION_MS = 24 * 60 * 60 * 1000;

function createSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  for (const entry of directory.list()) {
    const isExpired =
      entry instanceof File && (entry.lastModified ?? 0) < Date.now() - SHARED_FILE_RETENTION_MS;
    if (isExpired) entry.delete();
  }
  const file = new File(directory, name);
  file.create({ overwrite: true });
  return file;
}

async function openDocument(uri: string): Promise<InputStream> {
  // A FileHandle needs a seekable file, and a cloud provider may supply a pipe.
  const copy = new File(Paths.cache, 'picked-document');
  await new File(uri).copy(copy, { overwrite: true });
  const handle = copy.open(FileMode.ReadOnly);
  return {
    readBytes: (byteCount) => handle.readBytes(byteCount),
    close() {
      handle.close();
      copy.delete();
    },
  };
}

export const expoFileClient: FileClient = {
  async pickFile() {
    // No type filter, because providers disagree on the MIME type of JSON. The picker's own copy
    // would read a file of any size, on the main thread.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      name: asset.name,
      mimeType: asset.mimeType ?? null,
      sizeBytes: asset.size ?? null,
      open: () => openDocument(asset.uri),
    };
  },

  createFile(name, mimeType) {
    const file = createSharedFile(name);
    return {
      appendBytes: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },
};

/** Shares a copy of the file at `uri`, so that the share target has no access to the original. */
export async function shareFileCopy(uri: string): Promise<void> {
  const original = new File(uri);
  const copy = createSharedFile(original.name);
  await original.copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: 'application/octet-stream' });
}
