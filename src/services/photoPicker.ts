export const MAX_PHOTO_EDGE = 1600;
export const JPEG_QUALITY = 0.75;

export type PhotoSource = 'camera' | 'library';

export interface PhotoSize {
  width: number;
  height: number;
}

/** An upright JPEG without metadata, at most `MAX_PHOTO_EDGE` pixels on its long edge. */
export interface PickedPhoto extends PhotoSize {
  bytes: Uint8Array;
}

export class CameraPermissionError extends Error {
  constructor() {
    super('camera permission is denied');
    this.name = 'CameraPermissionError';
  }
}

export interface PhotoPicker {
  /**
   * Returns up to `maxCount` photos, or none if the user cancels. The camera rejects with `CameraPermissionError`
   * if access is denied. The library needs no permission.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]>;
  /** Returns, once, the result of a `pickPhotos` call during which the system killed the app. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
}

/** Returns the size at which a photo is stored. A small photo is never enlarged. */
export function getStoredPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
