import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { defineStyles } from '@/src/theme/defineStyles';
import { radii } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { Icon, type IconName } from '../ui/Icon';

interface LedgerIllustrationProps {
  icon: IconName;
  isError: boolean;
  isCompact: boolean;
}

/** A ledger page with a badge that says what the state is about. */
export function LedgerIllustration({ icon, isError, isCompact }: LedgerIllustrationProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const size = isCompact ? 104 : 168;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={size} height={size} viewBox="0 0 168 168">
        <Circle cx={84} cy={84} r={84} fill={colors.primaryTint} />
        <Rect x={32} y={22} width={96} height={124} rx={14} fill={colors.primary} transform="rotate(-8 80 84)" />
        <Rect x={38} y={20} width={102} height={128} rx={14} fill={colors.raisedSurface} stroke={colors.border} />
        <Path
          d="M57 48h34m18 0h12M57 70h24m22 0h18M57 92h30m22 0h12"
          stroke={colors.border}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Path d="M56 116h66M56 123h66" stroke={colors.primary} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      <View style={[styles.badge, isCompact && styles.compactBadge, isError && styles.errorBadge]}>
        <Icon name={icon} size={isCompact ? 18 : 26} color={isError ? 'onNegative' : 'onAccent'} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  illustration: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    end: 2,
    bottom: 20,
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  compactBadge: { end: 0, bottom: 12, padding: 7 },
  errorBadge: { backgroundColor: colors.negative },
}));
