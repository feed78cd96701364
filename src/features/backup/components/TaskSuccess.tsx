import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/src/shared/feedback/MessageState';
import { Notice } from '@/src/shared/feedback/Notice';
import { ScreenFooter } from '@/src/shared/layout/ScreenFooter';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { Button } from '@/src/shared/ui/Button';
import { useLanguage } from '@/src/stores/language';

import type { TaskResult } from '../hooks/backupTasks';
import { convertToMegabytes, formatTimestampDate } from '../lib/backupStatus';

export function TaskSuccess({ result, onClose }: { result: TaskResult; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { outcome, backup } = result;
  const isRestore = outcome === 'restored';
  const message = isRestore
    ? t('backup.restored.message', { date: formatTimestampDate(backup.createdAt, language) })
    : t(`backup.${outcome}.message`, { size: convertToMegabytes(backup.size) });

  return (
    <>
      <ScrollContent>
        <MessageState icon="check-bold" title={t(`backup.${outcome}.title`)} message={message}>
          {!isRestore && backup.missingPhotoCount > 0 && (
            <Notice kind="warning" message={t('backup.missingPhotos', { count: backup.missingPhotoCount })} />
          )}
        </MessageState>
      </ScrollContent>
      <ScreenFooter>
        {isRestore ? (
          <Button label={t('backup.restored.action')} onPress={() => router.dismissTo('/')} />
        ) : (
          <Button label={t('common.done')} onPress={onClose} />
        )}
      </ScreenFooter>
    </>
  );
}
