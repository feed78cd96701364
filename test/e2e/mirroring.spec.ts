import { expect, type Locator } from '@playwright/test';

import { test } from './support/test';

/** Returns, for each control after the first, the side of its predecessor on which it is drawn. */
async function getRelativeSides(controls: Locator) {
  const positions = await controls.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().x),
  );
  return positions.slice(1).map((position, index) => (position < positions[index]! ? 'left' : 'right'));
}

const CASES = [
  { language: 'en', chartName: 'Spending in the last six months', lastMonth: 'Jan', expectedSide: 'right' },
  { language: 'fa', chartName: 'مصارف شش ماه اخیر', lastMonth: 'جدی', expectedSide: 'left' },
];

for (const { language, chartName, lastMonth, expectedSide } of CASES) {
  test(`the chart's months and the tabs run to the ${expectedSide} in language=${language}`, async ({ page }) => {
    await page.goto(`/?sample=shop&language=${language}`);
    const chart = page.getByRole('radiogroup', { name: chartName });
    await chart.waitFor();

    await expect(chart.getByRole('radio').last()).toHaveText(lastMonth);
    await expect.poll(() => getRelativeSides(chart.getByTestId('chart-stack'))).toEqual(Array(5).fill(expectedSide));
    await expect.poll(() => getRelativeSides(page.getByRole('tab'))).toEqual(Array(2).fill(expectedSide));
  });
}
