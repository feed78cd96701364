import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/src/providers/ServicesContext';
import { useIsShortWindow } from '@/src/shared/hooks/useIsShortWindow';
import { localizeDigits } from '@/src/shared/lib/digits';
import { LEFT_TO_RIGHT_LAYOUT } from '@/src/shared/lib/direction';
import { AppText } from '@/src/shared/ui/AppText';
import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';
import { useLanguage } from '@/src/stores/language';
import { defineStyles } from '@/src/theme/defineStyles';
import { GRID_FONT_SCALE_LIMIT, radii, spacing } from '@/src/theme/tokens';

import type { BiometricUnlock } from '../hooks/useBiometricUnlock';
import { BIOMETRIC_ICONS } from '../lib/biometricIcons';

const DIGIT_ROWS = ['123', '456', '789'];

interface PasscodeKeypadProps {
  value: string;
  /** Biometrics stay available, since the system limits their attempts itself. */
  isDisabled: boolean;
  biometricUnlock?: BiometricUnlock;
  onChange(text: string): void;
}

export function PasscodeKeypad({ value, isDisabled, biometricUnlock, onChange }: PasscodeKeypadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();

  const renderDigitKey = (digit: string): ReactNode => (
    <PasscodeKey key={digit} isFilled isDisabled={isDisabled} onPress={() => onChange(value + digit)}>
      <AppText variant="heading" color="onBrand" maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT} style={styles.digit}>
        {localizeDigits(digit, language)}
      </AppText>
    </PasscodeKey>
  );

  return (
    <View style={[styles.keypad, LEFT_TO_RIGHT_LAYOUT]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {biometricUnlock && (
          <PasscodeKey label={t(`lock.biometrics.${biometricUnlock.kind}.use`)} onPress={biometricUnlock.showPrompt}>
            <Icon name={BIOMETRIC_ICONS[biometricUnlock.kind]} size={32} color="accent" />
          </PasscodeKey>
        )}
        {renderDigitKey('0')}
        <PasscodeKey
          label={t('common.keypad.backspace')}
          isDisabled={isDisabled}
          onPress={() => onChange(value.slice(0, -1))}
        >
          <Icon name="backspace-outline" size={28} color="accent" />
        </PasscodeKey>
      </View>
    </View>
  );
}

interface PasscodeKeyProps extends PropsWithChildren {
  /** The accessible name of a key without text. */
  label?: string;
  isFilled?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

function PasscodeKey({ label, isFilled = false, isDisabled, onPress, children }: PasscodeKeyProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const targetStyle = useIsShortWindow() ? styles.smallTarget : styles.target;

  function pressKey(): void {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Touchable aria-label={label} disabled={isDisabled} style={targetStyle} onPress={pressKey}>
      <View style={[styles.key, isFilled && styles.filledKey]}>{children}</View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  keypad: { alignSelf: 'center' },
  // The last row keeps its columns when it has no biometrics key.
  row: { flexDirection: 'row', justifyContent: 'flex-end' },
  target: { width: 100, height: 88, paddingHorizontal: spacing.md, paddingVertical: 6 },
  smallTarget: { width: 84, height: 68, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  filledKey: { backgroundColor: colors.brandOverlay },
  // The font draws its digits above the middle of the line.
  digit: { fontSize: 28, lineHeight: 44, marginTop: 6 },
}));
