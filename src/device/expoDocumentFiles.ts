import {File, Paths} from 'expo-file-system';

/** `path` is relative to the documents directory. */
export const getDocumentFile = (path: string): File => new File(Paths.document, path);

/** Creates the parent directory, which no write, copy, move or download does by itself. */
export const prepareDocumentFile = (path: string): File => {
  const file = getDocumentFile(path);
  file.parentDirectory.create({intermediates: true, idempotent: true});
  return file;
};
