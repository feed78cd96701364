import type { Scene } from './support/scene';

export const EXPENSE_SCENES: Scene[] = [
  {
    name: 'expense-form',
    sample: 'shop',
    path: '/expense/form',
    condition: 'cameraDenied',
    async run({ t, shopText, pressControl, pressRow, fillField, captureState }) {
      await captureState('new', t('expenses.saveAndAddAnother'));
      await pressControl(t('common.save'));
      await captureState('field-error', t('errors.fields.empty'));
      await fillField(t('expenses.description'), shopText.flour);
      await fillField(t('common.amount'), '1800×4');
      await pressControl(t('expenses.category.more'));
      await captureState('category-sheet', t('categories.suggestions.shop'));
      await pressControl(t('presets.categories.stock'), 'radio');
      await pressRow(t('expenses.payment.label'));
      await captureState('account-sheet', t('expenses.payment.noneHint'));
      await pressRow(shopText.till, 'radio');
      await pressControl(t('vendors.label'));
      await captureState('vendor-sheet', t('vendors.none'));
      await pressRow(shopText.flourVendor, 'radio');
      await captureState('filled', shopText.flourVendor);
      await pressControl(t('expenses.receipts.add'));
      await captureState('photo-sheet', t('photos.sources.camera'));
      await pressControl(t('photos.sources.camera'));
      await captureState('camera-denied', t('photos.cameraDenied.title'));
    },
  },
  {
    name: 'expense-draft',
    sample: 'empty',
    path: '/expense/form',
    async run({ page, t, pressControl, fillField, captureState }) {
      await fillField(t('common.amount'), '350');
      await pressControl(t('expenses.receipts.add'));
      await Promise.all([page.waitForEvent('filechooser'), pressControl(t('photos.sources.library'))]);
      await page.reload();
      await captureState('recovered', t('photos.interrupted.title'));
    },
  },
  {
    name: 'expense-extremes',
    sample: 'extremes',
    path: '/journal/AFN',
    async run({ t, pressControl, pressRow, captureState }) {
      await captureState('journal', t('journals.hasReceipt'));
      await pressRow(t('journals.hasReceipt'));
      await captureState('form', t('expenses.delete.action'));
      await pressControl(t('expenses.delete.action'));
      await captureState('delete-confirmation', t('expenses.delete.title'));
      await pressControl(t('common.cancel'));
      await pressControl(t('expenses.receipts.name', { number: 1 }));
      await captureState('photo', t('photos.zoomHint'));
      await pressControl(t('photos.position', { number: 2, total: 2 }));
      await captureState('missing-photo', t('photos.missing.title'));
    },
  },
];
