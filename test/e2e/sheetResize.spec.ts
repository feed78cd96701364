import { expect, test } from '@playwright/test';

import { getButton } from './support/test';

// The page keeps its real clock, because a fake one changes the timing of the sheet's reaction to a resize.
test('an open sheet follows a window that shrinks below its height, as in split screen', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/expense/form?sample=empty&language=en');
  await getButton(page, /Date/).click();
  await expect(getButton(page, 'Yesterday')).toBeInViewport({ ratio: 0.99 });

  await page.setViewportSize({ width: 390, height: 420 });
  await expect(getButton(page, 'Next month')).toBeInViewport({ ratio: 0.99 });
});
