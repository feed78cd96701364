import { MAX_ZOOM_SCALE, NO_ZOOM, scaleZoom, translateZoom } from '@/src/features/photos/lib/zoom';

// A square photo, shown at 400 × 400 in a portrait viewport.
const LAYOUT = { viewport: { width: 400, height: 800 }, aspectRatio: 1 };
const CENTER = { x: 200, y: 400 };

test('keeps the focal point still while scaling', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 400 }, LAYOUT)).toEqual({ scale: 2, x: -100, y: 0 });
});

test('stops at the largest scale', () => {
  expect(scaleZoom(NO_ZOOM, 100, CENTER, LAYOUT).scale).toBe(MAX_ZOOM_SCALE);
});

test('centres the photo when it is zoomed out fully', () => {
  expect(scaleZoom({ scale: 3, x: 150, y: -90 }, 0.1, CENTER, LAYOUT)).toEqual(NO_ZOOM);
});

test('pans no further than the edges of the photo', () => {
  expect(translateZoom({ scale: 3, x: 0, y: 0 }, { x: 900, y: -900 }, LAYOUT)).toEqual({ scale: 3, x: 400, y: -200 });
});
