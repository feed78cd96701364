import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Vendor } from '@/src/data/records';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { SearchInput } from '@/src/shared/forms/SearchInput';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenFooter } from '@/src/shared/layout/ScreenFooter';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { ArchivedToggle } from '@/src/shared/ui/ArchivedToggle';
import { Button } from '@/src/shared/ui/Button';
import { ListCell } from '@/src/shared/ui/ListCell';
import { contentColumn, spacing } from '@/src/theme/tokens';

import { useVendors } from '../hooks/useVendors';
import { searchVendors } from '../lib/vendorSearch';
import { VendorListRow } from './VendorListRow';

function openVendorForm(): void {
  router.navigate('/vendors/form');
}

export function VendorListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useVendors();
  return (
    <Screen>
      <ScreenHeader title={t('vendors.title')} />
      <QueryContent query={query}>
        {(vendors) => (vendors.length > 0 ? <SearchableVendors vendors={vendors} /> : <NoVendorsState />)}
      </QueryContent>
    </Screen>
  );
}

function NoVendorsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <MessageState icon="storefront-outline" title={t('vendors.empty.title')} message={t('vendors.empty.message')}>
        <Button label={t('vendors.add')} icon="plus" onPress={openVendorForm} />
      </MessageState>
    </ScrollContent>
  );
}

function SearchableVendors({ vendors }: { vendors: Vendor[] }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [showArchived, setShowArchived] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const matches = searchVendors(vendors, deferredQuery);
  const activeMatches = matches.filter((vendor) => !vendor.archived);
  const rows = showArchived ? matches : activeMatches;

  return (
    <>
      <View style={styles.controls}>
        <SearchInput label={t('vendors.search')} value={query} onChange={setQuery} />
        <ArchivedToggle
          archivedCount={matches.length - activeMatches.length}
          isOn={showArchived}
          onChange={setShowArchived}
        />
      </View>
      {rows.length > 0 && <VendorRows vendors={rows} />}
      {rows.length === 0 && deferredQuery === '' && (
        <ScrollContent>
          <MessageState
            icon="archive-outline"
            title={t('vendors.allArchived.title')}
            message={t('vendors.allArchived.message')}
          />
        </ScrollContent>
      )}
      {rows.length === 0 && deferredQuery !== '' && (
        <ScrollContent>
          {/* The view keeps the state at the top, clear of the keyboard. */}
          <View>
            <MessageState
              isInline
              icon="magnify"
              title={t('vendors.noMatch.title')}
              message={t('vendors.noMatch.message')}
            >
              <Button label={t('common.clearFilters')} variant="secondary" onPress={() => setQuery('')} />
            </MessageState>
          </View>
        </ScrollContent>
      )}
      <ScreenFooter>
        <Button label={t('vendors.add')} icon="plus" onPress={openVendorForm} />
      </ScreenFooter>
    </>
  );
}

function VendorRows({ vendors }: { vendors: Vendor[] }): ReactNode {
  return (
    <FlashList
      data={vendors}
      CellRendererComponent={ListCell}
      keyExtractor={(vendor) => vendor.id}
      renderItem={({ item: vendor, index }) => (
        <View style={styles.column}>
          <VendorListRow vendor={vendor} isFirst={index === 0} isLast={index === vendors.length - 1} />
        </View>
      )}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xl },
  column: contentColumn,
  controls: { ...contentColumn, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
