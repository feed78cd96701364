import { expect, test } from '@playwright/test';

import { SCENES } from '../catalogue';
import { runScene } from '../support/scene';
import { saveSettledScreenshot } from '../support/screenshot';

const IMAGES = [
  { sceneName: 'dashboard', stateName: 'overview', language: 'en', colorScheme: 'light' },
  { sceneName: 'account-detail', stateName: 'ledger', language: 'fa', colorScheme: 'light' },
  { sceneName: 'expense-form', stateName: 'filled', language: 'en', colorScheme: 'dark' },
  { sceneName: 'journal', stateName: 'expenses', language: 'fa', colorScheme: 'dark' },
] as const;

for (const { sceneName, stateName, language, colorScheme } of IMAGES) {
  test(sceneName, async ({ page }) => {
    const scene = SCENES.find(({ name }) => name === sceneName)!;
    const reachedStateNames: string[] = [];
    await page.emulateMedia({ colorScheme });
    await runScene(page, scene, language, async (reachedStateName) => {
      reachedStateNames.push(reachedStateName);
      if (reachedStateName === stateName) await saveSettledScreenshot(page, `docs/images/${sceneName}.png`);
    });
    expect(reachedStateNames).toContain(stateName);
  });
}
