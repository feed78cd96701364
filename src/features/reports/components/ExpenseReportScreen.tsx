import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { SummaryPlaceholder } from '@/src/shared/feedback/SummaryPlaceholder';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';

import { useExpenseReport } from '../hooks/useExpenseReport';
import { buildExpenseDocument } from '../lib/expenseDocument';
import { ExpenseReportPreview } from './ExpenseReportPreview';
import { ExportFooter } from './ExportFooter';

export function ExpenseReportScreen({ filter }: { filter: ExpenseFilter }): ReactNode {
  const { t } = useTranslation();
  const { query, selectPart } = useExpenseReport(filter);
  return (
    <Screen>
      <ScreenHeader title={t('reports.expenses.title')} />
      <QueryContent query={query} placeholder={<SummaryPlaceholder />}>
        {(report) => (
          <>
            <ExpenseReportPreview report={report} onSelectPart={selectPart} />
            <ExportFooter buildDocument={(context) => buildExpenseDocument(report, context)} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
