import type {FileStore} from '../device/fileStore';
import type {SharingService} from '../device/sharingService';
import {toBackupRefusal, type BackupRefusal} from '../domain/backup/backupError';
import {BACKUP_LIMITS} from '../domain/backup/backupLimits';
import {countRecords, type PersonalDataCounts} from '../domain/backup/personalDataCounts';
import {runWithBackupArchive} from './backupArchive';
import {enqueueDataTask, RESTORE_DIRECTORY} from './backupServices';
import {processWithProgress, type TransferOptions} from './processWithProgress';
import {readVerifiedZipEntry} from './zip/zipEntry';

export interface PickedBackup {
  status: 'picked';
  /** ISO timestamp. */
  createdAt: string;
  counts: PersonalDataCounts;
}

export const PICKED_BACKUP_PATH = `${RESTORE_DIRECTORY}/backup.zip`;

const verifyPickedBackup = (files: FileStore, options: TransferOptions): Promise<PickedBackup> =>
  runWithBackupArchive(files, PICKED_BACKUP_PATH, async ({reader, content, photoEntries}) => {
    await processWithProgress([...photoEntries.values()], options, (entry) => readVerifiedZipEntry(reader, entry));
    return {status: 'picked', createdAt: content.createdAt, counts: countRecords(content)};
  });

/** Lets the user choose a file and verifies all of it. Only a valid backup stays at `PICKED_BACKUP_PATH`. */
export const pickBackup = (
  {files, sharing}: {files: FileStore; sharing: SharingService},
  options: TransferOptions,
): Promise<PickedBackup | BackupRefusal | {status: 'canceled'}> =>
  enqueueDataTask(async () => {
    await files.deleteDirectory(RESTORE_DIRECTORY);
    try {
      switch (await sharing.pickFile(PICKED_BACKUP_PATH, BACKUP_LIMITS.fileTooLarge)) {
        case 'canceled':
          return {status: 'canceled'};
        case 'tooLarge':
          return {status: 'refused', reason: 'fileTooLarge', location: null};
        case 'picked':
          return await verifyPickedBackup(files, options);
      }
    } catch (error) {
      await files.deleteDirectory(RESTORE_DIRECTORY);
      return toBackupRefusal(error);
    }
  });

/** Deletes the app's copy, never the user's file. */
export const discardPickedBackup = (files: FileStore): Promise<void> =>
  enqueueDataTask(() => files.deleteDirectory(RESTORE_DIRECTORY));
