import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VendorProfile } from '@/src/data/repositories/vendorTotals';
import { Notice } from '@/src/shared/feedback/Notice';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { Divider } from '@/src/shared/ui/Divider';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { useColors } from '@/src/theme/useColors';

import { useVendorProfileActions } from '../hooks/useVendorProfileActions';

/** The header's controls: Edit, and a sheet with Archive and Delete. */
export function VendorProfileMenu({ vendor, totals }: VendorProfile): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { openForm, toggleArchived, requestDeletion } = useVendorProfileActions(vendor);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function runAction(action: () => Promise<void>): void {
    setIsSheetOpen(false);
    void action();
  }

  return (
    <>
      <RoundButton icon="pencil-outline" label={t('common.edit')} onPress={openForm} />
      <RoundButton icon="dots-horizontal" label={t('common.moreOptions')} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={vendor.name}>
        <View>
          <ListRow
            title={vendor.archived ? t('common.unarchive') : t('common.archive')}
            subtitle={vendor.archived ? undefined : t('vendorProfile.archiveHint')}
            leading={<IconTile icon={vendor.archived ? 'archive-arrow-up-outline' : 'archive-outline'} />}
            onPress={() => runAction(toggleArchived)}
          />
          {totals.length > 0 ? (
            <Notice kind="info" message={t('errors.rules.vendor_in_use')} />
          ) : (
            <>
              <Divider />
              <ListRow
                title={t('common.delete')}
                leading={<IconTile icon="trash-can-outline" hexColor={colors.negative} />}
                onPress={() => runAction(requestDeletion)}
              />
            </>
          )}
        </View>
      </Sheet>
    </>
  );
}
