import {act} from '@testing-library/react-native';
import {startCatalogHost, type CatalogHost} from '../dev/catalogHost/startCatalogHost';
import type {CatalogFiles} from '../scripts/catalog/catalogFiles';
import {settleApp} from './appActions';

const MAX_POLL_COUNT = 2000;
const POLL_INTERVAL_MS = 5;
const setRealTimeout = setTimeout;

const runningHosts: CatalogHost[] = [];

afterEach(() => Promise.all(runningHosts.splice(0).map((host) => host.stop())));

/** A catalog host that stops after the test. */
export const startTestHost = async (files?: CatalogFiles): Promise<CatalogHost> => {
  const host = await startCatalogHost(files);
  runningHosts.push(host);
  return host;
};

/** Waits in real time for real HTTP. `findBy` queries move the fake clock instead, and could reach a timeout. */
export const waitForNetwork = async (isFinished: () => unknown): Promise<void> => {
  for (let pollCount = 0; !isFinished(); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`The condition was still false after ${MAX_POLL_COUNT} polls: ${String(isFinished)}`);
    }
    await act(async () => {
      await new Promise((resolve) => setRealTimeout(resolve, POLL_INTERVAL_MS));
      await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    });
  }
  await settleApp();
};
