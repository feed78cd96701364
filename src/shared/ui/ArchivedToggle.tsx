import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { ToggleTrack } from './ToggleRow';
import { Touchable } from './Touchable';

interface ArchivedToggleProps {
  archivedCount: number;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** "Show archived" under a list. It is absent while nothing is archived. */
export function ArchivedToggle({ archivedCount, isOn, onChange }: ArchivedToggleProps): ReactNode {
  const { t } = useTranslation();
  if (archivedCount === 0) return null;
  return (
    <Touchable role="switch" aria-checked={isOn} style={styles.row} onPress={() => onChange(!isOn)}>
      <AppText variant="label" color="secondaryText" style={styles.label}>
        {t('common.showArchived', { count: archivedCount })}
      </AppText>
      <ToggleTrack isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  label: { flex: 1 },
});
