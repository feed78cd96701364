import * as fc from 'fast-check';

import { PAGE, SECTION_GAP, TABLE } from '@/src/features/reports/lib/pdf/metrics';
import { paginateTables } from '@/src/features/reports/lib/pdf/pagination';
import type { TableLayout } from '@/src/features/reports/lib/pdf/tableLayout';
import { estimateTextHeight } from '@/src/features/reports/lib/pdf/textEstimate';

function createTable(rowHeights: number[], title?: string): TableLayout {
  const rows = rowHeights.map((height, index) => ({ height, cells: [String(index)] }));
  return { title, fontSize: 12, columns: [], rows };
}

/** Returns the row count of each page, when the first one has `firstPageRowSpace` for the rows of one table. */
function countRowsByPage(tables: TableLayout[], firstPageRowSpace: number) {
  const headerHeight = PAGE.height - PAGE.footerHeight - TABLE.headingHeight - SECTION_GAP - firstPageRowSpace;
  return paginateTables(tables, headerHeight).map((page) => page.flatMap((table) => table.rows).length);
}

test('adds no page after rows that fit exactly', () => {
  expect(countRowsByPage([createTable([30, 30, 30])], 90)).toEqual([3]);
});

test('moves a row that does not fit to the next page', () => {
  expect(countRowsByPage([createTable([30, 30, 31])], 90)).toEqual([2, 1]);
});

test('keeps a total with the row above it', () => {
  const table = createTable([30, 30, 30]);
  table.rows.push({ variant: 'total', height: 30, cells: [] });
  expect(countRowsByPage([table], 90)).toEqual([2, 2]);
});

test('moves a short titled table to the next page whole', () => {
  expect(countRowsByPage([createTable([30]), createTable([30, 30, 30, 30], 'Totals')], 200)).toEqual([1, 4]);
});

test('keeps every row once and in order, whatever its height', () => {
  const rowHeights = fc.array(fc.integer({ min: 30, max: 1200 }), { minLength: 1 });
  const property = fc.property(fc.array(rowHeights), fc.nat(500), (heightsByTable, headerHeight) => {
    const tables = heightsByTable.map((heights) => createTable(heights));
    const pageTables = paginateTables(tables, headerHeight).flat();
    expect(pageTables.flatMap((table) => table.rows)).toEqual(tables.flatMap((table) => table.rows));
  });
  fc.assert(property, { seed: 4 });
});

test.each([
  ['', 1],
  ['Daily sales', 1],
  ['1234567890 1234567890 1234567890', 3],
  ['8'.repeat(40), 3],
  ['W'.repeat(40), 4],
])('estimates that %j takes %i lines in a column of 10 ems', (text, expectedLineCount) => {
  expect(estimateTextHeight(text, 120, { fontSize: 12, lineHeight: 1 })).toBe(expectedLineCount);
});
