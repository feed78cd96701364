import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageState } from '@/src/shared/feedback/MessageState';
import { FooterButtons } from '@/src/shared/layout/FooterButtons';
import { ScreenFooter } from '@/src/shared/layout/ScreenFooter';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { Icon } from '@/src/shared/ui/Icon';
import { spacing } from '@/src/theme/tokens';

import type { FailureCause } from '../hooks/useBackupTask';

/** `retryKey` is null where another attempt cannot succeed. */
const APPEARANCES = {
  not_a_backup: { icon: 'file-question-outline', retryKey: 'backup.chooseAnother' },
  damaged: { icon: 'file-alert-outline', retryKey: 'backup.chooseAnother' },
  newer_version: { icon: 'update', retryKey: 'backup.chooseAnother' },
  too_large: { icon: 'file-cancel-outline', retryKey: 'backup.chooseAnother' },
  not_enough_space: { icon: 'database-alert-outline', retryKey: 'common.tryAgain' },
  backup_failed: { icon: 'alert-outline', retryKey: 'common.tryAgain' },
  restore_failed: { icon: 'alert-outline', retryKey: 'common.tryAgain' },
  books_too_large: { icon: 'file-cancel-outline', retryKey: null },
} as const;

interface TaskFailureProps {
  cause: FailureCause;
  onRetry(): void;
  onClose(): void;
}

export function TaskFailure({ cause, onRetry, onClose }: TaskFailureProps): ReactNode {
  const { t } = useTranslation();
  const { icon, retryKey } = APPEARANCES[cause];
  const closeButton = <Button variant="secondary" label={t('common.close')} onPress={onClose} />;
  return (
    <>
      <ScrollContent>
        <MessageState
          isError
          icon={icon}
          title={t(`backup.failures.${cause}.title`)}
          message={t(`backup.failures.${cause}.message`)}
        >
          <View style={styles.status}>
            <Icon name="shield-check-outline" color="primary" />
            <AppText variant="label" color="primary" style={styles.statusText}>
              {t('backup.booksUnchanged')}
            </AppText>
          </View>
        </MessageState>
      </ScrollContent>
      <ScreenFooter>
        {retryKey ? (
          <FooterButtons secondaryButton={closeButton}>
            <Button label={t(retryKey)} onPress={onRetry} />
          </FooterButtons>
        ) : (
          closeButton
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1 },
});
