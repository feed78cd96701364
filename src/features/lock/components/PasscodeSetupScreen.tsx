import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/src/providers/BooksContext';

import { useLockSettings } from '../hooks/useLockSettings';
import { CurrentPasscodeStep } from './CurrentPasscodeStep';
import { IntroductionStep } from './IntroductionStep';
import { LockLayout } from './LockLayout';
import { NewPasscodeStep } from './NewPasscodeStep';

/** Turns the lock on, or changes its passcode. The setting decides which, so that no link can skip a step. */
export function PasscodeSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { enableLock, changePasscode, offerBiometrics } = useLockSettings();
  const [wasLockEnabled] = useState(useSettings().lockEnabled);
  const [isChoosing, setIsChoosing] = useState(false);

  async function saveAndClose(passcode: string): Promise<void> {
    const isSaved = await (wasLockEnabled ? changePasscode(passcode) : enableLock(passcode));
    if (!isSaved) return;
    router.dismissTo('/settings');
    if (!wasLockEnabled) void offerBiometrics();
  }

  function renderStep(): ReactNode {
    if (isChoosing) return <NewPasscodeStep onChosen={saveAndClose} />;
    if (wasLockEnabled) return <CurrentPasscodeStep onConfirmed={() => setIsChoosing(true)} />;
    return <IntroductionStep onContinue={() => setIsChoosing(true)} />;
  }

  return <LockLayout title={t(wasLockEnabled ? 'lock.changePasscode' : 'lock.title')}>{renderStep()}</LockLayout>;
}
