import { getDate as getSolarHijriDay } from 'date-fns-jalali/getDate';
import { getDaysInMonth as getSolarHijriDaysInMonth } from 'date-fns-jalali/getDaysInMonth';
import { getMonth as getSolarHijriMonthIndex } from 'date-fns-jalali/getMonth';
import { getYear as getSolarHijriYear } from 'date-fns-jalali/getYear';
import { newDate as createSolarHijriDate } from 'date-fns-jalali/newDate';
import { getDate } from 'date-fns/getDate';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getMonth } from 'date-fns/getMonth';
import { getYear } from 'date-fns/getYear';

import { areRangesEqual, convertToIsoDate, convertToLocalDate, type DateRange, type IsoDate } from './isoDate';
import type { Language } from './language';

export type Calendar = 'gregorian' | 'solarHijri';

export interface CalendarMonth {
  calendar: Calendar;
  year: number;
  /** 1 to 12. */
  month: number;
}

export interface CalendarDate extends CalendarMonth {
  day: number;
}

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'allTime'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

interface CalendarFunctions {
  getYear(date: Date): number;
  getMonthIndex(date: Date): number;
  getDay(date: Date): number;
  getDaysInMonth(date: Date): number;
  createDate(year: number, monthIndex: number, day: number): Date;
}

const CALENDAR_FUNCTIONS: Record<Calendar, CalendarFunctions> = {
  gregorian: {
    getYear,
    getMonthIndex: getMonth,
    getDay: getDate,
    getDaysInMonth,
    createDate: (year, monthIndex, day) => new Date(year, monthIndex, day, 12),
  },
  solarHijri: {
    getYear: getSolarHijriYear,
    getMonthIndex: getSolarHijriMonthIndex,
    getDay: getSolarHijriDay,
    getDaysInMonth: getSolarHijriDaysInMonth,
    createDate: (year, monthIndex, day) => createSolarHijriDate(year, monthIndex, day, 12),
  },
};

export function getCalendar(language: Language): Calendar {
  return language === 'fa' ? 'solarHijri' : 'gregorian';
}

export function getCalendarDate(date: IsoDate, calendar: Calendar): CalendarDate {
  const functions = CALENDAR_FUNCTIONS[calendar];
  const localDate = convertToLocalDate(date);
  return {
    calendar,
    year: functions.getYear(localDate),
    month: functions.getMonthIndex(localDate) + 1,
    day: functions.getDay(localDate),
  };
}

export function getCalendarMonth(date: IsoDate, calendar: Calendar): CalendarMonth {
  const { year, month } = getCalendarDate(date, calendar);
  return { calendar, year, month };
}

export function getDayCount({ calendar, year, month }: CalendarMonth): number {
  const functions = CALENDAR_FUNCTIONS[calendar];
  return functions.getDaysInMonth(functions.createDate(year, month - 1, 1));
}

/** Throws for a nonexistent date, which the date libraries would roll over silently. */
export function getIsoDate(date: CalendarDate): IsoDate {
  const { calendar, year, month, day } = date;
  if (month < 1 || month > 12 || day < 1 || day > getDayCount(date)) {
    throw new RangeError(`date must exist in calendar=${calendar}, received ${year}/${month}/${day}`);
  }
  return convertToIsoDate(CALENDAR_FUNCTIONS[calendar].createDate(year, month - 1, day));
}

export function addMonths({ calendar, year, month }: CalendarMonth, monthCount: number): CalendarMonth {
  const absoluteMonthIndex = year * 12 + month - 1 + monthCount;
  return { calendar, year: Math.floor(absoluteMonthIndex / 12), month: (absoluteMonthIndex % 12) + 1 };
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return { start: getIsoDate({ ...month, day: 1 }), end: getIsoDate({ ...month, day: getDayCount(month) }) };
}

export function getYearRange({ calendar, year }: CalendarMonth): DateRange {
  return {
    start: getMonthRange({ calendar, year, month: 1 }).start,
    end: getMonthRange({ calendar, year, month: 12 }).end,
  };
}

/** Returns the month that `range` covers exactly, or null. */
export function findRangeMonth(range: DateRange, calendar: Calendar): CalendarMonth | null {
  const month = getCalendarMonth(range.start, calendar);
  return areRangesEqual(range, getMonthRange(month)) ? month : null;
}

export function getPresetRange(preset: RangePreset, currentMonth: CalendarMonth): DateRange | null {
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(currentMonth);
    case 'lastMonth':
      return getMonthRange(addMonths(currentMonth, -1));
    case 'thisYear':
      return getYearRange(currentMonth);
    case 'allTime':
      return null;
  }
}
