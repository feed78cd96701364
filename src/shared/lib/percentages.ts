import type { TFunction } from 'i18next';

import { formatPercentage } from './digits';
import type { Language } from './language';
import { sumAmounts } from './money';

/**
 * Gives each of `rows` a whole percentage of their summed `total`, which must be positive. The percentages add up to
 * 100 by the largest remainder method: all are rounded down, and then those that lost the most are rounded up instead.
 * The earlier row wins a tie.
 */
export function addPercentages<Row extends { total: number }>(rows: Row[]): (Row & { percentage: number })[] {
  // A total times 100 can exceed the safe integers.
  const grandTotal = BigInt(sumAmounts(rows.map((row) => row.total)));
  const shares = rows.map((row) => {
    const scaledTotal = BigInt(row.total) * 100n;
    return { row, floor: Number(scaledTotal / grandTotal), remainder: Number(scaledTotal % grandTotal) };
  });
  const roundUpCount = shares.reduce((count, share) => count - share.floor, 100);
  const roundedUpShares = new Set(
    [...shares].sort((left, right) => right.remainder - left.remainder).slice(0, roundUpCount),
  );
  return shares.map((share) => ({ ...share.row, percentage: share.floor + (roundedUpShares.has(share) ? 1 : 0) }));
}

/** Formats the whole `percentage` of a positive amount, so 0 reads as less than 1%. */
export function formatShare(percentage: number, language: Language, t: TFunction): string {
  if (percentage > 0) return formatPercentage(percentage / 100, language);
  return t('reports.lessThan', { percentage: formatPercentage(0.01, language) });
}
