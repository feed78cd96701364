import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getVisibleText, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

const FULLY_VISIBLE = { ratio: 0.99 };

const openPath = (page: Page, path: string) => page.goto(`${path}?sample=shop&language=en`);

function expectMinTargetSize(control: Locator, minSize: number) {
  const getShorterSide = () => control.evaluate(({ clientWidth, clientHeight }) => Math.min(clientWidth, clientHeight));
  return expect.poll(getShorterSide).toBeGreaterThanOrEqual(minSize);
}

test('the Expense form shows its main fields above full-size keys', async ({ page }) => {
  await openPath(page, '/expense/form');
  await expect(getButton(page, /Paid from/)).toBeInViewport(FULLY_VISIBLE);
  await expect(getButton(page, /Date/)).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByRole('textbox', { name: 'Description' })).toBeInViewport(FULLY_VISIBLE);
  await expectMinTargetSize(getButton(page, '5'), 48);
});

test('Save scrolls back to an invalid amount', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 440 });
  await openPath(page, '/expense/form');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  await getButton(page, 'Vendor').scrollIntoViewIfNeeded();
  await expect(page.getByRole('textbox', { name: 'Amount' })).not.toBeInViewport();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter an amount.')).toBeInViewport(FULLY_VISIBLE);
});

test('the grids with the most columns keep touch targets of 44', async ({ page }) => {
  await openPath(page, '/');
  await expectMinTargetSize(page.getByRole('radio', { name: /^January 2027/ }), 44);
  await getButton(page, 'Add expense').click();
  await getButton(page, /Date/).click();
  await expectMinTargetSize(getButton(page, '8 January 2027'), 44);
});
