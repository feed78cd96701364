import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import type { LedgerPageRow } from '@/src/data/repositories/ledger';
import type { LedgerRow } from '@/src/data/repositories/ledgerRows';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { useLanguage } from '@/src/stores/language';
import { CATEGORY_COLORS } from '@/src/theme/categoryColors';
import { useColors } from '@/src/theme/useColors';

import { getEntryDescription } from '../lib/entryDescription';
import { EntryAmounts } from './EntryAmounts';

interface EntryRowProps {
  row: LedgerPageRow;
  account: AccountWithBalance;
}

/** A linked entry is edited through its expense or its transfer. */
function getFormHref({ id: entryId, expenseId, transferId }: LedgerRow, accountId: string): Href {
  if (expenseId !== null) return { pathname: '/expense/form', params: { expenseId } };
  if (transferId !== null) return { pathname: '/transfer/form', params: { transferId } };
  return { pathname: '/entry/form', params: { accountId, entryId } };
}

export function EntryRow({ row, account: { id: accountId, type, currency } }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ListRow
      {...getEntryDescription(row, type, { t, language })}
      leading={<EntryTile row={row} />}
      trailing={<EntryAmounts entry={row} balance={row.runningBalance} currency={currency} />}
      onPress={() => router.navigate(getFormHref(row, accountId))}
    />
  );
}

function EntryTile({ row }: { row: LedgerRow }): ReactNode {
  const colors = useColors();
  if (row.category) return <IconTile icon={row.category.icon} hexColor={row.category.color} />;
  if (row.transferId !== null) return <IconTile icon="swap-horizontal" hexColor={CATEGORY_COLORS.blue} />;
  if (row.kind === 'deposit') return <IconTile icon="arrow-down" hexColor={colors.positive} />;
  return <IconTile icon="arrow-up" hexColor={colors.secondaryText} />;
}
