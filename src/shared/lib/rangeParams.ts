import { z } from 'zod/v3';

import { dateField } from '@/src/data/fields';

import type { DateRange } from './isoDate';

const rangeSchema = z.object({ start: dateField, end: dateField }).refine(({ start, end }) => start <= end);

/** Returns the range in a route's `start` and `end` parameters, or null if they are absent or malformed. */
export function parseRangeParams(params: Partial<DateRange>): DateRange | null {
  return rangeSchema.safeParse(params).data ?? null;
}
