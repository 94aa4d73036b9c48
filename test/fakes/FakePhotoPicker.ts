import type {FileStore} from '../../src/device/fileStore';
import type {PhotoOrigin, PhotoPicker, PhotoPickResult} from '../../src/device/photoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** An `Error` makes `pickPhoto` reject. */
  nextResult: PhotoPickResult | Error = 'picked';
  /** JPEG's start and end markers. */
  photoBytes: Uint8Array = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
  /** Whether the system killed the app while the camera was open. */
  hasPendingPhoto = false;

  constructor(private readonly files: FileStore) {}

  async pickPhoto(_origin: PhotoOrigin, destinationPath: string) {
    const result = this.nextResult;
    if (result instanceof Error) throw result;
    if (result === 'picked') await this.files.writeBytes(destinationPath, this.photoBytes);
    return result;
  }

  async recoverPendingPhoto(destinationPath: string) {
    if (!this.hasPendingPhoto) return false;
    this.hasPendingPhoto = false;
    await this.files.writeBytes(destinationPath, this.photoBytes);
    return true;
  }
}
