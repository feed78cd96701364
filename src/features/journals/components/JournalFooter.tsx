import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { JournalSummary } from '@/src/data/repositories/journalSummary';
import { ScreenFooter } from '@/src/shared/layout/ScreenFooter';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { Money } from '@/src/shared/ui/Money';
import { spacing } from '@/src/theme/tokens';

export function JournalFooter({ summary, onExport }: { summary: JournalSummary; onExport(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <View accessible role="status" aria-live="polite" style={styles.total}>
          <AppText variant="caption" color="secondaryText">
            {t('common.expenseCount', { count: summary.expenseCount })}
          </AppText>
          <Money amount={summary.total} currency={summary.currency} variant="heading" />
        </View>
        <Button
          label={t('journals.exportPdf')}
          icon="tray-arrow-up"
          isDisabled={summary.expenseCount === 0}
          style={styles.button}
          onPress={onExport}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // The children stretch: Yoga gives a centred button in a wrapped row the height of all its lines.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The total takes the spare width of a shared line. A button that has wrapped fills its own line.
  total: { flexGrow: 100, maxWidth: '100%', justifyContent: 'center' },
  button: { flexGrow: 1, minWidth: 140 },
});
