import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import { ListPlaceholder } from '@/src/shared/feedback/ListPlaceholder';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { formatDate } from '@/src/shared/lib/dateFormat';
import { Button } from '@/src/shared/ui/Button';
import { DayGroupedList } from '@/src/shared/ui/DayGroupedList';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { getBalanceTextColor, Money } from '@/src/shared/ui/Money';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

import type { AccountDetail } from '../hooks/useAccountDetail';
import { EntryRow } from './EntryRow';

interface AccountLedgerProps {
  detail: AccountDetail;
  header: ReactElement | undefined;
  onEndReached(): void;
}

export function AccountLedger({ detail, header, onEndReached }: AccountLedgerProps): ReactNode {
  const { account, rows, hasNextPage } = detail;
  const { currency } = account;
  return (
    <DayGroupedList
      rows={rows}
      renderRow={(row) => <EntryRow row={row} account={account} />}
      renderDayTotal={({ dayTotal }) => (
        <Money
          amount={dayTotal}
          currency={currency}
          variant="label"
          color="secondaryText"
          showUnit={false}
          showPlusSign
        />
      )}
      onEndReached={onEndReached}
      header={header}
      footer={
        hasNextPage ? (
          <ListPlaceholder rowCount={2} />
        ) : (
          <View style={styles.footer}>
            <OpeningBalanceRow account={account} />
            {rows.length === 0 && <NoEntriesState account={account} />}
          </View>
        )
      }
    />
  );
}

function OpeningBalanceRow({ account }: { account: AccountWithBalance }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id: accountId, openingBalance, openingDate, currency } = account;
  return (
    <RowGroup>
      <ListRow
        title={t('accounts.openingBalance')}
        subtitle={formatDate(openingDate, language)}
        leading={<IconTile icon="flag-outline" />}
        trailing={
          <Money
            amount={openingBalance}
            currency={currency}
            color={getBalanceTextColor(openingBalance)}
            showUnit={false}
          />
        }
        onPress={() => router.navigate({ pathname: '/account/form', params: { accountId } })}
      />
    </RowGroup>
  );
}

function NoEntriesState({ account }: { account: AccountWithBalance }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState isInline icon="swap-vertical" title={t('entries.empty.title')} message={t('entries.empty.message')}>
      {!account.archived && (
        <Button
          label={t('entries.empty.action')}
          icon="plus"
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/entry/form', params: { accountId: account.id } })}
        />
      )}
    </MessageState>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.xl } });
