import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CurrencyFormScreen } from '@/src/features/currencies/components/CurrencyFormScreen';

export default function CurrencyFormRoute(): ReactNode {
  const { currencyCode } = useLocalSearchParams<{ currencyCode?: string }>();
  return <CurrencyFormScreen currencyCode={currencyCode} />;
}
