import {createHash} from 'node:crypto';
import {posix} from 'node:path';
import type {DownloadOptions, FileReader, FileStore, FileWriter} from '../../src/device/fileStore';
import {runAsync} from '../../src/domain/concurrency/runAsync';
import {downloadFromLoopback} from './downloadFromLoopback';

const createDiskFullError = () => new Error('ENOSPC: no space left on device');

/** Files in memory, and downloads over real HTTP. */
export class FakeFileStore implements FileStore {
  readonly requestedUrls: string[] = [];
  clearCacheCount = 0;
  /** Each `writeBytes`, `openWriter`, `append`, `copyFile`, `moveFile` and answered download counts once. */
  writeCount = 0;
  /** While true, every write rejects with ENOSPC. */
  isDiskFull = false;

  private readonly chunksByPath = new Map<string, Uint8Array[]>();
  private writeFailure: {writeCount: number; error: Error} | null = null;

  /** Every stored path, sorted. */
  get paths(): string[] {
    return [...this.chunksByPath.keys()].sort();
  }

  /** Fails one write. `writeNumber` counts from now: 1 is the next write. */
  failWrite(writeNumber: number, error = createDiskFullError()) {
    this.writeFailure = {writeCount: this.writeCount + writeNumber, error};
  }

  getUri(path: string) {
    return `file:///documents/${path}`;
  }

  getByteCount(path: string) {
    return runAsync(() => (this.chunksByPath.has(path) ? this.getContent(path).length : null));
  }

  listFiles(directory: string) {
    return runAsync(() => this.paths.filter((path) => posix.dirname(path) === directory));
  }

  readBytes(path: string): Promise<Uint8Array> {
    return runAsync(() => new Uint8Array(this.getContent(path)));
  }

  readText(path: string) {
    return runAsync(() => this.getContent(path).toString('utf8'));
  }

  writeBytes(path: string, bytes: Uint8Array) {
    return runAsync(() => this.createFile(path, [new Uint8Array(bytes)]));
  }

  async openReader(path: string): Promise<FileReader> {
    const bytes = await this.readBytes(path);
    return {
      byteCount: bytes.length,
      read: (offset, byteCount) => Promise.resolve(bytes.slice(offset, offset + byteCount)),
      close: () => Promise.resolve(),
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    const chunks: Uint8Array[] = [];
    await runAsync(() => this.createFile(path, chunks));
    return {
      append: (bytes) =>
        runAsync(() => {
          this.countWrite();
          chunks.push(new Uint8Array(bytes));
        }),
      close: () => Promise.resolve(),
    };
  }

  hashFile(path: string) {
    return runAsync(() => createHash('sha256').update(this.getContent(path)).digest('hex'));
  }

  copyFile(sourcePath: string, destinationPath: string) {
    return runAsync(() => this.createFile(destinationPath, [this.getContent(sourcePath)]));
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    await this.copyFile(sourcePath, destinationPath);
    await this.deleteFile(sourcePath);
  }

  deleteFile(path: string) {
    this.chunksByPath.delete(path);
    return Promise.resolve();
  }

  deleteDirectory(directory: string) {
    this.paths.filter((path) => path.startsWith(`${directory}/`)).forEach((path) => this.chunksByPath.delete(path));
    return Promise.resolve();
  }

  clearCache() {
    this.clearCacheCount += 1;
    return Promise.resolve();
  }

  /** Leaves the bytes received so far at `path` when it rejects, as Android does. */
  downloadFile(url: string, path: string, {headers, signal, onProgress}: DownloadOptions) {
    this.requestedUrls.push(url);
    const chunks: Uint8Array[] = [];
    let receivedByteCount = 0;
    return downloadFromLoopback(url, {
      headers,
      signal,
      onStart: () => this.createFile(path, chunks),
      onChunk: (chunk) => {
        chunks.push(chunk);
        receivedByteCount += chunk.length;
        onProgress(receivedByteCount);
      },
    });
  }

  private getContent(path: string): Buffer {
    const chunks = this.chunksByPath.get(path);
    if (!chunks) throw new Error(`ENOENT: no such file: ${path}`);
    return Buffer.concat(chunks);
  }

  private createFile(path: string, chunks: Uint8Array[]) {
    this.countWrite();
    this.chunksByPath.set(path, chunks);
  }

  private countWrite() {
    this.writeCount += 1;
    if (this.isDiskFull) throw createDiskFullError();
    if (this.writeFailure?.writeCount === this.writeCount) throw this.writeFailure.error;
  }
}
