import type { Scene } from './support/scene';

export const ENTRY_SCENES: Scene[] = [
  {
    name: 'entry-form',
    sample: 'shop',
    path: '/accounts',
    async run({ page, t, shopText, pressControl, pressRow, fillField, closeSheet, setCondition, captureState }) {
      await pressRow(shopText.till);
      await pressControl(t('accounts.detail.withdraw'));
      await pressControl(t('common.save'));
      await captureState('field-error', t('errors.fields.empty'));
      await fillField(t('common.amount'), '900000');
      await captureState('negative-warning', t('entries.negativeWarning'));
      await pressRow(t('common.date'));
      await captureState('day-picker', t('dates.nextMonth'));
      await page.getByRole('dialog').locator('[aria-expanded]').click();
      await captureState('month-picker', t('dates.nextYear'));
      await closeSheet();
      await pressControl(t('common.close'));
      await captureState('discard-confirmation', t('common.discard.title'));
      await pressControl(t('common.discard.confirm'));
      await pressRow(shopText.sales);
      await pressControl(t('entries.delete.action'));
      await captureState('delete-confirmation', t('entries.delete.title'));
      await pressControl(t('common.cancel'));
      await setCondition('storageFull', true);
      await pressControl(t('common.save'));
      await captureState('write-error', t('errors.writeFailed'));
    },
  },
  {
    name: 'transfer-form',
    sample: 'shop',
    path: '/transfer/form',
    async run({ t, shopText, pressControl, pressRow, fillField, captureState }) {
      await captureState('one-currency', t('transfers.swap'));
      await pressRow(shopText.till);
      await captureState('account-sheet', shopText.safe);
      await pressRow(shopText.safe, 'radio');
      await pressControl(t('common.save'));
      await captureState('field-errors', t('errors.fields.empty'));
      await fillField(t('transfers.amounts.source'), '500');
      await fillField(t('transfers.amounts.destination'), '33100');
      await captureState('exchange', t('transfers.amounts.destination'));
    },
  },
];
