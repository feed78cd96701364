import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/src/i18n/i18n';
import { AppearanceProvider } from '@/src/providers/AppearanceProvider';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { Screen } from '@/src/shared/layout/Screen';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { Button } from '@/src/shared/ui/Button';

import { useSplashScreenHidden } from '../hooks/useSplashScreenHidden';

interface FatalErrorScreenProps {
  cause: 'openFailed' | 'newerDatabase' | 'crash';
  onRetry(): void;
}

/** Replaces the whole app, so it brings its own root view. */
export function FatalErrorScreen({ cause, onRetry }: FatalErrorScreenProps): ReactNode {
  const { t } = useTranslation(undefined, { i18n });
  useSplashScreenHidden(true);

  return (
    <AppearanceProvider theme="system">
      <Screen>
        <ScrollContent>
          <MessageState
            icon="exclamation-thick"
            isError
            title={t(`errors.${cause}.title`)}
            message={t(`errors.${cause}.message`)}
          >
            <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
          </MessageState>
        </ScrollContent>
      </Screen>
    </AppearanceProvider>
  );
}
