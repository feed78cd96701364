import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { RecordCounts } from '@/src/data/repositories/backups';
import type { Settings } from '@/src/data/repositories/settings';
import { type DateLabelContext, formatDate } from '@/src/shared/lib/dateFormat';
import { convertToIsoDate, convertToLocalDate, type IsoDate } from '@/src/shared/lib/isoDate';
import type { Language } from '@/src/shared/lib/language';

type BackupTimes = Pick<Settings, 'lastBackupAt' | 'backupOutdatedAt'>;

export const COUNT_NAMES = ['accounts', 'entries', 'expenses', 'photos'] as const;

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

/** Formats the local calendar day of an ISO instant. */
export function formatTimestampDate(timestamp: string, language: Language): string {
  return formatDate(convertToIsoDate(new Date(timestamp)), language);
}

/** Says which changes no backup holds. */
export function formatBackupCoverage(
  { lastBackupAt, backupOutdatedAt }: BackupTimes,
  { language, t }: DateLabelContext,
): string {
  if (lastBackupAt === null) return t('backup.coverage.none');
  if (backupOutdatedAt === null) return t('backup.coverage.complete');
  return t('backup.coverage.outdated', { date: formatTimestampDate(backupOutdatedAt, language) });
}

/** Returns false for books that are as First run created them. */
export function hasUserData(counts: RecordCounts, { lastBackupAt, backupOutdatedAt }: BackupTimes): boolean {
  return lastBackupAt !== null || backupOutdatedAt !== null || COUNT_NAMES.some((countName) => counts[countName] > 0);
}

/** Rounds up to one decimal place, so that a small file does not read as zero. */
export function convertToMegabytes(byteCount: number): number {
  return Math.ceil(byteCount / 100_000) / 10;
}
