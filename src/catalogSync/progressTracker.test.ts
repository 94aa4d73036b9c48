import {createProgressTracker} from './progressTracker';
import type {CatalogSyncProgress} from './syncStatus';

const FILE = {path: 'images/amiwo.webp', byteCount: 100, sha256: 'a'};

const startTracker = () => {
  const reports: CatalogSyncProgress[] = [];
  const tracker = createProgressTracker((progress) => void reports.push(progress));
  tracker.startPhase('images', [FILE], 1);
  const recordBytesAfter = (delayMs: number, receivedByteCount: number) => {
    jest.advanceTimersByTime(delayMs);
    tracker.recordBytes(FILE, receivedByteCount);
  };
  return {recordBytesAfter, getByteCounts: () => reports.map(({receivedByteCount}) => receivedByteCount)};
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createProgressTracker', () => {
  it('reports bytes at most every 100 ms', () => {
    const {recordBytesAfter, getByteCounts} = startTracker();

    recordBytesAfter(99, 10);
    recordBytesAfter(1, 20);
    recordBytesAfter(99, 30);

    expect(getByteCounts()).toEqual([0, 20]);
  });

  it('neither goes backwards nor counts bytes twice when a file is retried', () => {
    const {recordBytesAfter, getByteCounts} = startTracker();

    recordBytesAfter(100, 60);
    recordBytesAfter(100, 10);
    recordBytesAfter(100, 100);

    expect(getByteCounts()).toEqual([0, 60, 100]);
  });
});
