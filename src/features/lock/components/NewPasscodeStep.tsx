import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { PASSCODE_LENGTH } from '../lib/passcode';
import { PasscodeEntry } from './PasscodeEntry';

/** Asks for a new passcode twice. */
export function NewPasscodeStep({ onChosen }: { onChosen(passcode: string): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const [firstPasscode, setFirstPasscode] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const phase = firstPasscode === null ? 'choose' : 'repeat';

  async function submitPasscode(passcode: string): Promise<boolean> {
    if (firstPasscode === null) {
      setFirstPasscode(passcode);
      setHasMismatch(false);
      AccessibilityInfo.announceForAccessibility(t('lock.repeat.title'));
      return true;
    }
    if (passcode !== firstPasscode) {
      setFirstPasscode(null);
      setHasMismatch(true);
      return false;
    }
    await onChosen(passcode);
    return true;
  }

  return (
    <PasscodeEntry
      title={t(`lock.${phase}.title`)}
      hint={t(`lock.${phase}.hint`, { length: PASSCODE_LENGTH })}
      errorMessage={hasMismatch ? t('lock.mismatch') : undefined}
      onSubmit={submitPasscode}
    />
  );
}
