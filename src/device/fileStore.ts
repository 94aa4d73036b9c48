/** Directories under the documents directory. */
export const CATALOG_IMAGE_DIRECTORY = 'catalog';
export const PHOTO_DIRECTORY = 'photos';
/** Partial downloads and backup files. Nothing in the database refers to it. */
export const TEMPORARY_DIRECTORY = 'temporary';

export interface DownloadOptions {
  headers?: Record<string, string>;
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
}

export interface FileReader {
  byteCount: number;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  read(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's own files. Every `path` is relative to the documents directory, whose location changes between iOS
 * updates. Writing creates the parent directory and replaces an existing file.
 */
export interface FileStore {
  /** For an image component or the share sheet. */
  getUri(path: string): string;
  /** `null` when the file does not exist. */
  getByteCount(path: string): Promise<number | null>;
  /** Paths of the files in `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  /** Lowercase hexadecimal SHA-256 of the file's bytes. */
  hashFile(path: string): Promise<string>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  /** Empties the system cache directory, where pickers and the image loader leave copies. */
  clearCache(): Promise<void>;
  /** Rejects on a status outside 2xx. May leave a partial file at `path` when it rejects. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
}
