import {fetch} from 'expo/fetch';
import {CryptoDigestAlgorithm, digest} from 'expo-crypto';
import {Directory, File, FileMode, Paths} from 'expo-file-system';
import {runAsync} from '../domain/concurrency/runAsync';
import {formatHexadecimal} from '../domain/text/formatHexadecimal';
import {getDocumentFile, prepareDocumentFile} from './expoDocumentFiles';
import type {DownloadOptions, FileReader, FileStore, FileWriter} from './fileStore';

const deleteIfPresent = (entry: File | Directory) => {
  if (entry.exists) entry.delete();
};

const openReader = (path: string): FileReader => {
  const file = getDocumentFile(path);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    read: (offset, byteCount) =>
      runAsync(() => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      }),
    close: () => runAsync(() => handle.close()),
  };
};

const openWriter = (path: string): FileWriter => {
  const file = prepareDocumentFile(path);
  // iOS cannot open a file that does not exist.
  file.create({overwrite: true});
  const handle = file.open(FileMode.WriteOnly);
  return {
    append: (bytes) => runAsync(() => handle.writeBytes(bytes)),
    close: () => runAsync(() => handle.close()),
  };
};

// Not `File.downloadFileAsync`: on Android it gives up after 10 s without a byte, before the caller's own timeout.
const downloadFile = async (url: string, path: string, {headers, signal, onProgress}: DownloadOptions) => {
  // The system's HTTP cache would keep a second copy of each file, and serve a corrupt one again.
  const response = await fetch(url, {headers: {'Cache-Control': 'no-store', ...headers}, credentials: 'omit', signal});
  if (!response.ok || !response.body) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  const bodyReader = response.body.getReader();
  const writer = openWriter(path);
  try {
    let receivedByteCount = 0;
    for (let chunk = await bodyReader.read(); !chunk.done; chunk = await bodyReader.read()) {
      await writer.append(chunk.value);
      receivedByteCount += chunk.value.length;
      onProgress(receivedByteCount);
    }
  } finally {
    await writer.close();
  }
};

export const expoFileStore: FileStore = {
  getUri: (path) => getDocumentFile(path).uri,

  getByteCount: (path) =>
    runAsync(() => {
      const file = getDocumentFile(path);
      return file.exists ? file.size : null;
    }),

  listFiles: (directory) =>
    runAsync(() => {
      const parent = new Directory(Paths.document, directory);
      const entries = parent.exists ? parent.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => `${directory}/${file.name}`);
    }),

  readBytes: async (path) => await getDocumentFile(path).bytes(),

  readText: async (path) => await getDocumentFile(path).text(),

  // On Android, `File.write` ignores a short write, so a full disk can truncate the file without an error.
  writeBytes: async (path, bytes) => {
    const writer = openWriter(path);
    await writer.append(bytes).finally(() => writer.close());
  },

  openReader: (path) => runAsync(() => openReader(path)),

  openWriter: (path) => runAsync(() => openWriter(path)),

  hashFile: async (path) =>
    formatHexadecimal(await digest(CryptoDigestAlgorithm.SHA256, await getDocumentFile(path).bytes())),

  copyFile: async (sourcePath, destinationPath) => {
    await getDocumentFile(sourcePath).copy(prepareDocumentFile(destinationPath), {overwrite: true});
  },

  moveFile: async (sourcePath, destinationPath) => {
    await getDocumentFile(sourcePath).move(prepareDocumentFile(destinationPath), {overwrite: true});
  },

  deleteFile: (path) => runAsync(() => deleteIfPresent(getDocumentFile(path))),

  deleteDirectory: (directory) => runAsync(() => deleteIfPresent(new Directory(Paths.document, directory))),

  clearCache: () => runAsync(() => Paths.cache.list().forEach(deleteIfPresent)),

  downloadFile,
};
