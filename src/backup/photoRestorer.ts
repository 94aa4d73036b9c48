import {listPhotoPaths} from '../database/catalogRepository';
import {CATALOG_IMAGE_DIRECTORY, PHOTO_DIRECTORY} from '../device/fileStore';
import type {PersonalRecords} from '../domain/backup/personalRecords';
import type {BackupArchive} from './backupArchive';
import {RESTORE_DIRECTORY, type BackupServices} from './backupServices';
import {getEntryFingerprint, readFileFingerprint} from './photoFingerprints';
import type {ZipEntry} from './zip/zipDirectory';
import {readZipEntry} from './zip/zipEntry';

/** A recipe or a draft. A draft has the id of its recipe, and may show the same file. */
interface PhotoOwner {
  id: string;
  /** In the archive. */
  photoPath: string | null;
  source?: string;
}

const STAGING_PATH = `${RESTORE_DIRECTORY}/photo`;

const getOwnerKey = ({id, photoPath}: PhotoOwner) => `${photoPath} ${id}`;

export const listPhotoOwners = ({recipes, drafts}: PersonalRecords): PhotoOwner[] =>
  [...recipes, ...drafts.map(({recipeId, photoPath}) => ({id: recipeId, photoPath}))].filter(
    ({photoPath}) => photoPath !== null,
  );

/** `usedPaths` are the files that the phone's records show. */
export const createPhotoRestorer = ({database, files}: BackupServices, archive: BackupArchive, usedPaths: string[]) => {
  const reservedPaths = new Set(usedPaths);
  const photosByOwnerKey = new Map<string, {path: string; entry: ZipEntry}>();
  const createdPaths: string[] = [];

  // Through a staging file, so that a full disk or a killed app leaves no partial photo under its final name.
  const extractPhoto = async (entry: ZipEntry, path: string) => {
    await files.writeBytes(STAGING_PATH, await readZipEntry(archive.reader, entry));
    createdPaths.push(path);
    await files.moveFile(STAGING_PATH, path);
  };

  /** The first name that is free or already has these bytes. */
  const storePhoto = async (entry: ZipEntry, isCatalogImage: boolean): Promise<string> => {
    const directory = isCatalogImage ? CATALOG_IMAGE_DIRECTORY : PHOTO_DIRECTORY;
    const fileName = entry.name.slice(entry.name.lastIndexOf('/') + 1);
    for (let copyNumber = 1; ; copyNumber += 1) {
      const path = `${directory}/${copyNumber === 1 ? '' : `${copyNumber}-`}${fileName}`;
      // Even when its file is gone: writing there would change the photo of a recipe on the phone.
      if (!isCatalogImage && reservedPaths.has(path)) {
        continue;
      }
      const fingerprint = await readFileFingerprint(files, path);
      if (fingerprint === null) {
        await extractPhoto(entry, path);
      }
      if (fingerprint === null || fingerprint === getEntryFingerprint(entry)) {
        reservedPaths.add(path);
        return path;
      }
    }
  };

  const findStoredPath = (owner: PhotoOwner) => photosByOwnerKey.get(getOwnerKey(owner))?.path ?? null;

  return {
    restorePhoto: async (owner: PhotoOwner): Promise<void> => {
      const entry = archive.photoEntries.get(owner.photoPath ?? '');
      if (entry && findStoredPath(owner) === null) {
        photosByOwnerKey.set(getOwnerKey(owner), {entry, path: await storePhoto(entry, owner.source === 'catalog')});
      }
    },

    /** Replaces each `photoPath` in the archive with that of the restored file. */
    linkPhotos: (records: PersonalRecords): PersonalRecords => ({
      ...records,
      recipes: records.recipes.map((recipe) => ({...recipe, photoPath: findStoredPath(recipe)})),
      drafts: records.drafts.map((draft) => ({...draft, photoPath: findStoredPath({...draft, id: draft.recipeId})})),
    }),

    /** A catalog download that ends before the commit deletes the pictures that no recipe shows yet. */
    replaceDeletedPhotos: async (): Promise<void> => {
      for (const {entry, path} of photosByOwnerKey.values()) {
        if ((await files.getByteCount(path)) === null) {
          await extractPhoto(entry, path);
        }
      }
    },

    /** Spares a picture that a catalog download has adopted meanwhile. */
    deleteCreatedPhotos: async (): Promise<void> => {
      const shownPaths = new Set(await listPhotoPaths(database));
      for (const path of createdPaths.filter((createdPath) => !shownPaths.has(createdPath))) {
        await files.deleteFile(path);
      }
    },
  };
};
