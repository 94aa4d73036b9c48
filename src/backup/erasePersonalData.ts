import {deleteUnusedImages} from '../catalogSync/catalogImages';
import type {CatalogSyncServices} from '../catalogSync/syncServices';
import {deletePersonalRows, purgeDeletedRows} from '../database/personalDataRepository';
import {PHOTO_DIRECTORY, TEMPORARY_DIRECTORY} from '../device/fileStore';
import {deleteBackupFiles, enqueueDataTask} from './backupServices';

/** Calls `onRowsDeleted` once the records are gone, even if erasing their files then fails. */
export const erasePersonalData = (services: CatalogSyncServices, onRowsDeleted: () => void): Promise<void> =>
  enqueueDataTask(async () => {
    const {database, files} = services;
    // First, because a full disk leaves no room for the transaction. The catalog's download directory stays:
    // it holds nothing personal, and a download may be writing to it.
    for (const path of await files.listFiles(TEMPORARY_DIRECTORY)) {
      await files.deleteFile(path);
    }
    await deleteBackupFiles(files);

    await deletePersonalRows(database);
    onRowsDeleted();

    await files.deleteDirectory(PHOTO_DIRECTORY);
    await deleteUnusedImages(services);
    await files.clearCache();
    await purgeDeletedRows(database);
  });
