import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/providers/ServicesContext';

import { checkPasscode, getPasscodeStatus, type PasscodeStatus } from '../lib/passcode';
import { useForegroundEffect } from './useForegroundEffect';

const SECOND_MS = 1000;

interface PasscodeCheck {
  /** Undefined until the secure store has been read. */
  statusKind: PasscodeStatus['kind'] | undefined;
  errorMessage: string | undefined;
  /** Resolves to true if `passcode` is correct. */
  submitPasscode(passcode: string): Promise<boolean>;
}

function getErrorMessage(status: PasscodeStatus | undefined, t: TFunction): string | undefined {
  switch (status?.kind) {
    case 'incorrect':
      return t('lock.incorrect', { count: status.remainingAttemptCount });
    case 'lockedOut':
      return t('lock.lockedOut', { count: Math.ceil(status.remainingMs / SECOND_MS) });
    case 'storeUnavailable':
      return t('lock.storeUnavailable');
    default:
      return undefined;
  }
}

/** Checks the current passcode, and counts a lockout down. */
export function usePasscodeCheck(onCorrect: () => void): PasscodeCheck {
  const { t } = useTranslation();
  const services = useServices();
  const [status, setStatus] = useState<PasscodeStatus>();

  // The Lock screen mounts in the background, where the keychain of a locked iPhone is unreadable.
  useForegroundEffect(() => void getPasscodeStatus(services).then(setStatus));

  useEffect(() => {
    if (status?.kind !== 'lockedOut') return;
    const delayToNextSecond = status.remainingMs % SECOND_MS || SECOND_MS;
    const timeout = setTimeout(() => void getPasscodeStatus(services).then(setStatus), delayToNextSecond);
    return () => clearTimeout(timeout);
  }, [status, services]);

  async function submitPasscode(passcode: string): Promise<boolean> {
    const result = await checkPasscode(services, passcode);
    setStatus(result);
    if (result.kind === 'correct') onCorrect();
    return result.kind === 'correct';
  }

  return { statusKind: status?.kind, errorMessage: getErrorMessage(status, t), submitPasscode };
}
