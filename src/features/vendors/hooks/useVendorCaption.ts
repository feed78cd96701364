import { useTranslation } from 'react-i18next';

import type { Vendor } from '@/src/data/records';
import { joinCaptionParts } from '@/src/shared/lib/direction';
import { useLanguage } from '@/src/stores/language';

import { formatPhoneNumber } from '../lib/phoneNumberFormat';

/** Returns the function that builds the line under a vendor's name in a list. */
export function useVendorCaption(): (vendor: Vendor) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ archived, whatsapp }) =>
    joinCaptionParts(
      [archived ? t('common.archived') : null, whatsapp && formatPhoneNumber(whatsapp, language)],
      language,
    );
}
