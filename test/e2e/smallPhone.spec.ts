import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getVisibleText, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

const FULLY_VISIBLE = { ratio: 0.99 };

const openPath = (page: Page, path: string) => page.goto(`${path}?sample=shop&language=en`);

function expectMinTargetSize(control: Locator, minSize: number) {
  const getShorterSide = () => control.evaluate(({ clientWidth, clientHeight }) => Math.min(clientWidth, clientHeight));
  return expect.poll(getShorterSide).toBeGreaterThanOrEqual(minSize);
}

test('the Expense form shows its main fields above the keypad', async ({ page }) => {
  await openPath(page, '/expense/form');
  await expect(getButton(page, /Paid from/)).toBeInViewport(FULLY_VISIBLE);
  await expect(getButton(page, /Date/)).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByRole('textbox', { name: 'Description' })).toBeInViewport(FULLY_VISIBLE);
});

test('a keypad key keeps a touch target of 48', async ({ page }) => {
  await openPath(page, '/expense/form');
  await expectMinTargetSize(getButton(page, '5'), 48);
});

test('a keypad key scrolls back to the amount', async ({ page }) => {
  await openPath(page, '/expense/form');
  const amount = page.getByRole('textbox', { name: 'Amount' });
  await expect(amount).toBeFocused();
  await getButton(page, 'Vendor').evaluate((element) => element.scrollIntoView());
  await expect(amount).not.toBeInViewport(FULLY_VISIBLE);

  await getButton(page, '5').click();
  await expect(amount).toBeInViewport(FULLY_VISIBLE);
});

test('Save scrolls to an error that lies under the keypad', async ({ page }) => {
  await openPath(page, '/accounts');
  await getButton(page, /Shop till/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Edit').click();
  await getButton(page, /Opening date/).click();
  await getButton(page, 'Today').click();
  const message = getVisibleText(page, 'The opening date cannot be after the first entry.');
  await expect(message).toBeAttached();
  await page.getByRole('radio', { name: 'Cash box' }).evaluate((element) => element.scrollIntoView());
  await expect(message).not.toBeInViewport();

  await getButton(page, 'Save').click();
  await expect(message).toBeInViewport(FULLY_VISIBLE);
});

test('a chart column keeps a touch target of 44', async ({ page }) => {
  await openPath(page, '/');
  await expectMinTargetSize(page.getByRole('radio', { name: /^January 2027/ }), 44);
});

test('a calendar day keeps a touch target of 44', async ({ page }) => {
  await openPath(page, '/expense/form');
  await getButton(page, /Date/).click();
  await expectMinTargetSize(getButton(page, '8 January 2027'), 44);
});
