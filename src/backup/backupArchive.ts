import type {FileReader, FileStore} from '../device/fileStore';
import {CONTENT_ENTRY_NAME, parseBackupContent, type BackupContent} from '../domain/backup/backupContent';
import {assertWithinBackupLimit, BackupError} from '../domain/backup/backupError';
import {listRecordPhotoPaths, omitMissingPhotos} from '../domain/backup/recordPhotos';
import {getErrorMessage} from '../domain/errors/errorMessages';
import {readZipDirectory, type ZipEntry} from './zip/zipDirectory';
import {readVerifiedZipEntry} from './zip/zipEntry';

export interface BackupArchive {
  reader: FileReader;
  /** Refers only to photos that the archive has. */
  content: BackupContent;
  /** By `photoPath`. */
  photoEntries: Map<string, ZipEntry>;
  missingPhotoCount: number;
}

// An absolute path, a drive letter or a parent segment.
const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Zipping an extracted backup again usually puts its entries inside a directory. */
const findContentEntry = (entries: ZipEntry[]): ZipEntry => {
  const contentEntries = entries.filter(({name}) => `/${name}`.endsWith(`/${CONTENT_ENTRY_NAME}`));
  const [contentEntry] = contentEntries;
  if (!contentEntry || contentEntries.length > 1) {
    throw new BackupError('foreign', `Found ${contentEntries.length} entries named ${CONTENT_ENTRY_NAME}, expected 1`);
  }
  return contentEntry;
};

const parseJson = (bytes: Uint8Array): unknown => {
  try {
    return JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch (error) {
    const message = `${CONTENT_ENTRY_NAME} is not UTF-8 JSON: ${getErrorMessage(error)}`;
    throw new BackupError('invalidContent', message, `${CONTENT_ENTRY_NAME} (UTF-8, JSON)`);
  }
};

const readArchive = async (reader: FileReader): Promise<BackupArchive> => {
  assertWithinBackupLimit('fileTooLarge', reader.byteCount);
  const entries = await readZipDirectory(reader);
  const contentEntry = findContentEntry(entries);
  const unsafeEntry = entries.find(({name}) => UNSAFE_NAME_PATTERN.test(name));
  if (unsafeEntry) {
    throw new BackupError('unsafePath', `Entry "${unsafeEntry.name}" leaves the backup's directory`, unsafeEntry.name);
  }
  assertWithinBackupLimit('jsonTooLarge', contentEntry.byteCount);
  const content = parseBackupContent(parseJson(await readVerifiedZipEntry(reader, contentEntry)));

  const rootPrefix = contentEntry.name.slice(0, -CONTENT_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const photoPaths = listRecordPhotoPaths(content);
  const photoEntries = new Map<string, ZipEntry>();
  let extractedByteCount = contentEntry.byteCount;
  for (const photoPath of photoPaths) {
    const entry = entriesByName.get(`${rootPrefix}${photoPath}`);
    if (entry) {
      assertWithinBackupLimit('photoTooLarge', entry.byteCount, photoPath);
      extractedByteCount += entry.byteCount;
      photoEntries.set(photoPath, entry);
    }
  }
  assertWithinBackupLimit('fileTooLarge', extractedByteCount);

  return {
    reader,
    content: omitMissingPhotos(content, (photoPath) => photoEntries.has(photoPath)),
    photoEntries,
    missingPhotoCount: photoPaths.length - photoEntries.size,
  };
};

/** Checks everything but the bytes of the photos, then runs `work` with the file open. Throws a `BackupError`. */
export const runWithBackupArchive = async <Result>(
  files: FileStore,
  path: string,
  work: (archive: BackupArchive) => Promise<Result>,
): Promise<Result> => {
  const reader = await files.openReader(path);
  try {
    return await work(await readArchive(reader));
  } finally {
    await reader.close();
  }
};
