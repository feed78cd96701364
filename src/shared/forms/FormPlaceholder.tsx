import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/src/theme/tokens';

import { PlaceholderBlock } from '../feedback/ListPlaceholder';

/** The skeleton of a form: its amount or picture, then its fields. */
export function FormPlaceholder(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.placeholder}>
      <PlaceholderBlock width="45%" height={72} borderRadius={radii.card} />
      <PlaceholderBlock width="100%" height={sizes.control} />
      <PlaceholderBlock width="100%" height={sizes.control} />
      <PlaceholderBlock width="100%" height={sizes.control} />
    </View>
  );
}

const styles = StyleSheet.create({ placeholder: { alignItems: 'center', gap: spacing.md } });
