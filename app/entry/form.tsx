import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryFormScreen } from '@/src/features/accounts/components/EntryFormScreen';

export default function EntryFormRoute(): ReactNode {
  const {
    accountId = '',
    entryId,
    kind,
  } = useLocalSearchParams<{ accountId?: string; entryId?: string; kind?: string }>();
  return (
    <EntryFormScreen accountId={accountId} entryId={entryId} initialKind={kind === 'withdrawal' ? kind : 'deposit'} />
  );
}
