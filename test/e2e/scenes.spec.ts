import { expect, test } from '@playwright/test';

import { SCENES } from './scenes/catalogue';
import { findControlsWithoutRole, findUnnamedControls, findUntranslatedText } from './scenes/support/audit';
import { DEVICE_LOCALES, runScene } from './scenes/support/scene';

test.use({ locale: DEVICE_LOCALES.fa });

for (const scene of SCENES) {
  test(`${scene.name} is accessible, wholly in Dari, and logs nothing`, async ({ page }) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => ['error', 'warning'].includes(message.type()) && messages.push(message.text()));

    await runScene(page, scene, 'fa', async (stateName) => {
      expect.soft(await findControlsWithoutRole(page), `${stateName}: controls without a role`).toEqual([]);
      expect.soft(await findUnnamedControls(page), `${stateName}: controls without a name`).toEqual([]);
      expect.soft(await findUntranslatedText(page), `${stateName}: untranslated text`).toEqual([]);
    });

    expect(messages.filter((message) => !scene.expectedConsoleError?.test(message))).toEqual([]);
  });
}
