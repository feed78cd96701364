import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { type FilterParams, parseFilterParams } from '@/src/features/journals/lib/filterParams';
import { ExpenseReportScreen } from '@/src/features/reports/components/ExpenseReportScreen';

export default function ExpenseReportRoute(): ReactNode {
  const params = useLocalSearchParams<FilterParams>();
  // A deep link can replace the parameters of the open screen. The key then resets its selections.
  return <ExpenseReportScreen key={JSON.stringify(params)} filter={parseFilterParams(params)} />;
}
