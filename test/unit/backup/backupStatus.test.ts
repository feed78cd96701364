import { convertToMegabytes, formatLastBackup, isReminderDue } from '@/src/features/backup/lib/backupStatus';
import { i18n } from '@/src/i18n/i18n';
import { addDays, convertToLocalDate } from '@/src/shared/lib/isoDate';

import { TODAY } from '../../support/books';

function getPastTimestamp(dayCount: number | null) {
  return dayCount === null ? null : convertToLocalDate(addDays(TODAY, -dayCount)).toISOString();
}

test.each([
  [null, null, false],
  [29, null, false],
  [30, null, true],
  [90, 29, false],
  [90, 30, true],
  [5, 60, false],
])(
  'with a change %p days old and a dismissal %p days old, the reminder is due: %p',
  (changeAge, dismissalAge, expected) => {
    const settings = {
      backupOutdatedAt: getPastTimestamp(changeAge),
      backupReminderDismissedAt: getPastTimestamp(dismissalAge),
    };
    expect(isReminderDue(settings, TODAY)).toBe(expected);
  },
);

test.each([
  [null, 'en', 'No backup yet'],
  [-2, 'en', 'Last made today'],
  [0, 'en', 'Last made today'],
  [1, 'en', 'Last made yesterday'],
  [3, 'en', 'Last made 3 days ago'],
  [3, 'fa', 'آخرین بکاپ: ۳ روز پیش'],
] as const)('formats a backup %p days old in %s', (dayCount, language, expectedText) => {
  const context = { today: TODAY, language, t: i18n.getFixedT(language) };
  expect(formatLastBackup(getPastTimestamp(dayCount), context)).toBe(expectedText);
});

test.each([
  [900, 0.1],
  [14_965_857, 15],
])('shows %i bytes as %d MB', (byteCount, expectedSize) => {
  expect(convertToMegabytes(byteCount)).toBe(expectedSize);
});
