import { fireEvent, screen, within } from '@testing-library/react-native';

import { setCategoryArchived } from '@/src/data/repositories/categories';
import { JOURNAL_PAGE_SIZE } from '@/src/data/repositories/journal';
import { setVendorArchived } from '@/src/data/repositories/vendors';
import { SEARCH_DEBOUNCE_MS } from '@/src/features/journals/hooks/useJournalFilter';

import { advanceTimers, fillField, flushUpdates, launchApp, pressControl } from '../support/app';
import { createTestBooks, failStatements, type TestBooks } from '../support/books';

const JANUARY = 'start=2027-01-01&end=2027-01-31';

let books: TestBooks;
let categoryId: string;
let vendorId: string;

beforeEach(async () => {
  books = await createTestBooks();
  categoryId = await books.addCategory('Stock');
  vendorId = await books.addVendor('Karim');
  await books.addExpense({ description: 'Flour', amount: 7_200_00, date: '2026-12-10', categoryId, vendorId });
  await books.addExpense({ description: 'Sugar', amount: 900_00, categoryId, receipts: [await books.addPhotoFile()] });
  await books.addExpense({ description: 'Lunch', amount: 250_00 });
});

const openJournal = (params = '') => launchApp(books.services, `/journal/AFN?${params}`);
const listDescriptions = () => screen.queryAllByText(/^(Flour|Sugar|Lunch)$/).map((text) => text.props.children);
const getFooter = () => screen.getByRole('status');

async function searchJournal(query: string) {
  await fillField('Search expenses', query);
  await advanceTimers(SEARCH_DEBOUNCE_MS);
  await flushUpdates();
}

describe('the list', () => {
  test('shows every expense, newest first', async () => {
    await openJournal();
    expect(listDescriptions()).toEqual(['Lunch', 'Sugar', 'Flour']);
  });

  test('marks only the expense that has a receipt', async () => {
    await openJournal();
    const row = screen.getByRole('button', { name: 'Sugar' });
    expect(within(row).getByLabelText('Has a receipt')).toBe(screen.getByLabelText('Has a receipt'));
  });

  test('counts and totals the rows of unloaded pages', async () => {
    for (let index = 0; index < 2 * JOURNAL_PAGE_SIZE; index++) await books.addExpense({ amount: 1_00 });
    await openJournal();
    expect(getFooter()).toHaveTextContent('103 expenses8,450AFN');
  });

  test('loads the next page when scrolled to the end', async () => {
    for (let index = 0; index < JOURNAL_PAGE_SIZE; index++) await books.addExpense();
    await openJournal();
    fireEvent.scroll(screen.getByText('Today'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 2900 },
        contentSize: { width: 390, height: 3744 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    expect(await screen.findByText('Flour')).toBeOnTheScreen();
  });

  test('shows an edit on return, and keeps the search', async () => {
    await openJournal();
    await searchJournal('lunch');
    await pressControl('Lunch');
    await fillField('Amount', '300');
    await pressControl('Save');
    expect(getFooter()).toHaveTextContent('1 expense300AFN');
  });

  test('leads from its empty state to an expense in its currency', async () => {
    const app = await launchApp(books.services, '/journal/USD');
    await pressControl('Add an expense');
    expect(app.getPathnameWithParams()).toBe('/expense/form?currencyCode=USD');
  });

  test('offers no search or export while it has no expenses', async () => {
    await launchApp(books.services, '/journal/USD');
    expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Search expenses|Export PDF/)).not.toBeOnTheScreen();
  });

  test.each(['/journal/XYZ', '/journal/AFN?categoryId=missing', '/journal/AFN?vendorId=missing'])(
    'shows the not-found state for %s',
    async (url) => {
      await launchApp(books.services, url);
      expect(screen.getByText('Nothing here')).toBeOnTheScreen();
    },
  );

  test('recovers from a failed search with "Try again"', async () => {
    await openJournal();
    const stopFailing = failStatements(books.services, /instr/);
    await searchJournal('flour');
    stopFailing();
    await pressControl('Try again');
    expect(listDescriptions()).toEqual(['Flour']);
  });
});

describe('search', () => {
  test("finds last month's expense and totals it", async () => {
    await openJournal();
    await searchJournal('flo');
    expect(listDescriptions()).toEqual(['Flour']);
    expect(getFooter()).toHaveTextContent('1 expense7,200AFN');
  });

  test('says when it corrected a typo', async () => {
    await openJournal();
    await searchJournal('suger');
    expect(screen.getByText('Showing results for “Sugar”')).toBeOnTheScreen();
    expect(listDescriptions()).toEqual(['Sugar']);
  });

  test('is cleared with the chips by "Clear filters"', async () => {
    await openJournal(`categoryId=${categoryId}`);
    await searchJournal('cement');
    await pressControl('Clear filters');
    expect(screen.getByLabelText('Search expenses')).toHaveDisplayValue('');
    expect(listDescriptions()).toEqual(['Lunch', 'Sugar', 'Flour']);
  });
});

describe('filters', () => {
  test('restrict the range', async () => {
    await openJournal();
    await pressControl('All time');
    await pressControl('Last month', 'radio');
    expect(listDescriptions()).toEqual(['Flour']);
  });

  test('offer an archived category', async () => {
    await setCategoryArchived(books.database, categoryId, true);
    await openJournal();
    await pressControl('Category');
    await pressControl('Stock', 'radio');
    expect(listDescriptions()).toEqual(['Sugar', 'Flour']);
  });

  test('find an archived vendor among hundreds', async () => {
    await setVendorArchived(books.database, vendorId, true);
    for (let index = 0; index < 300; index++) await books.addVendor(`Ahmad ${index}`);
    await openJournal();
    await pressControl('Vendor');
    await fillField('Search vendors', 'kar');
    await pressControl('Karim', 'radio');
    expect(listDescriptions()).toEqual(['Flour']);
  });

  test('drop the vendor with "All vendors"', async () => {
    await openJournal(`vendorId=${vendorId}`);
    await pressControl('Karim');
    await pressControl('All vendors', 'radio');
    expect(listDescriptions()).toEqual(['Lunch', 'Sugar', 'Flour']);
  });

  test('start from the parameters of a link', async () => {
    await openJournal(`${JANUARY}&categoryId=${categoryId}`);
    expect(listDescriptions()).toEqual(['Sugar']);
  });

  test('say how many expenses the range hides', async () => {
    await openJournal(JANUARY);
    expect(screen.getByText('1 expense is on another date.')).toBeOnTheScreen();
  });

  test('offer all time when a search matches only outside the range', async () => {
    await openJournal(JANUARY);
    await searchJournal('flour');
    await pressControl('Show all time');
    expect(listDescriptions()).toEqual(['Flour']);
  });

  test('are forgotten when the journal closes', async () => {
    await launchApp(books.services, '/journals');
    await pressControl('Afghani');
    await searchJournal('flour');
    await pressControl('Back');
    await pressControl('Afghani');
    expect(listDescriptions()).toEqual(['Lunch', 'Sugar', 'Flour']);
  });

  test('are handed to the export', async () => {
    const app = await openJournal(`${JANUARY}&categoryId=${categoryId}`);
    await searchJournal('sugar');
    await pressControl('Export PDF');
    expect(app.getPathnameWithParams()).toBe(
      `/expense-report?currencyCode=AFN&${JANUARY}&categoryId=${categoryId}&search=sugar`,
    );
  });
});

test('a new expense takes the category of the filter', async () => {
  const { services, addCategory, addExpense } = await createTestBooks();
  await addExpense();
  await launchApp(services, `/journal/AFN?categoryId=${await addCategory('Rent')}`);
  await pressControl('Add expense');
  expect(screen.getByRole('radio', { name: 'Rent' })).toBeChecked();
});
