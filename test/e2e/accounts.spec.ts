import { expect, type Locator, type Page } from '@playwright/test';

import { fillInput, saveForm } from './support/forms';
import { getButton, getVisibleText, test } from './support/test';

/** Creates an empty cash box in Dari, withdraws 250, and stays on its detail screen. */
async function saveDariWithdrawal(page: Page) {
  await page.goto('/account/form?sample=empty&language=fa');
  await fillInput(page, 'نام', 'دخل');
  await saveForm(page, 'ثبت');
  await getButton(page, /^دخل/).click();
  await getButton(page, 'برداشت').click();
  await fillInput(page, 'مبلغ', '۲۵۰');
  await saveForm(page, 'ثبت');
}

/** Returns the visible characters of a one-line text, ordered by where they are drawn, from left to right. */
function getGlyphOrder(text: Locator) {
  return text.evaluate((element) => {
    const textNode = element.firstChild as Text;
    const glyphs = [...textNode.data].map((character, index) => {
      const range = document.createRange();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      return { character, bounds: range.getBoundingClientRect() };
    });
    return glyphs
      .filter(({ bounds }) => bounds.width > 1)
      .sort((left, right) => left.bounds.x - right.bounds.x)
      .map(({ character }) => character);
  });
}

test('draws the minus sign left of the digits in Dari', async ({ page }) => {
  await saveDariWithdrawal(page);
  // The balance, the month's withdrawals, the day total, the amount and the running balance.
  const figures = getVisibleText(page, /۲۵۰/);
  await expect(figures).toHaveCount(5);
  for (const figure of await figures.all()) expect(await getGlyphOrder(figure)).toEqual(['−', '۲', '۵', '۰']);
});

test('keeps a date saved in Kabul when the books are opened in Los Angeles', async ({ page, browser }) => {
  const instant = new Date('2026-03-20T20:00:00Z');
  await page.clock.setSystemTime(instant);
  await saveDariWithdrawal(page);
  await getButton(page, /^برداشت .*۲۵۰/).click();
  await expect(getButton(page, 'تاریخ امروز، ۱ حمل ۱۴۰۵')).toBeVisible();

  await expect(page).toHaveURL(/entryId=/);
  const storageState = await page.context().storageState({ indexedDB: true });
  const losAngelesPage = await browser.newPage({ storageState, timezoneId: 'America/Los_Angeles' });
  await losAngelesPage.clock.setSystemTime(instant);
  await losAngelesPage.goto(page.url());
  await expect(getButton(losAngelesPage, 'تاریخ ۱ حمل ۱۴۰۵')).toBeVisible();
  await losAngelesPage.close();
});

test('keeps the delete confirmation on screen after the menu has closed', async ({ page }) => {
  await page.goto('/accounts?sample=shop');
  await getButton(page, /^Shop till/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
  await expect(getButton(page, 'Archive instead')).toBeInViewport();
});

test('scrolls through every page of a ledger to the opening balance', async ({ page }) => {
  await page.goto('/accounts?sample=shop');
  await getButton(page, /^Shop till/).click();
  await getVisibleText(page, 'Yesterday').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getButton(page, /^Opening balance/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 90_000 });
});
