import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoSource } from '@/src/services/photoPicker';
import { Sheet, type SheetVisibility } from '@/src/shared/feedback/Sheet';
import { Divider } from '@/src/shared/ui/Divider';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { useColors } from '@/src/theme/useColors';

interface PhotoSourceSheetProps extends SheetVisibility {
  title: string;
  onSelect(source: PhotoSource): void;
  /** Adds a row that removes the current photo. */
  onRemove?(): void;
}

export function PhotoSourceSheet({ isOpen, onClose, title, onSelect, onRemove }: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  function selectSource(source: PhotoSource): void {
    onClose();
    onSelect(source);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        <ListRow
          title={t('photos.sources.camera')}
          leading={<IconTile icon="camera-outline" />}
          onPress={() => selectSource('camera')}
        />
        <Divider />
        <ListRow
          title={t('photos.sources.library')}
          leading={<IconTile icon="image-outline" />}
          onPress={() => selectSource('library')}
        />
        {onRemove && (
          <>
            <Divider />
            <ListRow
              title={t('photos.remove')}
              leading={<IconTile icon="trash-can-outline" hexColor={colors.negative} />}
              onPress={() => {
                onClose();
                onRemove();
              }}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}
