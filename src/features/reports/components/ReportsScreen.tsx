import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySwitch } from '@/src/features/currencies/components/CurrencySwitch';
import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { SummaryPlaceholder } from '@/src/shared/feedback/SummaryPlaceholder';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import type { DateRange } from '@/src/shared/lib/isoDate';

import { useReport } from '../hooks/useReport';
import { buildCashFlowLines } from '../lib/cashFlowLines';
import { buildSummaryDocument } from '../lib/summaryDocument';
import { BalanceCard } from './BalanceCard';
import { ExportFooter } from './ExportFooter';
import { PeriodSelector } from './PeriodSelector';
import { ReportBreakdown } from './ReportBreakdown';

interface ReportsScreenProps {
  initialCurrencyCode?: string;
  /** Null is all time. It defaults to this month. */
  initialRange?: DateRange | null;
}

export function ReportsScreen({ initialCurrencyCode, initialRange }: ReportsScreenProps): ReactNode {
  const { t } = useTranslation();
  const { query, currency, selectCurrency, range, selectRange } = useReport(initialCurrencyCode, initialRange);
  return (
    <Screen>
      <ScreenHeader
        title={t('reports.title')}
        actions={<CurrencySwitch currency={currency} onChange={selectCurrency} />}
      />
      <PeriodSelector range={range} onSelect={selectRange} />
      <QueryContent query={query} placeholder={<SummaryPlaceholder />}>
        {(report) => (
          <>
            <ScrollContent>
              <BalanceCard {...buildCashFlowLines(report.cashFlow, t)} currency={report.currency} />
              <ReportBreakdown report={report} />
            </ScrollContent>
            <ExportFooter buildDocument={(context) => buildSummaryDocument(report, context)} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
