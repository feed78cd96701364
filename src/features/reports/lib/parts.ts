import type { TFunction } from 'i18next';

import type { RowWindow } from '@/src/data/repositories/statement';

/** A renderer's memory grows with the rows of a document, and a cheap phone has little. */
export const MAX_PART_ROW_COUNT = 1000;

/** Part `number` of `total`, counted from 1. An export that fits one PDF is part 1 of 1. */
export interface PartPosition {
  number: number;
  total: number;
  /** The rows of all parts. */
  rowCount: number;
}

export function getRowWindow(partNumber: number): RowWindow {
  return { offset: (partNumber - 1) * MAX_PART_ROW_COUNT, limit: MAX_PART_ROW_COUNT };
}

/** Returns the position of the part that starts at `offset`, in an export of `rowCount` rows. */
export function getPartPosition(offset: number, rowCount: number): PartPosition {
  const number = offset / MAX_PART_ROW_COUNT + 1;
  return { number, total: Math.max(number, Math.ceil(rowCount / MAX_PART_ROW_COUNT)), rowCount };
}

/** Returns "Part 2 of 3", or null for an export of one part. */
export function formatPartLabel({ number, total }: PartPosition, t: TFunction): string | null {
  return total > 1 ? t('reports.parts.label', { number, total }) : null;
}

/** Returns "Rows 1,001 to 2,000 of 2,500". */
export function formatPartRows({ number, rowCount }: PartPosition, t: TFunction): string {
  const { offset, limit } = getRowWindow(number);
  return t('reports.parts.rows', { first: offset + 1, last: Math.min(offset + limit, rowCount), total: rowCount });
}
