import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/src/providers/ServicesContext';
import { useBackButton } from '@/src/shared/hooks/useBackButton';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { Touchable } from '@/src/shared/ui/Touchable';
import { dispatchLockEvent } from '@/src/stores/lockEvents';
import { sizes, spacing } from '@/src/theme/tokens';

import { useBiometricUnlock } from '../hooks/useBiometricUnlock';
import { useLockSettings } from '../hooks/useLockSettings';
import { usePasscodeCheck } from '../hooks/usePasscodeCheck';
import { LockLayout } from './LockLayout';
import { LockMessage } from './LockMessage';
import { NewPasscodeStep } from './NewPasscodeStep';
import { PasscodeEntry } from './PasscodeEntry';
import { RecoveryStep } from './RecoveryStep';

export function LockScreen(): ReactNode {
  return (
    <LockLayout>
      <UnlockSteps />
    </LockLayout>
  );
}

function UnlockSteps(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { changePasscode } = useLockSettings();
  const [step, setStep] = useState<'passcode' | 'help' | 'newPasscode'>('passcode');
  const unlockApp = (): void => dispatchLockEvent('authenticated', services);
  const { statusKind, errorMessage, submitPasscode } = usePasscodeCheck(unlockApp);
  const biometricUnlock = useBiometricUnlock(statusKind, unlockApp);
  useBackButton(step !== 'passcode', () => setStep('passcode'), 'lock');

  // The permission to choose a new passcode must not pass to the next person who opens the app.
  useEffect(
    () =>
      services.lifecycle.subscribe((state) => {
        if (state === 'background') setStep('passcode');
      }),
    [services],
  );

  // The phone has authenticated the user, so a store that cannot be written does not keep them from their books.
  async function replacePasscode(passcode: string): Promise<void> {
    await changePasscode(passcode);
    unlockApp();
  }

  if (step === 'newPasscode') return <NewPasscodeStep onChosen={replacePasscode} />;
  if (statusKind === 'hashMissing') return <RecoveryStep onConfirmed={() => setStep('newPasscode')} />;
  if (step === 'help') {
    return (
      <LockMessage title={t('lock.forgot.title')} paragraphs={[t('lock.forgot.reason'), t('lock.forgot.remedy')]}>
        <Button label={t('lock.forgot.close')} variant="accent" onPress={() => setStep('passcode')} />
      </LockMessage>
    );
  }
  return (
    <PasscodeEntry
      title={t('lock.enterPasscode')}
      errorMessage={errorMessage}
      isDisabled={statusKind === 'lockedOut'}
      biometricUnlock={biometricUnlock}
      onSubmit={submitPasscode}
    >
      <Touchable style={styles.helpLink} onPress={() => setStep('help')}>
        <AppText variant="label" color="onBrandSecondary" align="center">
          {t('lock.forgot.title')}
        </AppText>
      </Touchable>
    </PasscodeEntry>
  );
}

const styles = StyleSheet.create({
  helpLink: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
