import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { normalizeUserText } from '@/src/shared/lib/userText';
import { AppText } from '@/src/shared/ui/AppText';
import { Icon } from '@/src/shared/ui/Icon';
import { getTint } from '@/src/theme/categoryColors';
import { radii, spacing } from '@/src/theme/tokens';

import type { CategoryFormValues } from '../hooks/useCategoryForm';

/** The category as it will look. It repeats the fields, so screen readers skip it. */
export function CategoryPreview({ control }: { control: Control<CategoryFormValues> }): ReactNode {
  const { t } = useTranslation();
  const [typedName, color, icon] = useWatch({ control, name: ['name', 'color', 'icon'] });
  const name = normalizeUserText(typedName);
  return (
    <View aria-hidden style={styles.preview}>
      <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
        <Icon name={icon} size={38} hexColor={color} />
      </View>
      <AppText variant="heading" color={name ? 'text' : 'secondaryText'} align="center" numberOfLines={1}>
        {name || t('categories.namePlaceholder')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  tile: { alignSelf: 'center', padding: spacing.lg, borderRadius: radii.card },
});
