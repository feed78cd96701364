import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReportsScreen } from '@/src/features/reports/components/ReportsScreen';
import { parsePeriodParams, type PeriodParams } from '@/src/features/reports/lib/periodParams';

export default function ReportsRoute(): ReactNode {
  const params = useLocalSearchParams<PeriodParams & { currencyCode?: string }>();
  // A deep link can replace the parameters of the open screen. The key then resets its selections.
  return (
    <ReportsScreen
      key={JSON.stringify(params)}
      initialCurrencyCode={params.currencyCode}
      initialRange={parsePeriodParams(params)}
    />
  );
}
