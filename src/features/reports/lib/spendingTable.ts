import type { ExpenseTotal, Spending } from '@/src/data/repositories/spending';
import type { DateLabelContext } from '@/src/shared/lib/dateFormat';
import { formatDecimal } from '@/src/shared/lib/digits';
import { isolateText } from '@/src/shared/lib/direction';
import { addPercentages, formatShare } from '@/src/shared/lib/percentages';
import { getCategoryName } from '@/src/shared/lib/recordNames';

import type { DocumentTable, TableRow } from './pdf/pdfDocument';

interface SpendingGroup extends ExpenseTotal {
  name: string;
}

interface SpendingBreakdown {
  title: string;
  nameHeading: string;
  groups: SpendingGroup[];
  /** The sum of `groups`. Its total is positive. */
  spending: ExpenseTotal;
}

/** Returns a table with the count, percentage and total of each group, and their sum. */
export function buildSpendingTable(
  { title, nameHeading, groups, spending }: SpendingBreakdown,
  { language, t }: DateLabelContext,
): DocumentTable {
  const buildCells = (name: string, { expenseCount, total }: ExpenseTotal, percentage: number): TableRow['cells'] => [
    isolateText(name, language),
    formatDecimal(expenseCount, language),
    formatShare(percentage, language, t),
    total,
  ];
  return {
    title,
    columns: [
      { heading: nameHeading, type: 'text' },
      { heading: t('reports.columns.expenseCount'), type: 'figure' },
      { heading: t('reports.columns.percentage'), type: 'figure' },
      { heading: t('common.amount'), type: 'figure' },
    ],
    rows: [
      ...addPercentages(groups).map((group) => ({ cells: buildCells(group.name, group, group.percentage) })),
      { variant: 'total', cells: buildCells(t('reports.figures.total'), spending, 100) },
    ],
  };
}

export function buildCategoryTable(title: string, spending: Spending, context: DateLabelContext): DocumentTable {
  const groups = spending.categories.map(({ category, ...totals }) => ({
    name: getCategoryName(category, context.language),
    ...totals,
  }));
  return buildSpendingTable({ title, nameHeading: context.t('reports.columns.category'), groups, spending }, context);
}
