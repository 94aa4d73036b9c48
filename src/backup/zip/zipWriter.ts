import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import type {FileWriter} from '../../device/fileStore';

// A zip date must be from 1980 to 2099, and a phone whose battery ran out may believe that it is 1970.
const ENTRY_DATE = new Date(2027, 0, 1);

/** Each entry reaches `writer` before the next one is added, so only one is ever in memory. */
export const createZipWriter = (writer: FileWriter) => {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });
  const flushChunks = async () => {
    for (const chunk of pendingChunks.splice(0)) {
      await writer.append(chunk);
    }
  };
  const addEntry = (entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array) => {
    entry.mtime = ENTRY_DATE;
    zip.add(entry);
    entry.push(bytes, true);
    return flushChunks();
  };
  return {
    addDeflatedEntry: (name: string, bytes: Uint8Array) => addEntry(new ZipDeflate(name), bytes),
    addStoredEntry: (name: string, bytes: Uint8Array) => addEntry(new ZipPassThrough(name), bytes),
    writeDirectory: () => {
      zip.end();
      return flushChunks();
    },
  };
};
