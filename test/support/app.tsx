import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { ServicesContext } from '@/src/providers/ServicesContext';
import type { Services } from '@/src/services/services';

type Name = string | RegExp;

const FLUSH_ROUND_COUNT = 6;

/** Advances the fake timers, and runs the work that they start. */
export async function advanceTimers(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets chains of render, query and render finish. Each round commits one step of such a chain. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) await advanceTimers(5);
}

/** Mounts the app with the stores as they are, as a new Android activity does in a running process. */
export async function mountApp(services: Services, initialUrl = '/') {
  const result = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return result;
}

/** Starts the app as a new process would. Calling it again with the same `services` is a restart. */
export async function launchApp(services: Services, initialUrl = '/') {
  await cleanupAsync();
  toast.dismiss();
  jest.requireMock('zustand').resetStores();
  return mountApp(services, initialUrl);
}

/** Presses the control that has `role` and whose label, or one line of text, is `name`. */
export async function pressControl(name: Name, role: 'button' | 'radio' | 'tab' | 'switch' | 'link' = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Presses one keypad key for each character of `digits`. */
export async function pressDigits(digits: string) {
  for (const digit of digits) await pressControl(digit);
}
