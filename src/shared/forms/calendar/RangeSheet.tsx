import { type ReactNode, useState } from 'react';

import { Sheet, type SheetVisibility } from '@/src/shared/feedback/Sheet';
import { useCurrentMonth, useDateLabelContext } from '@/src/shared/hooks/useDateContext';
import { useLiveAnnouncement } from '@/src/shared/hooks/useLiveAnnouncement';
import { getMonthRange, getPresetRange, RANGE_PRESETS } from '@/src/shared/lib/calendar';
import { formatDate } from '@/src/shared/lib/dateFormat';
import { areRangesEqual, type DateRange, type IsoDate } from '@/src/shared/lib/isoDate';
import { AppText } from '@/src/shared/ui/AppText';
import { Chip } from '@/src/shared/ui/Chip';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';

import { CalendarView } from './CalendarView';

interface RangePickerProps {
  /** Null is all time. */
  range: DateRange | null;
  onSelect(range: DateRange | null): void;
}

/** Picks a preset, a whole month, or a first and a last day in the active calendar. */
export function RangeSheet({ isOpen, onClose, range, onSelect }: SheetVisibility & RangePickerProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <RangePicker
        range={range}
        onSelect={(selectedRange) => {
          onClose();
          onSelect(selectedRange);
        }}
      />
    </Sheet>
  );
}

function RangePicker({ range, onSelect }: RangePickerProps): ReactNode {
  const { t, today, language } = useDateLabelContext();
  const currentMonth = useCurrentMonth();
  const [firstDay, setFirstDay] = useState<IsoDate | null>(null);
  const lastDayPrompt = firstDay
    ? t('dates.chooseLastDay', { start: formatDate(firstDay, language, { shortMonth: true, showYear: false }) })
    : null;
  useLiveAnnouncement(lastDayPrompt);

  function selectDay(date: IsoDate): void {
    if (firstDay === null) setFirstDay(date);
    else onSelect(date < firstDay ? { start: date, end: firstDay } : { start: firstDay, end: date });
  }

  return (
    <>
      <ChipGroup role="radiogroup">
        {RANGE_PRESETS.map((preset) => {
          const presetRange = getPresetRange(preset, currentMonth);
          return (
            <Chip
              key={preset}
              role="radio"
              label={t(`dates.presets.${preset}`)}
              isSelected={firstDay === null && areRangesEqual(range, presetRange)}
              onPress={() => onSelect(presetRange)}
            />
          );
        })}
      </ChipGroup>
      <AppText aria-live="polite" variant="label" color={firstDay ? 'primary' : 'secondaryText'}>
        {lastDayPrompt ?? t('dates.chooseFirstDay')}
      </AppText>
      <CalendarView
        initialDate={range && range.end < today ? range.end : today}
        selection={firstDay ? { start: firstDay, end: firstDay } : range}
        onSelectDay={selectDay}
        onSelectMonth={(month) => onSelect(getMonthRange(month))}
      />
    </>
  );
}
