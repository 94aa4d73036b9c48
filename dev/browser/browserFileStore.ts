import type {DownloadOptions, FileStore} from '../../src/device/fileStore';
import {runAsync} from '../../src/domain/concurrency/runAsync';
import {formatHexadecimal} from '../../src/domain/text/formatHexadecimal';
import type {BlobStore} from './blobStore';

const createBlob = (bytes: Uint8Array) => new Blob([new Uint8Array(bytes)]);

const readBlobBytes = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

const downloadBlob = async (url: string, {headers, signal, onProgress}: DownloadOptions): Promise<Blob> => {
  const response = await fetch(url, {headers, signal, cache: 'no-store', credentials: 'omit'});
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);
  let receivedByteCount = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, controller) => {
      receivedByteCount += chunk.length;
      onProgress(receivedByteCount);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(progressStream)).blob();
};

export const createBrowserFileStore = (blobs: BlobStore): FileStore => {
  const listDescendants = (directory: string) => blobs.listPaths().filter((path) => path.startsWith(`${directory}/`));
  const copyFile = async (sourcePath: string, destinationPath: string) => {
    await blobs.putBlob(destinationPath, blobs.getBlob(sourcePath));
  };

  return {
    getUri: (path) => blobs.getObjectUrl(path),
    getByteCount: (path) => Promise.resolve(blobs.findBlob(path)?.size ?? null),
    listFiles: (directory) =>
      Promise.resolve(listDescendants(directory).filter((path) => path.lastIndexOf('/') === directory.length)),
    readBytes: async (path) => await readBlobBytes(blobs.getBlob(path)),
    readText: async (path) => await blobs.getBlob(path).text(),
    writeBytes: (path, bytes) => blobs.putBlob(path, createBlob(bytes)),
    openReader: (path) =>
      runAsync(() => {
        const blob = blobs.getBlob(path);
        return {
          byteCount: blob.size,
          read: (offset, byteCount) => readBlobBytes(blob.slice(offset, offset + byteCount)),
          close: () => Promise.resolve(),
        };
      }),
    openWriter: (path) => {
      const parts: Blob[] = [];
      return Promise.resolve({
        append: (bytes) =>
          runAsync(() => {
            parts.push(createBlob(bytes));
          }),
        close: () => blobs.putBlob(path, new Blob(parts)),
      });
    },
    hashFile: async (path) =>
      formatHexadecimal(await crypto.subtle.digest('SHA-256', await blobs.getBlob(path).arrayBuffer())),
    copyFile,
    moveFile: async (sourcePath, destinationPath) => {
      await copyFile(sourcePath, destinationPath);
      await blobs.deleteBlobs([sourcePath]);
    },
    deleteFile: (path) => blobs.deleteBlobs([path]),
    deleteDirectory: (directory) => blobs.deleteBlobs(listDescendants(directory)),
    clearCache: () => Promise.resolve(),
    downloadFile: async (url, path, options) => blobs.putBlob(path, await downloadBlob(url, options)),
  };
};
