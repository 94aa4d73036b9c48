import {ImageManipulator} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {bytesByUri, resetFileSystem} from '../../test/fakes/expoFileSystemMock';
import {expoPhotoPicker} from './expoPhotoPicker';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/expoFileSystemMock'));
jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}, SaveFormat: {JPEG: 'jpeg'}}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const native = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const PHOTO_PATH = 'photos/a.jpg';
const PHOTO_URI = 'file:///documents/photos/a.jpg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);

const createPickerResult = (uri = 'file:///cache/source.heic') => {
  bytesByUri.set(uri, Uint8Array.of(1));
  return {canceled: false, assets: [{uri, width: 0, height: 0}]};
};

const mockManipulator = (width = 4000, height = 3000) => {
  const saveAsync = jest.fn(() => {
    bytesByUri.set('file:///cache/output.jpg', JPEG_BYTES);
    return Promise.resolve({uri: 'file:///cache/output.jpg'});
  });
  const image = {width, height, saveAsync, release: jest.fn()};
  const context = {resize: jest.fn(), renderAsync: () => Promise.resolve(image), release: jest.fn()};
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return {context, image};
};

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
  mockManipulator();
  native.requestCameraPermissionsAsync.mockResolvedValue({granted: true});
  native.launchCameraAsync.mockImplementation(() => createPickerResult());
  native.launchImageLibraryAsync.mockImplementation(() => createPickerResult());
});

describe('storing', () => {
  it.each(['camera', 'gallery'] as const)('keeps only the re-encoded JPEG of a %s photo', async (origin) => {
    const result = await expoPhotoPicker.pickPhoto(origin, PHOTO_PATH);

    expect(result).toBe('picked');
    expect([...bytesByUri]).toEqual([[PHOTO_URI, JPEG_BYTES]]);
  });

  it('never deletes an original outside the cache', async () => {
    native.launchImageLibraryAsync.mockResolvedValue(createPickerResult('content://media/1'));

    await expoPhotoPicker.pickPhoto('gallery', PHOTO_PATH);

    expect([...bytesByUri.keys()]).toEqual(['content://media/1', PHOTO_URI]);
  });

  it.each([
    [4000, 3000, [[{width: 1280}]]],
    [3000, 4000, [[{height: 1280}]]],
    [1280, 720, []],
  ])('encodes a %i × %i photo as JPEG within 1280 pixels', async (width, height, expectedResizeCalls) => {
    const {context, image} = mockManipulator(width, height);

    await expoPhotoPicker.pickPhoto('gallery', PHOTO_PATH);

    expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
    expect(image.saveAsync).toHaveBeenCalledWith({format: 'jpeg', compress: 0.8});
  });

  it('releases the decoded images when encoding fails', async () => {
    const {context, image} = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(expoPhotoPicker.pickPhoto('gallery', PHOTO_PATH)).rejects.toThrow('ENOSPC');

    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalledTimes(1);
  });

  it('writes nothing when the user cancels', async () => {
    native.launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});

    expect(await expoPhotoPicker.pickPhoto('gallery', PHOTO_PATH)).toBe('canceled');
    expect(bytesByUri.size).toBe(0);
  });
});

describe('permissions', () => {
  it('asks for none to open the gallery', async () => {
    await expoPhotoPicker.pickPhoto('gallery', PHOTO_PATH);

    expect(native.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('does not open a refused camera', async () => {
    native.requestCameraPermissionsAsync.mockResolvedValue({granted: false});

    expect(await expoPhotoPicker.pickPhoto('camera', PHOTO_PATH)).toBe('permissionDenied');
    expect(native.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports the refusal of storage access on Android 9', async () => {
    native.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), {code: 'ERR_USER_REJECTED_PERMISSIONS'}));

    expect(await expoPhotoPicker.pickPhoto('camera', PHOTO_PATH)).toBe('permissionDenied');
  });

  it('passes on any other camera error', async () => {
    native.launchCameraAsync.mockRejectedValue(new Error('No camera'));

    await expect(expoPhotoPicker.pickPhoto('camera', PHOTO_PATH)).rejects.toThrow('No camera');
  });
});

describe('recoverPendingPhoto', () => {
  it('stores the photo taken while the app was killed', async () => {
    native.getPendingResultAsync.mockResolvedValue(createPickerResult());

    expect(await expoPhotoPicker.recoverPendingPhoto(PHOTO_PATH)).toBe(true);
    expect([...bytesByUri]).toEqual([[PHOTO_URI, JPEG_BYTES]]);
  });

  it.each([null, {canceled: true, assets: null}, {code: 'ERR_FAILED', message: 'Failed'}])(
    'finds no photo in %j',
    async (pendingResult) => {
      native.getPendingResultAsync.mockResolvedValue(pendingResult);

      expect(await expoPhotoPicker.recoverPendingPhoto(PHOTO_PATH)).toBe(false);
    },
  );
});
