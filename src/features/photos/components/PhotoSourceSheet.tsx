import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/src/services/photoPicker';
import { type MenuItem, MenuSheet } from '@/src/shared/feedback/MenuSheet';
import type { SheetVisibility } from '@/src/shared/feedback/Sheet';

interface PhotoSourceSheetProps extends SheetVisibility {
  title: string;
  onSelect(source: PhotoSource): void;
  /** Adds a row that removes the current photo. */
  onRemove?(): void;
}

export function PhotoSourceSheet({ isOpen, onClose, title, onSelect, onRemove }: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const items: MenuItem[] = [
    { title: t('photos.sources.camera'), icon: 'camera-outline', onSelect: () => onSelect('camera') },
    { title: t('photos.sources.library'), icon: 'image-outline', onSelect: () => onSelect('library') },
  ];
  if (onRemove) {
    items.push({ title: t('photos.remove'), icon: 'trash-can-outline', isDestructive: true, onSelect: onRemove });
  }

  return <MenuSheet isOpen={isOpen} onClose={onClose} title={title} items={items} />;
}
