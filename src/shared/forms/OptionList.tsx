import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

export interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

/** Rows of which one is selected. A null value stands for "none" or "all". */
export function OptionList<Value extends string | null>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup">
      {options.map(({ value: optionValue, ...rowProps }, index) => {
        const isSelected = optionValue === value;
        return (
          <View key={String(optionValue)}>
            {index > 0 && <Divider />}
            <ListRow
              {...rowProps}
              role="radio"
              aria-checked={isSelected}
              trailing={isSelected && <Icon name="check-circle" size={22} color="primary" />}
              onPress={() => onSelect(optionValue)}
            />
          </View>
        );
      })}
    </View>
  );
}
