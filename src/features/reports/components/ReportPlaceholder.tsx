import type { ReactNode } from 'react';

import { ListPlaceholder, PlaceholderBlock } from '@/src/shared/feedback/ListPlaceholder';
import { radii } from '@/src/theme/tokens';

/** The skeleton of a card of totals above a list. */
export function ReportPlaceholder(): ReactNode {
  return (
    <>
      <PlaceholderBlock height={204} borderRadius={radii.card} />
      <ListPlaceholder />
    </>
  );
}
