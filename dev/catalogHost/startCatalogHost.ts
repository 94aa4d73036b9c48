import {EventEmitter, once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {CatalogFiles} from '../../scripts/catalog/catalogFiles';
import {HOST_FAULTS, type HostFault} from './hostFaults';
import {buildSampleFiles} from './sampleCatalog';

const FILE_URL_PATTERN = /^\/catalog\/([^?]+)/;

interface HostRequest {
  /** Under `/catalog/`, such as `images/amiwo.webp`; empty for any other URL. */
  path: string;
  /** With its query. */
  url: string;
  headers: IncomingHttpHeaders;
}

export interface CatalogHost {
  /** The app's `catalogUrl`. */
  url: string;
  requests: HostRequest[];
  /** Replaces every served file. */
  publishFiles(files: CatalogFiles): void;
  /** Applies `fault` to the next `requestCount` requests for `path`; by default, to all of them. */
  setFault(path: string, fault: HostFault, requestCount?: number): void;
  clearFaults(): void;
  clearRequests(): void;
  waitForRequest(path: string): Promise<void>;
  /** Closes open connections and refuses new ones. May be called twice. */
  stop(): Promise<void>;
}

/** A catalog host on a free loopback port. By default it serves two small recipes. */
export const startCatalogHost = async (initialFiles = buildSampleFiles()): Promise<CatalogHost> => {
  let files = initialFiles;
  const faults = new Map<string, {fault: HostFault; remainingCount: number}>();
  const requests: HostRequest[] = [];
  const requestEvents = new EventEmitter();

  const server = createServer(({url = '', headers}, response) => {
    const path = FILE_URL_PATTERN.exec(url)?.[1] ?? '';
    const body = files.get(path);
    const activeFault = faults.get(path);
    if (!body) {
      response.writeHead(404).end();
    } else if (activeFault && activeFault.remainingCount > 0) {
      activeFault.remainingCount -= 1;
      HOST_FAULTS[activeFault.fault](response, body);
    } else {
      response.end(body);
    }
    requests.push({path, url, headers});
    requestEvents.emit('request');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    publishFiles: (newFiles) => {
      files = newFiles;
    },
    setFault: (path, fault, requestCount = Infinity) => {
      faults.set(path, {fault, remainingCount: requestCount});
    },
    clearFaults: () => faults.clear(),
    clearRequests: () => {
      requests.length = 0;
    },
    waitForRequest: async (path) => {
      while (!requests.some((request) => request.path === path)) {
        await once(requestEvents, 'request');
      }
    },
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
};
