import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/src/data/fields';
import { Notice } from '@/src/shared/feedback/Notice';
import { FormLoader } from '@/src/shared/forms/FormLoader';
import { FormScreen } from '@/src/shared/forms/FormScreen';
import { TextField } from '@/src/shared/forms/TextField';
import { RoundButton } from '@/src/shared/ui/RoundButton';

import { type CurrencyFormSource, useCurrencyForm, useCurrencyFormSource } from '../hooks/useCurrencyForm';
import { CurrencyPresetChips } from './CurrencyPresetChips';
import { DecimalsField, LockedDecimalsField } from './DecimalsField';

export function CurrencyFormScreen({ currencyCode }: { currencyCode: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const query = useCurrencyFormSource(currencyCode);
  const title = t(currencyCode === undefined ? 'currencies.newTitle' : 'currencies.editTitle');
  return (
    <FormLoader title={title} query={query}>
      {(source) => <CurrencyForm title={title} source={source} />}
    </FormLoader>
  );
}

function CurrencyForm({ title, source }: { title: string; source: CurrencyFormSource }): ReactNode {
  const { t } = useTranslation();
  const { currency, isUsed, otherCodes } = source;
  const { form, actions, applyPreset, saveCurrency, removeCurrency } = useCurrencyForm(source);
  const { control } = form;
  const isDeletable = !isUsed && otherCodes.length > 0;

  return (
    <FormScreen
      title={title}
      control={control}
      actions={actions}
      onSave={saveCurrency}
      headerActions={
        currency &&
        isDeletable && (
          <RoundButton
            icon="trash-can-outline"
            color="negative"
            label={t('currencies.delete.action')}
            onPress={() => removeCurrency(currency)}
          />
        )
      }
    >
      {!currency && <CurrencyPresetChips control={control} existingCodes={otherCodes} onSelect={applyPreset} />}
      <TextField
        control={control}
        name="code"
        label={t('currencies.code')}
        icon="pound"
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
        readOnly={isUsed}
      />
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        icon="tag-outline"
        maxLength={TEXT_LIMITS.currencyName}
      />
      <TextField
        control={control}
        name="symbol"
        label={t('currencies.symbol')}
        icon="cash"
        maxLength={TEXT_LIMITS.currencySymbol}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {currency && isUsed ? <LockedDecimalsField decimals={currency.decimals} /> : <DecimalsField control={control} />}
      {!isDeletable && <Notice kind="info" message={t(isUsed ? 'currencies.inUse' : 'currencies.onlyCurrency')} />}
    </FormScreen>
  );
}
