import type {Database} from '../database/database';
import {TEMPORARY_DIRECTORY, type FileStore} from '../device/fileStore';
import {createTaskQueue} from '../domain/concurrency/taskQueue';

export interface BackupServices {
  database: Database;
  files: FileStore;
}

export const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/export`;
export const RESTORE_DIRECTORY = `${TEMPORARY_DIRECTORY}/restore`;

/** A canceled backup or restore cleans up after its screen has closed, which must end before the next task starts. */
export const enqueueDataTask = createTaskQueue();

/** The last backup, and a picked file that a killed app left behind. */
export const deleteBackupFiles = async (files: FileStore): Promise<void> => {
  await files.deleteDirectory(EXPORT_DIRECTORY);
  await files.deleteDirectory(RESTORE_DIRECTORY);
};
