export interface SharingService {
  shareText(text: string): Promise<void>;
  /** Offers the file at `path`, relative to the documents directory, to the system share sheet. */
  shareFile(path: string, options: {mimeType: string; dialogTitle: string}): Promise<void>;
  /** Lets the user pick a directory, and copies the file at `path` into it over any file of the same name. */
  saveFileToDirectory(path: string): Promise<'saved' | 'canceled'>;
  /** Lets the user pick a file and copies it to `destinationPath`, unless it is larger than `maxByteCount`. */
  pickFile(destinationPath: string, maxByteCount: number): Promise<'picked' | 'canceled' | 'tooLarge'>;
}
