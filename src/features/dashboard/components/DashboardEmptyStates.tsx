import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestoreLink } from '@/src/features/backup/components/RestoreLink';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { IconTile } from '@/src/shared/ui/IconTile';
import { spacing } from '@/src/theme/tokens';

import { CashCardFrame } from './CashCardFrame';

const openAccountForm = (): void => router.navigate('/account/form');
const openExpenseForm = (): void => router.navigate('/expense/form');

export function EmptyDashboard(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState icon="plus" title={t('dashboard.empty.title')} message={t('dashboard.empty.message')}>
      <Button label={t('dashboard.empty.action')} icon="wallet-plus-outline" onPress={openAccountForm} />
      <Button label={t('dashboard.noExpenses.action')} icon="plus" variant="secondary" onPress={openExpenseForm} />
      <RestoreLink />
    </MessageState>
  );
}

/** Replaces cash on hand while no account is active. */
export function NoAccountsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <CashCardFrame>
      <View style={styles.accountsPrompt}>
        <AppText color="onBrand">{t('dashboard.empty.message')}</AppText>
        <Button
          label={t('dashboard.addAccount')}
          icon="wallet-plus-outline"
          variant="accent"
          onPress={openAccountForm}
        />
      </View>
    </CashCardFrame>
  );
}

/** Replaces the chart until the first expense. */
export function NoExpensesCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.expensesPrompt}>
      <View style={styles.explanation}>
        <IconTile icon="poll" />
        <AppText role="heading" variant="heading" align="center">
          {t('dashboard.noExpenses.title')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t('dashboard.noExpenses.message')}
        </AppText>
      </View>
      <Button label={t('dashboard.noExpenses.action')} icon="plus" variant="secondary" onPress={openExpenseForm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  accountsPrompt: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  expensesPrompt: { gap: spacing.lg, paddingTop: spacing.xl },
  explanation: { alignItems: 'center', gap: spacing.sm },
});
