import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { spacing } from '@/src/theme/tokens';

import { listSuggestions } from '../lib/categoryNames';
import { SuggestionChips, type SuggestionChipsProps } from './SuggestionChips';

/** One group of suggestions under its title. It is absent once all of them exist. */
export function CategorySuggestions({ group, categories, onAdded }: SuggestionChipsProps): ReactNode {
  const { t } = useTranslation();
  if (listSuggestions(group, categories).length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={t(`categories.suggestions.${group}`)} />
      <SuggestionChips group={group} categories={categories} onAdded={onAdded} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
