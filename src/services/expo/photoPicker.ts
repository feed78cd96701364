import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {
  CameraPermissionError,
  getStoredPhotoSize,
  JPEG_QUALITY,
  MAX_PHOTO_EDGE,
  type PhotoPicker,
  type PickedPhoto,
} from '../photoPicker';
import { hasErrorCode } from './errorCode';

// At quality 1 Android's picker copies the file without decoding it, so the photo is compressed only once.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

async function launchCamera(): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraPermissionError();
  try {
    return await launchCameraAsync(PICKER_OPTIONS);
  } catch (error) {
    // Android 7 to 9 also asks for storage access at this point.
    throw hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS') ? new CameraPermissionError() : error;
  }
}

function launchLibrary(maxCount: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

/** Writes a JPEG copy to the cache. Encoding from pixels drops the source's metadata, including its location. */
async function saveJpegCopy(sourceUri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The picker may report a size of zero, so the decoded image is measured.
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > MAX_PHOTO_EDGE) {
      resized = await context.resize(getStoredPhotoSize(original)).renderAsync();
    }
    return await (resized ?? original).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

/** Encodes one photo at a time, because each is decoded at full size, and deletes every cache copy. */
async function encodePhotos({ assets }: ImagePickerResult, maxCount?: number): Promise<PickedPhoto[]> {
  const sourceUris = (assets ?? []).map((asset) => asset.uri);
  // For an unknown media type Android returns the user's original as a content URI, which must not be deleted.
  const cacheFiles = sourceUris.filter((uri) => uri.startsWith('file:')).map((uri) => new File(uri));
  const photos: PickedPhoto[] = [];
  try {
    // Older Android pickers ignore `selectionLimit`.
    for (const sourceUri of sourceUris.slice(0, maxCount)) {
      const { uri, width, height } = await saveJpegCopy(sourceUri);
      const jpegFile = new File(uri);
      cacheFiles.push(jpegFile);
      photos.push({ bytes: await jpegFile.bytes(), width, height });
    }
    return photos;
  } finally {
    for (const file of cacheFiles) {
      if (file.exists) file.delete();
    }
  }
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    return encodePhotos(await (source === 'camera' ? launchCamera() : launchLibrary(maxCount)), maxCount);
  },
  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? encodePhotos(result) : [];
  },
};
