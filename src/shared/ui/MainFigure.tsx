import { type ReactNode, useState } from 'react';
import { type FlexStyle, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { GRID_FONT_SCALE_LIMIT, spacing } from '@/src/theme/tokens';
import { getFontScaleLimit, textStyles } from '@/src/theme/typography';

import { getFittingFontSize } from '../lib/figureWidth';
import { AppText } from './AppText';

/** A longer unit wraps to its own line. */
const RESERVED_UNIT_WIDTH = 44;

interface MainFigureProps {
  /** A formatted amount. */
  figure: string;
  unit: string;
  variant?: 'formAmount' | 'mainAmount' | 'title';
  color?: ColorName;
  unitColor?: ColorName;
  justify?: FlexStyle['justifyContent'];
}

/** The dominant number of a screen. It fills its parent's width, and shrinks to fit on one line. */
export function MainFigure({
  figure,
  unit,
  variant = 'mainAmount',
  color = 'text',
  unitColor = 'secondaryText',
  justify,
}: MainFigureProps): ReactNode {
  const [width, setWidth] = useState(0);
  const scale = Math.min(useWindowDimensions().fontScale, getFontScaleLimit(variant));
  const maxFontSize = textStyles[variant].fontSize * scale;
  const lineHeight = textStyles[variant].lineHeight * scale;
  const fontSize = width > 0 ? getFittingFontSize(figure, width - RESERVED_UNIT_WIDTH, maxFontSize) : maxFontSize;

  return (
    <View
      style={[styles.row, { justifyContent: justify }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <AppText variant={variant} color={color} allowFontScaling={false} style={{ fontSize, lineHeight }}>
        {figure}
      </AppText>
      <AppText
        variant={variant === 'title' ? 'caption' : 'bodyBold'}
        color={unitColor}
        maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
      >
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
