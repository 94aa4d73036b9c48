import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {PREVIEW_DIRECTORY} from './exportPreview';

// The types that a browser does not detect from the content.
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

interface PreviewServer {
  url: string;
  close: () => void;
}

/** Serves the output of `exportPreview` on a free loopback port, unless PREVIEW_URL names a running preview. */
export const servePreview = async (): Promise<PreviewServer> => {
  if (process.env.PREVIEW_URL) return {url: process.env.PREVIEW_URL, close: () => undefined};
  if (!existsSync(PREVIEW_DIRECTORY)) throw new Error(`${PREVIEW_DIRECTORY} is missing: call exportPreview first`);

  const server = createServer((request, response) => {
    // URL parsing resolves dot segments, so `pathname` stays inside the directory.
    const {pathname} = new URL(request.url ?? '/', 'http://127.0.0.1');
    const filePath = path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (body) => response.writeHead(200, {'Content-Type': contentType}).end(body),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
};
