import { useState } from 'react';

import { useCurrentMonth } from '@/src/shared/hooks/useDateContext';
import { getMonthRange } from '@/src/shared/lib/calendar';
import type { DateRange } from '@/src/shared/lib/isoDate';

export interface Period {
  /** Null is all time. */
  range: DateRange | null;
  selectRange(range: DateRange | null): void;
}

/** Holds the selected period. Without an `initialRange` it starts as this month. */
export function usePeriod(initialRange: DateRange | null | undefined): Period {
  const currentMonth = useCurrentMonth();
  const [range, selectRange] = useState(initialRange === undefined ? getMonthRange(currentMonth) : initialRange);
  return { range, selectRange };
}
