import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/src/theme/colors';
import { durations, radii, sizes, spacing } from '@/src/theme/tokens';
import { getFontScaleLimit } from '@/src/theme/typography';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain' | 'accent' | 'onBrand';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'text' },
  destructive: { background: 'negative', foreground: 'onNegative' },
  plain: { foreground: 'secondaryText' },
  accent: { background: 'accent', foreground: 'onAccent' },
  onBrand: { background: 'brandOverlay', foreground: 'onBrand' },
};

const PRESSED_SCALE = 0.97;
/** Three lines of a narrow button's label fit in the height of two keypad rows. */
const NARROW_FONT_SCALE_LIMIT = 1.2;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For a tall button in a narrow column: the label stands under the icon or spinner. */
  isNarrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  isNarrow = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      style={style}
      onPress={isBusy ? undefined : () => onPress()}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: durations.short }))}
      onPressOut={() => scale.set(withTiming(1, { duration: durations.short }))}
    >
      <Animated.View
        style={[
          styles.button,
          isNarrow && styles.narrowButton,
          background && { backgroundColor: colors[background] },
          scaleStyle,
        ]}
      >
        {isBusy ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon name={icon} color={foreground} />}
        <AppText
          variant="bodyBold"
          color={foreground}
          align="center"
          maxFontSizeMultiplier={isNarrow ? NARROW_FONT_SCALE_LIMIT : getFontScaleLimit('bodyBold')}
          style={styles.label}
        >
          {label}
        </AppText>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  narrowButton: { flexDirection: 'column', paddingHorizontal: 6, paddingVertical: 0 },
  label: { flexShrink: 1 },
});
