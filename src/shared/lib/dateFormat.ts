import type { TFunction } from 'i18next';

import {
  type Calendar,
  type CalendarMonth,
  findRangeMonth,
  getCalendar,
  getCalendarDate,
  getCalendarMonth,
  getYearRange,
} from './calendar';
import { getMonthName, getShortMonthName, getWeekdayName } from './dateNames';
import { localizeDigits } from './digits';
import { addDays, areRangesEqual, convertToLocalDate, type DateRange, type IsoDate } from './isoDate';
import type { Language } from './language';

export interface DateFormatOptions {
  /** Defaults to the calendar of the language. */
  calendar?: Calendar;
  shortMonth?: boolean;
  showWeekday?: boolean;
  showYear?: boolean;
}

/** What a label relative to the current day depends on. */
export interface DateLabelContext {
  today: IsoDate;
  language: Language;
  t: TFunction;
}

/** Formats `date` as `8 January 2027` or `۱۸ جدی ۱۴۰۵`. */
export function formatDate(date: IsoDate, language: Language, options: DateFormatOptions = {}): string {
  const { calendar = getCalendar(language), shortMonth = false, showWeekday = false, showYear = true } = options;
  const calendarDate = getCalendarDate(date, calendar);
  const monthName = shortMonth ? getShortMonthName(calendarDate, language) : getMonthName(calendarDate, language);
  const text = localizeDigits(`${calendarDate.day} ${monthName}${showYear ? ` ${calendarDate.year}` : ''}`, language);
  if (!showWeekday) return text;
  return getWeekdayName(convertToLocalDate(date).getDay(), language) + (language === 'fa' ? '، ' : ', ') + text;
}

/** Formats `month` as `January 2027` or `جدی ۱۴۰۵`. */
export function formatMonth(month: CalendarMonth, language: Language): string {
  return `${getMonthName(month, language)} ${localizeDigits(month.year, language)}`;
}

export function isInCurrentYear(date: IsoDate, { today, language }: DateLabelContext): boolean {
  const calendar = getCalendar(language);
  return getCalendarMonth(date, calendar).year === getCalendarMonth(today, calendar).year;
}

/** Returns "Today" or "Yesterday", or null for any other day. */
export function getRelativeDayName(date: IsoDate, { today, t }: DateLabelContext): string | null {
  if (date === today) return t('dates.today');
  return date === addDays(today, -1) ? t('dates.yesterday') : null;
}

/** Formats the heading of one day in a list. The year appears only outside the current year. */
export function formatDayHeading(date: IsoDate, context: DateLabelContext): string {
  return (
    getRelativeDayName(date, context) ??
    formatDate(date, context.language, { showWeekday: true, showYear: !isInCurrentYear(date, context) })
  );
}

/** Formats `range` in its shortest exact form: all time, a month, a year, one day, or both bounds. */
export function formatRangeLabel(range: DateRange | null, context: DateLabelContext): string {
  const { language, t } = context;
  if (range === null) return t('dates.presets.allTime');

  const startMonth = getCalendarMonth(range.start, getCalendar(language));
  if (findRangeMonth(range, startMonth.calendar)) return formatMonth(startMonth, language);
  if (areRangesEqual(range, getYearRange(startMonth))) {
    return t('dates.year', { year: localizeDigits(startMonth.year, language) });
  }

  const showYear = !isInCurrentYear(range.start, context) || !isInCurrentYear(range.end, context);
  const start = formatDate(range.start, language, { shortMonth: true, showYear });
  const end = formatDate(range.end, language, { shortMonth: true, showYear });
  return range.start === range.end ? start : t('dates.range', { start, end });
}
