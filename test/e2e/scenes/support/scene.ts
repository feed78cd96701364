import { expect, type Page } from '@playwright/test';

import { EXTREME_TEXT } from '@/dev/samples/extremeText';
import { SHOP_TEXT } from '@/dev/samples/shopText';
import type { SimulatedCondition } from '@/dev/simulation';
import { i18n } from '@/src/i18n/i18n';
import { localizeDigits } from '@/src/shared/lib/digits';
import type { Language } from '@/src/shared/lib/language';

import { fillInput } from '../../support/forms';
import { getVisibleText } from '../../support/test';

/** One launch of the app that passes through several states, because a launch costs more than a state. */
export interface Scene {
  name: string;
  sample: 'none' | 'empty' | 'shop' | 'extremes' | 'longStatement';
  path: string;
  /** Simulated from the launch onwards. */
  condition?: SimulatedCondition;
  /** Matches what this scene makes React log. Any other console message is a fault. */
  expectedConsoleError?: RegExp;
  run(app: SceneDriver): Promise<void>;
}

export type SceneDriver = ReturnType<typeof createSceneDriver>;

type StateHandler = (stateName: string) => Promise<void>;
type ControlRole = 'button' | 'radio' | 'switch' | 'tab';

/** The phone's locale selects the language until the saved one has been read. */
export const DEVICE_LOCALES: Record<Language, string> = { en: 'en-GB', fa: 'fa-AF' };

function createSceneDriver(page: Page, language: Language, onState: StateHandler) {
  const t = i18n.getFixedT(language);

  return {
    page,
    language,
    t,
    shopText: SHOP_TEXT[language],
    extremeText: EXTREME_TEXT[language],
    /** Presses the first control whose whole accessible name is `name`. */
    pressControl: (name: string, role: ControlRole = 'button') =>
      page.getByRole(role, { name, exact: true }).first().click(),
    /** Presses the first control whose accessible name contains `text`. */
    pressRow: (text: string, role: ControlRole = 'button') => page.getByRole(role, { name: text }).first().click(),
    fillField: (label: string, text: string) => fillInput(page, label, localizeDigits(text, language)),
    fillSearch: (text: string) => page.getByRole('searchbox').fill(text),
    async closeSheet() {
      const backdrop = page.getByRole('dialog').getByRole('button', { name: t('common.close'), exact: true });
      await backdrop.first().click({ position: { x: 8, y: 8 } });
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
    setCondition: (condition: SimulatedCondition, isActive: boolean) =>
      page.evaluate((item) => localStorage.setItem(item.condition, String(item.isActive)), { condition, isActive }),
    /** Reports the state once `expectedText` is shown, as text or as a name. It is null for a state without text. */
    async captureState(stateName: string, expectedText: string | null) {
      if (expectedText !== null) {
        const labelled = page.getByLabel(expectedText, { exact: true }).filter({ visible: true });
        await expect(getVisibleText(page, expectedText).or(labelled).first(), stateName).toBeVisible();
      }
      await onState(stateName);
    },
  };
}

/** Launches the app on 8 January 2027, and calls `onState` in each state of `scene`. */
export async function runScene(page: Page, scene: Scene, language: Language, onState: StateHandler) {
  await page.clock.setSystemTime(new Date('2027-01-08T10:00:00+04:30'));
  if (scene.condition) await page.addInitScript((key) => localStorage.setItem(key, 'true'), scene.condition);
  await page.goto(`${scene.path}?sample=${scene.sample}&language=${language}`);
  await scene.run(createSceneDriver(page, language, onState));
}
