import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/src/data/records';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { joinCaptionParts } from '@/src/shared/lib/direction';
import { Button } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { useLanguage } from '@/src/stores/language';

import { getPresetName, listSuggestions, type SuggestionGroup } from '../lib/categoryNames';
import { SuggestionChips } from './SuggestionChips';

const GROUP_ICONS = { household: 'home-plus-outline', shop: 'store-plus-outline' } as const;

/** Opens a group of suggestions in a sheet, where the growing list of categories cannot move them. */
export function SuggestionRow({ group, categories }: { group: SuggestionGroup; categories: Category[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = listSuggestions(group, categories).map((presetKey) => getPresetName(presetKey, language));
  const title = t(`categories.suggestions.${group}`);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      {names.length > 0 && (
        <RowGroup>
          <ListRow
            title={title}
            subtitle={joinCaptionParts(names, language)}
            leading={<IconTile icon={GROUP_ICONS[group]} />}
            showChevron
            onPress={() => setIsSheetOpen(true)}
          />
        </RowGroup>
      )}
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={title}>
        <SuggestionChips group={group} categories={categories} />
        <Button label={t('common.done')} variant="secondary" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
