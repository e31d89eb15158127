import { readFileSync } from 'node:fs';
import { captureScreenshots } from '../capture-screenshots';
import { downloadFile, pickFile } from '../files';
import { openApp, pressButton } from '../preview';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const SETTINGS = { scenario: 'pro', path: '/settings' };

function importText(page, text) {
  return pickFile(page, 'Import backup', {
    name: 'backup.json',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

/** Imports the last part of a backup in which two of the scenario's games were deleted. */
function importDeletions(page) {
  const deletedGames = ['season-11', 'season-12'].map((id) => ({ id, deletedAt: '2099-01-01T00:00:00Z' }));
  return importText(page, JSON.stringify({ ...JSON.parse(BACKUP_TEXT), deletedGames, partNumber: 2 }));
}

/** Stops batched work, which yields through setTimeout without a delay, after `batchCount` batches. */
function stallBatches(batchCount) {
  const { setTimeout: setRealTimeout } = window;
  window.setTimeout = (callback, delayMs) =>
    delayMs === undefined && batchCount-- <= 0 ? 0 : setRealTimeout(callback, delayMs);
}

captureScreenshots('backup', {
  reminder: { scenario: 'no-backup', text: 'Time for a backup' },
  progress: {
    ...SETTINGS,
    scenario: '100-games',
    async prepare(page) {
      await page.evaluate(stallBatches, 12);
      await page.getByText('Export backup').click();
    },
    text: 'Creating your backup',
  },
  exported: { ...SETTINGS, prepare: (page) => downloadFile(page, 'Export backup'), text: 'Backup created' },
  imported: {
    ...SETTINGS,
    async prepare(page) {
      const backup = await downloadFile(page, 'Export backup');
      await openApp(page, 'empty');
      await pickFile(page, 'Restore from a backup', backup);
    },
    text: 'Backup imported',
  },
  'deleted-games': { ...SETTINGS, prepare: importDeletions, text: 'Delete here too' },
  'imported-long-text': {
    ...SETTINGS,
    scenario: 'free',
    async prepare(page) {
      await importDeletions(page);
      await pressButton(page, 'Delete here too');
    },
    text: 'Backup imported',
  },
  truncated: {
    ...SETTINGS,
    prepare: (page) => importText(page, BACKUP_TEXT.slice(0, 3000)),
    text: 'incomplete',
  },
  damaged: {
    ...SETTINGS,
    prepare: (page) => importText(page, BACKUP_TEXT.replace('"speed":"', '"speed":"#')),
    text: 'damaged',
  },
});

captureScreenshots('csv', {
  seasons: { ...SETTINGS, prepare: (page) => page.getByText('Export CSV').click(), text: 'All games' },
});
