import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useColors } from '@/src/theme/useColors';

import { LOGO_ROTATION } from '../lib/logo';

const SQUARES = [72, 52, 34].map((side) => ({ x: 50 - side / 2, y: 50 - side / 2, width: side, height: side, rx: 3 }));

/** The star in three outlines, absolutely positioned behind content on `brandSurface`. */
export function StarPattern({ size, style }: { size: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.pattern, style]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {SQUARES.map((square, index) => (
          <G key={square.width} fill="none" stroke={colors.accent} strokeWidth={0.5} strokeOpacity={0.1 + index * 0.04}>
            <Rect {...square} />
            <Rect {...square} transform={LOGO_ROTATION} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ pattern: { position: 'absolute', pointerEvents: 'none' } });
