import {CatalogError, type CatalogErrorReason} from '../domain/catalog/catalogError';
import type {CatalogImportResult} from '../domain/catalog/catalogMeta';
import {isStorageFullError} from '../domain/errors/errorMessages';

/** Bytes and pictures count only what this run needs. */
export interface CatalogSyncProgress {
  /** `images` means that catalog.json is committed, and the app is usable. */
  phase: 'recipes' | 'images';
  /** Never decreases during a run. */
  receivedByteCount: number;
  totalByteCount: number;
  /** Rises once the recipe's `photoPath` is in the database. */
  savedImageCount: number;
  totalImageCount: number;
}

export type CatalogSyncFailure = CatalogErrorReason | 'storageFull' | 'unexpected';

/** A run that fails in the `images` phase keeps the new recipes and every picture that it saved. */
export type CatalogSyncResult = CatalogImportResult | {status: 'failed'; reason: CatalogSyncFailure};

export const getSyncFailure = (error: unknown): CatalogSyncFailure => {
  if (error instanceof CatalogError) {
    return error.reason;
  }
  return isStorageFullError(error) ? 'storageFull' : 'unexpected';
};
