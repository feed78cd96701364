import { test } from '@playwright/test';

import { LANGUAGES } from '@/src/shared/lib/language';

import { SCENES } from '../catalogue';
import { DEVICE_LOCALES, runScene } from '../support/scene';
import { saveSettledScreenshot } from '../support/screenshot';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

/** A scene runs in the first variant. Each of the others differs from the previous one in one setting. */
const VARIANTS = [
  { colorScheme: 'light', viewport: LARGE_PHONE },
  { colorScheme: 'light', viewport: SMALL_PHONE },
  { colorScheme: 'dark', viewport: SMALL_PHONE },
  { colorScheme: 'dark', viewport: LARGE_PHONE },
] as const;

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: DEVICE_LOCALES[language] });

    for (const scene of SCENES) {
      test(scene.name, ({ page }) =>
        runScene(page, scene, language, async (stateName) => {
          for (const { colorScheme, viewport } of VARIANTS) {
            await page.emulateMedia({ colorScheme });
            await page.setViewportSize(viewport);
            const outputDirectory = `screenshots/${language}-${colorScheme}-${viewport.width}`;
            await saveSettledScreenshot(page, `${outputDirectory}/${scene.name}.${stateName}.png`);
          }
          await page.emulateMedia({ colorScheme: 'light' });
        }),
      );
    }
  });
}
