import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';
import { defineStyles } from '@/src/theme/defineStyles';
import { radii, sizes } from '@/src/theme/tokens';

import { StoredPhoto } from './StoredPhoto';

/** The square of a thumbnail, and of the button that adds one. */
export const THUMBNAIL_FRAME = {
  width: sizes.control,
  height: sizes.control,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.field,
  borderWidth: 1,
} as const;

interface PhotoThumbnailProps {
  path: string;
  /** The accessible name. */
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PhotoThumbnail({ path, label, isSelected, onPress }: PhotoThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.thumbnail, isSelected && styles.selected]}
      onPress={() => onPress()}
    >
      <Icon name="image-outline" color="secondaryText" />
      <StoredPhoto path={path} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  thumbnail: {
    ...THUMBNAIL_FRAME,
    overflow: 'hidden',
    borderColor: colors.border,
    backgroundColor: colors.primaryTint,
  },
  selected: { borderWidth: 3, borderColor: colors.primary },
}));
