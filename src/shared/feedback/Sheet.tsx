import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type PropsWithChildren, type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { defineStyles } from '@/src/theme/defineStyles';
import { contentColumn, durations, radii, spacing } from '@/src/theme/tokens';

import { useBackButton } from '../hooks/useBackButton';
import { AppText } from '../ui/AppText';
import { DOUBLE_TAP_TIMEOUT_MS, DoubleTapGuard } from '../ui/DoubleTapGuard';

const ANIMATION_CONFIG = { duration: durations.medium };
const HANDLE_HEIGHT = 5;
const HANDLE_MARGIN = 10;

const useSheetStore = create(() => ({ openCount: 0, height: 0 }));

export function useIsAnySheetOpen(): boolean {
  return useSheetStore((state) => state.openCount > 0);
}

/** Returns the height of the open sheet, or 0 if none is open. */
export function useOpenSheetHeight(): number {
  return useSheetStore((state) => (state.openCount > 0 ? state.height : 0));
}

export interface SheetVisibility {
  isOpen: boolean;
  onClose(): void;
}

interface SheetProps extends SheetVisibility, PropsWithChildren {
  title?: string;
  /** For a sheet with a search field, which must stay above the keyboard as its list shrinks. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet, drawn by `OverlayHost` inside the React tree so that the lock covers it.
 * Its children see the app-wide contexts only, and a text input among them must keep its state inside the sheet.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  const sheetId = useId();
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [presentationCount, setPresentationCount] = useState(0);

  if (isOpen && phase !== 'open') {
    setPhase('open');
    setPresentationCount(presentationCount + 1);
  } else if (!isOpen && phase === 'open') {
    setPhase('closing');
  }

  useEffect(() => {
    if (phase !== 'closing') return;
    // The sheet outlasts its animation, so that a double tap does not reach what lies under it.
    const timeout = setTimeout(() => setPhase('closed'), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  if (phase === 'closed') return null;
  // The portal host renders its nodes as an array, so without a key this sheet would inherit a closed one's state.
  return (
    <Portal>
      <PresentedSheet key={`${sheetId}-${presentationCount}`} {...props} />
    </Portal>
  );
}

function PresentedSheet({ isOpen, onClose, title, isFullHeight = false, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [contentHeight, setContentHeight] = useState(0);
  // The gap is not part of `topInset`, because the library ignores a move to position 0 after a window resize.
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xxl;
  const height = isFullHeight ? maxHeight : Math.min(contentHeight + HANDLE_HEIGHT + 2 * HANDLE_MARGIN, maxHeight);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (isOpen) useSheetStore.setState({ height });
  }, [isOpen, height]);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
      return;
    }
    Keyboard.dismiss();
    useSheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => useSheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isOpen}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one accessibility element, which hides its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? [maxHeight] : undefined}
        maxDynamicContentSize={maxHeight}
        topInset={insets.top}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <View
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
          >
            {title ? (
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            ) : null}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {!isOpen && <DoubleTapGuard />}
    </View>
  );
}

// The library's own backdrop, background and handle carry English accessibility labels.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

function SheetBackground(): ReactNode {
  const styles = useStyles();
  return <View style={styles.background} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = defineStyles((colors) => ({
  background: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 44,
    height: HANDLE_HEIGHT,
    alignSelf: 'center',
    marginVertical: HANDLE_MARGIN,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.xs },
}));
