import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecordCounts } from '@/src/data/repositories/backups';
import { SettingsRow } from '@/src/features/settings/components/SettingsRow';
import { useSettings } from '@/src/providers/BooksContext';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { Notice } from '@/src/shared/feedback/Notice';
import { FooterButtons } from '@/src/shared/layout/FooterButtons';
import { ScreenFooter } from '@/src/shared/layout/ScreenFooter';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { spacing } from '@/src/theme/tokens';

import type { TaskName } from '../hooks/backupTasks';
import { hasUserData } from '../lib/backupStatus';
import { BackupStatusCard } from './BackupStatusCard';

interface BackupOverviewProps {
  counts: RecordCounts;
  onStartTask(taskName: TaskName): void;
}

export function BackupOverview({ counts, onStartTask }: BackupOverviewProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();

  if (!hasUserData(counts, settings)) {
    return (
      <ScrollContent>
        <MessageState icon="backup-restore" title={t('backup.empty.title')} message={t('backup.empty.message')}>
          <Button icon="folder-open-outline" label={t('backup.empty.action')} onPress={() => onStartTask('restore')} />
        </MessageState>
      </ScrollContent>
    );
  }

  return (
    <>
      <ScrollContent>
        <BackupStatusCard counts={counts} />
        <Notice kind="warning" message={t('backup.privacyNotice')} />
        <AppText color="secondaryText" style={styles.explanation}>
          {t('backup.explanation')}
        </AppText>
        <RowGroup>
          <SettingsRow
            icon="backup-restore"
            title={t('backup.restore')}
            subtitle={t('backup.restoreHint')}
            onPress={() => onStartTask('restore')}
          />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        <FooterButtons
          secondaryButton={<Button variant="secondary" label={t('backup.save')} onPress={() => onStartTask('save')} />}
        >
          <Button icon="share-variant-outline" label={t('backup.share')} onPress={() => onStartTask('share')} />
        </FooterButtons>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ explanation: { paddingHorizontal: spacing.xs } });
