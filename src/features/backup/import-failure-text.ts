import { BYTES_PER_MB, MAX_BACKUP_BYTES } from '../../domain/backup';
import { BackupError, type BackupProblem } from './backup-error';

interface FailureText {
  title: string;
  message: string;
}

const CHOOSE_BACKUP = 'Choose a file whose name starts with “shift-tracker-backup”.';
const USE_ANOTHER_COPY = 'Try another copy, or export a new backup on your old phone.';

const PROBLEM_TEXTS: Record<BackupProblem, FailureText> = {
  unreadable: {
    title: 'The file could not be opened',
    message: 'If it is stored online, download it to this phone first. Check that you have free storage.',
  },
  'too-large': {
    title: 'This file is too large',
    message: `A backup is never over ${MAX_BACKUP_BYTES / BYTES_PER_MB} MB. ${CHOOSE_BACKUP}`,
  },
  empty: { title: 'This file is empty', message: `It may not have finished copying. ${USE_ANOTHER_COPY}` },
  image: { title: 'This is a photo, not a backup', message: CHOOSE_BACKUP },
  csv: {
    title: 'This is a CSV file, not a backup',
    message: `A CSV export holds only the totals of your games. ${CHOOSE_BACKUP}`,
  },
  'not-a-backup': { title: 'This is not a Shift Tracker backup', message: CHOOSE_BACKUP },
  'not-utf-8': {
    title: 'The text in this file is unreadable',
    message: 'It is damaged, or an editor saved it in another encoding than UTF-8. Choose the original file.',
  },
  truncated: {
    title: 'This backup is incomplete',
    message: `The end of the file is missing, so it may not have finished copying. ${USE_ANOTHER_COPY}`,
  },
  damaged: {
    title: 'This backup is damaged',
    message: `Part of the file has changed since it was exported. ${USE_ANOTHER_COPY}`,
  },
  'newer-version': {
    title: 'Update the app first',
    message:
      'A newer version of Shift Tracker made this backup. Update it in Google Play, then import again.',
  },
};

const SAVE_FAILURE_TEXT: FailureText = {
  title: 'The backup could not be imported',
  message: 'Check that your phone has free storage, then try again.',
};

export function describeImportFailure(error: unknown): FailureText {
  return error instanceof BackupError ? PROBLEM_TEXTS[error.problem] : SAVE_FAILURE_TEXT;
}
