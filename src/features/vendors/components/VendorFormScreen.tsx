import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/src/data/fields';
import type { Vendor } from '@/src/data/records';
import { FormLoader } from '@/src/shared/forms/FormLoader';
import { FormScreen } from '@/src/shared/forms/FormScreen';
import { TextField } from '@/src/shared/forms/TextField';

import { useVendorForm, useVendorFormSource, type VendorFormOptions } from '../hooks/useVendorForm';
import { PhoneNumberField } from './PhoneNumberField';
import { VendorPhotoField } from './VendorPhotoField';

export function VendorFormScreen({
  vendorId,
  ...options
}: VendorFormOptions & { vendorId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const query = useVendorFormSource(vendorId);
  const title = t(vendorId === undefined ? 'vendors.newTitle' : 'vendors.editTitle');
  return (
    <FormLoader title={title} query={query}>
      {(vendor) => <VendorForm title={title} vendor={vendor} options={options} />}
    </FormLoader>
  );
}

interface VendorFormProps {
  title: string;
  vendor: Vendor | null;
  options: VendorFormOptions;
}

function VendorForm({ title, vendor, options }: VendorFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, actions, attachment, saveVendor } = useVendorForm(vendor, options);
  return (
    <FormScreen
      title={title}
      control={control}
      actions={{ ...actions, isWriting: actions.isWriting || attachment.isAttaching }}
      onSave={saveVendor}
    >
      <VendorPhotoField control={control} attachment={attachment} />
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        icon="account-outline"
        maxLength={TEXT_LIMITS.vendorName}
        autoCapitalize="words"
        autoFocus={!vendor}
      />
      <PhoneNumberField control={control} />
    </FormScreen>
  );
}
