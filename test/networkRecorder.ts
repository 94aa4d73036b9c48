import {downloadFromLoopback} from './fakes/downloadFromLoopback';

interface NetworkCall {
  api: string;
  parameters: unknown[];
}

/** Every use of a JavaScript network API since this module loaded. Import it before the app, to cover module scope. */
export const networkCalls: NetworkCall[] = [];

let reachableUrl: string | null = null;

/** Lets the global `fetch` reach the loopback server at `url`. Any other call fails without a connection attempt. */
export const allowFetchTo = (url: string) => {
  reachableUrl = url;
};

const createBlockedApi = (api: string) =>
  jest.fn((...parameters: unknown[]) => {
    networkCalls.push({api, parameters});
    throw new TypeError(`${api} is blocked, called with ${JSON.stringify(parameters)}`);
  });

const recordFetch = async (url: string, options?: RequestInit) => {
  // The signal is not sent, and Jest cannot print one in a diff.
  networkCalls.push({api: 'fetch', parameters: [url, {...options, signal: undefined}]});
  if (reachableUrl === null || !url.startsWith(`${reachableUrl}/`)) {
    throw new TypeError(`fetch is blocked for ${url}`);
  }
  const chunks: Uint8Array[] = [];
  await downloadFromLoopback(url, {
    signal: new AbortController().signal,
    onStart: () => undefined,
    onChunk: (chunk) => chunks.push(chunk),
  });
  return {ok: true, json: () => Promise.resolve(JSON.parse(Buffer.concat(chunks).toString()))};
};

jest.doMock('expo/fetch', () => ({fetch: createBlockedApi('expo/fetch')}));

Object.assign(globalThis, {
  fetch: recordFetch,
  XMLHttpRequest: createBlockedApi('XMLHttpRequest'),
  WebSocket: createBlockedApi('WebSocket'),
});
