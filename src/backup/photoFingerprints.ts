import type {FileStore} from '../device/fileStore';
import type {ZipEntry} from './zip/zipDirectory';
import {computeChecksum} from './zip/zipEntry';

/** Size and CRC-32, which the zip directory gives without reading the photo. */
export const getEntryFingerprint = ({byteCount, checksum}: Pick<ZipEntry, 'byteCount' | 'checksum'>): string =>
  `${byteCount}:${checksum}`;

/** `null` when the file does not exist. */
export const readFileFingerprint = async (files: FileStore, path: string): Promise<string | null> => {
  const byteCount = await files.getByteCount(path);
  return byteCount === null
    ? null
    : getEntryFingerprint({byteCount, checksum: computeChecksum(await files.readBytes(path))});
};
