import { addMonths, type Calendar, getCalendarMonth, getMonthRange, getYearRange } from '@/src/shared/lib/calendar';
import { areRangesEqual, type DateRange } from '@/src/shared/lib/isoDate';

export interface PeriodSteps {
  unit: 'month' | 'year';
  previous: DateRange;
  next: DateRange;
}

/** Returns the periods before and after `range`, or null unless it is a whole month or year of `calendar`. */
export function getPeriodSteps(range: DateRange | null, calendar: Calendar): PeriodSteps | null {
  if (range === null) return null;
  const month = getCalendarMonth(range.start, calendar);
  if (areRangesEqual(range, getMonthRange(month))) {
    return { unit: 'month', previous: getMonthRange(addMonths(month, -1)), next: getMonthRange(addMonths(month, 1)) };
  }
  if (areRangesEqual(range, getYearRange(month))) {
    return { unit: 'year', previous: getYearRange(addMonths(month, -12)), next: getYearRange(addMonths(month, 12)) };
  }
  return null;
}
