import {BackupError, type BackupErrorKind} from './Backup';
import {MAX_BACKUP_MEGABYTES} from './backupFile';

const ERROR_MESSAGES: Record<BackupErrorKind, string> = {
  foreign: "That file isn't an Aisleway backup. Nothing was changed.",
  corrupt: 'That backup is damaged or incomplete. Nothing was changed.',
  newerVersion:
    'That backup is from a newer Aisleway. Update the app, then restore it.',
  tooLarge: `That file is over the ${MAX_BACKUP_MEGABYTES} MB limit for a backup. Nothing was changed.`,
  historyUnavailable:
    "Some of your trips couldn't be read, so nothing was saved or changed. Try again.",
  writeFailed:
    "Couldn't restore the backup. Your phone may be out of space. Nothing was changed.",
};

export function describeBackupError(
  error: Error,
  defaultMessage: string,
): string {
  return error instanceof BackupError
    ? ERROR_MESSAGES[error.kind]
    : defaultMessage;
}
