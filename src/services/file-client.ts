export interface InputStream {
  /** Returns at most `byteCount` bytes, and none at the end of the file. */
  readBytes(byteCount: number): Uint8Array;
  close(): void;
}

export interface PickedFile {
  name: string;
  mimeType: string | null;
  /** Null when the document provider does not report it. */
  sizeBytes: number | null;
  open(): Promise<InputStream>;
}

export interface OutputFile {
  appendBytes(bytes: Uint8Array): void;
  /** Resolves when the share sheet closes. Android does not report whether a target was chosen. */
  share(): Promise<void>;
}

/** The files that enter the app through the document picker and leave it through the share sheet. */
export interface FileClient {
  /** Resolves to null when the picker is cancelled. Nothing is read before `open`. */
  pickFile(): Promise<PickedFile | null>;
  /** Creates an empty temporary file, replacing one with the same `name`. */
  createFile(name: string, mimeType: string): OutputFile;
}
