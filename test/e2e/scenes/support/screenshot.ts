import type { Page } from '@playwright/test';

const MAX_ATTEMPT_COUNT = 4;
/** After a resize, a sheet moves only once react-native-web has measured it, in a later task. */
const LAYOUT_DELAY_MS = 150;

/** Writes a screenshot to `path` once two in a row are equal. A spinner never settles, so the attempts are limited. */
export async function saveSettledScreenshot(page: Page, path: string) {
  // Expo's development overlays lie beside the app's root.
  const options = { path, style: 'body > :not(#root) { display: none !important }' };
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  let previousImage = await page.screenshot(options);
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const image = await page.screenshot(options);
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}
