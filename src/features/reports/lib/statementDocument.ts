import type { Account } from '@/src/data/records';
import type { Statement, StatementRow } from '@/src/data/repositories/statement';
import { describeExchange } from '@/src/features/accounts/lib/entryDescription';
import { isolateText, joinCaptionParts } from '@/src/shared/lib/direction';
import { formatAmount } from '@/src/shared/lib/money';
import { getCategoryName } from '@/src/shared/lib/recordNames';

import { buildFileName } from './fileName';
import { formatPartLabel, formatPartRows, getPartPosition } from './parts';
import type { DocumentContext, PdfDocument, TableRow } from './pdf/pdfDocument';
import { formatAccountCaption, getBalanceLabels, getOpeningNote } from './statementText';

/** Describes an entry in one phrase: `Cooking oil (Stock)`, `Transfer to Bank (for rent)` or `Daily sales`. */
function describeEntry(row: StatementRow, account: Account, { language, t }: DocumentContext): string {
  const note = isolateText(row.note, language);
  if (row.counterpart !== null) {
    const transfer = t(`reports.statement.transfers.${row.kind}`, { name: row.counterpart.accountName });
    const details = joinCaptionParts([describeExchange(row.counterpart, { t, language }), row.note], language);
    return details ? `${transfer} (${details})` : transfer;
  }
  if (row.category !== null) {
    const categoryName = isolateText(getCategoryName(row.category, language), language);
    return note ? `${note} (${categoryName})` : categoryName;
  }
  return note || t(`entries.kinds.${row.kind}`, { context: account.type });
}

function buildEntryRow(row: StatementRow, account: Account, context: DocumentContext): TableRow {
  const amounts = row.kind === 'deposit' ? [row.amount, ''] : ['', row.amount];
  return { cells: [row.date, describeEntry(row, account, context), ...amounts, row.balance] };
}

/** Says what all the parts add up to. */
function describeWholePeriod(statement: Statement, { language, t }: DocumentContext): string {
  const formatFigure = (amount: number): string => formatAmount(amount, statement.currency.decimals, language);
  return t('reports.statement.wholePeriod', {
    context: statement.account.type,
    openingBalance: formatFigure(statement.openingBalance),
    deposits: formatFigure(statement.deposits),
    withdrawals: formatFigure(statement.withdrawals),
    closingBalance: formatFigure(statement.closingBalance),
  });
}

/** Returns the PDF of the part that `statement` holds. */
export function buildStatementDocument(statement: Statement, context: DocumentContext): PdfDocument {
  const { account, currency, range, entryCount, part } = statement;
  const { language, t } = context;
  const position = getPartPosition(part.offset, entryCount);
  const partLabel = formatPartLabel(position, t);
  const labels = getBalanceLabels(position, context);
  const openingNote = getOpeningNote(statement, context);
  const notes = openingNote ? [openingNote] : [];
  if (account.type === 'sarafi') notes.push(t('reports.statement.exchangerNote'));
  if (partLabel) notes.push(describeWholePeriod(statement, context), formatPartRows(position, t));
  const entryRows: TableRow[] =
    part.rows.length > 0
      ? part.rows.map((row) => buildEntryRow(row, account, context))
      : [{ cells: ['', t('reports.statement.noEntries')] }];

  return {
    fileName: buildFileName({ label: t('reports.statement.title'), subject: account.name, range, partLabel }, context),
    overline: joinCaptionParts([t('reports.statement.documentTitle'), partLabel], language),
    title: account.name,
    subtitle: formatAccountCaption(statement, context),
    range,
    currency,
    keyFigures: [
      { label: labels.opening, value: part.openingBalance },
      { label: t('reports.figures.deposits', { context: account.type }), value: part.deposits },
      { label: t('reports.figures.withdrawals', { context: account.type }), value: part.withdrawals },
      { label: labels.closing, value: part.closingBalance },
    ],
    notes,
    tables: [
      {
        columns: [
          { heading: t('common.date'), type: 'date' },
          { heading: t('reports.columns.description'), type: 'text' },
          { heading: t('entries.kinds.deposit', { context: account.type }), type: 'figure' },
          { heading: t('entries.kinds.withdrawal', { context: account.type }), type: 'figure' },
          { heading: t('reports.columns.balance'), type: 'figure' },
        ],
        rows: [
          { variant: 'muted', cells: ['', labels.opening, '', '', part.openingBalance] },
          ...entryRows,
          { variant: 'total', cells: ['', labels.closing, part.deposits, part.withdrawals, part.closingBalance] },
        ],
      },
    ],
  };
}
