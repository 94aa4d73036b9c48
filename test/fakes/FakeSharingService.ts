import type {FileStore} from '../../src/device/fileStore';
import type {SharingService} from '../../src/device/sharingService';

interface SharedFile {
  path: string;
  mimeType: string;
  dialogTitle: string;
  /** The content at the time of sharing. */
  bytes: Uint8Array;
}

export class FakeSharingService implements SharingService {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  readonly savedFiles: Pick<SharedFile, 'path' | 'bytes'>[] = [];
  isDirectoryPickerCanceled = false;
  /** The content of the file that the user picks; `null` cancels the picker. */
  nextPickedFile: Uint8Array | null = null;

  constructor(private readonly files: FileStore) {}

  shareText(text: string) {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }

  async shareFile(path: string, options: {mimeType: string; dialogTitle: string}) {
    this.sharedFiles.push({path, ...options, bytes: await this.files.readBytes(path)});
  }

  async saveFileToDirectory(path: string) {
    if (this.isDirectoryPickerCanceled) return 'canceled';
    this.savedFiles.push({path, bytes: await this.files.readBytes(path)});
    return 'saved';
  }

  async pickFile(destinationPath: string, maxByteCount: number) {
    if (this.nextPickedFile === null) return 'canceled';
    if (this.nextPickedFile.length > maxByteCount) return 'tooLarge';
    await this.files.writeBytes(destinationPath, this.nextPickedFile);
    return 'picked';
  }
}
