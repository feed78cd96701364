import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { MAX_RECEIPT_COUNT } from '@/src/data/fields';
import { PhotoSourceSheet } from '@/src/features/photos/components/PhotoSourceSheet';
import { PhotoThumbnail, THUMBNAIL_FRAME } from '@/src/features/photos/components/PhotoThumbnail';
import type { PhotoAttachment } from '@/src/features/photos/hooks/usePhotoAttachment';
import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';
import { openPhotoViewer } from '@/src/stores/photoViewer';
import { defineStyles } from '@/src/theme/defineStyles';
import { spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import type { ExpenseFormControl } from '../hooks/useExpenseValues';

interface ReceiptsFieldProps {
  control: ExpenseFormControl;
  attachment: PhotoAttachment;
  onRemove(path: string): void;
}

export function ReceiptsField({ control, attachment, onRemove }: ReceiptsFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const paths = useWatch({ control, name: 'receipts' }).map((receipt) => receipt.path);
  const title = t('expenses.receipts.title');

  return (
    <View style={styles.row}>
      {paths.map((path, index) => (
        <PhotoThumbnail
          key={path}
          path={path}
          label={t('expenses.receipts.name', { number: index + 1 })}
          onPress={() => openPhotoViewer({ title, paths, initialPath: path, onRemove })}
        />
      ))}
      {paths.length < MAX_RECEIPT_COUNT && (
        <Touchable
          aria-label={t('expenses.receipts.add')}
          aria-busy={attachment.isAttaching}
          disabled={attachment.isAttaching}
          style={styles.addButton}
          onPress={() => setIsSheetOpen(true)}
        >
          {attachment.isAttaching ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="camera-plus-outline" size={22} color="secondaryText" />
          )}
        </Touchable>
      )}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        onSelect={attachment.attachPhotos}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  addButton: {
    ...THUMBNAIL_FRAME,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
    backgroundColor: colors.surface,
  },
}));
