import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VendorProfile } from '@/src/data/repositories/vendorTotals';
import { type MenuItem, MenuSheet } from '@/src/shared/feedback/MenuSheet';
import { Notice } from '@/src/shared/feedback/Notice';
import { RoundButton } from '@/src/shared/ui/RoundButton';

import { useVendorProfileActions } from '../hooks/useVendorProfileActions';

/** The header's controls: Edit, and a sheet with Archive and Delete. */
export function VendorProfileMenu({ vendor, totals }: VendorProfile): ReactNode {
  const { t } = useTranslation();
  const { openForm, toggleArchived, requestDeletion } = useVendorProfileActions(vendor);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasExpenses = totals.length > 0;

  const items: MenuItem[] = [
    vendor.archived
      ? { title: t('common.unarchive'), icon: 'archive-arrow-up-outline', onSelect: toggleArchived }
      : {
          title: t('common.archive'),
          subtitle: t('vendorProfile.archiveHint'),
          icon: 'archive-outline',
          onSelect: toggleArchived,
        },
    {
      title: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      isHidden: hasExpenses,
      onSelect: requestDeletion,
    },
  ];

  return (
    <>
      <RoundButton icon="pencil-outline" label={t('common.edit')} onPress={openForm} />
      <RoundButton icon="dots-horizontal" label={t('common.moreOptions')} onPress={() => setIsSheetOpen(true)} />
      <MenuSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={vendor.name} items={items}>
        {hasExpenses && <Notice kind="info" message={t('errors.rules.vendor_in_use')} />}
      </MenuSheet>
    </>
  );
}
