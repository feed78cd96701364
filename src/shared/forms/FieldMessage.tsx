import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { errors } from '@/src/i18n/en/errors';
import { spacing } from '@/src/theme/tokens';

import { useLiveAnnouncement } from '../hooks/useLiveAnnouncement';
import { AppText } from '../ui/AppText';

interface FieldMessageProps {
  /** A key of `errors.fields` or `errors.rules`. Nothing is shown while it is undefined. */
  errorCode: string | undefined;
  /** Values that the message interpolates, such as `maxLength`. */
  values?: Record<string, number | undefined>;
  align?: 'center';
}

function isKeyOf<Messages extends object>(messages: Messages, key: PropertyKey): key is keyof Messages {
  return key in messages;
}

function getMessageKey(errorCode: string): ParseKeys {
  if (isKeyOf(errors.fields, errorCode)) return `errors.fields.${errorCode}`;
  if (isKeyOf(errors.rules, errorCode)) return `errors.rules.${errorCode}`;
  return 'errors.fields.invalid';
}

/** The error under a field, in the user's language. */
export function FieldMessage({ errorCode, values, align }: FieldMessageProps): ReactNode {
  const { t } = useTranslation();
  const message = errorCode === undefined ? null : t(getMessageKey(errorCode), { replace: values });
  useLiveAnnouncement(message);

  if (message === null) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="label" color="negative" align={align} style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs } });
