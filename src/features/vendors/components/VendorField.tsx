import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vendor } from '@/src/data/records';
import { SelectField } from '@/src/shared/forms/SelectField';
import { useCreationRequest } from '@/src/shared/hooks/useCreationRequest';
import { getRecoveredDraft } from '@/src/stores/recoveredDrafts';

import { VendorSheet } from './VendorSheet';

interface VendorFieldProps {
  vendors: Vendor[];
  vendorId: string | null;
  onChange(vendorId: string | null): void;
}

/** Chooses one of `vendors`, or creates a vendor in a form above the current one. */
export function VendorField({ vendors, vendorId, onChange }: VendorFieldProps): ReactNode {
  const { t } = useTranslation();
  const requestId = useCreationRequest(onChange);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    // The system killed the app while the vendor form was open above this field.
    const draft = getRecoveredDraft('vendor');
    if (draft) router.navigate({ pathname: '/vendors/form', params: { requestId, vendorId: draft.recordId } });
  }, [requestId]);

  return (
    <>
      <SelectField
        label={t('vendors.label')}
        icon="account-outline"
        valueText={vendors.find(({ id }) => id === vendorId)?.name}
        onPress={() => setIsSheetOpen(true)}
      />
      <VendorSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        vendors={vendors}
        vendorId={vendorId}
        onSelect={(selectedId) => {
          setIsSheetOpen(false);
          onChange(selectedId);
        }}
        onCreate={(name) => {
          setIsSheetOpen(false);
          router.navigate({ pathname: '/vendors/form', params: { requestId, name } });
        }}
      />
    </>
  );
}
