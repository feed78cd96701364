import type { UseQueryResult } from '@tanstack/react-query';

import type { Category } from '@/src/data/records';
import { listCategories } from '@/src/data/repositories/categories';
import { useLiveQuery } from '@/src/providers/queries';

export function useCategories(): UseQueryResult<Category[]> {
  return useLiveQuery(['categories'], listCategories);
}
