import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateSettings } from '@/src/data/repositories/settings';
import { useSettings } from '@/src/providers/BooksContext';
import { useServices } from '@/src/providers/ServicesContext';
import { useToday } from '@/src/providers/TodayProvider';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';
import { FooterButtons } from '@/src/shared/layout/FooterButtons';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { IconTile } from '@/src/shared/ui/IconTile';
import { spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { isReminderDue } from '../lib/backupStatus';

/** Renders nothing until the reminder is due. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const colors = useColors();
  const settings = useSettings();
  const today = useToday();
  const runWrite = useWriteAction();
  if (!isReminderDue(settings, today)) return null;

  function dismissReminder(): void {
    const backupReminderDismissedAt = clock.getCurrentTime().toISOString();
    void runWrite((database) => updateSettings(database, { backupReminderDismissedAt }));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="shield-alert-outline" hexColor={colors.warning} />
        <View style={styles.text}>
          <AppText role="heading" variant="bodyBold">
            {t('backup.reminder.title')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('backup.reminder.message')}
          </AppText>
        </View>
      </View>
      <FooterButtons
        secondaryButton={<Button variant="secondary" label={t('backup.reminder.dismiss')} onPress={dismissReminder} />}
      >
        <Button label={t('backup.reminder.action')} onPress={() => router.navigate('/backup')} />
      </FooterButtons>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
