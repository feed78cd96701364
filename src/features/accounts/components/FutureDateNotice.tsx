import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/src/providers/TodayProvider';
import { Notice } from '@/src/shared/feedback/Notice';
import type { IsoDate } from '@/src/shared/lib/isoDate';

export function FutureDateNotice({ date }: { date: IsoDate }): ReactNode {
  const { t } = useTranslation();
  return date > useToday() && <Notice kind="info" message={t('dates.futureNotice')} />;
}
