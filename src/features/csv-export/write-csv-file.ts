import { format } from 'date-fns/format';
import { unparse } from 'papaparse';
import { runInBatches, type ProgressListener } from '../../data/run-in-batches';
import { hasProAccess } from '../../db/access';
import { listGameVersions } from '../../db/export-queries';
import { findGame, findGameSamples } from '../../db/game-queries';
import { listSeasons } from '../../db/season-repository';
import { readSetting } from '../../db/settings-repository';
import type { Instant } from '../../domain/instant';
import { decodeSamples } from '../../domain/samples';
import type { OutputFile } from '../../services/file-client';
import type { Services } from '../../services/services';
import { getCsvColumns, type CsvCell } from './csv-columns';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses text with a line break or a leading space.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

function formatRow(cells: CsvCell[]): string {
  return `${unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function getFileName(subject: string, now: Instant): string {
  const words = subject.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['season'];
  return `shift-tracker-${words.join('-')}-${format(now, 'yyyy-MM-dd')}.csv`;
}

/** Writes one row for each game of `seasonId`, or of all seasons, oldest first. Resolves to null if there is none. */
export async function writeCsvFile(
  { database, clock, files }: Pick<Services, 'database' | 'clock' | 'files'>,
  seasonId: string | null,
  onProgress: ProgressListener,
): Promise<OutputFile | null> {
  if (!hasProAccess(database)) throw new Error('CSV export requires the pro entitlement');
  const gameIds = listGameVersions(database, seasonId).map(({ id }) => id);
  if (gameIds.length === 0) return null;

  const columns = getCsvColumns(readSetting(database, 'preferences').units.value);
  const season = listSeasons(database).find(({ id }) => id === seasonId);
  const file = files.createFile(
    getFileName(season?.name ?? 'all games', clock.getCurrentInstant()),
    'text/csv',
  );
  const appendText = (text: string): void => file.appendBytes(new TextEncoder().encode(text));

  function formatGameRow(gameId: string): string {
    const game = findGame(database, gameId);
    const encodedSamples = findGameSamples(database, gameId);
    // The game may have been deleted since it was listed.
    if (!game || !encodedSamples) return '';
    const samples = decodeSamples(encodedSamples);
    return formatRow(Object.values(columns).map((getCell) => getCell(game, samples)));
  }

  appendText(BYTE_ORDER_MARK + formatRow(Object.keys(columns)));
  await runInBatches(gameIds, (batch) => appendText(batch.map(formatGameRow).join('')), onProgress);
  return file;
}
