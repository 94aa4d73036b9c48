import {MAX_PHOTO_DIMENSION, PHOTO_JPEG_QUALITY, type PhotoPicker} from '../../src/device/photoPicker';
import type {BlobStore} from './blobStore';
import {openFileChooser} from './openFileChooser';

/** Set this `localStorage` item to `denied` to preview the app with the camera and the gallery refused. */
export const PHOTO_PERMISSION_KEY = 'preview.photoPermission';

const encodeJpeg = async (file: File): Promise<Blob> => {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY});
};

/** The camera and the gallery both open the file chooser. */
export const createBrowserPhotoPicker = (blobs: BlobStore): PhotoPicker => ({
  pickPhoto: async (_origin, destinationPath) => {
    if (localStorage.getItem(PHOTO_PERMISSION_KEY) === 'denied') return 'permissionDenied';
    const file = await openFileChooser('image/*');
    if (!file) return 'canceled';
    await blobs.putBlob(destinationPath, await encodeJpeg(file));
    return 'picked';
  },
  recoverPendingPhoto: () => Promise.resolve(false),
});
