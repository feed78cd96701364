import type { Scene } from './support/scene';

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    sample: 'empty',
    path: '/settings',
    async run({ t, pressControl, pressRow, closeSheet, captureState }) {
      await captureState('list', t('settings.security'));
      await pressRow(t('settings.language'));
      await captureState('language-sheet', t('common.close'));
      await closeSheet();
      await pressRow(t('settings.theme'));
      await captureState('theme-sheet', t('settings.themes.dark'));
      await closeSheet();
      await pressRow(t('settings.reportName.title'));
      await captureState('report-name', t('settings.reportName.hint'));
      await pressControl(t('common.close'));
      await pressRow(t('about.title'));
      await captureState('about', t('about.privacy'));
    },
  },
  {
    name: 'currencies',
    sample: 'empty',
    path: '/currencies',
    async run({ t, pressControl, pressRow, captureState }) {
      await captureState('list', t('currencies.hint'));
      await pressRow(t('presets.currencies.USD.name'));
      await pressControl(t('currencies.delete.action'));
      await captureState('delete-confirmation', t('currencies.delete.message'));
      await pressControl(t('common.cancel'));
      await pressControl(t('common.close'));
      await pressControl(t('currencies.add'));
      await pressControl(t('common.save'));
      await captureState('field-errors', t('errors.fields.currency_code_format'));
      await pressControl(t('presets.currencies.PKR.name'), 'radio');
      await captureState('preset', t('currencies.presets'));
    },
  },
  {
    name: 'settings-extremes',
    sample: 'extremes',
    path: '/settings',
    async run({ t, extremeText, pressControl, pressRow, captureState }) {
      await captureState('list', t('settings.security'));
      await pressRow(t('backup.title'));
      await captureState('outdated-backup', t('backup.privacyNotice'));
      await pressControl(t('common.back'));
      await pressRow(t('currencies.title'));
      await captureState('currencies', extremeText.currency);
      await pressRow(extremeText.currency);
      await captureState('currency-in-use', t('currencies.inUse'));
    },
  },
];
