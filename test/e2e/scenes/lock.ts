import { expect } from '@playwright/test';

import { LIFECYCLE_EVENT_NAME } from '@/dev/simulation';
import { MAX_ATTEMPT_COUNT } from '@/src/features/lock/lib/attemptLimit';
import type { LifecycleState } from '@/src/services/appLifecycle';

import { getButton, getVisibleText } from '../support/test';
import type { Scene, SceneDriver } from './support/scene';

const PASSCODE = '1234';
const WRONG_PASSCODE = '9999';

function enterPasscode({ page, t }: SceneDriver, passcode: string) {
  return page.getByLabel(t('lock.passcode'), { exact: true }).last().fill(passcode);
}

function emitLifecycleState({ page }: SceneDriver, state: LifecycleState) {
  const event = { name: LIFECYCLE_EVENT_NAME, detail: state };
  return page.evaluate(({ name, detail }) => window.dispatchEvent(new CustomEvent(name, { detail })), event);
}

async function choosePasscode(app: SceneDriver, repeatedPasscode: string) {
  await enterPasscode(app, PASSCODE);
  await getVisibleText(app.page, app.t('lock.repeat.title')).waitFor();
  await enterPasscode(app, repeatedPasscode);
}

export const LOCK_SCENES: Scene[] = [
  {
    name: 'lock-setup',
    sample: 'empty',
    path: '/lock/passcode',
    condition: 'biometricsEnrolled',
    async run(app) {
      const { page, t, pressControl, captureState } = app;
      await captureState('introduction', t('lock.introduction.title'));
      await pressControl(t('lock.introduction.continue'));
      await captureState('choose', t('lock.choose.title'));
      await choosePasscode(app, WRONG_PASSCODE);
      await captureState('mismatch', t('lock.mismatch'));
      await choosePasscode(app, PASSCODE);
      await captureState('biometrics-offer', t('lock.biometrics.fingerprint.offerTitle'));
      page.once('dialog', (prompt) => prompt.accept());
      await pressControl(t('lock.biometrics.fingerprint.use'));
      await expect(page.getByRole('switch', { name: t('lock.biometrics.fingerprint.name') })).toBeChecked();
      await captureState('settings', t('lock.changePasscode'));
      await pressControl(t('lock.title'), 'switch');
      await captureState('disable', t('lock.enterCurrentPasscode'));
      await page.reload();
      await captureState('locked-with-biometrics', t('lock.forgot.title'));
    },
  },
  {
    name: 'lock',
    sample: 'empty',
    path: '/lock/passcode',
    async run(app) {
      const { page, t, pressControl, setCondition, captureState } = app;
      await pressControl(t('lock.introduction.continue'));
      await choosePasscode(app, PASSCODE);
      await getButton(page, t('lock.changePasscode')).waitFor();
      await emitLifecycleState(app, 'inactive');
      await expect(getButton(page, t('lock.changePasscode'))).toBeHidden();
      await captureState('privacy-cover', null);
      await emitLifecycleState(app, 'background');
      await emitLifecycleState(app, 'active');
      await pressControl(t('lock.forgot.title'));
      await captureState('help', t('lock.forgot.reason'));
      await pressControl(t('lock.forgot.close'));
      for (let remainingCount = MAX_ATTEMPT_COUNT - 1; remainingCount > 0; remainingCount--) {
        await enterPasscode(app, WRONG_PASSCODE);
        await getVisibleText(page, t('lock.incorrect', { count: remainingCount })).waitFor();
      }
      await captureState('wrong-passcode', t('lock.incorrect', { count: 1 }));
      await enterPasscode(app, WRONG_PASSCODE);
      await expect(getButton(page, t('common.keypad.backspace'))).toBeDisabled();
      await captureState('locked-out', t('lock.enterPasscode'));
      await setCondition('secureStoreReset', true);
      await page.reload();
      await captureState('recovery', t('lock.recovery.title'));
    },
  },
];
