import type { Page } from '@playwright/test';

const MAX_ATTEMPT_COUNT = 4;
/** A sheet moves into place only once react-native-web has measured it, in a later task. */
const LAYOUT_DELAY_MS = 150;
/** Hides Expo's error overlay, and the refresh badge that it shows when a project file changes. */
const HIDDEN_OVERLAY_STYLE = 'body > :not(#root), .__expo_fast_refresh { display: none !important }';

/** Writes a screenshot to `path` once two in a row are equal. A spinner never settles, so the attempts are limited. */
export async function saveSettledScreenshot(page: Page, path: string) {
  const options = { path, style: HIDDEN_OVERLAY_STYLE };
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  let previousImage = await page.screenshot(options);
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const image = await page.screenshot(options);
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}
