import type { Report } from '@/src/data/repositories/report';
import type { Movement } from '@/src/data/repositories/statement';
import { formatRangeLabel } from '@/src/shared/lib/dateFormat';
import { isolateText } from '@/src/shared/lib/direction';
import { sumAmounts } from '@/src/shared/lib/money';

import { type AmountLine, buildCashFlowLines } from './cashFlowLines';
import { formatCurrencyLabel } from './currencyLabel';
import { buildFileName } from './fileName';
import type { DocumentContext, DocumentTable, PdfDocument, TableRow } from './pdf/pdfDocument';
import { buildCategoryTable, buildSpendingTable } from './spendingTable';

const MOVEMENT_KEYS: (keyof Movement)[] = ['openingBalance', 'deposits', 'withdrawals', 'closingBalance'];

function buildLineRow({ label, amount }: AmountLine, variant?: TableRow['variant']): TableRow {
  return { variant, cells: [label, amount] };
}

function buildCashFlowTable({ cashFlow }: Report, { t }: DocumentContext): DocumentTable {
  const { opening, changes, closing, footnotes } = buildCashFlowLines(cashFlow, t);
  return {
    title: t('reports.summary.cashFlow'),
    columns: [
      { heading: t('reports.columns.description'), type: 'text' },
      { heading: t('common.amount'), type: 'figure' },
    ],
    rows: [
      buildLineRow(opening),
      ...changes.map((line) => buildLineRow(line)),
      buildLineRow(closing, 'total'),
      ...footnotes.map((line) => buildLineRow(line, 'muted')),
    ],
  };
}

function buildVendorTable({ spendingByVendor, spending }: Report, context: DocumentContext): DocumentTable {
  const { t } = context;
  const groups = spendingByVendor.map(({ vendor, ...totals }) => ({
    name: vendor?.name ?? t('reports.summary.withoutVendor'),
    ...totals,
  }));
  return buildSpendingTable(
    { title: t('reports.summary.byVendor'), nameHeading: t('reports.columns.vendor'), groups, spending },
    context,
  );
}

function buildAccountTable({ accounts }: Report, { language, t }: DocumentContext): DocumentTable {
  const rows = accounts.map((movement) => {
    const { name, archived } = movement.account;
    const label = archived ? t('reports.summary.archivedAccount', { name }) : isolateText(name, language);
    return { cells: [label, ...MOVEMENT_KEYS.map((key) => movement[key])] };
  });
  const totals = MOVEMENT_KEYS.map((key) => sumAmounts(accounts.map((movement) => movement[key])));
  return {
    title: t('reports.summary.byAccount'),
    columns: [
      { heading: t('reports.columns.account'), type: 'text' },
      { heading: t('reports.figures.openingBalance'), type: 'figure' },
      { heading: t('reports.figures.moneyIn'), type: 'figure' },
      { heading: t('reports.figures.moneyOut'), type: 'figure' },
      { heading: t('reports.figures.closingBalance'), type: 'figure' },
    ],
    rows: [...rows, { variant: 'total', cells: [t('reports.figures.total'), ...totals] }],
  };
}

/** Returns the PDF of the Reports screen, with all three of its breakdowns. One that has no rows is left out. */
export function buildSummaryDocument(report: Report, context: DocumentContext): PdfDocument {
  const { currency, range, cashFlow, spending, accounts } = report;
  const { t } = context;
  const tables = [buildCashFlowTable(report, context)];
  if (spending.expenseCount > 0) {
    tables.push(
      buildCategoryTable(t('reports.summary.byCategory'), spending, context),
      buildVendorTable(report, context),
    );
  }
  if (accounts.length > 0) tables.push(buildAccountTable(report, context));

  return {
    fileName: buildFileName({ label: t('reports.summary.fileLabel'), subject: currency.code, range }, context),
    overline: t('reports.summary.documentTitle'),
    title: formatRangeLabel(range, context),
    subtitle: formatCurrencyLabel(currency, context),
    range,
    currency,
    keyFigures: [
      { label: t('reports.figures.openingBalance'), value: cashFlow.openingBalance },
      { label: t('reports.summary.totalSpending'), value: spending.total },
      { label: t('reports.figures.closingBalance'), value: cashFlow.closingBalance },
    ],
    notes: [],
    tables,
  };
}
