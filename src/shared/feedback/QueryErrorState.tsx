import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RuleError } from '@/src/data/ruleError';

import { Button } from '../ui/Button';
import { MessageState } from './MessageState';
import { NotFoundState } from './NotFoundState';

export interface QueryStatus {
  error: Error | null;
  refetch(): Promise<unknown>;
}

export function QueryErrorState({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  if (query.error instanceof RuleError && query.error.code === 'record_not_found') return <NotFoundState />;
  return (
    <MessageState
      icon="exclamation-thick"
      isError
      title={t('errors.loadFailed.title')}
      message={t('errors.loadFailed.message')}
    >
      <Button label={t('common.tryAgain')} icon="refresh" onPress={() => void query.refetch()} />
    </MessageState>
  );
}
