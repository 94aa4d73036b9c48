import type {ServerResponse} from 'node:http';

export const THROTTLE_CHUNK_COUNT = 4;
export const THROTTLE_INTERVAL_MS = 15_000;

const PORTAL_PAGE = '<!doctype html><title>Wi-Fi</title><h1>Sign in to continue</h1>';

const sendFirstHalf = (response: ServerResponse, body: Buffer, onSent?: () => void) => {
  response.writeHead(200, {'Content-Length': body.length});
  response.write(body.subarray(0, Math.floor(body.length / 2)), onSent);
};

const sendInChunks = (response: ServerResponse, body: Buffer, chunkCount: number) => {
  if (chunkCount === 1) {
    response.end(body);
    return;
  }
  const chunkByteCount = Math.ceil(body.length / chunkCount);
  response.write(body.subarray(0, chunkByteCount));
  const sendRemainder = () => sendInChunks(response, body.subarray(chunkByteCount), chunkCount - 1);
  const timeout = setTimeout(sendRemainder, THROTTLE_INTERVAL_MS);
  response.on('close', () => clearTimeout(timeout));
};

/** Each fault answers in place of the file's `body`. */
export const HOST_FAULTS = {
  /** Status 503. */
  refuse: (response) => response.writeHead(503).end(),
  /** Half of the body, then a closed connection. */
  disconnect: (response, body) => sendFirstHalf(response, body, () => response.destroy()),
  /** No answer, on a connection that stays open. */
  stall: () => undefined,
  /** Half of the body, on a connection that stays open. */
  stallMidway: (response, body) => sendFirstHalf(response, body),
  /** The whole body, slowly. */
  throttle: (response, body) => sendInChunks(response, body, THROTTLE_CHUNK_COUNT),
  /** The right length with the wrong bytes. */
  corrupt: (response, body) => response.end(Buffer.from(body).reverse()),
  /** More bytes than the file has, on a connection that stays open. */
  overflow: (response, body) => response.write(Buffer.concat([body, body])),
  /** A captive portal's page, with status 200. */
  captivePortal: (response) => response.writeHead(200, {'Content-Type': 'text/html'}).end(PORTAL_PAGE),
} satisfies Record<string, (response: ServerResponse, body: Buffer) => void>;

export type HostFault = keyof typeof HOST_FAULTS;
