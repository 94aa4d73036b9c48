import {format} from 'date-fns/format';
import {strToU8} from 'fflate';
import {readPersonalRecords} from '../database/backupRepository';
import type {FileStore} from '../device/fileStore';
import {CONTENT_ENTRY_NAME, serializeBackupContent} from '../domain/backup/backupContent';
import {assertWithinBackupLimit, toBackupRefusal, type BackupRefusal} from '../domain/backup/backupError';
import {listRecordPhotoPaths, omitMissingPhotos} from '../domain/backup/recordPhotos';
import type {Settings} from '../domain/settings/settings';
import {deleteBackupFiles, enqueueDataTask, EXPORT_DIRECTORY, type BackupServices} from './backupServices';
import {processWithProgress, type TransferOptions} from './processWithProgress';
import {createZipWriter} from './zip/zipWriter';

export interface ExportedBackup {
  status: 'exported';
  /** Stays until `deleteBackupFiles`: Android's share sheet returns before the recipient has read it. */
  path: string;
  fileName: string;
  byteCount: number;
  /** Own photos whose file is gone. */
  missingPhotoCount: number;
}

// An upper bound for the two headers of an entry, each of which holds its name.
const ENTRY_OVERHEAD_BYTE_COUNT = 512;

/** By path, for the files that exist. */
const measurePhotos = async (files: FileStore, photoPaths: string[]): Promise<Map<string, number>> => {
  const byteCounts = new Map<string, number>();
  for (const photoPath of photoPaths) {
    const byteCount = await files.getByteCount(photoPath);
    if (byteCount !== null) {
      assertWithinBackupLimit('photoTooLarge', byteCount, photoPath);
      byteCounts.set(photoPath, byteCount);
    }
  }
  return byteCounts;
};

const writeBackup = async (
  {database, files}: BackupServices,
  settings: Settings,
  options: TransferOptions,
): Promise<ExportedBackup> => {
  const createdAt = new Date();
  const records = await database.runTransaction((transaction) => readPersonalRecords(transaction));
  const photoByteCounts = await measurePhotos(files, listRecordPhotoPaths(records));
  const isAvailable = (photoPath: string) => photoByteCounts.has(photoPath);
  const contentBytes = strToU8(serializeBackupContent(omitMissingPhotos(records, isAvailable), settings, createdAt));
  assertWithinBackupLimit('jsonTooLarge', contentBytes.length);
  assertWithinBackupLimit(
    'fileTooLarge',
    [contentBytes.length, ...photoByteCounts.values()].reduce(
      (sum, count) => sum + count + ENTRY_OVERHEAD_BYTE_COUNT,
      0,
    ),
  );

  const fileName = `wadunu-${format(createdAt, 'yyyy-MM-dd-HHmmss')}.zip`;
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const writer = await files.openWriter(path);
  try {
    const zip = createZipWriter(writer);
    await zip.addDeflatedEntry(CONTENT_ENTRY_NAME, contentBytes);
    await processWithProgress([...photoByteCounts.keys()], options, async (photoPath) =>
      zip.addStoredEntry(photoPath, await files.readBytes(photoPath)),
    );
    await zip.writeDirectory();
  } finally {
    await writer.close();
  }

  const ownRecipes = records.recipes.filter(({source}) => source !== 'catalog');
  const ownPhotoPaths = listRecordPhotoPaths({recipes: ownRecipes, drafts: records.drafts});
  return {
    status: 'exported',
    path,
    fileName,
    byteCount: (await files.getByteCount(path)) ?? 0,
    missingPhotoCount: ownPhotoPaths.filter((photoPath) => !isAvailable(photoPath)).length,
  };
};

/** Replaces the previous backup file. A failed or aborted export leaves no partial file. */
export const exportBackup = (
  services: BackupServices,
  settings: Settings,
  options: TransferOptions,
): Promise<ExportedBackup | BackupRefusal> =>
  enqueueDataTask(async () => {
    await deleteBackupFiles(services.files);
    try {
      return await writeBackup(services, settings, options);
    } catch (error) {
      await deleteBackupFiles(services.files);
      return toBackupRefusal(error);
    }
  });
