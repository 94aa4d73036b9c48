import {TEMPORARY_DIRECTORY, type FileStore} from '../device/fileStore';
import {CatalogError, type CatalogErrorReason} from '../domain/catalog/catalogError';
import {MAX_MANIFEST_BYTE_COUNT} from '../domain/catalog/catalogLimits';
import {MANIFEST_PATH, parseManifest, type Manifest, type ManifestFile} from '../domain/catalog/manifest';
import {getErrorMessage, isStorageFullError} from '../domain/errors/errorMessages';

/** Time without a byte, so a slow connection that makes progress finishes. */
export const IDLE_TIMEOUT_MS = 20_000;
export const DOWNLOAD_DIRECTORY = `${TEMPORARY_DIRECTORY}/catalog`;

export interface CatalogClientServices {
  files: FileStore;
  /** The host's base URL, without `/catalog`. */
  catalogUrl: string;
}

interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (receivedByteCount: number) => void;
}

interface DownloadRequest extends TransferOptions {
  relativeUrl: string;
  destinationPath: string;
  headers?: Record<string, string>;
  maxByteCount: number;
  oversizeReason: CatalogErrorReason;
}

/** A failure leaves no partial file, and is a `CatalogError` unless the disk is full. */
const downloadWithLimits = async ({files, catalogUrl}: CatalogClientServices, request: DownloadRequest) => {
  const {relativeUrl, destinationPath, headers, maxByteCount, signal} = request;
  const controller = new AbortController();
  // React Native's AbortSignal has no `reason`.
  let abortReason: CatalogErrorReason | null = null;
  const abortDownload = (reason: CatalogErrorReason) => {
    abortReason ??= reason;
    controller.abort();
  };
  const handleCancel = () => controller.abort();
  const startTimeout = () => setTimeout(() => abortDownload('timeout'), IDLE_TIMEOUT_MS);

  let timeout = startTimeout();
  let lastByteCount = 0;
  const handleProgress = (receivedByteCount: number) => {
    if (receivedByteCount > maxByteCount) {
      abortDownload(request.oversizeReason);
    } else if (receivedByteCount > lastByteCount) {
      lastByteCount = receivedByteCount;
      clearTimeout(timeout);
      timeout = startTimeout();
      request.onProgress?.(receivedByteCount);
    }
  };

  signal?.addEventListener('abort', handleCancel);
  if (signal?.aborted) {
    handleCancel();
  }
  try {
    const url = `${catalogUrl.replace(/\/+$/, '')}/catalog/${relativeUrl}`;
    await files.downloadFile(url, destinationPath, {headers, signal: controller.signal, onProgress: handleProgress});
  } catch (error) {
    await files.deleteFile(destinationPath);
    throw isStorageFullError(error)
      ? error
      : new CatalogError(abortReason ?? 'unreachable', `Download of ${relativeUrl} failed: ${getErrorMessage(error)}`);
  } finally {
    clearTimeout(timeout);
    signal?.removeEventListener('abort', handleCancel);
  }
};

export const readJsonFile = async (files: FileStore, path: string): Promise<unknown> => {
  const text = await files.readText(path);
  try {
    return JSON.parse(text) as unknown;
  } catch (error) {
    throw new CatalogError('corrupt', `${path} is not JSON: ${getErrorMessage(error)}`);
  }
};

export const downloadManifest = async (services: CatalogClientServices): Promise<Manifest> => {
  const destinationPath = `${DOWNLOAD_DIRECTORY}/${MANIFEST_PATH}`;
  await downloadWithLimits(services, {
    relativeUrl: MANIFEST_PATH,
    destinationPath,
    headers: {'Cache-Control': 'no-cache'},
    maxByteCount: MAX_MANIFEST_BYTE_COUNT,
    oversizeReason: 'tooLarge',
  });
  return parseManifest(await readJsonFile(services.files, destinationPath));
};

export const isFileVerified = async (files: FileStore, path: string, file: ManifestFile): Promise<boolean> =>
  (await files.getByteCount(path)) === file.byteCount && (await files.hashFile(path)) === file.sha256;

/** Returns the path of a verified copy in `DOWNLOAD_DIRECTORY`. A copy that an earlier run left there is reused. */
export const downloadVerifiedFile = async (
  services: CatalogClientServices,
  file: ManifestFile,
  options: TransferOptions,
): Promise<string> => {
  const destinationPath = `${DOWNLOAD_DIRECTORY}/${file.sha256}`;
  if (!(await isFileVerified(services.files, destinationPath, file))) {
    await downloadWithLimits(services, {
      ...options,
      relativeUrl: `${file.path}?sha256=${file.sha256}`,
      destinationPath,
      maxByteCount: file.byteCount,
      oversizeReason: 'corrupt',
    });
    if (!(await isFileVerified(services.files, destinationPath, file))) {
      await services.files.deleteFile(destinationPath);
      throw new CatalogError('corrupt', `${file.path} does not have the SHA-256 ${file.sha256}`);
    }
  }
  options.onProgress?.(file.byteCount);
  return destinationPath;
};
