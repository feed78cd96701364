import { expect } from '@playwright/test';

import { getButton, getVisibleText, test } from './support/test';

test("finds last month's flour with filters and a mistyped search", async ({ page }) => {
  await page.goto('/journals?sample=shop');
  await getButton(page, /^Afghani/).click();

  await getButton(page, 'All time').click();
  await page.getByRole('radio', { name: 'Last month' }).click();
  await getButton(page, 'Category').click();
  await page.getByRole('radio', { name: 'Stock' }).click();
  await expect(getButton(page, /^Lunch/)).toHaveCount(0);
  await expect(getButton(page, /^Cooking oil/).first()).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search expenses' }).pressSequentially('sacks fluor');
  await expect(getVisibleText(page, 'Showing results for “sacks Flour”')).toBeVisible();
  await expect(getButton(page, /^Cooking oil/)).toHaveCount(0);
  await expect(getVisibleText(page, /^\d+ expenses are on other dates\.$/)).toBeVisible();

  const listSummary = await page.getByRole('status').filter({ hasText: 'AFN' }).innerText();
  const [, expenseCount] = listSummary.match(/^(\d+) expense/)!;
  await expect(getButton(page, /^4 sacks of flour/)).toHaveCount(Number(expenseCount));
});
