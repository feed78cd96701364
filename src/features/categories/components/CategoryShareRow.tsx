import type { ReactNode } from 'react';

import type { Category } from '@/src/data/records';
import { getCategoryName } from '@/src/shared/lib/recordNames';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ShareRow, type ShareRowProps } from '@/src/shared/ui/ShareRow';
import { useLanguage } from '@/src/stores/language';

interface CategoryShareRowProps extends Pick<ShareRowProps, 'amount' | 'percentage' | 'currency' | 'onPress'> {
  category: Category;
}

export function CategoryShareRow({ category, ...rowProps }: CategoryShareRowProps): ReactNode {
  const language = useLanguage();
  return (
    <ShareRow
      {...rowProps}
      name={getCategoryName(category, language)}
      leading={<IconTile icon={category.icon} hexColor={category.color} />}
      hexColor={category.color}
    />
  );
}
