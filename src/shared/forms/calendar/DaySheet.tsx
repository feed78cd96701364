import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/src/providers/TodayProvider';
import { Sheet, type SheetVisibility } from '@/src/shared/feedback/Sheet';
import { addDays, type IsoDate } from '@/src/shared/lib/isoDate';
import { Chip } from '@/src/shared/ui/Chip';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';

import { CalendarView } from './CalendarView';

interface DaySheetProps extends SheetVisibility {
  date: IsoDate;
  onSelect(date: IsoDate): void;
}

/** Picks one day in the active calendar. */
export function DaySheet({ isOpen, onClose, date, onSelect }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  function selectDay(selectedDate: IsoDate): void {
    onClose();
    onSelect(selectedDate);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <CalendarView initialDate={date} selection={{ start: date, end: date }} onSelectDay={selectDay} />
      <ChipGroup>
        <Chip label={t('dates.today')} onPress={() => selectDay(today)} />
        <Chip label={t('dates.yesterday')} onPress={() => selectDay(addDays(today, -1))} />
      </ChipGroup>
    </Sheet>
  );
}
