import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordCounts } from '@/src/data/repositories/backups';
import { useSettings } from '@/src/providers/BooksContext';
import { useDateLabelContext } from '@/src/shared/hooks/useDateContext';
import { formatDecimal } from '@/src/shared/lib/digits';
import { AppText } from '@/src/shared/ui/AppText';
import { BrandCard } from '@/src/shared/ui/BrandCard';
import { Icon } from '@/src/shared/ui/Icon';
import { defineStyles } from '@/src/theme/defineStyles';
import { radii, spacing } from '@/src/theme/tokens';

import { COUNT_NAMES, formatBackupCoverage, formatLastBackup } from '../lib/backupStatus';

/** When the last backup was made, what it lacks, and what the next one will hold. */
export function BackupStatusCard({ counts }: { counts: RecordCounts }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const settings = useSettings();
  const dateContext = useDateLabelContext();
  const isCurrent = settings.lastBackupAt !== null && settings.backupOutdatedAt === null;

  return (
    <BrandCard style={styles.card}>
      <View style={[styles.badge, isCurrent && styles.currentBadge]}>
        <Icon
          name={isCurrent ? 'shield-check-outline' : 'shield-alert-outline'}
          size={26}
          color={isCurrent ? 'onAccent' : 'onBrand'}
        />
      </View>
      <View>
        <AppText role="heading" variant="title" color="onBrand">
          {formatLastBackup(settings.lastBackupAt, dateContext)}
        </AppText>
        <AppText color="onBrandSecondary">{formatBackupCoverage(settings, dateContext)}</AppText>
      </View>
      <View style={styles.counts}>
        {COUNT_NAMES.map((countName) => (
          <View key={countName} accessible>
            <AppText variant="caption" color="onBrandSecondary">
              {t(`backup.counts.${countName}`)}
            </AppText>
            <AppText variant="bodyBold" color="onBrand">
              {formatDecimal(counts[countName], dateContext.language)}
            </AppText>
          </View>
        ))}
      </View>
    </BrandCard>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: spacing.md },
  badge: {
    alignSelf: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.brandOverlay,
  },
  currentBadge: { backgroundColor: colors.accent },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.brandOverlay,
  },
}));
