import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/shared/feedback/Notice';
import { OptionSheet } from '@/src/shared/forms/OptionSheet';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';

import { formatPartRows, MAX_PART_ROW_COUNT, type PartPosition } from '../lib/parts';

interface PartSelectorProps {
  position: PartPosition;
  onSelect(partNumber: number): void;
}

/** Chooses the part that is previewed and exported. It is absent when everything fits one PDF. */
export function PartSelector({ position, onSelect }: PartSelectorProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { total } = position;
  if (total === 1) return null;

  const describePart = (number: number): { title: string; subtitle: string } => ({
    title: t('reports.parts.label', { number, total }),
    subtitle: formatPartRows({ ...position, number }, t),
  });

  return (
    <>
      <Notice kind="info" message={t('reports.parts.explanation', { limit: MAX_PART_ROW_COUNT, total })} />
      <RowGroup>
        <ListRow
          {...describePart(position.number)}
          leading={<IconTile icon="file-document-multiple-outline" />}
          showChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('reports.parts.choose')}
        options={Array.from({ length: total }, (_, index) => ({
          value: String(index + 1),
          ...describePart(index + 1),
        }))}
        value={String(position.number)}
        onSelect={(value) => onSelect(Number(value))}
      />
    </>
  );
}
