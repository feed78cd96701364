import { execFileSync } from 'node:child_process';

import {
  addMonths,
  getCalendarDate,
  getDayCount,
  getIsoDate,
  getMonthRange,
  getPresetRange,
} from '@/src/shared/lib/calendar';
import { buildMonthGrid } from '@/src/shared/lib/monthGrid';

import cases from '../fixtures/calendarCases.json';

const calendar = 'solarHijri';
const JADI_1405 = { calendar, year: 1405, month: 10 } as const;

test.each(cases.convertToSolarHijri)('converts $input to Solar Hijri', ({ input, expected }) => {
  expect(getCalendarDate(input, calendar)).toEqual({ calendar, ...expected });
});

test.each(cases.convertToGregorian.filter(({ expected }) => expected))(
  'converts $input to Gregorian',
  ({ input, expected }) => {
    expect(getIsoDate({ calendar, ...input })).toBe(expected);
  },
);

test.each(cases.convertToGregorian.filter(({ expected }) => !expected))(
  'refuses the nonexistent date $input',
  ({ input }) => {
    expect(() => getIsoDate({ calendar, ...input })).toThrow(RangeError);
  },
);

test.each(cases.isLeapYear)('gives Hut $input a 30th day: $expected', ({ input, expected }) => {
  expect(getDayCount({ calendar, year: input, month: 12 })).toBe(expected ? 30 : 29);
});

test.each(cases.getMonthRange)('finds the bounds of $input', ({ input, expected }) => {
  expect(getMonthRange({ calendar, ...input })).toEqual(expected);
});

// A process reads its time zone once, so each case runs in a child process.
test.each(cases.getLocalDate)('finds the local day of $input.instant in $input.timeZone', ({ input, expected }) => {
  const output = execFileSync(process.execPath, ['--import', 'tsx', 'test/support/printLocalDate.ts', input.instant], {
    env: { ...process.env, TZ: input.timeZone },
    encoding: 'utf8',
  });
  expect(JSON.parse(output)).toMatchObject(expected);
});

test('steps back across a year boundary', () => {
  expect(addMonths({ calendar, year: 1405, month: 2 }, -5)).toEqual({ calendar, year: 1404, month: 9 });
});

test.each([
  ['thisMonth', { start: '2026-12-22', end: '2027-01-20' }],
  ['lastMonth', { start: '2026-11-22', end: '2026-12-21' }],
  ['thisYear', { start: '2026-03-21', end: '2027-03-20' }],
  ['allTime', null],
] as const)('bounds the preset %s by the active calendar', (preset, expected) => {
  expect(getPresetRange(preset, JADI_1405)).toEqual(expected);
});

test('starts a Dari week on Saturday', () => {
  const [firstWeek] = buildMonthGrid(JADI_1405);
  expect(firstWeek!.map((cell) => cell?.day ?? null)).toEqual([null, null, null, 1, 2, 3, 4]);
});
