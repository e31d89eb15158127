export type BackupProblem =
  | 'unreadable'
  | 'too-large'
  | 'empty'
  | 'image'
  | 'csv'
  | 'not-a-backup'
  | 'not-utf-8'
  | 'truncated'
  | 'damaged'
  | 'newer-version';

/** The picked file cannot be imported. */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    /** The path of the invalid value, such as `games[3].title`. */
    readonly path: string | null = null,
  ) {
    super(`Backup rejected: problem ${problem}, path ${path}`);
  }
}
