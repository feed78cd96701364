import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { RowGroup } from '../ui/RowGroup';

interface PlaceholderBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function PlaceholderBlock({ height, width, borderRadius }: PlaceholderBlockProps): ReactNode {
  const colors = useColors();
  return (
    <View style={{ height, width, borderRadius: borderRadius ?? radii.field, backgroundColor: colors.primaryTint }} />
  );
}

/** The skeleton of a card of rows. */
export function ListPlaceholder({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.placeholder}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <PlaceholderBlock width={sizes.iconTile} height={sizes.iconTile} />
            <View style={styles.titles}>
              <PlaceholderBlock width="65%" height={14} />
              <PlaceholderBlock width="35%" height={10} />
            </View>
            <PlaceholderBlock width={56} height={14} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  titles: { flex: 1, gap: spacing.sm },
});
