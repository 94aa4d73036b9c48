import {DOWNLOAD_DIRECTORY, downloadManifest, downloadVerifiedFile, readJsonFile} from '../api/catalogClient';
import {importCatalog} from '../database/catalogImport';
import {readCatalogMeta} from '../database/catalogRepository';
import type {Database} from '../database/database';
import type {CatalogImportResult} from '../domain/catalog/catalogMeta';
import {createTaskQueue, type EnqueueTask} from '../domain/concurrency/taskQueue';
import {deleteUnusedImages, listAbsentImages, listMissingImages, saveImages} from './catalogImages';
import {createProgressTracker, type ProgressTracker} from './progressTracker';
import type {CatalogSyncServices} from './syncServices';
import {getSyncFailure, type CatalogSyncProgress, type CatalogSyncResult} from './syncStatus';

type ProgressListener = (progress: CatalogSyncProgress) => void;

// Two runs at once would write the same temporary files, and delete each other's.
const runQueues = new WeakMap<Database, EnqueueTask>();

const enqueueRun = (database: Database, run: () => Promise<CatalogSyncResult>): Promise<CatalogSyncResult> => {
  const enqueueTask = runQueues.get(database) ?? createTaskQueue();
  runQueues.set(database, enqueueTask);
  return enqueueTask(run).catch((error: unknown) => ({status: 'failed', reason: getSyncFailure(error)}));
};

const updateRecipes = async (services: CatalogSyncServices, tracker: ProgressTracker): Promise<CatalogImportResult> => {
  const {database, files} = services;
  const manifest = await downloadManifest(services);
  const meta = await readCatalogMeta(database);
  if (meta && meta.version >= manifest.version) {
    return {status: 'upToDate'};
  }

  const {catalogFile, imagesByRecipeId} = manifest;
  const absentImages = await listAbsentImages(files, [...imagesByRecipeId.values()]);
  tracker.startPhase('recipes', [catalogFile, ...absentImages], absentImages.length);
  const catalogPath = await downloadVerifiedFile(services, catalogFile, {
    onProgress: (receivedByteCount) => tracker.recordBytes(catalogFile, receivedByteCount),
  });
  return importCatalog(database, await readJsonFile(files, catalogPath), manifest);
};

const updateImages = async (
  services: CatalogSyncServices,
  tracker: ProgressTracker,
  importResult: CatalogImportResult,
): Promise<CatalogSyncResult> => {
  const images = await listMissingImages(services);
  // An update reports the `images` phase even with no picture to save: it tells the caller that the recipes changed.
  const failure =
    images.length > 0 || importResult.status === 'updated' ? await saveImages(services, images, tracker) : null;
  await deleteUnusedImages(services);
  return failure ? {status: 'failed', reason: failure} : importResult;
};

/** The first download, and the update check: the manifest, catalog.json if newer, then the missing pictures. */
export const syncCatalog = (services: CatalogSyncServices, onProgress: ProgressListener): Promise<CatalogSyncResult> =>
  enqueueRun(services.database, async () => {
    const tracker = createProgressTracker(onProgress);
    const result = await updateImages(services, tracker, await updateRecipes(services, tracker));
    // After a failure the directory may hold verified files, which the next run reuses.
    if (result.status !== 'failed') {
      await services.files.deleteDirectory(DOWNLOAD_DIRECTORY);
    }
    return result;
  });

/** Downloads only the missing pictures of the stored catalog. With none missing it makes no request or report. */
export const resumeCatalogImages = (
  services: CatalogSyncServices,
  onProgress: ProgressListener,
): Promise<CatalogSyncResult> =>
  enqueueRun(services.database, () => updateImages(services, createProgressTracker(onProgress), {status: 'upToDate'}));
