import { screen, within } from '@testing-library/react-native';

import type { Language } from '@/src/shared/lib/language';

import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';

function getBarLabels(chartName = 'Spending in the last six months') {
  const bars = within(screen.getByLabelText(chartName)).getAllByRole('radio');
  return bars.map((bar) => bar.props.accessibilityLabel);
}

async function launchWithSpending() {
  const books = await createTestBooks();
  const rentId = await books.addCategory('Rent');
  await books.addAccount({ openingBalance: 4_321_00 });
  await books.addExpense({ amount: 300_00 });
  await books.addExpense({ amount: 9_000_00, categoryId: rentId, date: '2026-11-05' });
  await books.addExpense({ amount: 12_50, currencyCode: 'USD' });
  return { ...books, rentId, app: await launchApp(books.services) };
}

async function saveExpense(amount: string, categoryName: string) {
  await pressControl('Add expense');
  await fillField('Amount', amount);
  await pressControl(categoryName, 'radio');
  await pressControl('Save');
}

afterEach(() => jest.restoreAllMocks());

test("acceptance: expenses in two categories are two segments that sum to the month's total", async () => {
  const { services, addCategory } = await createTestBooks();
  await addCategory('Rent');
  await launchApp(services);
  await saveExpense('250', 'General');
  await saveExpense('750', 'Rent');

  const bar = screen.getByRole('radio', { name: 'January 2027: 1,000 AFN' });
  const segments = within(bar).getAllByTestId('chart-segment');
  expect(segments).toHaveLength(2);
  expect(segments[1]!.props.height / segments[0]!.props.height).toBeCloseTo(750 / 250);
  expect(screen.getByRole('button', { name: 'General' })).toHaveTextContent(/25%250$/);
  expect(screen.getByRole('button', { name: 'Rent' })).toHaveTextContent(/75%750$/);
});

test("makes the shares of a month's categories add up to 100", async () => {
  const { services, addCategory, addExpense } = await createTestBooks();
  await addExpense({ amount: 500_00 });
  await addExpense({ amount: 300_00, categoryId: await addCategory('Rent') });
  await launchApp(services);
  expect(screen.root).toHaveTextContent(/General63%500.*Rent37%300/);
});

test('gives each of the last six months a text equivalent', async () => {
  await launchWithSpending();
  expect(getBarLabels()).toEqual([
    'August 2026: 0 AFN',
    'September 2026: 0 AFN',
    'October 2026: 0 AFN',
    'November 2026: 9,000 AFN',
    'December 2026: 0 AFN',
    'January 2027: 300 AFN',
  ]);
});

test.each<[Language, string, string[]]>([
  ['en', 'Spending in the last six months', ['February 2026: 0 AFN', 'March 2026: 300 AFN', 'April 2026: 700 AFN']],
  ['fa', 'مصارف شش ماه اخیر', ['حوت ۱۴۰۴: ۱۰۰ افغانی', 'حمل ۱۴۰۵: ۵۰۰ افغانی', 'ثور ۱۴۰۵: ۴۰۰ افغانی']],
])('divides months at the boundaries of the calendar of language=%s', async (language, chartName, expectedLabels) => {
  const { services, addExpense } = await createTestBooks({ language });
  await addExpense({ amount: 100_00, date: '2026-03-20' });
  await addExpense({ amount: 200_00, date: '2026-03-21' });
  await addExpense({ amount: 300_00, date: '2026-04-20' });
  await addExpense({ amount: 400_00, date: '2026-04-21' });
  services.clock.setTime(new Date(2026, 3, 25, 10));
  await launchApp(services);
  expect(getBarLabels(chartName).slice(-3)).toEqual(expectedLabels);
});

test("lists a month's categories when its bar is pressed", async () => {
  await launchWithSpending();
  await pressControl(/^November/, 'radio');
  expect(screen.getByRole('heading', { name: 'Spent in November' })).toHaveTextContent(/9,000AFN/);
  expect(screen.getByRole('button', { name: 'Rent' })).toBeOnTheScreen();
  expect(screen.queryByText('General')).toBeNull();
});

test('opens the journal on the month and the category that were pressed', async () => {
  const { app, rentId } = await launchWithSpending();
  await pressControl(/^November/, 'radio');
  await pressControl('Rent');
  expect(app.getPathname()).toBe('/journal/AFN');
  expect(app.getSearchParams()).toMatchObject({ start: '2026-11-01', end: '2026-11-30', categoryId: rentId });
});

test('charts the currency chosen in the switch', async () => {
  await launchWithSpending();
  await pressControl('USD', 'radio');
  expect(getBarLabels().at(-1)).toBe('January 2027: 12.50 USD');
});

test("shows this month's total for each currency", async () => {
  await launchWithSpending();
  const [afghaniTotal, dollarTotal] = within(screen.getByLabelText('Spent this month')).getAllByRole('button');
  expect(afghaniTotal).toHaveTextContent('300AFN1 expense');
  expect(dollarTotal).toHaveTextContent('12.50USD1 expense');
});

test('keeps the smallest of many categories behind "Show all"', async () => {
  const { services, addCategory, addExpense } = await createTestBooks();
  for (let rank = 1; rank <= 8; rank++) {
    await addExpense({ amount: 100_00 - rank, categoryId: await addCategory(`Category ${rank}`) });
  }
  await launchApp(services);
  expect(screen.queryByText('Category 8')).toBeNull();
  await pressControl('Show all (8)');
  expect(screen.getByText('Category 8')).toBeOnTheScreen();
});

test('draws the bars at full height at once when motion is reduced', async () => {
  jest.spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion').mockReturnValue(true);
  await launchWithSpending();
  expect(screen.getAllByTestId('chart-stack')[0]).toHaveStyle({ transform: [{ scaleY: 1 }] });
});

describe('while amounts are hidden', () => {
  test('no text has a digit, apart from the date, the percentages and the counts', async () => {
    await launchWithSpending();
    await pressControl('Hide amounts');
    const texts = screen.getAllByText(/\d/, { includeHiddenElements: true });
    expect(texts.map((text) => text.props.children)).toEqual([
      'Friday, 8 January 2027',
      '100%',
      '1 expense',
      '1 expense',
    ]);
  });

  test('the text equivalent names only the month', async () => {
    await launchWithSpending();
    await pressControl('Hide amounts');
    expect(getBarLabels().slice(-3)).toEqual(['November 2026', 'December 2026', 'January 2027']);
  });
});
