import { expect, type Locator, type Page, test as base } from '@playwright/test';

/** Starts the page's clock on 8 January 2027, and fails a test whose page logs an error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.clock.setSystemTime(new Date('2027-01-08T10:00:00+04:30'));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** A string `name` must match the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens under the current one stay in the page, hidden. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Reloads once the URL is `path`. The router updates the URL asynchronously, after the screen has changed. */
export async function reloadAtPath(page: Page, path: string) {
  await expect(page).toHaveURL(path);
  await page.reload();
}
