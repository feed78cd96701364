import { test } from '@playwright/test';

import { LANGUAGES } from '@/src/shared/lib/language';

import { SCENES } from '../catalogue';
import { DEVICE_LOCALES, runScene } from '../support/scene';
import { saveSettledScreenshot } from '../support/screenshot';

/** Set VIEWPORTS for other sizes, as in `360x640,800x1280`. From 900 wide, the preview shows its panel instead. */
const VIEWPORTS = (process.env.VIEWPORTS ?? '390x844,320x568').split(',').map(parseViewport);

function parseViewport(text: string) {
  const [width, height] = text.split('x').map(Number);
  if (!width || !height) throw new RangeError(`VIEWPORTS entry "${text}" is not <width>x<height>`);
  return { width, height };
}

// Each viewport has its own launch: after a resize, a sheet moves late and a scroll view keeps its previous offset.
for (const viewport of VIEWPORTS) {
  for (const language of LANGUAGES) {
    test.describe(`${language} ${viewport.width}`, () => {
      test.use({ locale: DEVICE_LOCALES[language], viewport });

      for (const scene of SCENES) {
        test(scene.name, ({ page }) =>
          runScene(page, scene, language, async (stateName) => {
            for (const colorScheme of ['light', 'dark'] as const) {
              await page.emulateMedia({ colorScheme });
              const outputDirectory = `screenshots/${language}-${colorScheme}-${viewport.width}`;
              await saveSettledScreenshot(page, `${outputDirectory}/${scene.name}.${stateName}.png`);
            }
            await page.emulateMedia({ colorScheme: 'light' });
          }),
        );
      }
    });
  }
}
