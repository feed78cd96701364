import type { Page } from '@playwright/test';

import { EXTREME_TEXT } from '@/dev/samples/extremeText';
import { CURRENCY_PRESET_KEYS } from '@/src/data/presets';
import { en } from '@/src/i18n/en';

const UNNAMED_CONTROL_PATTERN =
  /^\s*- (button|checkbox|link|progressbar|radio|searchbox|slider|switch|tab|textbox)\b(?! ").*$/gm;

const BILINGUAL_LINES = [
  en.onboarding.tagline,
  en.onboarding.chooseLanguage,
  en.common.appName,
  en.common.languageName,
  en.settings.calendar,
];

/** Currency codes, "PDF", and the one name that the Dari sample's user typed in English. */
const PERMITTED_LATIN_PATTERN = new RegExp(
  `\\b(${[...CURRENCY_PRESET_KEYS, 'KWD', 'PDF', EXTREME_TEXT.en.category].join('|')})\\b`,
  'g',
);

/** Returns the lines of the accessibility tree that describe a control without a name. */
export async function findUnnamedControls(page: Page) {
  const tree = await page.locator('#root').ariaSnapshot();
  return tree.match(UNNAMED_CONTROL_PATTERN) ?? [];
}

/** Returns the markup of the focusable elements that have no role. */
export function findControlsWithoutRole(page: Page) {
  return page
    .locator('#root [tabindex="0"]:not([role], button, input, textarea, a)')
    .evaluateAll((elements) => elements.map((element) => element.outerHTML));
}

/** Returns the shown lines, accessible names and placeholders that have a Latin letter or digit. */
export async function findUntranslatedText(page: Page) {
  const lines = await page.locator('#root').evaluate((root: HTMLElement) => {
    const readAttributes = (name: string) =>
      Array.from(root.querySelectorAll(`[${name}]`), (element) => element.getAttribute(name)!);
    return [...root.innerText.split('\n'), ...readAttributes('aria-label'), ...readAttributes('placeholder')];
  });
  return lines
    .filter((line) => !BILINGUAL_LINES.includes(line))
    .filter((line) => /[a-z0-9]/i.test(line.replace(PERMITTED_LATIN_PATTERN, '')));
}
