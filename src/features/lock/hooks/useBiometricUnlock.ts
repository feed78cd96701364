import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/src/providers/BooksContext';
import { useServices } from '@/src/providers/ServicesContext';
import type { BiometricKind } from '@/src/services/biometrics';

import type { PasscodeStatus } from '../lib/passcode';
import { resetAttempts } from '../lib/passcodeStorage';
import { useEnrolledBiometrics } from './useEnrolledBiometrics';

export interface BiometricUnlock {
  kind: BiometricKind;
  showPrompt(): void;
}

/** Shows the biometric prompt once. Returns undefined while only the passcode can unlock. */
export function useBiometricUnlock(
  statusKind: PasscodeStatus['kind'] | undefined,
  onConfirmed: () => void,
): BiometricUnlock | undefined {
  const { t } = useTranslation();
  const { biometrics, secureStore } = useServices();
  const { biometricEnabled } = useSettings();
  const kind = useEnrolledBiometrics();
  const hasPrompted = useRef(false);
  const hasHash = statusKind !== undefined && statusKind !== 'storeUnavailable' && statusKind !== 'hashMissing';
  const isAvailable = biometricEnabled && hasHash && kind !== null;

  async function showPrompt(): Promise<void> {
    const prompt = { title: t('lock.unlockPrompt'), cancelLabel: t('lock.usePasscode') };
    if (!(await biometrics.confirmBiometrics(prompt))) return;
    onConfirmed();
    await resetAttempts(secureStore);
  }

  const showFirstPrompt = useEffectEvent(showPrompt);
  useEffect(() => {
    // The prompt itself takes the app out of the foreground, so prompting on each return would never end.
    if (!isAvailable || hasPrompted.current) return;
    hasPrompted.current = true;
    void showFirstPrompt();
  }, [isAvailable]);

  return isAvailable ? { kind, showPrompt: () => void showPrompt() } : undefined;
}
