import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecordCounts } from '@/src/data/repositories/backups';
import { Notice } from '@/src/shared/feedback/Notice';
import { formatDecimal } from '@/src/shared/lib/digits';
import { AppText } from '@/src/shared/ui/AppText';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { useLanguage } from '@/src/stores/language';
import { GRID_FONT_SCALE_LIMIT, spacing } from '@/src/theme/tokens';

import { COUNT_NAMES } from '../lib/backupStatus';

interface CountComparisonProps {
  currentCounts: RecordCounts;
  backupCounts: RecordCounts;
}

/** The record counts of a backup beside those that it would replace. */
export function CountComparison({ currentCounts, backupCounts }: CountComparisonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isSmaller = (countName: keyof RecordCounts): boolean => backupCounts[countName] < currentCounts[countName];
  const cellProps = { style: styles.cell, maxFontSizeMultiplier: GRID_FONT_SCALE_LIMIT };

  return (
    <View style={styles.comparison}>
      <RowGroup>
        <View aria-hidden style={styles.row}>
          <View style={styles.cell} />
          <AppText {...cellProps} variant="label" color="secondaryText" align="center">
            {t('backup.comparison.current')}
          </AppText>
          <AppText {...cellProps} variant="label" align="center">
            {t('backup.comparison.backup')}
          </AppText>
        </View>
        {COUNT_NAMES.map((countName) => {
          const name = t(`backup.counts.${countName}`);
          const [currentCount, backupCount] = [currentCounts[countName], backupCounts[countName]];
          return (
            <View
              key={countName}
              accessible
              aria-label={t('backup.comparison.row', { name, currentCount, backupCount })}
              style={styles.row}
            >
              <AppText {...cellProps}>{name}</AppText>
              <AppText {...cellProps} color="secondaryText" align="center">
                {formatDecimal(currentCount, language)}
              </AppText>
              <AppText
                {...cellProps}
                variant="bodyBold"
                color={isSmaller(countName) ? 'warning' : 'text'}
                align="center"
              >
                {formatDecimal(backupCount, language)}
              </AppText>
            </View>
          );
        })}
      </RowGroup>
      {COUNT_NAMES.some(isSmaller) && <Notice kind="warning" message={t('backup.comparison.fewerRecords')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  cell: { flex: 1 },
});
