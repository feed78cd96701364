import {
  CameraPermissionError,
  getStoredPhotoSize,
  type PhotoSize,
  type PhotoSource,
  type PickedPhoto,
} from '@/src/services/photoPicker';

export function createFakePhotoPicker() {
  let encodedCount = 0;

  function encodePhoto(size: PhotoSize): PickedPhoto {
    encodedCount += 1;
    return { ...getStoredPhotoSize(size), bytes: new TextEncoder().encode(`photo ${encodedCount}`) };
  }

  const picker = {
    isCameraDenied: false,
    /** The originals that the user picks. An empty list is a cancelled picker. */
    selection: [{ width: 4000, height: 3000 }] as PhotoSize[],
    /** The originals that the system kept after it killed the app. */
    pendingSelection: [] as PhotoSize[],
    /** Runs while the picker is open. Throw to inject a failure, or return a promise to keep the picker open. */
    whileOpen: undefined as (() => void | Promise<void>) | undefined,
    async pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]> {
      if (source === 'camera' && picker.isCameraDenied) throw new CameraPermissionError();
      await picker.whileOpen?.();
      return picker.selection.slice(0, source === 'camera' ? 1 : maxCount).map(encodePhoto);
    },
    takePendingPhotos: async (): Promise<PickedPhoto[]> => picker.pendingSelection.splice(0).map(encodePhoto),
  };
  return picker;
}
