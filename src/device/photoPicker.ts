export type PhotoOrigin = 'camera' | 'gallery';

export type PhotoPickResult = 'picked' | 'canceled' | 'permissionDenied';

/** Writes an upright, shrunk JPEG without metadata to `destinationPath`, relative to the documents directory. */
export interface PhotoPicker {
  pickPhoto(origin: PhotoOrigin, destinationPath: string): Promise<PhotoPickResult>;
  /** Android may kill the app while the camera is open. Returns whether such a photo was waiting. */
  recoverPendingPhoto(destinationPath: string): Promise<boolean>;
}

/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_DIMENSION = 1280;
export const PHOTO_JPEG_QUALITY = 0.8;
