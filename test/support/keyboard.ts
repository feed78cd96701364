import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

/** Sets the keyboard from the next render until the next call. By default, a `height` of 0 hides it. */
export function setKeyboardHeight(height: number, { isVisible = height > 0 } = {}) {
  const keyboardState = { ...KeyboardController.state(), isVisible, height };
  jest.mocked(useKeyboardState).mockImplementation((selectState) => selectState!(keyboardState));
}
