import type { DateRange } from '@/src/shared/lib/isoDate';
import { parseRangeParams } from '@/src/shared/lib/rangeParams';

const ALL_TIME = 'all';

/** Route parameters: `start` and `end`, or `period=all`. */
export type PeriodParams = { start?: string; end?: string; period?: string };

export function buildPeriodParams(range: DateRange | null): PeriodParams {
  return range ?? { period: ALL_TIME };
}

/** Returns the linked range, null for all time, or undefined if `params` name no valid period. */
export function parsePeriodParams(params: PeriodParams): DateRange | null | undefined {
  return params.period === ALL_TIME ? null : (parseRangeParams(params) ?? undefined);
}
