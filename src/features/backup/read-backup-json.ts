import { yieldToEventLoop, type ProgressListener } from '../../data/run-in-batches';
import { BACKUP_FORMAT, MAX_BACKUP_BYTES } from '../../domain/backup';
import type { InputStream, PickedFile } from '../../services/file-client';
import { BackupError, type BackupProblem } from './backup-error';
import { ChunkedJsonParser } from './chunked-json-parser';

const CHUNK_BYTES = 256 * 1024;

/** Returns the result of `action`, and turns any error into a BackupError. */
function runOrReject<Result>(action: () => Result, problem: BackupProblem): Result {
  try {
    return action();
  } catch {
    throw new BackupError(problem);
  }
}

/** Rejects a file whose first bytes do not open a JSON object, with the most specific problem known. */
function checkFirstChunk({ name, mimeType }: PickedFile, bytes: Uint8Array): void {
  const text = new TextDecoder().decode(bytes).trimStart();
  if (text.startsWith('{')) return;
  if (text === '') throw new BackupError('empty');
  if (mimeType?.startsWith('image/')) throw new BackupError('image');
  if (name.toLowerCase().endsWith('.csv')) throw new BackupError('csv');
  // In UTF-16, a NUL byte accompanies each ASCII character.
  throw new BackupError(text.includes([...BACKUP_FORMAT].join('\0')) ? 'not-utf-8' : 'not-a-backup');
}

async function parseStream(
  file: PickedFile,
  stream: InputStream,
  onProgress: ProgressListener,
): Promise<unknown> {
  const readChunk = (): Uint8Array => runOrReject(() => stream.readBytes(CHUNK_BYTES), 'unreadable');
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new ChunkedJsonParser();
  let bytes = readChunk();
  checkFirstChunk(file, bytes);
  for (let byteCount = bytes.length; bytes.length > 0; byteCount += bytes.length) {
    if (byteCount > MAX_BACKUP_BYTES) throw new BackupError('too-large');
    const text = runOrReject(() => decoder.decode(bytes, { stream: true }), 'not-utf-8');
    runOrReject(() => parser.write(text), 'damaged');
    await yieldToEventLoop();
    onProgress(Math.min(1, byteCount / (file.sizeBytes ?? MAX_BACKUP_BYTES)));
    bytes = readChunk();
  }
  return runOrReject(() => parser.end(), parser.isIncomplete ? 'truncated' : 'damaged');
}

/** Reads `file` as JSON in chunks. Rejects with a BackupError that names the problem. */
export async function readBackupJson(file: PickedFile, onProgress: ProgressListener): Promise<unknown> {
  if ((file.sizeBytes ?? 0) > MAX_BACKUP_BYTES) throw new BackupError('too-large');
  const stream = await file.open().catch(() => {
    throw new BackupError('unreadable');
  });
  try {
    return await parseStream(file, stream, onProgress);
  } finally {
    stream.close();
  }
}
