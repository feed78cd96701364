import { useTranslation } from 'react-i18next';

import { updateSettings } from '@/src/data/repositories/settings';
import { useServices } from '@/src/providers/ServicesContext';
import { requestConfirmation } from '@/src/shared/feedback/confirmation';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';
import { trackSystemUi } from '@/src/stores/systemUi';

import { BIOMETRIC_ICONS } from '../lib/biometricIcons';
import { savePasscode } from '../lib/passcode';
import { deleteLockItems } from '../lib/passcodeStorage';

/** A result of true means that the change was saved. */
interface LockSettings {
  enableLock(passcode: string): Promise<boolean>;
  changePasscode(passcode: string): Promise<boolean>;
  disableLock(): Promise<boolean>;
  /** Does nothing if no biometrics are enrolled. */
  offerBiometrics(): Promise<void>;
  disableBiometrics(): Promise<boolean>;
}

/** The lock is on only while a hash is stored: the hash is written before the setting, and deleted after it. */
export function useLockSettings(): LockSettings {
  const { t } = useTranslation();
  const services = useServices();
  const runWrite = useWriteAction();

  // Other people's fingers are often enrolled on a shared phone, so biometrics are never turned on unasked.
  async function offerBiometrics(): Promise<void> {
    const kind = await services.biometrics.getEnrolledKind();
    if (!kind) return;
    const choice = await requestConfirmation({
      icon: BIOMETRIC_ICONS[kind],
      title: t(`lock.biometrics.${kind}.offerTitle`),
      message: t(`lock.biometrics.${kind}.offerMessage`),
      confirmLabel: t(`lock.biometrics.${kind}.use`),
      cancelLabel: t('lock.biometrics.decline'),
    });
    if (choice !== 'confirm') return;

    const prompt = { title: t(`lock.biometrics.${kind}.use`), cancelLabel: t('common.cancel') };
    if (await trackSystemUi(() => services.biometrics.confirmBiometrics(prompt))) {
      await runWrite((database) => updateSettings(database, { biometricEnabled: true }));
    }
  }

  return {
    enableLock: (passcode) =>
      runWrite(async (database) => {
        await savePasscode(services, passcode);
        await updateSettings(database, { lockEnabled: true });
      }, t('lock.enabled')),
    changePasscode: (passcode) => runWrite(() => savePasscode(services, passcode), t('lock.passcodeChanged')),
    disableLock: () =>
      runWrite(async (database) => {
        await updateSettings(database, { lockEnabled: false, biometricEnabled: false });
        await deleteLockItems(services.secureStore);
      }, t('lock.disabled')),
    offerBiometrics,
    disableBiometrics: () => runWrite((database) => updateSettings(database, { biometricEnabled: false })),
  };
}
