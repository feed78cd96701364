import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/shared/ui/AppText';
import { BrandCard } from '@/src/shared/ui/BrandCard';
import { spacing } from '@/src/theme/tokens';

/** The "Cash on hand" card, around its totals or its prompt to add an account. */
export function CashCardFrame({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandCard role="group" aria-label={t('dashboard.cashOnHand')} style={styles.card}>
      <AppText role="heading" variant="label" color="onBrandSecondary">
        {t('dashboard.cashOnHand')}
      </AppText>
      {children}
    </BrandCard>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.lg, paddingBottom: spacing.xs } });
