import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExpenseFormScreen } from '@/src/features/expenses/components/ExpenseFormScreen';

export default function ExpenseFormRoute(): ReactNode {
  const { expenseId, currencyCode, categoryId, vendorId } = useLocalSearchParams<{
    expenseId?: string;
    currencyCode?: string;
    categoryId?: string;
    vendorId?: string;
  }>();
  return (
    <ExpenseFormScreen
      key={expenseId}
      expenseId={expenseId}
      currencyCode={currencyCode}
      categoryId={categoryId}
      vendorId={vendorId}
    />
  );
}
