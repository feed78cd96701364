import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StatementScreen } from '@/src/features/reports/components/StatementScreen';
import { parsePeriodParams, type PeriodParams } from '@/src/features/reports/lib/periodParams';

export default function StatementRoute(): ReactNode {
  const params = useLocalSearchParams<PeriodParams & { accountId?: string }>();
  // A deep link can replace the parameters of the open screen. The key then resets its selections.
  return (
    <StatementScreen
      key={JSON.stringify(params)}
      accountId={String(params.accountId)}
      initialRange={parsePeriodParams(params)}
    />
  );
}
