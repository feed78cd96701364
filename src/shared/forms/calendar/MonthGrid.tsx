import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CalendarMonth } from '@/src/shared/lib/calendar';
import { getMonthName } from '@/src/shared/lib/dateNames';
import { AppText } from '@/src/shared/ui/AppText';
import { Touchable } from '@/src/shared/ui/Touchable';
import { useLanguage } from '@/src/stores/language';
import { defineStyles } from '@/src/theme/defineStyles';
import { GRID_FONT_SCALE_LIMIT, radii, spacing } from '@/src/theme/tokens';

interface MonthGridProps {
  selectedMonth: CalendarMonth;
  onSelect(month: CalendarMonth): void;
}

/** The twelve months of the year of `selectedMonth`. */
export function MonthGrid({ selectedMonth, onSelect }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const months = Array.from({ length: 12 }, (_, index) => ({ ...selectedMonth, month: index + 1 }));

  return (
    <View role="radiogroup" style={styles.grid}>
      {months.map((month) => {
        const isSelected = month.month === selectedMonth.month;
        return (
          <Touchable
            key={month.month}
            role="radio"
            aria-checked={isSelected}
            style={[styles.month, isSelected && styles.selectedMonth]}
            onPress={() => onSelect(month)}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
            >
              {getMonthName(month, language)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', gap: spacing.sm },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  selectedMonth: { backgroundColor: colors.primary },
}));
