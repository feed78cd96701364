import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/src/theme/useColors';

import { Divider } from '../ui/Divider';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Sheet, type SheetVisibility } from './Sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  isHidden?: boolean;
  onSelect(): void;
}

interface MenuSheetProps extends SheetVisibility, PropsWithChildren {
  title: string;
  items: MenuItem[];
}

/** A sheet of actions, with `children` below them. It closes when one is chosen. */
export function MenuSheet({ isOpen, onClose, title, items, children }: MenuSheetProps): ReactNode {
  const colors = useColors();
  const visibleItems = items.filter((item) => !item.isHidden);

  function selectItem(item: MenuItem): void {
    onClose();
    item.onSelect();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        {visibleItems.map((item, index) => (
          <View key={item.title}>
            {index > 0 && <Divider />}
            <ListRow
              title={item.title}
              subtitle={item.subtitle}
              leading={<IconTile icon={item.icon} hexColor={item.isDestructive ? colors.negative : undefined} />}
              onPress={() => selectItem(item)}
            />
          </View>
        ))}
      </View>
      {children}
    </Sheet>
  );
}
