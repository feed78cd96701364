import { expect } from '@playwright/test';

import { fillInput, saveForm } from './support/forms';
import { getButton, reloadAtPath, test } from './support/test';

test('keeps an account, its entries and an expense from First run across a reload', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'English').click();

  await getButton(page, 'Add your first account').click();
  await fillInput(page, 'Name', 'Shop till');
  await getButton(page, '1').click();
  await getButton(page, '000').click();
  await saveForm(page);

  await getButton(page, /^Shop till/).click();
  await getButton(page, 'Deposit').click();
  await fillInput(page, 'Amount', '500');
  await saveForm(page);
  await getButton(page, 'Withdraw').click();
  await fillInput(page, 'Amount', '200');
  await saveForm(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Add an expense').click();
  await fillInput(page, 'Amount', '50');
  await page.getByRole('radio', { name: 'General' }).click();
  await getButton(page, /^Paid from/).click();
  await page.getByRole('radio', { name: 'Shop till' }).click();
  await saveForm(page);

  await reloadAtPath(page, '/');
  await getButton(page, 'Shop till Cash box 1,250 AFN').click();
  await expect(getButton(page, 'General Expense −50 1,250')).toBeVisible();
  await expect(getButton(page, 'Withdrawal −200 1,300')).toBeVisible();
  await expect(getButton(page, 'Deposit +500 1,500')).toBeVisible();
});
