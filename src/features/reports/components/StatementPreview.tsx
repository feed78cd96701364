import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Statement, StatementRow } from '@/src/data/repositories/statement';
import { AccountTile } from '@/src/features/accounts/components/AccountTile';
import { EntryAmounts } from '@/src/features/accounts/components/EntryAmounts';
import { getEntryDescription } from '@/src/features/accounts/lib/entryDescription';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { Notice } from '@/src/shared/feedback/Notice';
import { useDateLabelContext } from '@/src/shared/hooks/useDateContext';
import { DayGroupedList } from '@/src/shared/ui/DayGroupedList';
import { ListRow } from '@/src/shared/ui/ListRow';
import { contentColumn, spacing } from '@/src/theme/tokens';

import { getPartPosition } from '../lib/parts';
import { formatAccountCaption, getBalanceLabels, getOpeningNote } from '../lib/statementText';
import { BalanceCard } from './BalanceCard';
import { PartSelector } from './PartSelector';
import { PreviewHeading } from './PreviewHeading';

interface StatementPreviewProps {
  statement: Statement;
  onSelectPart(partNumber: number): void;
}

export function StatementPreview({ statement, onSelectPart }: StatementPreviewProps): ReactNode {
  const context = useDateLabelContext();
  const { t } = context;
  const { account, currency, entryCount, part } = statement;
  const position = getPartPosition(part.offset, entryCount);
  const labels = getBalanceLabels(position, context);
  const openingNote = getOpeningNote(statement, context);

  return (
    <DayGroupedList
      rows={part.rows}
      renderRow={(row) => <StatementEntryRow row={row} statement={statement} />}
      header={
        <View style={styles.header}>
          <PartSelector position={position} onSelect={onSelectPart} />
          <BalanceCard
            heading={
              <PreviewHeading
                leading={<AccountTile type={account.type} />}
                title={account.name}
                captions={[formatAccountCaption(statement, context)]}
              />
            }
            opening={{ label: labels.opening, amount: part.openingBalance }}
            changes={[
              { label: t('reports.figures.deposits', { context: account.type }), amount: part.deposits },
              { label: t('reports.figures.withdrawals', { context: account.type }), amount: -part.withdrawals },
            ]}
            closing={{ label: labels.closing, amount: part.closingBalance }}
            currency={currency}
          />
          {openingNote !== null && <Notice kind="info" message={openingNote} />}
        </View>
      }
      footer={
        part.rows.length === 0 ? (
          <MessageState
            isInline
            icon="calendar-blank-outline"
            title={t('reports.statement.noEntries')}
            message={t('reports.statement.noEntriesMessage')}
          />
        ) : undefined
      }
    />
  );
}

function StatementEntryRow({
  row,
  statement: { account, currency },
}: {
  row: StatementRow;
  statement: Statement;
}): ReactNode {
  const context = useDateLabelContext();
  return (
    <ListRow
      {...getEntryDescription(row, account.type, context)}
      trailing={<EntryAmounts entry={row} balance={row.balance} currency={currency} />}
    />
  );
}

const styles = StyleSheet.create({ header: { ...contentColumn, gap: spacing.md, paddingTop: spacing.xs } });
