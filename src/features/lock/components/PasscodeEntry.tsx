import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useServices } from '@/src/providers/ServicesContext';
import { useIsShortWindow } from '@/src/shared/hooks/useIsShortWindow';
import { AppText } from '@/src/shared/ui/AppText';
import { GRID_FONT_SCALE_LIMIT, spacing } from '@/src/theme/tokens';
import { textStyles } from '@/src/theme/typography';

import type { BiometricUnlock } from '../hooks/useBiometricUnlock';
import { normalizePasscode, PASSCODE_LENGTH } from '../lib/passcode';
import { LockEmblem } from './LockEmblem';
import { PasscodeField } from './PasscodeField';
import { PasscodeKeypad } from './PasscodeKeypad';

interface PasscodeEntryProps extends PropsWithChildren {
  title: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  isDisabled?: boolean;
  biometricUnlock?: BiometricUnlock;
  /** Called on the last digit. It resolves to false to reject `passcode`. */
  onSubmit(passcode: string): Promise<boolean>;
}

/** A title, the passcode's dots and the keypad, with `children` below it. */
export function PasscodeEntry({
  title,
  hint,
  errorMessage,
  isDisabled = false,
  biometricUnlock,
  onSubmit,
  children,
}: PasscodeEntryProps): ReactNode {
  const { haptics } = useServices();
  const isShortWindow = useIsShortWindow();
  const [passcode, setPasscode] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);

  async function updatePasscode(text: string): Promise<void> {
    const isSubmitting = passcode.length === PASSCODE_LENGTH;
    if (isDisabled || isSubmitting) return;
    const nextPasscode = normalizePasscode(text);
    setPasscode(nextPasscode);
    if (nextPasscode.length < PASSCODE_LENGTH) return;

    const isAccepted = await onSubmit(nextPasscode);
    setPasscode('');
    if (isAccepted) return;
    haptics.playFeedback('error');
    setRejectionCount((count) => count + 1);
  }

  // A live region would read the countdown out every second, so the error is announced once per rejection.
  const announceError = useEffectEvent(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  });
  useEffect(() => {
    if (rejectionCount > 0) announceError();
  }, [rejectionCount]);

  return (
    <>
      <View style={styles.summary}>
        <LockEmblem />
        <AppText
          role="heading"
          variant={isShortWindow ? 'heading' : 'title'}
          color="onBrand"
          align="center"
          maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {title}
        </AppText>
        <PasscodeField
          value={passcode}
          rejectionCount={rejectionCount}
          onChange={(text) => void updatePasscode(text)}
        />
        <AppText
          variant="label"
          color={errorMessage ? 'onBrandNegative' : 'onBrandSecondary'}
          align="center"
          style={styles.message}
        >
          {errorMessage ?? hint}
        </AppText>
      </View>
      <PasscodeKeypad
        value={passcode}
        isDisabled={isDisabled}
        biometricUnlock={biometricUnlock}
        onChange={(text) => void updatePasscode(text)}
      />
      <View style={!isShortWindow && styles.tallFooter}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.sm },
  title: { marginTop: spacing.lg },
  // Two lines are reserved, so that a message does not move the dots.
  message: { minHeight: 2 * textStyles.label.lineHeight },
  tallFooter: { minHeight: 56, justifyContent: 'flex-end' },
});
