import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Vendor } from '@/src/data/records';
import { StoredPhoto } from '@/src/features/photos/components/StoredPhoto';
import { AppText } from '@/src/shared/ui/AppText';
import { Icon } from '@/src/shared/ui/Icon';
import { CATEGORY_COLORS, getTint } from '@/src/theme/categoryColors';
import { radii, sizes } from '@/src/theme/tokens';

const TINTS = Object.values(CATEGORY_COLORS).map(getTint);

interface VendorAvatarProps {
  vendor: Pick<Vendor, 'name' | 'photoPath'>;
  size?: number;
}

/** The vendor's photo, or the initial on a tint. The initial lies under the photo, so it also covers a missing file. */
export function VendorAvatar({ vendor, size = sizes.iconTile }: VendorAvatarProps): ReactNode {
  const initial = vendor.name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
  const backgroundColor = TINTS[(initial?.charCodeAt(0) ?? 0) % TINTS.length];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initial ? (
        <AppText variant="heading" allowFontScaling={false} style={{ fontSize: 0.42 * size, lineHeight: 0.7 * size }}>
          {initial}
        </AppText>
      ) : (
        <Icon name="storefront-outline" size={size / 2} color="secondaryText" />
      )}
      {vendor.photoPath !== null && <StoredPhoto path={vendor.photoPath} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
