import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoFileClient, shareFileCopy } from './expo-file-client';

// jest-expo supplies expo-file-system's in-memory implementation; the two system dialogs have none.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeDocument(name, text) {
  const file = new File(Paths.document, name);
  file.write(text);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

async function shareChunks(name, chunks) {
  const file = expoFileClient.createFile(name, 'text/csv');
  chunks.forEach((chunk) => file.appendBytes(new TextEncoder().encode(chunk)));
  await file.share();
}

test('shares the appended chunks in order', async () => {
  await shareChunks('wölfe.csv', ['a', 'b']);

  expect(await getSharedFile().text()).toBe('ab');
});

test('replaces an earlier file with the same name', async () => {
  await shareChunks('games.csv', ['old']);

  await shareChunks('games.csv', ['new']);

  expect(await getSharedFile().text()).toBe('new');
});

test('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFileClient.pickFile()).toBeNull();
});

test('reads a picked file in chunks and leaves the original', async () => {
  const original = writeDocument('backup.json', 'abc');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: original.uri }],
  });

  const stream = await (await expoFileClient.pickFile()).open();
  const chunkLengths = [2, 2, 2].map((byteCount) => stream.readBytes(byteCount).length);
  stream.close();

  expect(chunkLengths).toEqual([2, 1, 0]);
  expect(original.exists).toBe(true);
});

test('shares a copy of a file, not the original', async () => {
  const original = writeDocument('shift-tracker.db', 'SQLite');

  await shareFileCopy(original.uri);

  expect(getSharedFile().uri).not.toBe(original.uri);
  expect(await getSharedFile().text()).toBe('SQLite');
});
