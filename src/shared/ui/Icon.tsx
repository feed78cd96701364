import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/src/stores/language';
import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

import { getDirection } from '../lib/direction';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const MIRRORED_ICONS: IconName[] = ['arrow-left', 'arrow-right', 'chevron-left', 'chevron-right'];

interface IconProps {
  /** Name a directional icon as it points in English. It mirrors in Dari. */
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour stored with a record, which replaces `color`. */
  hexColor?: string;
}

export function Icon({ name, size = 20, color = 'text', hexColor }: IconProps): ReactNode {
  const colors = useColors();
  const isMirrored = getDirection(useLanguage()) === 'rtl' && MIRRORED_ICONS.includes(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={hexColor ?? colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
