import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/src/shared/ui/AppText';
import { useLanguage } from '@/src/stores/language';
import { textStyles } from '@/src/theme/typography';
import { useColors } from '@/src/theme/useColors';

import { formatAxisTick } from '../lib/chartAxis';
import { PLOT_HEIGHT } from '../lib/chartBars';

const LABEL_HEIGHT = textStyles.caption.lineHeight;

/** Native text, because SVG text breaks joined Dari letters on Android. Screen readers get the bars' labels instead. */
export function TickLabel({ tick, decimals }: { tick: number; decimals: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <AppText aria-hidden variant="caption" color="secondaryText" allowFontScaling={false} style={styles.label}>
      {formatAxisTick(tick, decimals, language, t)}
    </AppText>
  );
}

export function AxisLabels({ ticks, decimals }: { ticks: number[]; decimals: number }): ReactNode {
  return (
    <View style={styles.labels}>
      {ticks.map((tick) => (
        <TickLabel key={tick} tick={tick} decimals={decimals} />
      ))}
    </View>
  );
}

export function GridLines({ lineCount }: { lineCount: number }): ReactNode {
  const colors = useColors();
  const offsets = Array.from({ length: lineCount }, (_, index) => 0.5 + (index * PLOT_HEIGHT) / (lineCount - 1));
  return (
    <View aria-hidden style={styles.grid}>
      <Svg width="100%" height={PLOT_HEIGHT + 1}>
        {offsets.map((y) => (
          <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} strokeDasharray="3 4" />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Half a label overhangs each end, which centres every label on its grid line.
  labels: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  label: { fontSize: 11 },
  grid: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
