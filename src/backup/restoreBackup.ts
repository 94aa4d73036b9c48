import {readPersonalRecords, writePersonalRecords} from '../database/backupRepository';
import type {SqlExecutor} from '../database/sqlConnection';
import type {FileStore} from '../device/fileStore';
import {mergeBackup, type MergeReport} from '../domain/backup/mergeBackup';
import {getBaseId} from '../domain/backup/mergeRecipes';
import type {PersonalRecords} from '../domain/backup/personalRecords';
import {listRecordPhotoPaths} from '../domain/backup/recordPhotos';
import type {Settings} from '../domain/settings/settings';
import {runWithBackupArchive, type BackupArchive} from './backupArchive';
import {enqueueDataTask, RESTORE_DIRECTORY, type BackupServices} from './backupServices';
import {getEntryFingerprint, readFileFingerprint} from './photoFingerprints';
import {createPhotoRestorer, listPhotoOwners} from './photoRestorer';
import {PICKED_BACKUP_PATH} from './pickBackup';
import {processWithProgress, type TransferOptions} from './processWithProgress';

export interface RestoreReport extends MergeReport {
  /** Photos that the JSON names and the file lacks. */
  missingPhotoCount: number;
}

interface RestoreOptions extends TransferOptions {
  /** Called once the records are committed, even if a later step fails. */
  onCommit: (backupSettings: Settings) => void;
}

/** Of the photos that decide whether a recipe or draft of the phone differs from the backup's. */
const readPhoneFingerprints = async (
  files: FileStore,
  phone: PersonalRecords,
  backup: PersonalRecords,
  options: TransferOptions,
) => {
  const baseIds = new Set(listPhotoOwners(backup).map(({id}) => getBaseId(id)));
  const photoPaths = listPhotoOwners(phone)
    .filter(({id, source}) => source !== 'catalog' && baseIds.has(getBaseId(id)))
    .flatMap(({photoPath}) => photoPath ?? []);
  const fingerprints = new Map<string, string>();
  await processWithProgress(photoPaths, options, async (photoPath) => {
    const fingerprint = await readFileFingerprint(files, photoPath);
    if (fingerprint !== null) {
      fingerprints.set(photoPath, fingerprint);
    }
  });
  return fingerprints;
};

const mergeArchive = async (
  services: BackupServices,
  archive: BackupArchive,
  options: RestoreOptions,
): Promise<RestoreReport> => {
  const {database, files} = services;
  const {content, photoEntries, missingPhotoCount} = archive;
  const restoredAt = new Date().toISOString();
  const backup = {
    ...content,
    photoFingerprints: new Map([...photoEntries].map(([path, entry]) => [path, getEntryFingerprint(entry)])),
  };
  const backupRecipeIds = [...content.recipes.map(({id}) => id), ...content.drafts.map(({recipeId}) => recipeId)];
  const readPhoneRecords = (transaction: SqlExecutor) => readPersonalRecords(transaction, backupRecipeIds);

  const phoneRecords = await database.runTransaction(readPhoneRecords);
  const photoFingerprints = await readPhoneFingerprints(files, phoneRecords, content, options);
  const mergeInto = (records: PersonalRecords) => mergeBackup({...records, photoFingerprints}, backup, restoredAt);
  const photos = createPhotoRestorer(services, archive, listRecordPhotoPaths(phoneRecords));

  let report: MergeReport;
  try {
    await processWithProgress(listPhotoOwners(mergeInto(phoneRecords).additions), options, photos.restorePhoto);
    report = await database.runTransaction(async (transaction) => {
      // Merged again, because a catalog may have arrived while the photos were written.
      const merge = mergeInto(await readPhoneRecords(transaction));
      await writePersonalRecords(transaction, photos.linkPhotos(merge.additions));
      return merge.report;
    });
  } catch (error) {
    await photos.deleteCreatedPhotos();
    throw error;
  }
  await photos.replaceDeletedPhotos().finally(() => options.onCommit(content.settings));
  return {...report, missingPhotoCount};
};

/**
 * Merges the file that `pickBackup` verified: photos first, then the records in one transaction. A failure or an abort
 * before the commit changes nothing, and keeps the file for a retry.
 */
export const restoreBackup = (services: BackupServices, options: RestoreOptions): Promise<RestoreReport> =>
  enqueueDataTask(async () => {
    const {files} = services;
    const report = await runWithBackupArchive(files, PICKED_BACKUP_PATH, (archive) =>
      mergeArchive(services, archive, options),
    );
    await files.deleteDirectory(RESTORE_DIRECTORY);
    return report;
  });
