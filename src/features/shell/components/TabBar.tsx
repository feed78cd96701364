import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBarLayout } from '@/src/shared/layout/bottomBar';
import { AppText } from '@/src/shared/ui/AppText';
import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';
import type { ColorName } from '@/src/theme/colors';
import { defineStyles } from '@/src/theme/defineStyles';
import { contentColumn, GRID_FONT_SCALE_LIMIT, radii, spacing } from '@/src/theme/tokens';

const TABS = [
  { routeName: 'index', titleKey: 'dashboard.title', icon: 'view-dashboard-outline', activeIcon: 'view-dashboard' },
  { routeName: 'accounts', titleKey: 'accounts.title', icon: 'wallet-outline', activeIcon: 'wallet' },
  { routeName: 'journals', titleKey: 'journals.title', icon: 'notebook-outline', activeIcon: 'notebook' },
] as const;

const ICON_PILL_HEIGHT = 30;
const ITEM_TOP_PADDING = 10;
const ADD_BUTTON_SIZE = 58;
const ADD_BUTTON_OVERHANG = ADD_BUTTON_SIZE - ICON_PILL_HEIGHT - ITEM_TOP_PADDING;

interface TabBarProps {
  activeRouteName: string | undefined;
  onSelect(routeName: string): void;
}

export function TabBar({ activeRouteName, onSelect }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportLayout = useBottomBarLayout(ADD_BUTTON_OVERHANG);
  const addedRecord = activeRouteName === 'accounts' ? 'account' : 'expense';

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.row} onLayout={reportLayout}>
        {TABS.map((tab) => (
          <TabItem
            key={tab.routeName}
            tab={tab}
            isActive={tab.routeName === activeRouteName}
            onPress={() => onSelect(tab.routeName)}
          />
        ))}
        <Touchable
          aria-label={t(`common.addButton.${addedRecord}.name`)}
          style={styles.item}
          onPress={() => router.navigate(`/${addedRecord}/form`)}
        >
          <View style={styles.addButton}>
            <Icon name="plus" size={28} color="onAccent" />
          </View>
          <TabLabel text={t(`common.addButton.${addedRecord}.label`)} color="text" />
        </Touchable>
      </View>
    </View>
  );
}

interface TabItemProps {
  tab: (typeof TABS)[number];
  isActive: boolean;
  onPress(): void;
}

function TabItem({ tab, isActive, onPress }: TabItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isActive ? 'primary' : 'secondaryText';
  return (
    <Touchable role="tab" aria-selected={isActive} style={styles.item} onPress={onPress}>
      <View style={[styles.iconPill, isActive && styles.activeIconPill]}>
        <Icon name={isActive ? tab.activeIcon : tab.icon} size={22} color={color} />
      </View>
      <TabLabel text={t(tab.titleKey)} color={color} />
    </Touchable>
  );
}

function TabLabel({ text, color }: { text: string; color: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      variant="label"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  row: { ...contentColumn, flexDirection: 'row', paddingHorizontal: spacing.sm },
  item: { flex: 1, alignItems: 'center', paddingTop: ITEM_TOP_PADDING, paddingBottom: spacing.sm },
  iconPill: {
    width: 56,
    height: ICON_PILL_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeIconPill: { backgroundColor: colors.primaryTint },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    marginTop: ICON_PILL_HEIGHT - ADD_BUTTON_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    boxShadow: `0 3px 10px ${colors.shadow}`,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11 },
}));
