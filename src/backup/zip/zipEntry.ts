import {Inflate, ZipPassThrough} from 'fflate';
import type {FileReader} from '../../device/fileStore';
import {BackupError} from '../../domain/backup/backupError';
import {LOCAL_HEADER_SIGNATURE, readView, type ZipEntry} from './zipDirectory';

const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
const LOCAL_HEADER_BYTE_COUNT = 30;
// Deflate expands up to 1,032 times, so an entry that understates its size is stopped within 17 MB.
const INFLATE_CHUNK_BYTE_COUNT = 16_384;

const createDamageError = ({name}: ZipEntry, problem: string) => new BackupError('damaged', `${name} ${problem}`, name);

/** CRC-32, which fflate offers only as a property of an entry. */
export const computeChecksum = (bytes: Uint8Array): number => {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
};

const readCompressedBytes = async (reader: FileReader, entry: ZipEntry): Promise<Uint8Array> => {
  // Deflate adds a few bytes a block to data that does not compress.
  if (entry.compressedByteCount > 1.25 * entry.byteCount + 1024) {
    throw createDamageError(entry, `declares ${entry.compressedByteCount} compressed bytes for ${entry.byteCount}`);
  }
  if (entry.headerOffset + LOCAL_HEADER_BYTE_COUNT + entry.compressedByteCount > reader.byteCount) {
    throw createDamageError(entry, 'ends after the file');
  }
  const header = await readView(reader, entry.headerOffset, LOCAL_HEADER_BYTE_COUNT);
  if (header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    throw createDamageError(entry, `has no local header at offset ${entry.headerOffset}`);
  }
  const headerByteCount = LOCAL_HEADER_BYTE_COUNT + header.getUint16(26, true) + header.getUint16(28, true);
  return reader.read(entry.headerOffset + headerByteCount, entry.compressedByteCount);
};

const inflateEntry = (compressedBytes: Uint8Array, entry: ZipEntry): Uint8Array => {
  const bytes = new Uint8Array(entry.byteCount);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError past the declared size.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_BYTE_COUNT) {
      const endOffset = offset + INFLATE_CHUNK_BYTE_COUNT;
      inflater.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
    }
  } catch {
    throw createDamageError(entry, `does not inflate to the declared ${entry.byteCount} bytes`);
  }
  return bytes.subarray(0, byteCount);
};

/** Allocates `entry.byteCount` bytes, so the caller checks that against its limit first. Throws a `BackupError`. */
export const readZipEntry = async (reader: FileReader, entry: ZipEntry): Promise<Uint8Array> => {
  if (entry.isEncrypted || ![STORED_METHOD, DEFLATED_METHOD].includes(entry.method)) {
    throw new BackupError('unsupportedZip', `${entry.name} is encrypted, or uses compression method ${entry.method}`);
  }
  const compressedBytes = await readCompressedBytes(reader, entry);
  const bytes = entry.method === STORED_METHOD ? compressedBytes : inflateEntry(compressedBytes, entry);
  if (bytes.length !== entry.byteCount) {
    throw createDamageError(entry, `has ${bytes.length} bytes, expected ${entry.byteCount}`);
  }
  return bytes;
};

/** `readZipEntry`, with the checksum verified. */
export const readVerifiedZipEntry = async (reader: FileReader, entry: ZipEntry): Promise<Uint8Array> => {
  const bytes = await readZipEntry(reader, entry);
  if (computeChecksum(bytes) !== entry.checksum) {
    throw createDamageError(entry, `does not match its checksum ${entry.checksum}`);
  }
  return bytes;
};
