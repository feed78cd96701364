import type { PropsWithChildren, ReactNode } from 'react';
import { BackHandler, type FocusEvent, type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useBackButton } from '@/src/shared/hooks/useBackButton';

import { useAppLock } from '../hooks/useAppLock';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';

const HIDDEN_CONTENT_HANDLERS = {
  // An input that focuses itself under the lock would raise the keyboard over it. Focus events bubble.
  onFocus: (event: FocusEvent): void => event.target.blur(),
  // On Android, a hardware keyboard can press a button that ignores touches.
  onClickCapture: (event: GestureResponderEvent): void => event.stopPropagation(),
};

/** Draws the lock over `children`. They stay mounted, so that an open form keeps its input. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const status = useAppLock();
  const isHidden = status !== 'unlocked';
  useBackButton(isHidden, () => BackHandler.exitApp(), 'lock');

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={isHidden ? styles.hiddenContent : styles.content}
        {...(isHidden && HIDDEN_CONTENT_HANDLERS)}
      >
        {children}
      </View>
      {isHidden && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {status === 'locked' ? <LockScreen /> : <PrivacyCover />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would discard the layout, and with it scroll offsets and the position of an open sheet.
  hiddenContent: { flex: 1, opacity: 0, pointerEvents: 'none' },
});
