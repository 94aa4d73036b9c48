import {BACKUP_LIMITS, type BackupLimit} from './backupLimits';

export type BackupRefusalReason =
  | BackupLimit
  | 'foreign'
  | 'truncated'
  | 'damaged'
  | 'unsupportedZip'
  | 'unsafePath'
  | 'newerVersion'
  | 'invalidContent';

export interface BackupRefusal {
  status: 'refused';
  reason: BackupRefusalReason;
  /** The entry or JSON field at fault, for a user who edited the file. */
  location: string | null;
}

/** A fault of the backup, as opposed to a fault of the phone. */
export class BackupError extends Error {
  readonly refusal: BackupRefusal;

  constructor(reason: BackupRefusalReason, message: string, location: string | null = null) {
    super(message);
    this.refusal = {status: 'refused', reason, location};
  }
}

export const assertWithinBackupLimit = (limit: BackupLimit, value: number, location: string | null = null): void => {
  if (value > BACKUP_LIMITS[limit]) {
    throw new BackupError(limit, `${limit}: ${value} is above the limit of ${BACKUP_LIMITS[limit]}`, location);
  }
};

/** Rethrows any error but a `BackupError`. */
export const toBackupRefusal = (error: unknown): BackupRefusal => {
  if (error instanceof BackupError) {
    return error.refusal;
  }
  throw error;
};
