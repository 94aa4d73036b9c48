const DATABASE_NAME = 'wadunu-files';
const STORE_NAME = 'files';

/** Files in IndexedDB. Reads are synchronous, because an image needs its URL while it renders. */
export interface BlobStore {
  listPaths(): string[];
  findBlob(path: string): Blob | undefined;
  /** Throws when the file does not exist. */
  getBlob(path: string): Blob;
  getObjectUrl(path: string): string;
  putBlob(path: string, blob: Blob): Promise<void>;
  deleteBlobs(paths: string[]): Promise<void>;
}

const waitForRequest = <Result>(request: IDBRequest<Result>) =>
  new Promise<Result>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`IndexedDB request failed: ${request.error?.message}`));
  });

const runWriteTransaction = (database: IDBDatabase, write: (store: IDBObjectStore) => void) =>
  new Promise<void>((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(new Error(`IndexedDB write failed: ${transaction.error?.message}`));
    write(transaction.objectStore(STORE_NAME));
  });

export const openBlobStore = async (): Promise<BlobStore> => {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME, {keyPath: 'path'});
  const database = await waitForRequest(openRequest);

  // A stored Blob is a handle, so this request reads no file content.
  const recordsRequest = database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll();
  const records = await waitForRequest(recordsRequest as IDBRequest<{path: string; blob: Blob}[]>);
  const blobsByPath = new Map(records.map(({path, blob}) => [path, blob]));
  const objectUrlsByPath = new Map<string, string>();

  const evictPath = (path: string) => {
    const objectUrl = objectUrlsByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlsByPath.delete(path);
    blobsByPath.delete(path);
  };

  return {
    listPaths: () => [...blobsByPath.keys()],
    findBlob: (path) => blobsByPath.get(path),
    getBlob: (path) => {
      const blob = blobsByPath.get(path);
      if (!blob) throw new Error(`No file at path "${path}"`);
      return blob;
    },
    getObjectUrl: (path) => {
      const blob = blobsByPath.get(path);
      // An empty data URL fails to load as a missing file does, without a request.
      if (!blob) return 'data:,';
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
    putBlob: async (path, blob) => {
      await runWriteTransaction(database, (store) => store.put({path, blob}));
      evictPath(path);
      blobsByPath.set(path, blob);
    },
    deleteBlobs: async (paths) => {
      await runWriteTransaction(database, (store) => paths.forEach((path) => store.delete(path)));
      paths.forEach(evictPath);
    },
  };
};
