import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import type { JournalExport, JournalRow } from '@/src/data/repositories/journal';
import type { DateLabelContext } from '@/src/shared/lib/dateFormat';
import { formatDecimal } from '@/src/shared/lib/digits';
import { isolateText, joinCaptionParts } from '@/src/shared/lib/direction';
import type { Language } from '@/src/shared/lib/language';
import { sumAmounts } from '@/src/shared/lib/money';
import { getCategoryName, getCurrencyName } from '@/src/shared/lib/recordNames';
import { getSearchWords } from '@/src/shared/lib/searchText';

import { buildFileName } from './fileName';
import { formatPartLabel, formatPartRows, getPartPosition, type PartPosition } from './parts';
import type { DocumentContext, DocumentTable, PdfDocument, TableRow } from './pdf/pdfDocument';
import { buildCategoryTable } from './spendingTable';

export interface ExpenseReport extends JournalExport {
  filter: ExpenseFilter;
}

/** Returns one line for each filter that is applied, apart from the range. */
export function describeFilters(
  { filter, category, vendor, correctedQuery }: ExpenseReport,
  { language, t }: DateLabelContext,
): string[] {
  const query = filter.searchQuery.trim();
  const lines: string[] = [];
  if (category) lines.push(t('reports.expenses.categoryFilter', { name: getCategoryName(category, language) }));
  if (vendor) lines.push(t('reports.expenses.vendorFilter', { name: vendor.name }));
  if (getSearchWords(query).length > 0) lines.push(t('reports.expenses.searchFilter', { query }));
  if (correctedQuery) lines.push(t('journals.correctedSearch', { query: correctedQuery }));
  return lines.length > 0 ? lines : [t('reports.expenses.unfiltered')];
}

function buildExpenseRow(
  { date, description, category, vendorName, amount }: JournalRow,
  language: Language,
): TableRow {
  const texts = [description, getCategoryName(category, language), vendorName ?? ''];
  return { cells: [date, ...texts.map((text) => isolateText(text, language)), amount] };
}

function buildExpenseTable(report: ExpenseReport, position: PartPosition, context: DocumentContext): DocumentTable {
  const { language, t } = context;
  const rows = report.rows.map((row) => buildExpenseRow(row, language));
  if (rows.length === 0) rows.push({ cells: ['', t('reports.expenses.noExpenses')] });
  if (position.number > 1) {
    rows.unshift({ variant: 'muted', cells: ['', t('reports.figures.broughtForward'), '', '', report.precedingTotal] });
  }
  const runningTotal = sumAmounts([report.precedingTotal, ...report.rows.map((row) => row.amount)]);
  const totalKey = position.number === position.total ? 'grandTotal' : 'carriedForward';
  rows.push({ variant: 'total', cells: ['', t(`reports.figures.${totalKey}`), '', '', runningTotal] });

  return {
    columns: [
      { heading: t('common.date'), type: 'date' },
      { heading: t('reports.columns.description'), type: 'text', flex: 6 },
      { heading: t('reports.columns.category'), type: 'text', flex: 4 },
      { heading: t('reports.columns.vendor'), type: 'text', flex: 5 },
      { heading: t('common.amount'), type: 'figure' },
    ],
    rows,
  };
}

/** Returns the PDF of the part that `report` holds. The totals by category close the last part. */
export function buildExpenseDocument(report: ExpenseReport, context: DocumentContext): PdfDocument {
  const { filter, currency, category, vendor, spending, offset } = report;
  const { language, t } = context;
  const position = getPartPosition(offset, spending.expenseCount);
  const partLabel = formatPartLabel(position, t);
  const subject = [currency.code, category && getCategoryName(category, language), vendor?.name].join(' ');

  const notes = describeFilters(report, context);
  if (partLabel) notes.push(formatPartRows(position, t));
  const tables = [buildExpenseTable(report, position, context)];
  if (position.number === position.total && spending.expenseCount > 0) {
    const title = t(partLabel ? 'reports.expenses.categoryTotalsOfAllParts' : 'reports.expenses.categoryTotals');
    tables.push(buildCategoryTable(title, spending, context));
  }

  return {
    fileName: buildFileName(
      { label: t('reports.expenses.fileLabel'), subject, range: filter.range, partLabel },
      context,
    ),
    overline: joinCaptionParts([t('reports.expenses.title'), partLabel], language),
    title: t('journals.journalTitle', { currency: getCurrencyName(currency, language) }),
    subtitle: t('reports.expenses.amountsIn', { code: currency.code }),
    range: filter.range,
    currency,
    keyFigures: [
      { label: t('reports.columns.expenseCount'), value: formatDecimal(spending.expenseCount, language) },
      { label: t('reports.figures.grandTotal'), value: spending.total },
    ],
    notes,
    tables,
  };
}
