import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PhotoSourceSheet } from '@/src/features/photos/components/PhotoSourceSheet';
import type { PhotoAttachment } from '@/src/features/photos/hooks/usePhotoAttachment';
import { AppText } from '@/src/shared/ui/AppText';
import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';
import { defineStyles } from '@/src/theme/defineStyles';
import { radii, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import type { VendorFormControl } from '../hooks/useVendorForm';
import { VendorAvatar } from './VendorAvatar';

const AVATAR_SIZE = 104;
const BADGE_SIZE = 38;

interface VendorPhotoFieldProps {
  control: VendorFormControl;
  attachment: PhotoAttachment;
}

export function VendorPhotoField({ control, attachment }: VendorPhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const name = useWatch({ control, name: 'name' });
  const { field } = useController({ control, name: 'photoPath' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = field.value !== null;

  return (
    <>
      <Touchable
        aria-busy={attachment.isAttaching}
        disabled={attachment.isAttaching}
        style={styles.field}
        onPress={() => setIsSheetOpen(true)}
      >
        <View>
          <VendorAvatar vendor={{ name, photoPath: field.value }} size={AVATAR_SIZE} />
          <View style={styles.badge}>
            {attachment.isAttaching ? (
              <ActivityIndicator color={colors.onAccent} />
            ) : (
              <Icon name="camera-outline" size={18} color="onAccent" />
            )}
          </View>
        </View>
        <AppText variant="label" color="primary">
          {t(hasPhoto ? 'vendors.photo.change' : 'vendors.photo.add')}
        </AppText>
      </Touchable>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('vendors.photo.title')}
        onSelect={attachment.attachPhotos}
        onRemove={hasPhoto ? () => field.onChange(null) : undefined}
      />
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  badge: {
    position: 'absolute',
    end: -spacing.xs,
    bottom: 0,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
