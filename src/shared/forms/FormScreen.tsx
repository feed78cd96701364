import { type PropsWithChildren, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '@/src/theme/tokens';

import { FooterButtons } from '../layout/FooterButtons';
import { Screen } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { DiscardGuard, type DiscardGuardProps } from './DiscardGuard';

/** iOS reports the shortcut bar of an input without a keyboard as a visible keyboard. */
const MAX_SHORTCUT_BAR_HEIGHT = 100;

interface FormScreenProps extends PropsWithChildren {
  title: string;
  onSave(): void;
  headerActions?: ReactNode;
  /** Shown above Save, and hidden while the system keyboard is open. */
  keypad?: ReactNode;
  /** Shown beside Save. */
  secondaryButton?: ReactNode;
}

/** The frame of every form: Close, scrolling fields, and Save above the keyboard. */
export function FormScreen<Values extends FieldValues, Output>({
  control,
  actions,
  title,
  onSave,
  headerActions,
  keypad,
  secondaryButton,
  children,
}: FormScreenProps & DiscardGuardProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible && state.height > MAX_SHORTCUT_BAR_HEIGHT);
  const [buttonsHeight, setButtonsHeight] = useState(0);
  const isKeypadVisible = Boolean(keypad) && !isKeyboardVisible;

  return (
    <Screen>
      <DiscardGuard control={control} actions={actions} />
      <ScreenHeader title={title} navigation="close" actions={headerActions} />
      <KeyboardAwareScrollView
        bottomOffset={buttonsHeight + 2 * spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter isRounded={isKeypadVisible}>
          {isKeypadVisible && keypad}
          <View onLayout={(event) => setButtonsHeight(event.nativeEvent.layout.height)}>
            <FooterButtons secondaryButton={secondaryButton}>
              <Button label={t('common.save')} isBusy={actions.isWriting} onPress={onSave} />
            </FooterButtons>
            {/* Mounts with the form, and again after each write. */}
            {!actions.isWriting && <DoubleTapGuard />}
          </View>
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: { ...contentColumn, gap: spacing.md, paddingBottom: spacing.lg },
});
