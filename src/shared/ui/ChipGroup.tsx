import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/src/theme/tokens';

/** Lays out chips in wrapping rows. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
