import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addMonths, type CalendarMonth, getCalendar, getCalendarMonth, getMonthRange } from '@/src/shared/lib/calendar';
import { formatMonth } from '@/src/shared/lib/dateFormat';
import { localizeDigits } from '@/src/shared/lib/digits';
import type { DateRange, IsoDate } from '@/src/shared/lib/isoDate';
import { getOtherLanguage } from '@/src/shared/lib/language';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { Icon } from '@/src/shared/ui/Icon';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { Touchable } from '@/src/shared/ui/Touchable';
import { useLanguage } from '@/src/stores/language';
import { GRID_FONT_SCALE_LIMIT, sizes, spacing } from '@/src/theme/tokens';

import { DayGrid } from './DayGrid';
import { MonthGrid } from './MonthGrid';

interface CalendarViewProps {
  initialDate: IsoDate;
  selection: DateRange | null;
  onSelectDay(date: IsoDate): void;
  /** Adds a button that selects the whole visible month. */
  onSelectMonth?(month: CalendarMonth): void;
}

/** One month of the active calendar. Its title opens the month and year jump. */
export function CalendarView({ initialDate, selection, onSelectDay, onSelectMonth }: CalendarViewProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [month, setMonth] = useState(() => getCalendarMonth(initialDate, getCalendar(language)));
  const [isYearView, setIsYearView] = useState(false);

  const monthsPerStep = isYearView ? 12 : 1;
  const { start, end } = getMonthRange(month);
  const formatOtherCalendarMonth = (date: IsoDate): string =>
    formatMonth(getCalendarMonth(date, getCalendar(getOtherLanguage(language))), language);

  function showMonth(selectedMonth: CalendarMonth): void {
    setMonth(selectedMonth);
    setIsYearView(false);
  }

  return (
    <View>
      <View style={styles.header}>
        <RoundButton
          icon="chevron-left"
          label={t(isYearView ? 'dates.previousYear' : 'dates.previousMonth')}
          onPress={() => setMonth(addMonths(month, -monthsPerStep))}
        />
        <Touchable
          aria-expanded={isYearView}
          accessibilityHint={t('dates.jumpHint')}
          style={styles.title}
          onPress={() => setIsYearView(!isYearView)}
        >
          <View style={styles.header}>
            <AppText variant="heading" maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}>
              {isYearView ? localizeDigits(month.year, language) : formatMonth(month, language)}
            </AppText>
            <Icon name={isYearView ? 'chevron-up' : 'chevron-down'} />
          </View>
          {!isYearView && (
            <AppText
              variant="caption"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
            >
              {t('dates.range', { start: formatOtherCalendarMonth(start), end: formatOtherCalendarMonth(end) })}
            </AppText>
          )}
        </Touchable>
        <RoundButton
          icon="chevron-right"
          label={t(isYearView ? 'dates.nextYear' : 'dates.nextMonth')}
          onPress={() => setMonth(addMonths(month, monthsPerStep))}
        />
      </View>
      <View style={styles.grid}>
        {isYearView ? (
          <MonthGrid selectedMonth={month} onSelect={showMonth} />
        ) : (
          <DayGrid month={month} selection={selection} onSelect={onSelectDay} />
        )}
      </View>
      {onSelectMonth && (
        <Button
          label={t('dates.wholeMonth', { month: formatMonth(month, language) })}
          variant="secondary"
          onPress={() => onSelectMonth(month)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  // Six weeks and the weekday row. Both grids have this height, so the sheet does not resize.
  grid: { height: 6 * sizes.touchTarget + 36 },
});
