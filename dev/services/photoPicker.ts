import {
  CameraPermissionError,
  getStoredPhotoSize,
  JPEG_QUALITY,
  type PhotoPicker,
  type PhotoSize,
  type PickedPhoto,
} from '@/src/services/photoPicker';

import { isSimulated } from '../simulation';
import { chooseFile } from './fileDialogs';

export type DrawPhoto = (context: OffscreenCanvasRenderingContext2D) => void;

/** Returns what `drawPhoto` paints on a white canvas, as a JPEG. */
export async function renderJpeg({ width, height }: PhotoSize, drawPhoto: DrawPhoto): Promise<PickedPhoto> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`canvas has no 2d context, width=${width}, height=${height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  drawPhoto(context);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

/** The file chooser stands in for both sources. Reloading the page while it is open stands in for a killed app. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source) {
    if (source === 'camera' && isSimulated('cameraDenied')) throw new CameraPermissionError();
    const file = await chooseFile('image/*');
    if (!file) return [];

    const image = await createImageBitmap(file);
    const size = getStoredPhotoSize(image);
    const photo = await renderJpeg(size, (context) => {
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, size.width, size.height);
    });
    image.close();
    return [photo];
  },
  takePendingPhotos: async () => [],
};
