import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeSheet } from '@/src/shared/forms/calendar/RangeSheet';
import { useDateLabelContext } from '@/src/shared/hooks/useDateContext';
import { getCalendar } from '@/src/shared/lib/calendar';
import { formatRangeLabel } from '@/src/shared/lib/dateFormat';
import type { DateRange } from '@/src/shared/lib/isoDate';
import { AppText } from '@/src/shared/ui/AppText';
import { Icon } from '@/src/shared/ui/Icon';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { Touchable } from '@/src/shared/ui/Touchable';
import { contentColumn, GRID_FONT_SCALE_LIMIT, sizes, spacing } from '@/src/theme/tokens';

import { getPeriodSteps } from '../lib/periodSteps';

interface PeriodSelectorProps {
  range: DateRange | null;
  onSelect(range: DateRange | null): void;
}

/** The period, which opens the range picker. A whole month or year also steps back and forward. */
export function PeriodSelector({ range, onSelect }: PeriodSelectorProps): ReactNode {
  const dateContext = useDateLabelContext();
  const { t, language } = dateContext;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const steps = getPeriodSteps(range, getCalendar(language));

  return (
    <View style={styles.selector}>
      {steps && (
        <RoundButton
          icon="chevron-left"
          label={t(steps.unit === 'month' ? 'dates.previousMonth' : 'dates.previousYear')}
          onPress={() => onSelect(steps.previous)}
        />
      )}
      <Touchable
        accessibilityHint={t('reports.choosePeriod')}
        style={styles.period}
        onPress={() => setIsSheetOpen(true)}
      >
        <AppText variant="heading" align="center" maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT} style={styles.label}>
          {formatRangeLabel(range, dateContext)}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      {steps && (
        <RoundButton
          icon="chevron-right"
          label={t(steps.unit === 'month' ? 'dates.nextMonth' : 'dates.nextYear')}

          onPress={() => onSelect(steps.next)}
        />
      )}
      <RangeSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} range={range} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { ...contentColumn, flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  period: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
