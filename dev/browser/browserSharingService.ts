import type {SharingService} from '../../src/device/sharingService';
import type {BlobStore} from './blobStore';
import {openFileChooser} from './openFileChooser';

const downloadStoredFile = async (blobs: BlobStore, path: string, mimeType?: string) => {
  // The download continues after this resolves, when the app may delete the stored file.
  const copy = new Blob([await blobs.getBlob(path).arrayBuffer()], {type: mimeType});
  const link = document.createElement('a');
  link.href = URL.createObjectURL(copy);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
};

/** Shared text goes to the clipboard, and a shared or saved file is downloaded. */
export const createBrowserSharingService = (blobs: BlobStore): SharingService => ({
  shareText: (text) => navigator.clipboard.writeText(text),

  shareFile: (path, {mimeType}) => downloadStoredFile(blobs, path, mimeType),

  saveFileToDirectory: async (path) => {
    await downloadStoredFile(blobs, path);
    return 'saved';
  },

  pickFile: async (destinationPath, maxByteCount) => {
    const file = await openFileChooser('');
    if (!file) return 'canceled';
    if (file.size > maxByteCount) return 'tooLarge';
    await blobs.putBlob(destinationPath, file);
    return 'picked';
  },
});
