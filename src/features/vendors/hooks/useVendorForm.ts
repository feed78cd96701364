import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { Vendor } from '@/src/data/records';
import type { DraftValues } from '@/src/data/repositories/formDrafts';
import {
  createVendor,
  getVendor,
  updateVendor,
  type VendorInput,
  vendorInputSchema,
} from '@/src/data/repositories/vendors';
import { useFormDraft } from '@/src/features/photos/hooks/useFormDraft';
import { type PhotoAttachment, usePhotoAttachment } from '@/src/features/photos/hooks/usePhotoAttachment';
import { useSnapshotQuery } from '@/src/providers/queries';
import { type FormActions, useFormActions } from '@/src/shared/forms/useFormActions';
import { reportCreatedRecord } from '@/src/shared/hooks/useCreationRequest';
import { localizeDigits } from '@/src/shared/lib/digits';
import { normalizeName } from '@/src/shared/lib/searchText';
import { useLanguage } from '@/src/stores/language';

import { parsePhoneNumber } from '../lib/phoneNumberParser';
import { useVendors } from './useVendors';

const vendorFormSchema = vendorInputSchema.extend({
  whatsapp: z
    .string()
    .transform(parsePhoneNumber)
    .pipe(z.string({ message: 'phone_number_invalid' })),
});

export type VendorFormControl = Control<DraftValues['vendor'], unknown, VendorInput>;

export interface VendorFormOptions {
  /** Identifies the form that is waiting for the new vendor. */
  requestId: string | undefined;
  initialName: string;
}

interface VendorFormState {
  control: VendorFormControl;
  actions: FormActions;
  attachment: PhotoAttachment;
  saveVendor(): void;
}

/** The result is null for a new vendor. */
export function useVendorFormSource(vendorId: string | undefined): UseQueryResult<Vendor | null> {
  return useSnapshotQuery(async (database) => (vendorId === undefined ? null : getVendor(database, vendorId)));
}

export function useVendorForm(vendor: Vendor | null, { requestId, initialName }: VendorFormOptions): VendorFormState {
  const { t } = useTranslation();
  const language = useLanguage();
  const actions = useFormActions();
  const otherNames = useVendors().data?.flatMap(({ id, name }) => (id === vendor?.id ? [] : [normalizeName(name)]));
  const name = vendorFormSchema.shape.name.refine((value) => !otherNames?.includes(normalizeName(value)), 'name_taken');
  const form = useForm<DraftValues['vendor'], unknown, VendorInput>({
    resolver: zodResolver(vendorFormSchema.extend({ name })),
    defaultValues: {
      name: vendor?.name ?? initialName,
      whatsapp: localizeDigits(vendor?.whatsapp ?? '', language),
      photoPath: vendor?.photoPath ?? null,
    },
  });
  const draft = useFormDraft({ formName: 'vendor', recordId: vendor?.id, form, actions });
  const attachment = usePhotoAttachment({
    draft,
    // A new photo replaces the current one.
    getRemainingCount: () => 1,
    onAttach: ({ path }) => form.setValue('photoPath', path, { shouldDirty: true }),
  });

  const saveVendor = form.handleSubmit((input) =>
    actions.writeAndClose(async (database) => {
      if (vendor) await updateVendor(database, vendor.id, input);
      else reportCreatedRecord(requestId, await createVendor(database, input));
    }, t('vendors.saved')),
  );

  return { control: form.control, actions, attachment, saveVendor };
}
