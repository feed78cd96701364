import { getCalendar, getCalendarDate } from '@/src/shared/lib/calendar';
import type { DateLabelContext } from '@/src/shared/lib/dateFormat';
import { convertToAsciiDigits } from '@/src/shared/lib/digits';
import type { DateRange, IsoDate } from '@/src/shared/lib/isoDate';
import type { Language } from '@/src/shared/lib/language';

/** In code points. At 4 bytes each, the whole name stays within the 255 bytes that file systems allow. */
const MAX_SEGMENT_LENGTH = 40;

interface FileNameSegments {
  /** The kind of document. */
  label: string;
  /** What it is about. This may be any user text. */
  subject: string;
  range: DateRange | null;
  partLabel?: string | null;
}

/** Keeps letters and digits, and joins the words with hyphens. */
function convertToSlug(text: string): string {
  const shortText = [...convertToAsciiDigits(text)].slice(0, MAX_SEGMENT_LENGTH).join('');
  return shortText.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.join('-') ?? '';
}

function formatSortableDate(date: IsoDate, language: Language): string {
  const { year, month, day } = getCalendarDate(date, getCalendar(language));
  return [year, month, day].map((value) => String(value).padStart(2, '0')).join('-');
}

/** Returns a name such as `Statement-Shop-till-2027-01-01-2027-01-31.pdf`, in the active language and calendar. */
export function buildFileName(
  { label, subject, range, partLabel }: FileNameSegments,
  { language, t }: DateLabelContext,
): string {
  const period = range
    ? [formatSortableDate(range.start, language), formatSortableDate(range.end, language)]
    : [t('dates.presets.allTime')];
  const slugs = [label, subject, ...period, partLabel ?? ''].map(convertToSlug);
  return `${slugs.filter((slug) => slug !== '').join('-')}.pdf`;
}
