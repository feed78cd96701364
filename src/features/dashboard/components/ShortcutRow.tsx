import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/shared/ui/AppText';
import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';
import { defineStyles } from '@/src/theme/defineStyles';
import { GRID_FONT_SCALE_LIMIT, radii, sizes, spacing } from '@/src/theme/tokens';

export const SHORTCUT_LINKS = [
  { href: '/transfer/form', titleKey: 'transfers.title', icon: 'swap-horizontal' },
  { href: '/reports', titleKey: 'reports.title', icon: 'chart-box-outline' },
  { href: '/vendors', titleKey: 'vendors.title', icon: 'account-multiple-outline' },
  { href: '/categories', titleKey: 'categories.title', icon: 'shape-outline' },
] as const;

export function ShortcutRow(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SHORTCUT_LINKS.map(({ href, titleKey, icon }) => (
        <Touchable key={href} style={styles.shortcut} onPress={() => router.navigate(href)}>
          <View style={styles.tile}>
            <Icon name={icon} size={24} color="primary" />
          </View>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
          >
            {t(titleKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', paddingVertical: spacing.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
  tile: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
