import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountFormScreen } from '@/src/features/accounts/components/AccountFormScreen';

export default function AccountFormRoute(): ReactNode {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  return <AccountFormScreen accountId={accountId} />;
}
