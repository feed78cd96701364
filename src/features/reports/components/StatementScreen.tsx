import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { SummaryPlaceholder } from '@/src/shared/feedback/SummaryPlaceholder';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import type { DateRange } from '@/src/shared/lib/isoDate';

import { useStatement } from '../hooks/useStatement';
import { buildStatementDocument } from '../lib/statementDocument';
import { ExportFooter } from './ExportFooter';
import { PeriodSelector } from './PeriodSelector';
import { StatementPreview } from './StatementPreview';

interface StatementScreenProps {
  accountId: string;
  /** Null is all time. It defaults to this month. */
  initialRange?: DateRange | null;
}

export function StatementScreen({ accountId, initialRange }: StatementScreenProps): ReactNode {
  const { t } = useTranslation();
  const { query, range, selectRange, selectPart } = useStatement(accountId, initialRange);
  return (
    <Screen>
      <ScreenHeader title={t('reports.statement.title')} />
      {!query.error && <PeriodSelector range={range} onSelect={selectRange} />}
      <QueryContent query={query} placeholder={<SummaryPlaceholder />}>
        {(statement) => (
          <>
            {/* The key starts each period at the top of its list. */}
            <StatementPreview key={JSON.stringify(statement.range)} statement={statement} onSelectPart={selectPart} />
            <ExportFooter buildDocument={(context) => buildStatementDocument(statement, context)} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
