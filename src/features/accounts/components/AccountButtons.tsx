import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { EntryKind } from '@/src/data/fields';
import type { Account } from '@/src/data/records';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme/tokens';

/** In a narrower window, the three buttons fit on one line only without their icons. */
const MIN_ICON_WINDOW_WIDTH = 380;

/** The main actions of an account. An archived account takes no entries, so it offers Unarchive instead. */
export function AccountButtons({ account, onUnarchive }: { account: Account; onUnarchive(): void }): ReactNode {
  const { t } = useTranslation();
  const showIcons = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
  const accountId = account.id;

  function openEntryForm(kind: EntryKind): void {
    router.navigate({ pathname: '/entry/form', params: { accountId, kind } });
  }

  return (
    <View style={styles.row}>
      {account.archived ? (
        <Button label={t('common.unarchive')} variant="accent" style={styles.button} onPress={onUnarchive} />
      ) : (
        <>
          <Button
            label={t('accounts.detail.deposit', { context: account.type })}
            icon={showIcons ? 'arrow-down' : undefined}
            variant="accent"
            style={styles.button}
            onPress={() => openEntryForm('deposit')}
          />
          <Button
            label={t('accounts.detail.withdraw', { context: account.type })}
            icon={showIcons ? 'arrow-up' : undefined}
            variant="onBrand"
            style={styles.button}
            onPress={() => openEntryForm('withdrawal')}
          />
        </>
      )}
      <Button
        label={t('accounts.detail.statement')}
        variant="onBrand"
        style={styles.button}
        onPress={() => router.navigate({ pathname: '/statement', params: { accountId } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
