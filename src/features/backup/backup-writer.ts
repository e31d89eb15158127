import { format } from 'date-fns/format';
import type { Database } from '../../db/database';
import { listSeasonsIncludingDeleted, listTombstones } from '../../db/export-queries';
import { readSetting } from '../../db/settings-repository';
import { BACKUP_FORMAT, BACKUP_VERSION, calculateSamplesChecksum, type Backup } from '../../domain/backup';
import type { GameRecord } from '../../domain/game';
import type { Instant } from '../../domain/instant';
import type { FileClient, OutputFile } from '../../services/file-client';

type Header = Pick<Backup, 'format' | 'version' | 'exportedAt' | 'partNumber'>;

/** Writes one backup file game by game, so that the whole file is never in memory. */
export class BackupWriter {
  readonly file: OutputFile;
  sizeBytes = 0;
  private readonly gameIds = new Set<string>();

  constructor(files: FileClient, exportedAt: Instant, partNumber: number) {
    const suffix = partNumber === 1 ? '' : `-part-${partNumber}`;
    const name = `shift-tracker-backup-${format(exportedAt, 'yyyy-MM-dd')}${suffix}.json`;
    this.file = files.createFile(name, 'application/json');
    const header: Header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, partNumber };
    this.writeText(`${JSON.stringify(header).slice(0, -1)},"games":[`);
  }

  writeGame(game: GameRecord): void {
    const json = JSON.stringify({ ...game, samplesChecksum: calculateSamplesChecksum(game.samples) });
    this.writeText(`${this.gameIds.size === 0 ? '' : ','}\n${json}`);
    this.gameIds.add(game.id);
  }

  /** Writes the seasons after the games, so that one assigned during the export is not missing. */
  end(database: Database, hasNextPart: boolean): void {
    const trailer: Omit<Backup, keyof Header | 'games'> = {
      // A game that was deleted after it was written must not appear twice.
      deletedGames: listTombstones(database).filter(({ id }) => !this.gameIds.has(id)),
      seasons: listSeasonsIncludingDeleted(database),
      profile: readSetting(database, 'profile'),
      preferences: readSetting(database, 'preferences'),
      hasNextPart,
    };
    this.writeText(`\n],${JSON.stringify(trailer).slice(1)}\n`);
  }

  private writeText(text: string): void {
    const bytes = new TextEncoder().encode(text);
    this.file.appendBytes(bytes);
    this.sizeBytes += bytes.length;
  }
}
