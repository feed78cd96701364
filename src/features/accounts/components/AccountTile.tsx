import type { ComponentProps, ReactNode } from 'react';

import type { AccountType } from '@/src/data/fields';
import { IconTile } from '@/src/shared/ui/IconTile';
import { CATEGORY_COLORS } from '@/src/theme/categoryColors';

const TILES: Record<AccountType, ComponentProps<typeof IconTile>> = {
  cash: { icon: 'cash-multiple' },
  bank: { icon: 'bank-outline', hexColor: CATEGORY_COLORS.blue },
  sarafi: { icon: 'scale-balance', hexColor: CATEGORY_COLORS.amber },
};

export function AccountTile({ type }: { type: AccountType }): ReactNode {
  return <IconTile {...TILES[type]} />;
}
