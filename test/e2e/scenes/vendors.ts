import type { Scene } from './support/scene';

export const VENDOR_SCENES: Scene[] = [
  {
    name: 'vendor',
    sample: 'shop',
    path: '/vendors',
    condition: 'whatsAppMissing',
    async run({ t, shopText, pressControl, pressRow, fillSearch, captureState }) {
      await captureState('list', shopText.landlord);
      await fillSearch(shopText.remittance);
      await captureState('no-match', t('vendors.noMatch.title'));
      await pressControl(t('common.clearFilters'));
      await pressRow(shopText.flourVendor);
      await captureState('profile', t('vendorProfile.totalSpent'));
      await pressControl(t('common.moreOptions'));
      await captureState('menu', t('vendorProfile.archiveHint'));
      await pressRow(t('vendorProfile.archiveHint'));
      await captureState('archived', t('vendorProfile.archivedNotice'));
      await pressControl(t('common.edit'));
      await captureState('edit', t('vendors.photo.change'));
      await pressControl(t('common.close'));
      await pressControl(t('vendorProfile.message'));
      await captureState('no-whatsapp', t('vendorProfile.whatsAppUnavailable'));
    },
  },
  {
    name: 'vendor-form',
    sample: 'empty',
    path: '/vendors',
    async run({ t, shopText, pressControl, pressRow, fillField, captureState }) {
      await captureState('empty-list', t('vendors.empty.title'));
      await pressControl(t('vendors.add'));
      await captureState('new', t('vendors.photo.add'));
      await fillField(t('vendors.whatsApp.label'), '070');
      await pressControl(t('common.save'));
      await captureState('field-errors', t('errors.fields.phone_number_invalid'));
      await fillField(t('common.name'), shopText.landlord);
      await fillField(t('vendors.whatsApp.label'), '');
      await pressControl(t('common.save'));
      await pressRow(shopText.landlord);
      await captureState('no-expenses', t('vendorProfile.empty.message'));
      await pressControl(t('common.moreOptions'));
      await pressControl(t('common.delete'));
      await captureState('delete-confirmation', t('vendorProfile.deletion.message'));
      await pressControl(t('common.cancel'));
      await pressControl(t('common.moreOptions'));
      await pressRow(t('vendorProfile.archiveHint'));
      await pressControl(t('common.back'));
      await captureState('all-archived', t('vendors.allArchived.title'));
    },
  },
  {
    name: 'vendor-extremes',
    sample: 'extremes',
    path: '/vendors',
    async run({ t, extremeText, pressRow, captureState }) {
      await captureState('list', extremeText.vendor);
      await pressRow(extremeText.vendor);
      await captureState('profile', t('vendorProfile.totalSpent'));
    },
  },
];
