import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '@/src/theme/tokens';

import { useDateLabelContext } from '../hooks/useDateContext';
import { SectionHeader } from '../layout/SectionHeader';
import { formatDayHeading } from '../lib/dateFormat';
import type { IsoDate } from '../lib/isoDate';
import { CardSlice } from './CardSlice';
import { ListCell } from './ListCell';

interface DatedRow {
  id: string;
  date: IsoDate;
}

interface DayGroupedListProps<Row> {
  /** The loaded rows, ordered by date. */
  rows: Row[];
  renderRow(row: Row): ReactNode;
  /** Receives the first row of a day. The total must come from SQL, because the day may span pages. */
  renderDayTotal?(row: Row): ReactNode;
  onEndReached?(): void;
  header?: ReactElement;
  /** Follows the rows: a loading, empty or error state. */
  footer?: ReactElement;
}

/** A long list that draws each day as a heading above one card of rows. */
export function DayGroupedList<Row extends DatedRow>({
  rows,
  renderRow,
  renderDayTotal,
  onEndReached,
  header,
  footer,
}: DayGroupedListProps<Row>): ReactNode {
  const insets = useSafeAreaInsets();
  const isFirstOfDay = (row: Row, index: number): boolean => rows[index - 1]?.date !== row.date;

  return (
    <FlashList
      data={rows}
      CellRendererComponent={ListCell}
      keyExtractor={(row) => row.id}
      getItemType={(row, index) => (isFirstOfDay(row, index) ? 'firstOfDay' : 'row')}
      renderItem={({ item: row, index }) => {
        const isFirst = isFirstOfDay(row, index);
        const isLast = rows[index + 1]?.date !== row.date;
        return (
          <View style={styles.column}>
            {isFirst && <DayHeading date={row.date} total={renderDayTotal?.(row)} />}
            <CardSlice isFirst={isFirst} isLast={isLast}>
              {renderRow(row)}
            </CardSlice>
          </View>
        );
      }}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={[styles.column, { paddingBottom: insets.bottom + spacing.xl }]}>{footer}</View>}
      // With the default, a row inserted at the top would stay hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1}
      onEndReached={onEndReached}
    />
  );
}

function DayHeading({ date, total }: { date: IsoDate; total: ReactNode }): ReactNode {
  const dateContext = useDateLabelContext();
  return (
    <View style={styles.heading}>
      <SectionHeader title={formatDayHeading(date, dateContext)} trailing={total} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: contentColumn,
  heading: { paddingTop: spacing.md, paddingBottom: 10 },
});
