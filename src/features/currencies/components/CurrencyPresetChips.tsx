import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CURRENCY_PRESET_KEYS, type CurrencyPresetKey } from '@/src/data/presets';
import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { Chip } from '@/src/shared/ui/Chip';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

import { type CurrencyFormValues, getPresetFormValues } from '../lib/currencyFormValues';

interface CurrencyPresetChipsProps {
  control: Control<CurrencyFormValues>;
  existingCodes: string[];
  onSelect(presetKey: CurrencyPresetKey): void;
}

/** The built-in currencies that the books lack. One tap fills in the form. */
export function CurrencyPresetChips({ control, existingCodes, onSelect }: CurrencyPresetChipsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const typedCode = useWatch({ control, name: 'code' });
  const presetKeys = CURRENCY_PRESET_KEYS.filter((presetKey) => !existingCodes.includes(presetKey));

  if (presetKeys.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={t('currencies.presets')} />
      <ChipGroup role="radiogroup" aria-label={t('currencies.presets')}>
        {presetKeys.map((presetKey) => (
          <Chip
            key={presetKey}
            role="radio"
            label={getPresetFormValues(presetKey, language).name}
            isSelected={presetKey === typedCode}
            onPress={() => onSelect(presetKey)}
          />
        ))}
      </ChipGroup>
      <SectionHeader title={t('currencies.freeEntry')} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
