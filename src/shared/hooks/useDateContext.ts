import { useTranslation } from 'react-i18next';

import { useToday } from '@/src/providers/TodayProvider';
import { useLanguage } from '@/src/stores/language';

import { type CalendarMonth, getCalendar, getCalendarMonth } from '../lib/calendar';
import type { DateLabelContext } from '../lib/dateFormat';

export function useDateLabelContext(): DateLabelContext {
  const { t } = useTranslation();
  return { today: useToday(), language: useLanguage(), t };
}

/** Returns this month in the calendar of the active language. */
export function useCurrentMonth(): CalendarMonth {
  return getCalendarMonth(useToday(), getCalendar(useLanguage()));
}
