import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import { useCategories } from '@/src/features/categories/hooks/useCategories';
import { VendorSheet } from '@/src/features/vendors/components/VendorSheet';
import { useVendors } from '@/src/features/vendors/hooks/useVendors';
import { RangeSheet } from '@/src/shared/forms/calendar/RangeSheet';
import { OptionSheet } from '@/src/shared/forms/OptionSheet';
import { useDateLabelContext } from '@/src/shared/hooks/useDateContext';
import { formatRangeLabel } from '@/src/shared/lib/dateFormat';
import { getCategoryName } from '@/src/shared/lib/recordNames';
import { Chip } from '@/src/shared/ui/Chip';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { IconTile } from '@/src/shared/ui/IconTile';
import { MIN_REGULAR_WINDOW_WIDTH } from '@/src/theme/tokens';

import type { FilterChanges } from '../hooks/useJournalFilter';

interface FilterChipsProps {
  filter: ExpenseFilter;
  onChange(changes: FilterChanges): void;
}

function sortArchivedLast<Item extends { archived: boolean }>(items: Item[]): Item[] {
  return [...items.filter((item) => !item.archived), ...items.filter((item) => item.archived)];
}

/** Archived categories and vendors are offered too, because their expenses stay in the journal. */
export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const dateContext = useDateLabelContext();
  const { t, language } = dateContext;
  const categories = sortArchivedLast(useCategories().data ?? []);
  const vendors = sortArchivedLast(useVendors().data ?? []);
  const [openSheet, setOpenSheet] = useState<'range' | 'category' | 'vendor' | null>(null);
  // In a narrow window, the three chips fit on one line only without their chevrons.
  const trailingIcon = useWindowDimensions().width >= MIN_REGULAR_WINDOW_WIDTH ? 'chevron-down' : undefined;
  const closeSheet = (): void => setOpenSheet(null);

  const categoryOptions = categories.map((category) => ({
    value: category.id,
    title: getCategoryName(category, language),
    subtitle: category.archived ? t('common.archived') : undefined,
    leading: <IconTile icon={category.icon} hexColor={category.color} />,
  }));
  const allCategoriesOption = {
    value: null,
    title: t('journals.filters.allCategories'),
    leading: <IconTile icon="view-grid-outline" />,
  };
  const categoryName = categoryOptions.find(({ value }) => value === filter.categoryId)?.title;
  const vendorName = vendors.find(({ id }) => id === filter.vendorId)?.name;

  return (
    <ChipGroup>
      <Chip
        label={formatRangeLabel(filter.range, dateContext)}
        icon="calendar-blank-outline"
        isSelected={filter.range !== null}
        onPress={() => setOpenSheet('range')}
      />
      <View style={categoryName !== undefined && styles.nameChip}>
        <Chip
          label={categoryName ?? t('journals.filters.category')}
          trailingIcon={trailingIcon}
          isSelected={filter.categoryId !== null}
          onPress={() => setOpenSheet('category')}
        />
      </View>
      {vendors.length > 0 && (
        <View style={vendorName !== undefined && styles.nameChip}>
          <Chip
            label={vendorName ?? t('vendors.label')}
            trailingIcon={trailingIcon}
            isSelected={filter.vendorId !== null}
            onPress={() => setOpenSheet('vendor')}
          />
        </View>
      )}
      <RangeSheet
        isOpen={openSheet === 'range'}
        onClose={closeSheet}
        range={filter.range}
        onSelect={(range) => onChange({ range })}
      />
      <OptionSheet
        isOpen={openSheet === 'category'}
        onClose={closeSheet}
        title={t('journals.filters.category')}
        options={[allCategoriesOption, ...categoryOptions]}
        value={filter.categoryId}
        onSelect={(categoryId) => onChange({ categoryId })}
      />
      <VendorSheet
        isOpen={openSheet === 'vendor'}
        onClose={closeSheet}
        vendors={vendors}
        vendorId={filter.vendorId}
        nullOptionTitle={t('journals.filters.allVendors')}
        onSelect={(vendorId) => {
          closeSheet();
          onChange({ vendorId });
        }}
      />
    </ChipGroup>
  );
}

// Two long names still share one line.
const styles = StyleSheet.create({ nameChip: { maxWidth: '48%' } });
