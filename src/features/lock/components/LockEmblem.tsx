import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/src/shared/hooks/useIsShortWindow';
import { AppLogo } from '@/src/shared/ui/AppLogo';
import { StarPattern } from '@/src/shared/ui/StarPattern';

const PATTERN_SCALE = 5;

/** The logo at the centre of the star pattern. */
export function LockEmblem(): ReactNode {
  const logoSize = useIsShortWindow() ? 48 : 68;
  return (
    <View style={styles.emblem}>
      <StarPattern size={logoSize * PATTERN_SCALE} />
      <AppLogo size={logoSize} isInverted />
    </View>
  );
}

const styles = StyleSheet.create({ emblem: { alignItems: 'center', justifyContent: 'center' } });
