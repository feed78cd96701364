import type { ReactNode } from 'react';

import { radii } from '@/src/theme/tokens';

import { ListPlaceholder, PlaceholderBlock } from './ListPlaceholder';

/** The skeleton of a card of totals above a list. */
export function SummaryPlaceholder(): ReactNode {
  return (
    <>
      <PlaceholderBlock height={204} borderRadius={radii.card} />
      <ListPlaceholder />
    </>
  );
}
