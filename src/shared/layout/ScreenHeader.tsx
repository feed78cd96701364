import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { contentColumn, GRID_FONT_SCALE_LIMIT, spacing } from '@/src/theme/tokens';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';

interface ScreenHeaderProps {
  title: string;
  /** A tab has `none` and a larger title. A form has `close`. */
  navigation?: 'back' | 'close' | 'none';
  color?: 'text' | 'onBrand';
  /** Controls at the end edge. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, navigation = 'back', color = 'text', actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsShortWindow() && navigation === 'close';
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      {navigation !== 'none' && (
        <RoundButton
          icon={navigation === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${navigation}`)}
          color={color}
          onPress={router.back}
        />
      )}
      <AppText
        role="heading"
        variant={navigation === 'none' ? 'title' : 'heading'}
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compactHeader: { minHeight: 56 },
  title: { flex: 1 },
});
