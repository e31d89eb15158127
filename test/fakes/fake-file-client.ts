import type { FileClient, InputStream, OutputFile, PickedFile } from '../../src/services/file-client';

export interface MemoryFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export function openMemoryStream(bytes: Uint8Array): InputStream {
  let offset = 0;
  return {
    readBytes(byteCount) {
      const chunk = bytes.subarray(offset, offset + byteCount);
      offset += chunk.length;
      return chunk;
    },
    close: () => undefined,
  };
}

export function createPickedFile({ name, mimeType, bytes }: MemoryFile): PickedFile {
  return { name, mimeType, sizeBytes: bytes.length, open: async () => openMemoryStream(bytes) };
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export class FakeFileClient implements FileClient {
  /** What the player picks. Null cancels the picker. */
  fileToPick: PickedFile | null = null;
  isStorageFull = false;
  /** Every file that reached the share sheet, oldest first. */
  readonly sharedFiles: MemoryFile[] = [];

  async pickFile(): Promise<PickedFile | null> {
    return this.fileToPick;
  }

  createFile(name: string, mimeType: string): OutputFile {
    const chunks: Uint8Array[] = [];
    return {
      appendBytes: (bytes) => {
        if (this.isStorageFull) throw new Error(`ENOSPC: cannot append ${bytes.length} bytes to ${name}`);
        chunks.push(bytes);
      },
      share: async () => this.shareFile({ name, mimeType, bytes: concatenateBytes(chunks) }),
    };
  }

  protected shareFile(file: MemoryFile): void {
    this.sharedFiles.push(file);
  }
}
