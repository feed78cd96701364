import { endOfDay } from 'date-fns/endOfDay';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import { convertToIsoDate, type IsoDate } from '@/src/shared/lib/isoDate';

import { useServices } from './ServicesContext';

const TodayContext = createContext<IsoDate | null>(null);

export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}

/** Provides the local calendar day, refreshed at midnight and on return to the foreground. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, lifecycle } = useServices();
  const [today, setToday] = useState(() => convertToIsoDate(clock.getCurrentTime()));

  useEffect(() => {
    let midnightTimeout: ReturnType<typeof setTimeout>;
    function refreshToday(): void {
      const now = clock.getCurrentTime();
      setToday(convertToIsoDate(now));
      clearTimeout(midnightTimeout);
      midnightTimeout = setTimeout(refreshToday, endOfDay(now).getTime() - now.getTime() + 1);
    }

    refreshToday();
    const unsubscribe = lifecycle.subscribe(refreshToday);
    return () => {
      clearTimeout(midnightTimeout);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
