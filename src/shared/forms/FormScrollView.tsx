import { createContext, type PropsWithChildren, type ReactNode, type RefObject, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { contentColumn, sizes, spacing } from '@/src/theme/tokens';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useRequiredContext } from '../hooks/useRequiredContext';

/** Keeps two rows above a field in view, such as the other amount of a transfer. */
const SCROLL_MARGIN = 2 * (sizes.control + spacing.md);

type ScrollToField = (fieldRef: RefObject<View | null>) => void;

const ScrollToFieldContext = createContext<ScrollToField | null>(null);

/** For a field that opens no keyboard, because only the keyboard scrolls a focused field into view. */
export function useScrollToField(): ScrollToField {
  return useRequiredContext(ScrollToFieldContext, 'ScrollToFieldContext');
}

/** The fields of a form. The focused one stays `keyboardOffset` above the keyboard. */
export function FormScrollView({ keyboardOffset, children }: PropsWithChildren<{ keyboardOffset: number }>): ReactNode {
  const isShortWindow = useIsShortWindow();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollToField(fieldRef: RefObject<View | null>): void {
    if (!contentRef.current) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
    );
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      // Shows that more fields lie under the keypad, when none is cut by its edge.
      persistentScrollbar
      style={styles.scrollView}
    >
      <View ref={contentRef} style={[styles.content, isShortWindow && styles.compactContent]}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { ...contentColumn, gap: spacing.md, paddingBottom: spacing.md },
  compactContent: { gap: spacing.sm, paddingBottom: spacing.sm },
});
