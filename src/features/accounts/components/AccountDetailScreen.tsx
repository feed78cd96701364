import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QueryFallback } from '@/src/shared/feedback/QueryContent';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { StarPattern } from '@/src/shared/ui/StarPattern';
import { defineStyles } from '@/src/theme/defineStyles';
import { radii } from '@/src/theme/tokens';

import { useAccountActions } from '../hooks/useAccountActions';
import { useAccountDetail } from '../hooks/useAccountDetail';
import { AccountLedger } from './AccountLedger';
import { AccountMenu } from './AccountMenu';
import { BalancePanel, BalancePanelPlaceholder } from './BalancePanel';

/** In a shorter window the balance panel scrolls with the ledger. The limit grows with the system text size. */
const MIN_PINNED_WINDOW_HEIGHT = 700;

export function AccountDetailScreen({ accountId }: { accountId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const query = useAccountDetail(accountId);
  const actions = useAccountActions();

  // A deleted account's queries fail while its screen closes. The screen keeps its last data instead.
  const error = actions.isDeleting ? null : query.error;
  const detail = error ? undefined : query.data;
  const isPanelPinned = height >= MIN_PINNED_WINDOW_HEIGHT * fontScale;
  const panel = detail && (
    <BalancePanel
      summary={detail}
      isListHeader={!isPanelPinned}
      onUnarchive={() => actions.unarchiveAccount(detail.account)}
    />
  );

  return (
    <Screen background="brandSurface">
      {isFocused && <StatusBar style="light" />}
      {isPanelPinned && (
        <View style={styles.backdrop}>
          <StarPattern size={290} style={styles.pattern} />
        </View>
      )}
      <ScreenHeader
        title={detail?.account.name ?? t('accounts.detail.title')}
        color="onBrand"
        actions={detail && <AccountMenu summary={detail} actions={actions} />}
      />
      {isPanelPinned && panel}
      {!detail && !error && <BalancePanelPlaceholder />}
      <View style={[styles.body, (isPanelPinned || !detail) && styles.roundedBody]}>
        {detail ? (
          <AccountLedger detail={detail} header={isPanelPinned ? undefined : panel} onEndReached={query.loadNextPage} />
        ) : (
          <QueryFallback query={{ error, refetch: query.refetch }} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = defineStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  pattern: { top: -30, end: -36 },
  body: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  roundedBody: { borderTopStartRadius: radii.sheet, borderTopEndRadius: radii.sheet },
}));
