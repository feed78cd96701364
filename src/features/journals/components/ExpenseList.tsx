import type { ReactElement, ReactNode } from 'react';

import type { JournalSummary } from '@/src/data/repositories/journalSummary';
import { ListPlaceholder } from '@/src/shared/feedback/ListPlaceholder';
import { QueryErrorState } from '@/src/shared/feedback/QueryErrorState';
import { DayGroupedList } from '@/src/shared/ui/DayGroupedList';
import { Money } from '@/src/shared/ui/Money';

import type { JournalQuery } from '../hooks/useJournal';
import { ExpenseRow } from './ExpenseRow';

interface ExpenseListProps {
  query: JournalQuery;
  header?: ReactElement;
  showVendorNames: boolean;
  /** Returns what follows the last row, once every page has loaded. */
  renderEnd(summary: JournalSummary): ReactElement | undefined;
}

export function ExpenseList({ query, header, showVendorNames, renderEnd }: ExpenseListProps): ReactNode {
  const { summary } = query;

  function renderFooter(): ReactElement | undefined {
    if (query.error) return <QueryErrorState query={query} />;
    if (!summary || query.hasNextPage) return <ListPlaceholder />;
    return renderEnd(summary);
  }

  return (
    <DayGroupedList
      rows={query.rows}
      renderRow={(row) =>
        summary && <ExpenseRow row={row} currency={summary.currency} showVendorName={showVendorNames} />
      }
      renderDayTotal={({ dayTotal }) =>
        summary && (
          <Money amount={dayTotal} currency={summary.currency} variant="label" color="secondaryText" showUnit={false} />
        )
      }
      header={header}
      footer={renderFooter()}
      onEndReached={query.loadNextPage}
    />
  );
}
