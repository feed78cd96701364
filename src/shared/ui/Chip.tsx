import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';
import { radii, sizes, spacing } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `radio` is one of several choices. `button` acts, or opens a sheet. */
  role?: 'button' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  iconHexColor?: string;
  trailingIcon?: IconName;
}

/** The touch target is taller than the pill, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  iconHexColor,
  trailingIcon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'secondaryText';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'button' && isSelected ? true : undefined}
      style={styles.target}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} hexColor={isSelected ? undefined : iconHexColor} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
