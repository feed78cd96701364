import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePasscodeCheck } from '../hooks/usePasscodeCheck';
import { PasscodeEntry } from './PasscodeEntry';
import { RecoveryStep } from './RecoveryStep';

/** Asks for the passcode before a change to the lock, under the same attempt limit as the Lock screen. */
export function CurrentPasscodeStep({ onConfirmed }: { onConfirmed(): void }): ReactNode {
  const { t } = useTranslation();
  const { statusKind, errorMessage, submitPasscode } = usePasscodeCheck(onConfirmed);

  if (statusKind === 'hashMissing') return <RecoveryStep onConfirmed={onConfirmed} />;
  return (
    <PasscodeEntry
      title={t('lock.enterCurrentPasscode')}
      errorMessage={errorMessage}
      isDisabled={statusKind === 'lockedOut'}
      onSubmit={submitPasscode}
    />
  );
}
