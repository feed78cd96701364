import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CategoryFormScreen } from '@/src/features/categories/components/CategoryFormScreen';

export default function CategoryFormRoute(): ReactNode {
  const { categoryId, requestId } = useLocalSearchParams<{ categoryId?: string; requestId?: string }>();
  return <CategoryFormScreen categoryId={categoryId} requestId={requestId} />;
}
