import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useToday } from '@/src/providers/TodayProvider';
import type { CalendarMonth } from '@/src/shared/lib/calendar';
import { formatDate } from '@/src/shared/lib/dateFormat';
import { getWeekdayName } from '@/src/shared/lib/dateNames';
import { localizeDigits } from '@/src/shared/lib/digits';
import type { DateRange, IsoDate } from '@/src/shared/lib/isoDate';
import { buildMonthGrid, getWeekdayIndexes, type GridDay } from '@/src/shared/lib/monthGrid';
import { AppText } from '@/src/shared/ui/AppText';
import { Touchable } from '@/src/shared/ui/Touchable';
import { useLanguage } from '@/src/stores/language';
import { defineStyles } from '@/src/theme/defineStyles';
import { GRID_FONT_SCALE_LIMIT, radii, sizes } from '@/src/theme/tokens';

const DAY_SIZE = 40;
const FULL_WEEK_WIDTH = 7 * sizes.touchTarget;

interface DaySelection {
  selection: DateRange | null;
  onSelect(date: IsoDate): void;
}

export function DayGrid({ month, selection, onSelect }: DaySelection & { month: CalendarMonth }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  // On a narrow phone the grid extends into the sheet's padding, to keep its touch targets wide.
  const minWidth = Math.min(FULL_WEEK_WIDTH, useWindowDimensions().width);
  return (
    <View style={[styles.grid, { minWidth }]}>
      <View aria-hidden style={styles.weekdays}>
        {getWeekdayIndexes(month.calendar).map((weekdayIndex) => (
          <AppText
            key={weekdayIndex}
            variant="label"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
            style={styles.column}
          >
            {getWeekdayName(weekdayIndex, language).charAt(0)}
          </AppText>
        ))}
      </View>
      {buildMonthGrid(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((gridDay, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {gridDay && <DayCell {...gridDay} selection={selection} onSelect={onSelect} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function DayCell({ date, day, selection, onSelect }: GridDay & DaySelection): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const isToday = date === useToday();
  const isBound = date === selection?.start || date === selection?.end;
  const isSelected = selection !== null && date >= selection.start && date <= selection.end;

  return (
    <Touchable
      aria-label={formatDate(date, language)}
      aria-selected={isSelected}
      style={styles.target}
      onPress={() => onSelect(date)}
    >
      <View style={[styles.day, isSelected && styles.selectedDay, isBound && styles.boundDay, isToday && styles.today]}>
        <AppText
          variant={isBound || isToday ? 'bodyBold' : 'body'}
          color={isBound ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
        >
          {localizeDigits(day, language)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { flex: 1, width: '100%', alignSelf: 'center' },
  weekdays: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  week: { flexDirection: 'row', height: sizes.touchTarget },
  column: { flex: 1 },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    // The font draws its digits above the middle of the line.
    paddingTop: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.primaryTint },
  boundDay: { backgroundColor: colors.primary },
  today: { borderWidth: 2, borderColor: colors.primary },
}));
