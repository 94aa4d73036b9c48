import {get} from 'node:http';
import type {DownloadOptions} from '../../src/device/fileStore';

const LOOPBACK_URL_PATTERN = /^http:\/\/(?:127\.0\.0\.1|localhost|\[::1\])(?::\d+)?\//;

interface LoopbackDownloadOptions extends Omit<DownloadOptions, 'onProgress'> {
  /** Called once the host answers with a 2xx status. An exception fails the download, as in `onChunk`. */
  onStart: () => void;
  onChunk: (chunk: Uint8Array) => void;
}

/**
 * Uses node:http, because the jest-expo presets replace `fetch`, and no timer, so that it runs under fake timers.
 * Any `url` outside the loopback interface fails as it does in airplane mode, without a connection attempt.
 */
export const downloadFromLoopback = (url: string, {headers, signal, onStart, onChunk}: LoopbackDownloadOptions) =>
  new Promise<void>((resolve, reject) => {
    const abortError = Object.assign(new Error('The operation was aborted.'), {name: 'AbortError'});
    if (signal.aborted) throw abortError;
    if (!LOOPBACK_URL_PATTERN.test(url)) throw new Error(`Unable to resolve the host of ${url}`);

    const request = get(url, {headers, agent: false});
    const failDownload = (error: Error) => {
      request.destroy();
      reject(error);
    };
    const runCallback = (callback: () => void) => {
      try {
        if (!signal.aborted) callback();
      } catch (error) {
        failDownload(error as Error);
      }
    };
    const abortDownload = () => failDownload(abortError);

    signal.addEventListener('abort', abortDownload);
    request.on('close', () => signal.removeEventListener('abort', abortDownload));
    request.on('error', failDownload);
    request.on('response', (response) => {
      const {statusCode = 0} = response;
      response.on('error', failDownload);
      if (statusCode < 200 || statusCode > 299) return failDownload(new Error(`response has status: ${statusCode}`));
      runCallback(onStart);
      response.on('data', (chunk: Uint8Array) => runCallback(() => onChunk(chunk)));
      response.on('end', resolve);
    });
  });
