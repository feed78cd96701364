import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { JournalSummary } from '@/src/data/repositories/journalSummary';
import { useLiveAnnouncement } from '@/src/shared/hooks/useLiveAnnouncement';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { ScreenFooter } from '@/src/shared/layout/ScreenFooter';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { Money } from '@/src/shared/ui/Money';
import { spacing } from '@/src/theme/tokens';

interface JournalFooterProps {
  summary: JournalSummary;
  /** Shows the count and the total on one line, without the export button. */
  isCompact: boolean;
  onExport(): void;
}

/** The count and total of the listed expenses. It stays above the keyboard. */
export function JournalFooter({ summary, isCompact, onExport }: JournalFooterProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { formatMoney } = useMoneyFormatter();
  const countLabel = t('common.expenseCount', { count: summary.expenseCount });
  useLiveAnnouncement(`${countLabel}\n${formatMoney(summary.total, summary.currency)}`);

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ScreenFooter>
        <View style={styles.row}>
          <View accessible role="status" aria-live="polite" style={[styles.total, isCompact && styles.compactTotal]}>
            <AppText variant="caption" color="secondaryText">
              {countLabel}
            </AppText>
            <Money amount={summary.total} currency={summary.currency} variant={isCompact ? 'bodyBold' : 'heading'} />
          </View>
          {!isCompact && (
            <Button
              label={t('journals.exportPdf')}
              icon="tray-arrow-up"
              isDisabled={summary.expenseCount === 0}
              style={styles.button}
              onPress={onExport}
            />
          )}
        </View>
      </ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  // The children stretch: Yoga gives a centred button in a wrapped row the height of all its lines.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The total takes the spare width of a shared line. A button that has wrapped fills its own line.
  total: { flexGrow: 100, maxWidth: '100%', justifyContent: 'center' },
  compactTotal: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  button: { flexGrow: 1, minWidth: 140 },
});
