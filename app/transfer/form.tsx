import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TransferFormScreen } from '@/src/features/accounts/components/TransferFormScreen';

export default function TransferFormRoute(): ReactNode {
  const { transferId, sourceAccountId } = useLocalSearchParams<{ transferId?: string; sourceAccountId?: string }>();
  return <TransferFormScreen transferId={transferId} sourceAccountId={sourceAccountId} />;
}
