// Replaces expo-file-system in the adapters' tests. It refuses whatever the Android or the iOS module refuses.
import {runAsync} from '../../src/domain/concurrency/runAsync';

const DOCUMENT_URI = 'file:///documents';
const CACHE_URI = 'file:///cache';

const directoryUris = new Set<string>();
export const bytesByUri = new Map<string, Uint8Array>();
export const openHandleUris = new Set<string>();

export const resetFileSystem = () => {
  [bytesByUri, openHandleUris, directoryUris].forEach((collection) => collection.clear());
  directoryUris.add(DOCUMENT_URI).add(CACHE_URI);
};

const getParentUri = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

const readBytes = (uri: string) => {
  const bytes = bytesByUri.get(uri);
  if (!bytes) throw new Error(`${uri} does not exist`);
  return bytes;
};

const createFile = (uri: string, bytes: Uint8Array, {overwrite = false} = {}) => {
  if (!directoryUris.has(getParentUri(uri))) throw new Error(`The parent directory of ${uri} does not exist`);
  if (bytesByUri.has(uri) && !overwrite) throw new Error(`${uri} already exists`);
  bytesByUri.set(uri, bytes);
};

abstract class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }

  get exists() {
    return bytesByUri.has(this.uri) || directoryUris.has(this.uri);
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of [...bytesByUri.keys(), ...directoryUris]) {
      if (!`${uri}/`.startsWith(`${this.uri}/`)) continue;
      bytesByUri.delete(uri);
      directoryUris.delete(uri);
    }
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  create({intermediates = false, idempotent = false} = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({intermediates, idempotent: true});
    if (!this.parentDirectory.exists) throw new Error(`The parent directory of ${this.uri} does not exist`);
    directoryUris.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...directoryUris, ...bytesByUri.keys()]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => (directoryUris.has(uri) ? new Directory(uri) : new File(uri)));
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn();

  get size() {
    return bytesByUri.get(this.uri)?.length ?? 0;
  }

  create(options?: {overwrite?: boolean}) {
    createFile(this.uri, new Uint8Array(), options);
  }

  bytes() {
    return runAsync(() => readBytes(this.uri));
  }

  text() {
    return runAsync(() => Buffer.from(readBytes(this.uri)).toString());
  }

  copy(destination: File | Directory, options?: {overwrite?: boolean}) {
    const uri = destination instanceof Directory ? `${destination.uri}/${this.name}` : destination.uri;
    return runAsync(() => createFile(uri, readBytes(this.uri), options));
  }

  async move(destination: File, options?: {overwrite?: boolean}) {
    await this.copy(destination, options);
    this.delete();
  }

  open() {
    const {uri} = this;
    if (!this.exists) throw new Error(`${uri} does not exist`);
    openHandleUris.add(uri);
    const handle = {
      offset: 0,
      readBytes: (byteCount: number) => readBytes(uri).slice(handle.offset, (handle.offset += byteCount)),
      writeBytes: (bytes: Uint8Array) => {
        bytesByUri.set(uri, Uint8Array.of(...readBytes(uri), ...bytes));
      },
      close: () => {
        openHandleUris.delete(uri);
      },
    };
    return handle;
  }
}

export const FileMode = {ReadOnly: 'r', WriteOnly: 'w'};
export const Paths = {document: new Directory(DOCUMENT_URI), cache: new Directory(CACHE_URI)};
