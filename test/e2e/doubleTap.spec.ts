import { expect, type Locator } from '@playwright/test';

import { fillInput } from './support/forms';
import { createPngFile, openFileChooser } from './support/receipts';
import { getButton, getVisibleText, test } from './support/test';

/**
 * Presses `control`, and presses the same point again as soon as `resultSelector` matches.
 * Both presses run in the page, so that a slow machine does not lengthen the gap.
 */
async function pressTwice(control: Locator, resultSelector: string) {
  await control.click({ trial: true });
  await control.evaluate(async (element: HTMLElement, selector) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const resultShown = new Promise<void>((resolve) => {
      const observer = new MutationObserver(() => document.querySelector(selector) && resolve());
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    });
    element.click();
    await resultShown;
    (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
  }, resultSelector);
}

/** Presses whatever lies at the centre of `control`, once a frame for `durationMs`. */
async function pressRepeatedly(control: Locator, durationMs: number) {
  await control.click({ trial: true });
  await control.evaluate(async (element, duration) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const deadline = performance.now() + duration;
    while (performance.now() < deadline) {
      (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
      await new Promise(requestAnimationFrame);
    }
  }, durationMs);
}

test('a double tap in a sheet does not reach the keypad under it', async ({ page }) => {
  await page.goto('/expense/form?sample=empty');
  await fillInput(page, 'Amount', '350');
  await getButton(page, /^Date/).click();
  await pressRepeatedly(getButton(page, '19 January 2027'), 350);

  await expect(getButton(page, 'Date 19 Jan')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('350');
});

test('a double tap on the add button does not submit the form that it opens', async ({ page }) => {
  await page.goto('/accounts?sample=empty');
  await pressTwice(getButton(page, 'Add account'), '[aria-label="Save"]');
  await getButton(page, 'Save').click({ trial: true });
  await expect(getVisibleText(page, 'Fill this in.')).toHaveCount(0);
});

test('a double tap on "Save, add another" does not submit the emptied form', async ({ page }) => {
  await page.goto('/expense/form?sample=empty');
  await fillInput(page, 'Amount', '350');
  await pressTwice(
    getButton(page, 'Save, add another'),
    '#root:has(input[aria-label="Amount"][value=""]):not(:has([aria-busy="true"]))',
  );
  await getButton(page, 'Save').click({ trial: true });
  await expect(getVisibleText(page, 'Enter an amount.')).toHaveCount(0);
});

test('a double tap on Save does not press the screen under the form', async ({ page }) => {
  await page.goto('/accounts?sample=empty');
  await getButton(page, 'Add account').click();
  await fillInput(page, 'Name', 'Shop till');
  await pressTwice(getButton(page, 'Save'), '#root:not(:has([aria-label="Save"]))');
  await expect(getButton(page, /^Shop till/)).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Accounts');
});

test("a double tap on a journal's add button does not switch the form's currency", async ({ page }) => {
  await page.goto('/journal/AFN?sample=empty');
  await pressTwice(getButton(page, 'Add expense').first(), '[aria-label="Save"]');
  await getButton(page, 'Save').click({ trial: true });
  await expect(page.getByRole('radio', { name: 'AFN' })).toBeChecked();
});

test(`a double tap on "Remove photo" does not switch the form's currency`, async ({ page }) => {
  await page.goto('/expense/form?sample=empty');
  const file = await createPngFile(page, { width: 40, height: 30 });
  await (await openFileChooser(page)).setFiles(file);
  await getButton(page, 'Receipt photo 1').click();
  await pressTwice(getButton(page, 'Remove photo'), '#root:not(:has([aria-label="Remove photo"]))');
  await getButton(page, 'Save').click({ trial: true });
  await expect(page.getByRole('radio', { name: 'AFN' })).toBeChecked();
});
