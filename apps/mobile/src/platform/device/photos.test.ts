import { beforeEach, expect, jest, test } from '@jest/globals';
import { MAX_IMAGE_BYTES } from '@mall/core/contract/images';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { permissionCases } from '../../../testing/permission-responses';
import { createCamera, createPhotoLibrary } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn((uri: string) => ({
      release: jest.fn(),
      renderAsync: () => ({
        release: jest.fn(),
        saveAsync: ({ format }: { format: string }) => Promise.resolve({ uri: `${uri}.${format}` }),
      }),
    })),
  },
}));

const readBlob = () => new Blob(['jpeg']);
const camera = createCamera(readBlob);
const photoLibrary = createPhotoLibrary(readBlob);
const assets = ['a.heic', 'b.heic', 'c.heic'].map((uri) => ({ uri, width: 4000, height: 3000 }));

beforeEach(() => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
});

test.each(permissionCases)(
  'the camera permission is $state when $description',
  async ({ response, state }) => {
    jest.mocked(ImagePicker.getCameraPermissionsAsync).mockResolvedValue(response);
    expect(await camera.getPermission()).toBe(state);
  },
);

test('a photo is converted to a JPEG of at most 1,600 px', async () => {
  expect(await camera.takePhoto()).toBe('a.heic.jpeg');
  expect(jest.mocked(ImageManipulator).manipulate.mock.calls).toEqual([
    ['a.heic', { maxWidth: 1600, maxHeight: 1600 }],
  ]);
});

test('a photo over the byte limit is rejected', async () => {
  const largeFileCamera = createCamera(() => new Blob([new Uint8Array(MAX_IMAGE_BYTES + 1)]));
  await expect(largeFileCamera.takePhoto()).rejects.toThrow('the limit');
});

test('a camera failure reaches the caller', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(new Error('No camera'));
  await expect(camera.takePhoto()).rejects.toThrow('No camera');
});

test('the library returns at most maxCount photos', async () => {
  expect(await photoLibrary.pickPhotos(2)).toHaveLength(2);
});

test('a cancelled picker returns no photos', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await photoLibrary.pickPhotos(2)).toEqual([]);
});
