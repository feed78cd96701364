// WebKit splits a row between pages and does not repeat a table's headings, so pages are split here.
import { PAGE, SECTION_GAP, TABLE } from './metrics';
import type { RowLayout, TableLayout } from './tableLayout';

/** The tables of one page, each with only the rows that are on that page. */
export type Page = TableLayout[];

const BODY_HEIGHT = PAGE.height - PAGE.footerHeight;

/** A titled table of at most this many rows moves to the next page whole, instead of being split. */
const MAX_UNSPLIT_ROW_COUNT = 10;

/** Returns the height that `table` takes on a page besides its rows. */
function getTableOverhead(table: TableLayout): number {
  return (table.title ? TABLE.titleHeight : 0) + TABLE.headingHeight + SECTION_GAP;
}

/** Returns how many leading `rows` fit in `height`. A total is never parted from the row above it. */
function countFittingRows(rows: RowLayout[], height: number): number {
  let usedHeight = 0;
  for (const [index, row] of rows.entries()) {
    usedHeight += row.height;
    if (usedHeight > height) return row.variant === 'total' ? Math.max(0, index - 1) : index;
  }
  return rows.length;
}

function getMinStartRowCount({ title, rows }: TableLayout): number {
  return title && rows.length <= MAX_UNSPLIT_ROW_COUNT ? rows.length : 1;
}

/** Distributes the rows of `tables` over pages, in order. The first page starts with `firstHeaderHeight` in use. */
export function paginateTables(tables: TableLayout[], firstHeaderHeight: number): Page[] {
  let page: Page = [];
  let freeHeight = BODY_HEIGHT - firstHeaderHeight;
  const pages = [page];

  function startPage(): void {
    page = [];
    freeHeight = BODY_HEIGHT - PAGE.runningHeaderHeight;
    pages.push(page);
  }

  for (const table of tables) {
    const overhead = getTableOverhead(table);
    if (countFittingRows(table.rows, freeHeight - overhead) < getMinStartRowCount(table)) startPage();

    let remainingRows = table.rows;
    while (remainingRows.length > 0) {
      // A row that is taller than a new page gets that page to itself.
      const rows = remainingRows.slice(0, Math.max(1, countFittingRows(remainingRows, freeHeight - overhead)));
      page.push({ ...table, rows });
      freeHeight -= rows.reduce((height, row) => height + row.height, overhead);
      remainingRows = remainingRows.slice(rows.length);
      if (remainingRows.length > 0) startPage();
    }
  }
  return pages;
}
