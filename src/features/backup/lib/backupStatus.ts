import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Settings } from '@/src/data/repositories/settings';
import type { DateLabelContext } from '@/src/shared/lib/dateFormat';
import { convertToLocalDate, type IsoDate } from '@/src/shared/lib/isoDate';

const REMINDER_INTERVAL_DAYS = 30;

function countDaysSince(timestamp: string, today: IsoDate): number {
  return differenceInCalendarDays(convertToLocalDate(today), new Date(timestamp));
}

/** The reminder is due 30 days after the oldest change that no backup holds, and 30 days after each dismissal. */
export function isReminderDue(
  { backupOutdatedAt, backupReminderDismissedAt }: Pick<Settings, 'backupOutdatedAt' | 'backupReminderDismissedAt'>,
  today: IsoDate,
): boolean {
  const hasIntervalElapsed = (timestamp: string): boolean => countDaysSince(timestamp, today) >= REMINDER_INTERVAL_DAYS;
  if (backupOutdatedAt === null || !hasIntervalElapsed(backupOutdatedAt)) return false;
  return backupReminderDismissedAt === null || hasIntervalElapsed(backupReminderDismissedAt);
}

/** Formats the age of the last backup, as in `Last made 3 days ago`. */
export function formatLastBackup(lastBackupAt: string | null, { today, t }: DateLabelContext): string {
  if (lastBackupAt === null) return t('backup.lastMade.never');
  const dayCount = countDaysSince(lastBackupAt, today);
  if (dayCount <= 0) return t('backup.lastMade.today');
  return dayCount === 1 ? t('backup.lastMade.yesterday') : t('backup.lastMade.daysAgo', { dayCount });
}
