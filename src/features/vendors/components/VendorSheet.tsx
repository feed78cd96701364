import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Vendor } from '@/src/data/records';
import { Sheet, type SheetVisibility } from '@/src/shared/feedback/Sheet';
import { type Option, OptionList } from '@/src/shared/forms/OptionList';
import { SearchInput } from '@/src/shared/forms/SearchInput';
import { useLiveAnnouncement } from '@/src/shared/hooks/useLiveAnnouncement';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { CATEGORY_COLORS } from '@/src/theme/categoryColors';
import { spacing } from '@/src/theme/tokens';

import { useVendorCaption } from '../hooks/useVendorCaption';
import { searchVendors } from '../lib/vendorSearch';
import { VendorAvatar } from './VendorAvatar';

const MIN_SEARCHABLE_COUNT = 7;

/** A sheet renders all its rows at once, so a longer list is reached by searching. */
const MAX_ROW_COUNT = 30;

interface VendorOptionsProps {
  vendors: Vendor[];
  vendorId: string | null;
  /** The title of the option that selects no vendor. */
  nullOptionTitle?: string;
  onSelect(vendorId: string | null): void;
  /** Adds a "New vendor" button, and receives the search text as the new vendor's name. */
  onCreate?(name: string): void;
}

export function VendorSheet({ isOpen, onClose, ...optionsProps }: SheetVisibility & VendorOptionsProps): ReactNode {
  const { t } = useTranslation();
  const isSearchable = optionsProps.vendors.length >= MIN_SEARCHABLE_COUNT;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('vendors.label')} isFullHeight={isSearchable}>
      <VendorOptions {...optionsProps} isSearchable={isSearchable} />
    </Sheet>
  );
}

function VendorOptions({
  vendors,
  vendorId,
  nullOptionTitle,
  onSelect,
  onCreate,
  isSearchable,
}: VendorOptionsProps & { isSearchable: boolean }): ReactNode {
  const { t } = useTranslation();
  const getCaption = useVendorCaption();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = searchVendors(vendors, deferredQuery);
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  const vendorOptions: Option<string | null>[] = matches.slice(0, MAX_ROW_COUNT).map((vendor) => ({
    value: vendor.id,
    title: vendor.name,
    subtitle: getCaption(vendor),
    leading: <VendorAvatar vendor={vendor} />,
  }));
  const noVendorOption = {
    value: null,
    title: nullOptionTitle ?? t('vendors.none'),
    leading: <IconTile icon="minus-circle-outline" hexColor={CATEGORY_COLORS.grey} />,
  };

  return (
    <>
      {isSearchable && <SearchInput label={t('vendors.search')} value={query} onChange={setQuery} />}
      {onCreate && (
        <Button label={t('vendors.newTitle')} icon="plus" variant="secondary" onPress={() => onCreate(query)} />
      )}
      <OptionList
        options={deferredQuery === '' ? [noVendorOption, ...vendorOptions] : vendorOptions}
        value={vendorId}
        onSelect={onSelect}
      />
      {isSearchable && matches.length === 0 && <ListFootnote message={t('vendors.noMatch.title')} />}
      {hiddenCount > 0 && <ListFootnote message={t('vendors.hiddenCount', { count: hiddenCount })} />}
    </>
  );
}

function ListFootnote({ message }: { message: string }): ReactNode {
  useLiveAnnouncement(message);
  return (
    <AppText aria-live="polite" color="secondaryText" align="center" style={styles.footnote}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ footnote: { paddingVertical: spacing.sm } });
