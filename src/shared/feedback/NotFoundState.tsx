import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { MessageState } from './MessageState';

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState icon="magnify" title={t('errors.notFound.title')} message={t('errors.notFound.message')}>
      <Button label={t('errors.notFound.action')} onPress={() => router.dismissTo('/')} />
    </MessageState>
  );
}
