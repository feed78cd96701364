import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../feedback/confirmation';
import type { FormActions } from './useFormActions';

export interface DiscardGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  actions: FormActions;
}

/** Asks before Close, Back or a swipe discards changes. As a component, it re-renders without its form. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
  actions,
}: DiscardGuardProps<Values, Output>): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });

  async function confirmDiscard(): Promise<boolean> {
    const choice = await requestConfirmation({
      icon: 'pencil-off-outline',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    return choice === 'confirm';
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (actions.isClosing() || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return null;
}
