import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountDetailScreen } from '@/src/features/accounts/components/AccountDetailScreen';

export default function AccountDetailRoute(): ReactNode {
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  return <AccountDetailScreen accountId={accountId} />;
}
