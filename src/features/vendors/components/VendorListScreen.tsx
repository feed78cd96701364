import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Vendor } from '@/src/data/records';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { SearchInput } from '@/src/shared/forms/SearchInput';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { ArchivedToggle } from '@/src/shared/ui/ArchivedToggle';
import { Button } from '@/src/shared/ui/Button';
import { RoundButton } from '@/src/shared/ui/RoundButton';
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
      <ScreenHeader
        title={t('vendors.title')}
        actions={<RoundButton icon="plus" label={t('vendors.newTitle')} onPress={openVendorForm} />}
      />
      <QueryContent query={query}>
        {(vendors) => (vendors.length > 0 ? <SearchableVendors vendors={vendors} /> : <NoVendorsState cause="empty" />)}
      </QueryContent>
    </Screen>
  );
}

function NoVendorsState({ cause }: { cause: 'empty' | 'allArchived' }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <MessageState
        icon="storefront-outline"
        title={t(`vendors.${cause}.title`)}
        message={t(`vendors.${cause}.message`)}
      >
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
      {rows.length === 0 && deferredQuery === '' && <NoVendorsState cause="allArchived" />}
      {rows.length === 0 && deferredQuery !== '' && (
        <ScrollContent>
          <MessageState icon="magnify" title={t('vendors.noMatch.title')} message={t('vendors.noMatch.message')}>
            <Button label={t('common.clearFilters')} variant="secondary" onPress={() => setQuery('')} />
          </MessageState>
        </ScrollContent>
      )}
    </>
  );
}

function VendorRows({ vendors }: { vendors: Vendor[] }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={vendors}
      keyExtractor={(vendor) => vendor.id}
      renderItem={({ item: vendor, index }) => (
        <View style={styles.column}>
          <VendorListRow vendor={vendor} isFirst={index === 0} isLast={index === vendors.length - 1} />
        </View>
      )}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  column: contentColumn,
  controls: { ...contentColumn, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
