import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import { AccountRow } from '@/src/features/accounts/components/AccountRow';
import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { AppText } from '@/src/shared/ui/AppText';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Touchable } from '@/src/shared/ui/Touchable';
import { sizes, spacing } from '@/src/theme/tokens';

export function AccountsSection({ accounts }: { accounts: AccountWithBalance[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t('accounts.title')}
        trailing={
          <Touchable style={styles.link} onPress={() => router.navigate('/accounts')}>
            <AppText variant="label" color="primary">
              {t('dashboard.seeAll')}
            </AppText>
          </Touchable>
        }
      />
      <RowGroup>
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps around the header, which keeps the header's height.
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
