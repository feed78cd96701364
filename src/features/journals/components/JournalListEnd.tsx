import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countExpensesOutsideRange, type JournalSummary } from '@/src/data/repositories/journalSummary';
import { useLiveQuery } from '@/src/providers/queries';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

interface JournalListEndProps {
  summary: JournalSummary;
  onClearRange(): void;
  onClearFilter(): void;
}

/** Follows a journal's last row: the no-match state, and the count of matches that the range hides. */
export function JournalListEnd({ summary, onClearRange, onClearFilter }: JournalListEndProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { filter, expenseCount } = summary;
  const { data: outsideCount } = useLiveQuery(['expensesOutsideRange', filter, language], (database) =>
    countExpensesOutsideRange(database, filter, language),
  );
  const outsideMessage = outsideCount ? t('journals.outsideRange', { count: outsideCount }) : null;

  if (expenseCount > 0) {
    return outsideMessage === null ? null : (
      <View style={styles.outsideRange}>
        <AppText variant="label" color="secondaryText" align="center">
          {outsideMessage}
        </AppText>
        <Button label={t('journals.showAllTime')} variant="secondary" onPress={onClearRange} />
      </View>
    );
  }

  return (
    <MessageState
      isInline
      icon="magnify"
      title={t('journals.noMatch.title')}
      message={outsideMessage ?? t('journals.noMatch.message')}
    >
      {outsideMessage !== null && <Button label={t('journals.showAllTime')} onPress={onClearRange} />}
      <Button label={t('common.clearFilters')} variant="secondary" onPress={onClearFilter} />
    </MessageState>
  );
}

const styles = StyleSheet.create({ outsideRange: { gap: spacing.sm, paddingTop: spacing.xl } });
