import {filterUnusedPhotos} from '../database/ownRecipeRepository';
import {PHOTO_DIRECTORY} from '../device/fileStore';
import {deleteBackupFiles, enqueueDataTask, type BackupServices} from './backupServices';

/**
 * Deletes the last backup file, and any photo that a killed app wrote without recording it. Call it only at
 * launch: later, a photo that no row uses may be one that the editor is about to save.
 */
export const deleteOrphanedFiles = ({database, files}: BackupServices): Promise<void> =>
  enqueueDataTask(async () => {
    for (const photoPath of await filterUnusedPhotos(database, await files.listFiles(PHOTO_DIRECTORY))) {
      await files.deleteFile(photoPath);
    }
    await deleteBackupFiles(files);
  });
