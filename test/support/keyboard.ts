import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

/** Takes effect from the next render, and lasts until the next call. A `height` of 0 hides the keyboard. */
export function setKeyboardHeight(height: number) {
  const keyboardState = { ...KeyboardController.state(), isVisible: height > 0, height };
  jest.mocked(useKeyboardState).mockImplementation((selectState) => selectState!(keyboardState));
}
