import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CURRENCY_DECIMALS } from '@/src/data/fields';
import { useFieldStyles } from '@/src/shared/forms/fieldStyles';
import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { localizeDigits } from '@/src/shared/lib/digits';
import { formatAmount } from '@/src/shared/lib/money';
import { AppText } from '@/src/shared/ui/AppText';
import { Icon } from '@/src/shared/ui/Icon';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { useLanguage } from '@/src/stores/language';

import type { CurrencyFormValues } from '../lib/currencyFormValues';

const DECIMAL_COUNTS = Array.from({ length: MAX_CURRENCY_DECIMALS + 1 }, (_, decimals) => decimals);
const EXAMPLE_MAJOR_UNITS = 1250;

export function DecimalsField({ control }: { control: Control<CurrencyFormValues> }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value: decimals, onChange } = useController({ control, name: 'decimals' }).field;
  const figure = formatAmount(EXAMPLE_MAJOR_UNITS * 10 ** decimals, decimals, language, { showZeroFraction: true });
  const options = DECIMAL_COUNTS.map((value) => ({ value, label: localizeDigits(value, language) }));
  return (
    <View>
      <SectionHeader
        title={t('currencies.decimals')}
        trailing={
          <AppText variant="caption" color="secondaryText">
            {t('currencies.example', { figure })}
          </AppText>
        }
      />
      <SegmentedControl label={t('currencies.decimals')} options={options} value={decimals} onChange={onChange} />
    </View>
  );
}

export function LockedDecimalsField({ decimals }: { decimals: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const language = useLanguage();
  return (
    <View accessible style={styles.frame}>
      <Icon name="decimal" color="secondaryText" />
      <View style={styles.body}>
        <AppText variant="caption" color="secondaryText">
          {t('currencies.decimals')}
        </AppText>
        <AppText variant="bodyBold">{localizeDigits(decimals, language)}</AppText>
      </View>
      <Icon name="lock-outline" color="secondaryText" />
    </View>
  );
}
