import { UserFacingError } from '../../core/model/userFacingError';

/** A refused backup. `title` names the outcome and `userMessage` the cause. */
export class BackupError extends UserFacingError {
  readonly title: string;

  constructor(message: string, title: string, userMessage: string) {
    super(message, userMessage);
    this.name = 'BackupError';
    this.title = title;
  }
}

export function createInvalidBackupError(message: string, userMessage: string): BackupError {
  return new BackupError(message, 'File is not a valid project backup', userMessage);
}

export function createDamagedArchiveError(message: string): BackupError {
  return createInvalidBackupError(
    message,
    'The file is damaged or incomplete. Export the project again and send the new file.',
  );
}

export function createLimitError(message: string, userMessage: string): BackupError {
  return new BackupError(message, 'This backup is too large', userMessage);
}
