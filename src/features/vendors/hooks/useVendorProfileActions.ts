import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Vendor } from '@/src/data/records';
import { deleteVendor, setVendorArchived } from '@/src/data/repositories/vendors';
import { useServices } from '@/src/providers/ServicesContext';
import { confirmDeletion } from '@/src/shared/feedback/confirmation';
import { showToast } from '@/src/shared/feedback/toast';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';

import { buildWhatsAppUrl } from '../lib/whatsAppUrl';

interface VendorProfileActions {
  openForm(): void;
  openChat(): Promise<void>;
  toggleArchived(): Promise<void>;
  requestDeletion(): Promise<void>;
}

export function useVendorProfileActions(vendor: Vendor): VendorProfileActions {
  const { t } = useTranslation();
  const { links } = useServices();
  const runWrite = useWriteAction();

  return {
    openForm: () => router.navigate({ pathname: '/vendors/form', params: { vendorId: vendor.id } }),
    // WhatsApp is another app, not system UI, so the lock applies on return.
    async openChat() {
      const hasOpened = await links.openUrl(buildWhatsAppUrl(vendor.whatsapp));
      if (!hasOpened) showToast('error', t('vendorProfile.whatsAppUnavailable'));
    },
    async toggleArchived() {
      await runWrite(
        (database) => setVendorArchived(database, vendor.id, !vendor.archived),
        vendor.archived ? t('vendorProfile.unarchived') : t('vendorProfile.archived'),
      );
    },
    async requestDeletion() {
      const isConfirmed = await confirmDeletion({
        title: t('vendorProfile.deletion.title', { name: vendor.name }),
        message: t('vendorProfile.deletion.message'),
        confirmLabel: t('vendorProfile.deletion.confirm'),
      });
      if (!isConfirmed) return;
      if (await runWrite((database) => deleteVendor(database, vendor.id), t('vendorProfile.deleted'))) router.back();
    },
  };
}
