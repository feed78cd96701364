import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { View } from 'react-native';

import { useDateLabelContext } from '../hooks/useDateContext';
import { formatDate, getRelativeDayName, isInCurrentYear } from '../lib/dateFormat';
import { DaySheet } from './calendar/DaySheet';
import type { FieldBinding } from './fieldBinding';
import { useScrollToField } from './FormScrollView';
import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  /** For a half-width field, which also shortens the date. */
  isCompact?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isCompact = false,
}: DateFieldProps & FieldBinding<Values, Output>): ReactNode {
  const dateContext = useDateLabelContext();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scrollToField = useScrollToField();
  const fieldRef = useRef<View>(null);
  // The form focuses its first invalid field.
  useImperativeHandle(ref, () => ({ focus: () => scrollToField(fieldRef) }));

  const day = getRelativeDayName(value, dateContext);
  const showYear = !isCompact || !isInCurrentYear(value, dateContext);
  const date = formatDate(value, dateContext.language, { shortMonth: isCompact, showYear });

  return (
    <>
      <SelectField
        ref={fieldRef}
        label={label}
        isCompact={isCompact}
        icon="calendar-blank-outline"
        valueText={day ? dateContext.t('dates.relativeDate', { day, date }) : date}
        errorCode={error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      <DaySheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} date={value} onSelect={onChange} />
    </>
  );
}
