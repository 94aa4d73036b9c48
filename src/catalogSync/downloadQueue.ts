import {getSyncFailure, type CatalogSyncFailure} from './syncStatus';

const PARALLEL_DOWNLOAD_COUNT = 3;
const MAX_ATTEMPT_COUNT = 2;
// A missing file and a lost connection reject alike, so only a series of failures shows that the host is at fault.
export const MAX_CONSECUTIVE_FAILURE_COUNT = 9;

/** `failures` are those since the last success. */
const shouldStopQueue = (failures: CatalogSyncFailure[]): boolean =>
  failures.includes('storageFull') ||
  failures.includes('unexpected') ||
  failures.length >= MAX_CONSECUTIVE_FAILURE_COUNT ||
  failures.filter((failure) => failure === 'timeout').length >= PARALLEL_DOWNLOAD_COUNT;

/**
 * Calls `downloadItem` for each item, in order and a few at a time. A failed item is retried after the others.
 * Returns `null` when every item succeeded, and otherwise the reason why the last one was given up.
 */
export const runDownloadQueue = async <Item>(
  items: Item[],
  downloadItem: (item: Item, signal: AbortSignal) => Promise<void>,
): Promise<CatalogSyncFailure | null> => {
  const queue = items.map((item) => ({item, attemptNumber: 1}));
  const controller = new AbortController();
  let consecutiveFailures: CatalogSyncFailure[] = [];
  let finalFailure: CatalogSyncFailure | null = null;

  const handleFailure = (item: Item, attemptNumber: number, failure: CatalogSyncFailure) => {
    consecutiveFailures.push(failure);
    if (shouldStopQueue(consecutiveFailures)) {
      finalFailure = failure;
      controller.abort();
    } else if (failure === 'timeout' || attemptNumber === MAX_ATTEMPT_COUNT) {
      // A second attempt after a timeout would double the user's wait for Retry.
      finalFailure = failure;
    } else {
      queue.push({item, attemptNumber: attemptNumber + 1});
    }
  };

  const runWorker = async () => {
    for (let task = queue.shift(); task && !controller.signal.aborted; task = queue.shift()) {
      try {
        await downloadItem(task.item, controller.signal);
        consecutiveFailures = [];
      } catch (error) {
        if (!controller.signal.aborted) {
          handleFailure(task.item, task.attemptNumber, getSyncFailure(error));
        }
      }
    }
  };

  await Promise.all(Array.from({length: PARALLEL_DOWNLOAD_COUNT}, runWorker));
  return finalFailure;
};
