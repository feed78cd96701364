import type { PhotoSize } from '@/src/services/photoPicker';

export const MAX_ZOOM_SCALE = 5;

export interface Point {
  x: number;
  y: number;
}

/** A scale about the centre of the viewport, followed by a translation of `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export interface ZoomLayout {
  viewport: PhotoSize;
  /** The photo's width divided by its height. At scale 1 the photo just fits the viewport. */
  aspectRatio: number;
}

function clampTranslation(translation: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const limit = (photoLength - viewportLength) / 2;
  return limit > 0 ? Math.min(limit, Math.max(-limit, translation)) : 0;
}

/** Moves the photo by `change`, but no further than its edges. */
export function translateZoom({ scale, x, y }: Zoom, change: Point, { viewport, aspectRatio }: ZoomLayout): Zoom {
  'worklet';
  const photoWidth = scale * Math.min(viewport.width, viewport.height * aspectRatio);
  return {
    scale,
    x: clampTranslation(x + change.x, photoWidth, viewport.width),
    y: clampTranslation(y + change.y, photoWidth / aspectRatio, viewport.height),
  };
}

/** Multiplies the scale by `factor`, and keeps the part of the photo that is at `focalPoint` of the viewport still. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const change = {
    x: growth * (layout.viewport.width / 2 + zoom.x - focalPoint.x),
    y: growth * (layout.viewport.height / 2 + zoom.y - focalPoint.y),
  };
  return translateZoom({ scale, x: zoom.x, y: zoom.y }, change, layout);
}
