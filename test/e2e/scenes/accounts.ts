import type { Scene } from './support/scene';

export const ACCOUNT_SCENES: Scene[] = [
  {
    name: 'account-detail',
    sample: 'shop',
    path: '/accounts',
    async run({ t, shopText, pressControl, pressRow, captureState }) {
      await pressControl(t('common.showArchived', { count: 1 }), 'switch');
      await captureState('list', shopText.oldTill);
      await pressRow(shopText.oldTill);
      await captureState('archived', t('common.unarchive'));
      await pressControl(t('common.back'));
      await pressRow(shopText.till);
      await captureState('ledger', shopText.sales);
      await pressControl(t('common.moreOptions'));
      await captureState('menu', t('common.edit'));
      await pressControl(t('common.archive'));
      await captureState('archive-confirmation', t('accounts.archive.action'));
      await pressControl(t('common.cancel'));
      await pressControl(t('common.moreOptions'));
      await pressControl(t('common.delete'));
      await captureState('delete-confirmation', t('common.archiveInstead'));
    },
  },
  {
    name: 'account-form',
    sample: 'empty',
    path: '/accounts',
    async run({ t, shopText, pressControl, pressRow, fillField, captureState }) {
      await captureState('empty-list', t('accounts.empty.title'));
      await pressControl(t('transfers.title'));
      await captureState('too-few-for-transfer', t('transfers.tooFewAccounts.title'));
      await pressControl(t('common.close'));
      await pressControl(t('accounts.empty.action'));
      await pressControl(t('common.save'));
      await captureState('field-error', t('errors.fields.required'));
      await fillField(t('common.name'), shopText.exchanger);
      await pressControl(t('accounts.types.sarafi'), 'radio');
      await pressControl(t('accounts.form.exchangerSigns.negative'), 'radio');
      await fillField(t('accounts.openingBalance'), '6300');
      await captureState('debt', t('accounts.form.newTitle'));
      await pressControl(t('common.save'));
      await captureState('saved', t('accounts.groups.sarafi'));
      await pressControl(t('dashboard.title'), 'tab');
      await captureState('dashboard-without-expenses', t('dashboard.noExpenses.title'));
      await pressRow(shopText.exchanger);
      await captureState('no-entries', t('entries.empty.title'));
    },
  },
  {
    name: 'account-extremes',
    sample: 'extremes',
    path: '/accounts',
    async run({ t, extremeText, pressControl, pressRow, captureState }) {
      await captureState('list', extremeText.bank);
      await pressRow(extremeText.exchanger);
      await captureState('ledger', t('accounts.openingBalance'));
      await pressRow(extremeText.bank);
      await captureState('transfer', t('transfers.swap'));
      await pressControl(t('transfers.delete.action'));
      await captureState('transfer-delete-confirmation', t('transfers.delete.title'));
      await pressControl(t('common.cancel'));
      await pressControl(t('common.close'));
      await pressControl(t('accounts.detail.statement'));
      await captureState('statement', t('reports.figures.closingBalance'));
      await pressControl(t('common.back'));
      await pressControl(t('common.moreOptions'));
      await captureState('menu', t('common.edit'));
      await pressControl(t('common.edit'));
      await captureState('form', t('errors.rules.account_currency_locked'));
    },
  },
];
