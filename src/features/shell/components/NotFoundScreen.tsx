import type { ReactNode } from 'react';

import { NotFoundState } from '@/src/shared/feedback/NotFoundState';
import { Screen } from '@/src/shared/layout/Screen';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <NotFoundState />
      </ScrollContent>
    </Screen>
  );
}
