import type { ReactNode } from 'react';

import { Sheet, type SheetVisibility } from '../feedback/Sheet';
import { OptionList, type OptionListProps } from './OptionList';

type OptionSheetProps<Value> = SheetVisibility & OptionListProps<Value> & { title: string };

/** A sheet that closes when one option is chosen. */
export function OptionSheet<Value extends string | null>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <OptionList
        options={options}
        value={value}
        onSelect={(selectedValue) => {
          onClose();
          onSelect(selectedValue);
        }}
      />
    </Sheet>
  );
}
