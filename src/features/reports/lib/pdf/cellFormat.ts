import { formatDate } from '@/src/shared/lib/dateFormat';
import type { IsoDate } from '@/src/shared/lib/isoDate';
import type { Language } from '@/src/shared/lib/language';
import { formatAmount } from '@/src/shared/lib/money';

import type { PdfDocument, TableColumn } from './pdfDocument';

export type FormatCell = (value: string | number, columnType: TableColumn['type']) => string;

function hasAnyFraction({ keyFigures, tables, currency }: PdfDocument): boolean {
  const hasFraction = (value: string | number): boolean =>
    typeof value === 'number' && value % 10 ** currency.decimals !== 0;
  return (
    keyFigures.some(({ value }) => hasFraction(value)) ||
    tables.some(({ rows }) => rows.some(({ cells }) => cells.some(hasFraction)))
  );
}

/** Every amount of `pdfDocument` shows its fraction if any has one. Each day is converted and formatted once. */
export function createCellFormatter(pdfDocument: PdfDocument, language: Language): FormatCell {
  const amountOptions = { showZeroFraction: hasAnyFraction(pdfDocument) };
  const dateLabels = new Map<IsoDate, string>();

  return (value, columnType) => {
    if (typeof value === 'number') return formatAmount(value, pdfDocument.currency.decimals, language, amountOptions);
    if (columnType !== 'date' || value === '') return value;
    const label = dateLabels.get(value) ?? formatDate(value, language, { shortMonth: true });
    dateLabels.set(value, label);
    return label;
  };
}
