import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';
import { radii, spacing } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { answerConfirmation, useConfirmationStore } from './confirmation';
import { Sheet } from './Sheet';

/** Shows the request made by `requestConfirmation`. */
export function ConfirmationSheet(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { request, resolve } = useConfirmationStore();
  // The store outlives the React tree. A pending request would reappear in the next tree, without its screen.
  useEffect(() => () => answerConfirmation('cancel'), []);
  if (!request) return null;

  const { icon, title, message, details, confirmLabel, alternativeLabel, cancelLabel, isDestructive } = request;
  return (
    <Sheet isOpen={resolve !== null} onClose={() => answerConfirmation('cancel')}>
      <View style={styles.summary}>
        <View style={[styles.badge, isDestructive && styles.destructiveBadge]}>
          <Icon name={icon} size={28} color={isDestructive ? 'negative' : 'primary'} />
        </View>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {details}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => answerConfirmation('confirm')}
      />
      {alternativeLabel ? (
        <Button label={alternativeLabel} variant="secondary" onPress={() => answerConfirmation('alternative')} />
      ) : null}
      <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={() => answerConfirmation('cancel')} />
    </Sheet>
  );
}

const useStyles = defineStyles((colors) => ({
  summary: { gap: spacing.sm, paddingVertical: spacing.sm },
  badge: { alignSelf: 'center', padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  destructiveBadge: { backgroundColor: colors.negativeTint },
}));
