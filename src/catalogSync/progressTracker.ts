import type {ManifestFile} from '../domain/catalog/manifest';
import type {CatalogSyncProgress} from './syncStatus';

const MIN_BYTE_REPORT_INTERVAL_MS = 100;

export interface ProgressTracker {
  /** `downloads` are the files that remain to be downloaded in this run. */
  startPhase(phase: CatalogSyncProgress['phase'], downloads: ManifestFile[], totalImageCount: number): void;
  recordBytes(file: ManifestFile, receivedByteCount: number): void;
  recordSavedImage(): void;
}

export const createProgressTracker = (onProgress: (progress: CatalogSyncProgress) => void): ProgressTracker => {
  const progress: CatalogSyncProgress = {
    phase: 'recipes',
    receivedByteCount: 0,
    totalByteCount: 0,
    savedImageCount: 0,
    totalImageCount: 0,
  };
  let receivedByteCountsByHash = new Map<string, number>();
  let lastReportTime = 0;

  const reportProgress = () => {
    lastReportTime = Date.now();
    onProgress({...progress});
  };

  return {
    startPhase: (phase, downloads, totalImageCount) => {
      receivedByteCountsByHash = new Map(downloads.map(({sha256}) => [sha256, 0]));
      const totalByteCount = downloads.reduce((sum, {byteCount}) => sum + byteCount, progress.receivedByteCount);
      Object.assign(progress, {phase, totalByteCount, totalImageCount});
      reportProgress();
    },
    recordBytes: ({sha256}, receivedByteCount) => {
      // A retry starts again from zero, and counts only once it passes the earlier attempt.
      const previousByteCount = receivedByteCountsByHash.get(sha256);
      if (previousByteCount === undefined || receivedByteCount <= previousByteCount) {
        return;
      }
      receivedByteCountsByHash.set(sha256, receivedByteCount);
      progress.receivedByteCount += receivedByteCount - previousByteCount;
      if (Date.now() - lastReportTime >= MIN_BYTE_REPORT_INTERVAL_MS) {
        reportProgress();
      }
    },
    recordSavedImage: () => {
      progress.savedImageCount += 1;
      reportProgress();
    },
  };
};
