import { expect } from '@playwright/test';

import { saveForm } from './support/forms';
import { createPngFile, openFileChooser } from './support/receipts';
import { getButton, reloadAtPath, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/journals?sample=empty');
  await getButton(page, /Afghani/).click();
  await getButton(page, 'Add expense').first().click();
  await page.getByLabel('Amount', { exact: true }).fill('350');
  await page.getByLabel('Description').fill('Flour');
});

test('shows the 1600 × 1200 copy of a 4000 × 3000 receipt after a reload', async ({ page }) => {
  const file = await createPngFile(page, { width: 4000, height: 3000 });
  await (await openFileChooser(page)).setFiles(file);
  await expect(getButton(page, 'Receipt photo 1')).toBeVisible();
  await expect(getButton(page, 'Add receipt photo')).toBeEnabled();
  await saveForm(page);

  await reloadAtPath(page, '/journal/AFN');
  await getButton(page, /Flour/).click();
  await getButton(page, 'Receipt photo 1').click();
  const image = page.getByRole('img', { name: 'Receipt photo' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1600);
  await expect(image).toHaveJSProperty('naturalHeight', 1200);
});

test('brings the draft back after a reload while the picker is open', async ({ page }) => {
  await openFileChooser(page);
  await reloadAtPath(page, '/expense/form?currencyCode=AFN');
  await getButton(page, 'Continue without it').click();
  await expect(page.getByLabel('Description')).toHaveValue('Flour');
});
