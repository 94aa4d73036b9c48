export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

const YIELD_INTERVAL_MS = 50;

// React Native's AbortSignal has no throwIfAborted.
const assertNotAborted = (signal: AbortSignal) => {
  if (signal.aborted) {
    throw new Error('signal was aborted');
  }
};

/** Handles `items` one at a time. Rejects as soon as `signal` is aborted between two of them, or after the last. */
export const processWithProgress = async <Item>(
  items: Item[],
  {signal, onProgress}: TransferOptions,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> => {
  let lastYieldTime = Date.now();
  for (const [index, item] of items.entries()) {
    assertNotAborted(signal);
    await processItem(item);
    onProgress({completedCount: index + 1, totalCount: items.length});
    // File handles are synchronous on a phone, so without a timeout no frame or touch is handled until the end.
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
  }
  assertNotAborted(signal);
};
