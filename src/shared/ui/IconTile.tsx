import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '@/src/theme/categoryColors';
import { radii, sizes } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { Icon, type IconName } from './Icon';

/** An icon on a tint of `hexColor`, or in the primary colour. */
export function IconTile({ icon, hexColor }: { icon: IconName; hexColor?: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: hexColor ? getTint(hexColor) : colors.primaryTint }]}>
      <Icon name={icon} size={22} color="primary" hexColor={hexColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
