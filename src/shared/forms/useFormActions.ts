import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { useWriteAction, type Write } from '../hooks/useWriteAction';
import { activateRootDoubleTapGuard } from '../ui/DoubleTapGuard';

export interface FormActions {
  isWriting: boolean;
  /** Runs a save or a delete, then closes the form. After a failure the form stays open with its input. */
  writeAndClose(write: Write, successMessage: string): Promise<void>;
  /** Runs a save and keeps the form open. Resolves to true if it succeeded. */
  writeAndStay(write: Write, successMessage: string): Promise<boolean>;
  /** Returns true once a write is closing the form, which then has nothing to discard. */
  isClosing(): boolean;
}

/** The writes of one form. However often Save is tapped, the form writes once. */
export function useFormActions(): FormActions {
  const navigation = useNavigation();
  const runWrite = useWriteAction();
  const [isWriting, setIsWriting] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const phase = useRef<'editing' | 'writing' | 'closing'>('editing');

  async function runFormWrite(
    write: Write,
    successMessage: string,
    nextPhase: 'editing' | 'closing',
  ): Promise<boolean> {
    if (phase.current !== 'editing') return false;
    phase.current = 'writing';
    setIsWriting(true);
    const hasSucceeded = await runWrite(write, successMessage);
    phase.current = hasSucceeded ? nextPhase : 'editing';
    setIsWriting(false);
    return hasSucceeded;
  }

  return {
    isWriting,
    async writeAndClose(write, successMessage) {
      const hasSucceeded = await runFormWrite(write, successMessage, 'closing');
      // The user may have left during a slow write, and closing again would close another screen.
      if (!hasSucceeded || !navigation.isFocused()) return;
      activateRootDoubleTapGuard();
      router.back();
    },
    writeAndStay: (write, successMessage) => runFormWrite(write, successMessage, 'editing'),
    isClosing: () => phase.current === 'closing',
  };
}
