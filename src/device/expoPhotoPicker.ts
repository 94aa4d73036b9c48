import {File, Paths} from 'expo-file-system';
import {ImageManipulator, SaveFormat, type ImageRef} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {prepareDocumentFile} from './expoDocumentFiles';
import {MAX_PHOTO_DIMENSION, PHOTO_JPEG_QUALITY, type PhotoPicker} from './photoPicker';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {mediaTypes: 'images'};

const isPermissionError = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';

/** Resolves to `null` when the user refuses a permission. */
const launchCamera = async () => {
  const {granted} = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return null;
  try {
    return await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
  } catch (error) {
    // Android 9 and older also ask for storage access, when the camera opens.
    if (isPermissionError(error)) return null;
    throw error;
  }
};

/** Re-encoding converts HEIC, applies the orientation and drops the GPS tags. Returns the URI of a cache file. */
const encodeJpeg = async (sourceUri: string): Promise<string> => {
  const context = ImageManipulator.manipulate(sourceUri);
  const images: ImageRef[] = [];
  const renderImage = async () => {
    const image = await context.renderAsync();
    images.push(image);
    return image;
  };
  try {
    // The picker may report a width and height of 0, so measure the decoded image.
    const {width, height} = await renderImage();
    if (Math.max(width, height) > MAX_PHOTO_DIMENSION) {
      context.resize(width >= height ? {width: MAX_PHOTO_DIMENSION} : {height: MAX_PHOTO_DIMENSION});
    }
    const image = await renderImage();
    return (await image.saveAsync({format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY})).uri;
  } finally {
    // A decoded camera photo holds tens of megabytes that the garbage collector does not see.
    [...images, context].forEach((sharedObject) => sharedObject.release());
  }
};

/** Returns whether `result` holds a photo. */
const storePhoto = async (result: ImagePicker.ImagePickerResult, destinationPath: string): Promise<boolean> => {
  const sourceUri = result.assets?.[0]?.uri;
  if (sourceUri === undefined) return false;
  const jpegFile = new File(await encodeJpeg(sourceUri));
  await jpegFile.move(prepareDocumentFile(destinationPath), {overwrite: true});
  // The picker's copy still has its GPS tags. A file outside the cache is the user's original.
  if (sourceUri.startsWith(Paths.cache.uri)) new File(sourceUri).delete();
  return true;
};

export const expoPhotoPicker: PhotoPicker = {
  pickPhoto: async (origin, destinationPath) => {
    // The system's gallery picker needs no permission.
    const result = await (origin === 'camera' ? launchCamera() : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    if (result === null) return 'permissionDenied';
    return (await storePhoto(result, destinationPath)) ? 'picked' : 'canceled';
  },

  recoverPendingPhoto: async (destinationPath) => {
    const result = await ImagePicker.getPendingResultAsync();
    return result !== null && 'assets' in result && (await storePhoto(result, destinationPath));
  },
};
