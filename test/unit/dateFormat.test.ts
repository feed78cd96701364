import { i18n } from '@/src/i18n/i18n';
import { formatDate, formatDayHeading, formatRangeLabel } from '@/src/shared/lib/dateFormat';
import type { Language } from '@/src/shared/lib/language';

import cases from '../fixtures/calendarCases.json';

const createContext = (language: Language) => ({ today: '2027-01-08', language, t: i18n.getFixedT(language) });

test.each(cases.formatDariDate)('formats $input in Dari', ({ input, expected }) => {
  expect(formatDate(input, 'fa')).toBe(expected);
});

test.each([
  ['en', 'solarHijri', '18 Jadi 1405'],
  ['fa', 'gregorian', '۸ جنوری ۲۰۲۷'],
] as const)('formats a date in %s with the %s calendar', (language, calendar, expected) => {
  expect(formatDate('2027-01-08', language, { calendar })).toBe(expected);
});

test.each([
  ['2027-01-08', 'en', 'Today'],
  ['2027-01-07', 'fa', 'دیروز'],
  ['2027-01-06', 'en', 'Wednesday, 6 January'],
  ['2026-12-30', 'en', 'Wednesday, 30 December 2026'],
  ['2026-12-30', 'fa', 'چهارشنبه، ۹ جدی'],
] as const)('heads the day %s in %s with %s', (date, language, expected) => {
  expect(formatDayHeading(date, createContext(language))).toBe(expected);
});

test.each([
  ['2027-01-01', '2027-01-31', 'January 2027'],
  ['2026-01-01', '2026-12-31', '2026'],
  ['2027-01-03', '2027-01-03', '3 Jan'],
  ['2027-01-03', '2027-01-05', '3 Jan to 5 Jan'],
  ['2026-12-30', '2027-01-05', '30 Dec 2026 to 5 Jan 2027'],
])('labels the range %s to %s as %s', (start, end, expected) => {
  expect(formatRangeLabel({ start, end }, createContext('en'))).toBe(expected);
});
