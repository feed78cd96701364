import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/src/features/settings/components/SettingsRow';
import { useSettings } from '@/src/providers/BooksContext';
import { IconTile } from '@/src/shared/ui/IconTile';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { ToggleRow } from '@/src/shared/ui/ToggleRow';

import { useEnrolledBiometrics } from '../hooks/useEnrolledBiometrics';
import { useLockSettings } from '../hooks/useLockSettings';
import { BIOMETRIC_ICONS } from '../lib/biometricIcons';

export function LockSettingsGroup(): ReactNode {
  const { t } = useTranslation();
  const { lockEnabled, biometricEnabled } = useSettings();
  const { offerBiometrics, disableBiometrics } = useLockSettings();
  const biometricKind = useEnrolledBiometrics();

  return (
    <RowGroup>
      <ToggleRow
        title={t('lock.title')}
        leading={<IconTile icon="lock-outline" />}
        isOn={lockEnabled}
        onChange={(isOn) => router.navigate(isOn ? '/lock/passcode' : '/lock/disable')}
      />
      {lockEnabled && biometricKind !== null && (
        <ToggleRow
          title={t(`lock.biometrics.${biometricKind}.name`)}
          leading={<IconTile icon={BIOMETRIC_ICONS[biometricKind]} />}
          isOn={biometricEnabled}
          onChange={(isOn) => void (isOn ? offerBiometrics() : disableBiometrics())}
        />
      )}
      {lockEnabled && (
        <SettingsRow
          icon="dialpad"
          title={t('lock.changePasscode')}
          onPress={() => router.navigate('/lock/passcode')}
        />
      )}
    </RowGroup>
  );
}
