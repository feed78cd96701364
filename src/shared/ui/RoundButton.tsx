import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';
import { radii, sizes } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** `onBrand` is for a button on `brandSurface`. */
  color?: 'text' | 'negative' | 'onBrand';
  isDisabled?: boolean;
}

export function RoundButton({ icon, label, onPress, color = 'text', isDisabled }: RoundButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={styles.target} onPress={() => onPress()}>
      <View style={[styles.circle, color === 'onBrand' ? styles.onBrand : styles.onBackground]}>
        <Icon name={icon} size={22} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  circle: { flex: 1, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  onBackground: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  onBrand: { backgroundColor: colors.brandOverlay },
}));
