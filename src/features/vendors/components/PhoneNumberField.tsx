import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/src/shared/forms/TextField';
import { useLiveAnnouncement } from '@/src/shared/hooks/useLiveAnnouncement';
import { LEFT_TO_RIGHT_LAYOUT } from '@/src/shared/lib/direction';
import { AppText } from '@/src/shared/ui/AppText';
import { Icon } from '@/src/shared/ui/Icon';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

import type { VendorFormControl } from '../hooks/useVendorForm';
import { formatPhoneNumber } from '../lib/phoneNumberFormat';
import { parsePhoneNumber } from '../lib/phoneNumberParser';

/** The WhatsApp number as people write it, with the E.164 number that will be saved under it. */
export function PhoneNumberField({ control }: { control: VendorFormControl }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const phoneNumber = parsePhoneNumber(useWatch({ control, name: 'whatsapp' }));
  const { errors } = useFormState({ control, name: 'whatsapp' });
  const resultMessage = phoneNumber
    ? t('vendors.whatsApp.result', { number: formatPhoneNumber(phoneNumber, language) })
    : null;
  useLiveAnnouncement(errors.whatsapp ? null : resultMessage);

  return (
    <View>
      <TextField
        control={control}
        name="whatsapp"
        label={t('vendors.whatsApp.label')}
        icon="whatsapp"
        keyboardType="phone-pad"
        autoCorrect={false}
        // In right-to-left text, the groups of a spaced number would appear in reverse order.
        style={[LEFT_TO_RIGHT_LAYOUT, styles.input]}
      />
      {!errors.whatsapp && (
        <View aria-live="polite" style={styles.status}>
          {phoneNumber ? <Icon name="check-circle" size={16} color="positive" /> : null}
          <AppText
            variant={phoneNumber ? 'label' : 'caption'}
            color={phoneNumber ? 'positive' : 'secondaryText'}
            style={styles.statusText}
          >
            {resultMessage ?? t('vendors.whatsApp.hint')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { writingDirection: 'ltr' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.xs, paddingTop: spacing.sm },
  statusText: { flex: 1 },
});
