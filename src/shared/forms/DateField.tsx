import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useDateLabelContext } from '../hooks/useDateContext';
import { formatDate, getRelativeDayName, isInCurrentYear } from '../lib/dateFormat';
import { DaySheet } from './calendar/DaySheet';
import type { FieldBinding } from './fieldBinding';
import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  /** Shortens the date for a half-width field. */
  isCompact?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isCompact = false,
}: DateFieldProps & FieldBinding<Values, Output>): ReactNode {
  const dateContext = useDateLabelContext();
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const day = getRelativeDayName(field.value, dateContext);
  const showYear = !isCompact || !isInCurrentYear(field.value, dateContext);
  const date = formatDate(field.value, dateContext.language, { shortMonth: isCompact, showYear });

  return (
    <>
      <SelectField
        label={label}
        icon="calendar-blank-outline"
        valueText={day ? dateContext.t('dates.relativeDate', { day, date }) : date}
        errorCode={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      <DaySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        date={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
