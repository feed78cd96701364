import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import { OptionSheet } from '@/src/shared/forms/OptionSheet';
import { AppText } from '@/src/shared/ui/AppText';
import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';
import { MIN_REGULAR_WINDOW_WIDTH, sizes, spacing } from '@/src/theme/tokens';

import { useAccountOptions } from '../hooks/useAccountOptions';
import { getAccountById } from '../lib/transferSides';
import { AccountTile } from './AccountTile';

/** Below this width, which grows with the system text size, the amount beside the picker moves to its own line. */
const MIN_NAME_WIDTH = 100;

interface TransferAccountPickerProps {
  label: string;
  account: AccountWithBalance;
  accounts: AccountWithBalance[];
  onSelect(account: AccountWithBalance): void;
}

export function TransferAccountPicker({ label, account, accounts, onSelect }: TransferAccountPickerProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const options = useAccountOptions(accounts);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showTile = width >= MIN_REGULAR_WINDOW_WIDTH;
  const flexBasis = MIN_NAME_WIDTH * fontScale + (showTile ? sizes.iconTile + spacing.md : 0);

  return (
    <>
      <Touchable style={[styles.picker, { flexBasis }]} onPress={() => setIsSheetOpen(true)}>
        {showTile && <AccountTile type={account.type} />}
        <View style={styles.text}>
          <View style={styles.labelRow}>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
            <Icon name="chevron-down" size={16} color="secondaryText" />
          </View>
          <AppText variant="bodyBold" numberOfLines={2}>
            {account.name}
          </AppText>
        </View>
      </Touchable>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        options={options}
        value={account.id}
        onSelect={(accountId) => onSelect(getAccountById(accounts, accountId))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The name takes the spare width of a line that it shares with the amount.
  picker: {
    flexGrow: 100,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
});
