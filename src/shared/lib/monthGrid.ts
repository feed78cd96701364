import { type Calendar, type CalendarMonth, getDayCount, getMonthRange } from './calendar';
import { addDays, convertToLocalDate, type IsoDate } from './isoDate';

export interface GridDay {
  date: IsoDate;
  day: number;
}

/** Dari weeks start on Saturday, and English weeks on Sunday. */
const FIRST_WEEKDAY_INDEXES: Record<Calendar, number> = { solarHijri: 6, gregorian: 0 };

/** Every month gets six rows, so that the picker's buttons stay in position from month to month. */
const WEEK_COUNT = 6;

/** Returns the `Date.getDay` index of each column. */
export function getWeekdayIndexes(calendar: Calendar): number[] {
  return Array.from({ length: 7 }, (_, columnIndex) => (FIRST_WEEKDAY_INDEXES[calendar] + columnIndex) % 7);
}

/** Returns the weeks of `month`. A cell outside the month is null. */
export function buildMonthGrid(month: CalendarMonth): (GridDay | null)[][] {
  const { start } = getMonthRange(month);
  const dayCount = getDayCount(month);
  const firstColumnIndex = getWeekdayIndexes(month.calendar).indexOf(convertToLocalDate(start).getDay());

  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, columnIndex) => {
      const day = weekIndex * 7 + columnIndex - firstColumnIndex + 1;
      return day >= 1 && day <= dayCount ? { date: addDays(start, day - 1), day } : null;
    }),
  );
}
