import type {ScreenWakeLock} from '../../src/device/screenWakeLock';

export const createBrowserScreenWakeLock = (): ScreenWakeLock => {
  let sentinelPromise: Promise<WakeLockSentinel | null> | null = null;
  return {
    acquire: async () => {
      // A hidden or headless page is refused the lock.
      sentinelPromise ??= navigator.wakeLock.request('screen').catch(() => null);
      await sentinelPromise;
    },
    release: async () => {
      const releasedPromise = sentinelPromise;
      sentinelPromise = null;
      await (await releasedPromise)?.release();
    },
  };
};
