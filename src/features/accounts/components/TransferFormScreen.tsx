import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TEXT_LIMITS } from '@/src/data/fields';
import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import { CalculatorKeypad } from '@/src/shared/forms/CalculatorKeypad';
import { DateField } from '@/src/shared/forms/DateField';
import { FormLoader } from '@/src/shared/forms/FormLoader';
import { FormScreen } from '@/src/shared/forms/FormScreen';
import { TextField } from '@/src/shared/forms/TextField';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { sizes, spacing } from '@/src/theme/tokens';

import { type TransferFormSource, useTransferForm, useTransferFormSource } from '../hooks/useTransferForm';
import { isExchange, replaceAccount, swapSides, TRANSFER_SIDES, type TransferSide } from '../lib/transferSides';
import { TooFewAccountsScreen } from './TooFewAccountsScreen';
import { TransferPreview } from './TransferPreview';
import { TransferSideCard } from './TransferSideCard';

interface TransferFormScreenProps {
  transferId: string | undefined;
  sourceAccountId: string | undefined;
}

export function TransferFormScreen({ transferId, sourceAccountId }: TransferFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useTransferFormSource(transferId, sourceAccountId);
  return (
    <FormLoader title={t('transfers.title')} query={query}>
      {(source) =>
        source ? <TransferForm source={source} /> : <TooFewAccountsScreen reloadAccounts={query.refetch} />
      }
    </FormLoader>
  );
}

function TransferForm({ source }: { source: TransferFormSource }): ReactNode {
  const { t } = useTranslation();
  const { transfer, accounts, initialSides } = source;
  const { form, actions, updateSides, saveTransfer, removeTransfer } = useTransferForm(source);
  const { control } = form;
  const [sourceAccount, destinationAccount] = useWatch({ control, name: ['sourceAccount', 'destinationAccount'] });
  const [focusedSide, setFocusedSide] = useState<TransferSide>('source');
  const hasTwoAmounts = isExchange({ sourceAccount, destinationAccount });
  const keypadSide = hasTwoAmounts ? focusedSide : 'source';
  const keypadAccount = keypadSide === 'source' ? sourceAccount : destinationAccount;

  // An archived account keeps the entry that it has, but takes no other, so it cannot change sides.
  const canSwap = !sourceAccount.archived && !destinationAccount.archived;

  function listSelectableAccounts(side: TransferSide): AccountWithBalance[] {
    const otherAccount = side === 'source' ? destinationAccount : sourceAccount;
    return accounts.filter(({ id, archived }) =>
      archived ? id === initialSides[`${side}Account`].id : canSwap || id !== otherAccount.id,
    );
  }

  const [sourceCard, destinationCard] = TRANSFER_SIDES.map((side) => (
    <TransferSideCard
      key={side}
      control={control}
      side={side}
      accounts={listSelectableAccounts(side)}
      isAmountEditable={side === 'source' || hasTwoAmounts}
      isActive={side === keypadSide}
      onAmountFocus={() => setFocusedSide(side)}
      onSelectAccount={(account) => updateSides((sides) => replaceAccount(sides, side, account))}
    />
  ));

  return (
    <FormScreen
      title={t('transfers.title')}
      control={control}
      actions={actions}
      onSave={saveTransfer}
      keypad={<CalculatorKeypad form={form} name={`${keypadSide}Amount`} currency={keypadAccount.currency} />}
      headerActions={
        transfer && (
          <RoundButton
            icon="trash-can-outline"
            color="negative"
            label={t('transfers.delete.action')}
            onPress={() => removeTransfer(transfer)}
          />
        )
      }
    >
      <View>
        {sourceCard}
        <View style={styles.swapButton}>
          <RoundButton
            icon="swap-vertical"
            label={t('transfers.swap')}
            isDisabled={!canSwap}
            onPress={() => updateSides(swapSides)}
          />
        </View>
        {destinationCard}
      </View>
      <TransferPreview control={control} source={source} />
      <DateField control={control} name="date" label={t('common.date')} />
      <TextField control={control} name="note" label={t('common.note')} icon="text" maxLength={TEXT_LIMITS.note} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // The button overlaps both cards, and leaves one gap between them.
  swapButton: { zIndex: 1, alignSelf: 'center', marginVertical: (spacing.md - sizes.touchTarget) / 2 },
});
