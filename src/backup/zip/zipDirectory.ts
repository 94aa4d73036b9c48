// fflate lists entries only from a whole file in memory, or by streaming through all of it. Reading the central
// directory here gives every name and size of a 2 GB file at once. Offsets are those of PKWARE's APPNOTE, section 4.3.
import {strFromU8} from 'fflate';
import type {FileReader} from '../../device/fileStore';
import {BackupError} from '../../domain/backup/backupError';

export interface ZipEntry {
  /** With forward slashes. */
  name: string;
  method: number;
  isEncrypted: boolean;
  checksum: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const DIRECTORY_HEADER_BYTE_COUNT = 46;
const END_RECORD_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ZIP64_MARKER = 0xffffffff;
// Holds the 10,000 photos of a full backup, each with the second entry that macOS adds.
const MAX_DIRECTORY_BYTE_COUNT = 8_000_000;

export const readView = async (reader: FileReader, offset: number, byteCount: number): Promise<DataView> => {
  const bytes = await reader.read(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
};

const readEndRecord = async (reader: FileReader) => {
  if (reader.byteCount < END_RECORD_BYTE_COUNT) {
    throw new BackupError('truncated', `The file has only ${reader.byteCount} bytes`);
  }
  const tailByteCount = Math.min(reader.byteCount, END_RECORD_BYTE_COUNT + MAX_COMMENT_BYTE_COUNT);
  const tail = await readView(reader, reader.byteCount - tailByteCount, tailByteCount);
  for (let offset = tail.byteLength - END_RECORD_BYTE_COUNT; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return {
        entryCount: tail.getUint16(offset + 10, true),
        directoryByteCount: tail.getUint32(offset + 12, true),
        directoryOffset: tail.getUint32(offset + 16, true),
      };
    }
  }
  const startsAsZip = (await readView(reader, 0, 4)).getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
  throw new BackupError(startsAsZip ? 'truncated' : 'foreign', 'The file has no end of central directory record');
};

const parseDirectoryHeader = (directory: DataView, offset: number): {entry: ZipEntry; nextOffset: number} => {
  const nameOffset = offset + DIRECTORY_HEADER_BYTE_COUNT;
  if (nameOffset > directory.byteLength || directory.getUint32(offset, true) !== DIRECTORY_HEADER_SIGNATURE) {
    throw new BackupError('damaged', `The central directory has no header at offset ${offset}`);
  }
  const readUint16 = (fieldOffset: number) => directory.getUint16(offset + fieldOffset, true);
  const readUint32 = (fieldOffset: number) => directory.getUint32(offset + fieldOffset, true);
  const nextOffset = nameOffset + readUint16(28) + readUint16(30) + readUint16(32);
  if (nextOffset > directory.byteLength) {
    throw new BackupError('damaged', `The header at offset ${offset} ends after the central directory`);
  }
  const nameBytes = new Uint8Array(directory.buffer, directory.byteOffset + nameOffset, readUint16(28));
  const entry = {
    // Windows PowerShell writes backslashes.
    name: strFromU8(nameBytes).replaceAll('\\', '/'),
    isEncrypted: (readUint16(8) & 1) === 1,
    method: readUint16(10),
    checksum: readUint32(16),
    compressedByteCount: readUint32(20),
    byteCount: readUint32(24),
    headerOffset: readUint32(42),
  };
  if ([entry.compressedByteCount, entry.byteCount, entry.headerOffset].includes(ZIP64_MARKER)) {
    throw new BackupError('unsupportedZip', `${entry.name} is a Zip64 entry`);
  }
  return {entry, nextOffset};
};

/** Throws a `BackupError` unless the file is a whole zip file. */
export const readZipDirectory = async (reader: FileReader): Promise<ZipEntry[]> => {
  const {entryCount, directoryByteCount, directoryOffset} = await readEndRecord(reader);
  if (directoryOffset === ZIP64_MARKER) {
    throw new BackupError('unsupportedZip', 'The file has a Zip64 central directory');
  }
  if (directoryOffset + directoryByteCount > reader.byteCount) {
    throw new BackupError('damaged', `The central directory at offset ${directoryOffset} ends after the file`);
  }
  if (directoryByteCount > MAX_DIRECTORY_BYTE_COUNT) {
    throw new BackupError('foreign', `A central directory of ${directoryByteCount} bytes is too large for a backup`);
  }
  const directory = await readView(reader, directoryOffset, directoryByteCount);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.byteLength;) {
    const {entry, nextOffset} = parseDirectoryHeader(directory, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  if (entries.length !== entryCount) {
    throw new BackupError('damaged', `The central directory has ${entries.length} entries, expected ${entryCount}`);
  }
  return entries;
};
