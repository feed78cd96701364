import { expect, type Page } from '@playwright/test';

import { fillInput, saveForm } from './support/forms';
import { getLines, printHtml } from './support/pdf';
import { getButton, test } from './support/test';

/** Presses `buttonName`, and prints the HTML that the app handed to the printer. */
async function exportPdfLines(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  const frame = page.locator('#printed-document');
  const html = await frame.getAttribute('srcdoc');
  const fileName = await frame.getAttribute('title');
  return getLines(await printHtml(page.context(), html!, fileName!));
}

test('acceptance: a statement PDF shows the opening balance, the deposit and the closing balance', async ({ page }) => {
  await page.goto('/account/form?sample=empty');
  await fillInput(page, 'Name', 'Shop till');
  await fillInput(page, 'Opening balance', '1000');
  await getButton(page, /^Opening date/).click();
  await getButton(page, 'Previous month').click();
  await getButton(page, '15 December 2026').click();
  await saveForm(page);
  await getButton(page, /^Shop till/).click();
  await getButton(page, 'Deposit').click();
  await fillInput(page, 'Amount', '500');
  await saveForm(page);
  await getButton(page, 'Statement').click();

  expect((await exportPdfLines(page, 'Share PDF')).slice(-4, -1)).toEqual([
    'Opening balance 1,000',
    '8 Jan 2027 Deposit 500 1,500',
    'Closing balance 500 0 1,500',
  ]);
});

test('acceptance: the PDF of a journal filtered by category has only its rows and its total', async ({ page }) => {
  await page.goto('/journal/AFN?sample=shop');
  await expect(getButton(page, /^Delivery/).first()).toBeVisible();
  await getButton(page, 'Category').click();
  await page.getByRole('radio', { name: 'Meals' }).click();
  await expect(getButton(page, /^Delivery/)).toHaveCount(0);
  const listSummary = await page.getByRole('status').filter({ hasText: 'AFN' }).innerText();
  const [expenseCount, total] = listSummary.match(/[\d,]+/g)!;
  await getButton(page, 'Export PDF').click();

  const lines = await exportPdfLines(page, 'Print');
  const rowCategories = lines.filter((line) => /^\d+ \w{3} \d{4} /.test(line)).map((line) => line.split(' ').at(-2));
  expect(rowCategories).toEqual(Array(Number(expenseCount)).fill('Meals'));
  expect(lines).toEqual(
    expect.arrayContaining(['Category: Meals', `Grand total ${total}`, `Meals ${expenseCount} 100% ${total}`]),
  );
});
