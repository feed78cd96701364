import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FooterButtons } from '../layout/FooterButtons';
import { Button } from '../ui/Button';
import { KEY_GAP } from './CalculatorKeypad';

/** The lesser button that accompanies Save. */
export interface SecondaryAction {
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

interface FormButtonsProps {
  /** Fills a narrow column as tall as the keypad. */
  isColumn: boolean;
  isSaving: boolean;
  secondaryAction: SecondaryAction | null;
  onSave(): void;
}

export function FormButtons({ isColumn, isSaving, secondaryAction, onSave }: FormButtonsProps): ReactNode {
  const { t } = useTranslation();
  const layoutProps = { isNarrow: isColumn, style: isColumn && styles.columnButton };
  const saveButton = <Button {...layoutProps} label={t('common.save')} isBusy={isSaving} onPress={onSave} />;
  const secondaryButton = secondaryAction && <Button {...layoutProps} {...secondaryAction} variant="secondary" />;

  if (!isColumn) return <FooterButtons secondaryButton={secondaryButton}>{saveButton}</FooterButtons>;
  return (
    <View style={styles.column}>
      {secondaryButton}
      {saveButton}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: KEY_GAP }, columnButton: { flex: 1 } });
