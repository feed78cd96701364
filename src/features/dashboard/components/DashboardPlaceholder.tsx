import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceholderBlock } from '@/src/shared/feedback/ListPlaceholder';
import { radii, sizes, spacing } from '@/src/theme/tokens';

import { SHORTCUT_LINKS } from './ShortcutRow';

export function DashboardPlaceholder(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.placeholder}>
      <PlaceholderBlock height={200} borderRadius={radii.sheet} />
      <View style={styles.shortcuts}>
        {SHORTCUT_LINKS.map(({ href }) => (
          <View key={href} style={styles.shortcut}>
            <PlaceholderBlock width={sizes.control} height={sizes.control} borderRadius={radii.button} />
            <PlaceholderBlock width={sizes.control} height={10} />
          </View>
        ))}
      </View>
      <PlaceholderBlock height={320} borderRadius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: spacing.lg },
  shortcuts: { flexDirection: 'row', justifyContent: 'space-around' },
  shortcut: { gap: spacing.md },
});
