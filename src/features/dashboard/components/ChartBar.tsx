import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { getShortMonthName } from '@/src/shared/lib/dateNames';
import { AppText } from '@/src/shared/ui/AppText';
import { Touchable } from '@/src/shared/ui/Touchable';
import { useLanguage } from '@/src/stores/language';
import { defineStyles } from '@/src/theme/defineStyles';
import { durations, GRID_FONT_SCALE_LIMIT, radii, sizes, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { type BarLayout, PLOT_HEIGHT } from '../lib/chartBars';

const BAR_WIDTH = 26;
const UNSELECTED_OPACITY = 0.55;
const SEPARATOR_WIDTH = 1.5;

interface ChartBarProps {
  bar: BarLayout;
  /** The text equivalent of the bar. */
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** One month's column. All of it is the touch target, so a month without spending can be selected too. */
export function ChartBar({ bar, label, isSelected, onPress }: ChartBarProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Touchable role="radio" aria-checked={isSelected} aria-label={label} style={styles.column} onPress={onPress}>
      <View style={[styles.plot, !isSelected && styles.unselectedPlot]}>
        {bar.height > 0 ? <GrowingStack bar={bar} /> : <View style={styles.emptyBar} />}
      </View>
      <View style={[styles.monthPill, isSelected && styles.selectedMonthPill]}>
        <AppText
          variant={isSelected ? 'label' : 'caption'}
          color={isSelected ? 'text' : 'secondaryText'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
          style={styles.monthName}
        >
          {getShortMonthName(bar.spending.month, language)}
        </AppText>
      </View>
    </Touchable>
  );
}

function GrowingStack({ bar }: { bar: BarLayout }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scale = useSharedValue(useReducedMotion() ? 1 : 0);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  // A separator would cover most of a thinner segment.
  const separatedSegments = bar.segments.filter(({ y, height }) => Math.min(y, height) > 2 * SEPARATOR_WIDTH);

  useEffect(() => {
    scale.set(withTiming(1, { duration: durations.long }));
  }, [scale]);

  return (
    <Animated.View testID="chart-stack" style={[styles.stack, growthStyle]}>
      <Svg width={BAR_WIDTH} height={bar.height}>
        {bar.segments.map(({ categoryId, color, y, height }) => (
          <Rect key={categoryId} testID="chart-segment" y={y} width={BAR_WIDTH} height={height} fill={color} />
        ))}
        {separatedSegments.map(({ categoryId, y }) => (
          <Line
            key={categoryId}
            x1={0}
            x2={BAR_WIDTH}
            y1={y}
            y2={y}
            stroke={colors.surface}
            strokeWidth={SEPARATOR_WIDTH}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const useStyles = defineStyles((colors) => ({
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end', pointerEvents: 'none' },
  unselectedPlot: { opacity: UNSELECTED_OPACITY },
  stack: { overflow: 'hidden', borderTopStartRadius: 7, borderTopEndRadius: 7, transformOrigin: 'bottom' },
  emptyBar: { width: BAR_WIDTH, height: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  monthPill: {
    width: '88%',
    maxWidth: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedMonthPill: { backgroundColor: colors.primaryTint },
  monthName: { fontSize: 11, lineHeight: 24 },
}));
