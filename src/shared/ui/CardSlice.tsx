import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface CardSliceProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** The rows of a recycling list share no parent, so each draws its own slice of the card. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactNode {
  return (
    <Card style={[styles.slice, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  slice: { paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopStartRadius: 0, borderTopEndRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
});
