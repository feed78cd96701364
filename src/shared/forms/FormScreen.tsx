import { type PropsWithChildren, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/src/theme/tokens';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { Screen } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScreenHeader } from '../layout/ScreenHeader';
import { LEFT_TO_RIGHT_LAYOUT } from '../lib/direction';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { DiscardGuard, type DiscardGuardProps } from './DiscardGuard';
import { FormButtons, type SecondaryAction } from './FormButtons';
import { FormScrollView } from './FormScrollView';

/** iOS reports the shortcut bar of an input without a keyboard as a visible keyboard. */
const MAX_SHORTCUT_BAR_HEIGHT = 100;

interface FormScreenProps extends PropsWithChildren {
  title: string;
  onSave(): void;
  headerActions?: ReactNode;
  /** Shown above Save, or beside it in a short window. It is hidden while the system keyboard is open. */
  keypad?: ReactNode;
  secondaryAction?: SecondaryAction | null;
}

/** The frame of every form: Close, scrolling fields, and Save above the keyboard. */
export function FormScreen<Values extends FieldValues, Output>({
  control,
  actions,
  title,
  onSave,
  headerActions,
  keypad,
  secondaryAction = null,
  children,
}: FormScreenProps & DiscardGuardProps<Values, Output>): ReactNode {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardHeight() > MAX_SHORTCUT_BAR_HEIGHT;
  const [buttonRowHeight, setButtonRowHeight] = useState<number>(sizes.control);
  const isKeypadVisible = Boolean(keypad) && !isKeyboardVisible;
  const isBesideKeypad = isKeypadVisible && isShortWindow;

  function measureButtons(event: LayoutChangeEvent): void {
    // Above the keyboard the buttons always form a row, so the column's height does not count.
    if (!isBesideKeypad) setButtonRowHeight(event.nativeEvent.layout.height);
  }

  return (
    <Screen>
      <DiscardGuard control={control} actions={actions} />
      <ScreenHeader title={title} navigation="close" actions={headerActions} />
      <FormScrollView keyboardOffset={buttonRowHeight + 2 * spacing.xxxl}>{children}</FormScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter isRounded={isKeypadVisible}>
          {/* Mirrored, the row would put Save beside the digits instead of the operators. */}
          <View style={isBesideKeypad ? [styles.footerRow, LEFT_TO_RIGHT_LAYOUT] : styles.footerColumn}>
            {isKeypadVisible && <View style={isBesideKeypad && styles.keypadColumn}>{keypad}</View>}
            <View style={isBesideKeypad && styles.buttonColumn} onLayout={measureButtons}>
              <FormButtons
                isColumn={isBesideKeypad}
                isSaving={actions.isWriting}
                secondaryAction={secondaryAction}
                onSave={onSave}
              />
              {/* Mounts again after each write. */}
              {!actions.isWriting && <DoubleTapGuard />}
            </View>
          </View>
        </ScreenFooter>
      </KeyboardStickyView>
      {/* A double tap that opens the form must not also change its amount or currency. */}
      <DoubleTapGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerColumn: { gap: spacing.md },
  footerRow: { flexDirection: 'row', gap: spacing.sm },
  keypadColumn: { flex: 5 },
  buttonColumn: { flex: 2 },
});
