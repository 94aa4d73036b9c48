export interface CatalogMeta {
  version: number;
  /** ISO timestamp. */
  downloadedAt: string;
  /** The number of recipes that have a picture in this version, downloaded or not. */
  imageCount: number;
}

export type CatalogImportResult =
  | {status: 'upToDate'}
  | {status: 'updated'; version: number; addedCount: number; changedCount: number; removedCount: number};
