import { MAX_IMAGE_BYTES, MAX_IMAGE_SIZE_PX } from '@mall/core/contract/images';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createFixedPermission, toPermissionState, toPromptResult } from './permission-state';
import type { CameraService, PhotoLibraryService } from './services';

const JPEG_QUALITY = 0.8;

type ReadBlob = (uri: string) => Blob | Promise<Blob>;

/** Decoding applies the EXIF orientation, and encoding converts HEIC and drops the location. */
async function convertToJpeg(sourceUri: string) {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_IMAGE_SIZE_PX,
    maxHeight: MAX_IMAGE_SIZE_PX,
  });
  try {
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

async function preparePhoto(sourceUri: string, readBlob: ReadBlob): Promise<string> {
  const { uri } = await convertToJpeg(sourceUri);
  const blob = await readBlob(uri);
  if (blob.size > MAX_IMAGE_BYTES) {
    throw new Error(`The converted photo has ${blob.size} bytes; the limit is ${MAX_IMAGE_BYTES}`);
  }
  return uri;
}

export function createCamera(readBlob: ReadBlob): CameraService {
  return {
    getPermission: async () => toPermissionState(await ImagePicker.getCameraPermissionsAsync()),
    requestPermission: async () => toPromptResult(await ImagePicker.requestCameraPermissionsAsync()),
    takePhoto: async () => {
      const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
      return assets?.[0] ? preparePhoto(assets[0].uri, readBlob) : null;
    },
  };
}

export function createPhotoLibrary(readBlob: ReadBlob): PhotoLibraryService {
  return {
    // The system picker shares only what the user selects, so no platform requires a permission for it.
    ...createFixedPermission('granted'),
    pickPhotos: async (maxCount) => {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      // Browsers ignore selectionLimit. Converting in sequence keeps one bitmap in memory at a time.
      const uris: string[] = [];
      for (const asset of (assets ?? []).slice(0, maxCount))
        uris.push(await preparePhoto(asset.uri, readBlob));
      return uris;
    },
  };
}
