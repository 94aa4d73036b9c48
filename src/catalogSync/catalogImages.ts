import {downloadVerifiedFile, isFileVerified} from '../api/catalogClient';
import {linkCatalogImage, listCatalogImages, listPhotoPaths} from '../database/catalogRepository';
import {CATALOG_IMAGE_DIRECTORY, type FileStore} from '../device/fileStore';
import type {CatalogImage} from '../domain/catalog/manifest';
import {runDownloadQueue} from './downloadQueue';
import type {ProgressTracker} from './progressTracker';
import type {CatalogSyncServices} from './syncServices';
import type {CatalogSyncFailure} from './syncStatus';

const getPhotoPath = ({fileName}: CatalogImage): string => `${CATALOG_IMAGE_DIRECTORY}/${fileName}`;

/** Recipes may share a picture. */
const removeDuplicates = (images: CatalogImage[]): CatalogImage[] => [
  ...new Map(images.map((image) => [image.fileName, image])).values(),
];

const listStoredPaths = async (files: FileStore) => new Set(await files.listFiles(CATALOG_IMAGE_DIRECTORY));

/** Those of `images` that have no file on the phone. */
export const listAbsentImages = async (files: FileStore, images: CatalogImage[]): Promise<CatalogImage[]> => {
  const storedPaths = await listStoredPaths(files);
  return removeDuplicates(images).filter((image) => !storedPaths.has(getPhotoPath(image)));
};

/** The pictures of the stored catalog that a recipe does not show yet, or whose file is gone, in download order. */
export const listMissingImages = async ({database, files}: CatalogSyncServices): Promise<CatalogImage[]> => {
  const storedPaths = await listStoredPaths(files);
  const images = await listCatalogImages(database);
  return removeDuplicates(
    images.filter((image) => image.photoPath !== getPhotoPath(image) || !storedPaths.has(image.photoPath)),
  );
};

export const saveImages = async (
  services: CatalogSyncServices,
  images: CatalogImage[],
  tracker: ProgressTracker,
): Promise<CatalogSyncFailure | null> => {
  const {database, files} = services;
  tracker.startPhase('images', await listAbsentImages(files, images), images.length);
  return runDownloadQueue(images, async (image, signal) => {
    const photoPath = getPhotoPath(image);
    // An interrupted run may have left this file complete, or, since a move is not atomic, partial.
    if (!(await isFileVerified(files, photoPath, image))) {
      const onProgress = (receivedByteCount: number) => tracker.recordBytes(image, receivedByteCount);
      await files.moveFile(await downloadVerifiedFile(services, image, {signal, onProgress}), photoPath);
    }
    await linkCatalogImage(database, image.fileName, photoPath);
    tracker.recordSavedImage();
  });
};

/** Keeps what a recipe shows, and what one will show once the next run has linked it. */
export const deleteUnusedImages = async ({database, files}: CatalogSyncServices): Promise<void> => {
  const storedPaths = await listStoredPaths(files);
  const images = await listCatalogImages(database);
  const usedPaths = new Set([...(await listPhotoPaths(database)), ...images.map(getPhotoPath)]);
  for (const path of storedPaths) {
    if (!usedPaths.has(path)) {
      await files.deleteFile(path);
    }
  }
};
