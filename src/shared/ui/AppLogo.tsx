import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { COLORS } from '@/src/theme/colors';

import { LOGO_EQUALS_SIGN, LOGO_ROTATION, LOGO_SQUARE } from '../lib/logo';

/** The mark: lime on deep green, or the reverse for use on `brandSurface`. It is the same in both themes. */
export function AppLogo({ size, isInverted = false }: { size: number; isInverted?: boolean }): ReactNode {
  const { accent, brandSurface } = COLORS.light;
  const [background, foreground] = isInverted ? [accent, brandSurface] : [brandSurface, accent];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={30} fill={background} />
        <Rect {...LOGO_SQUARE} fill={foreground} />
        <Rect {...LOGO_SQUARE} fill={foreground} transform={LOGO_ROTATION} />
        <Path {...LOGO_EQUALS_SIGN} stroke={background} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
