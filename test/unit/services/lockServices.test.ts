import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';

import { expoLifecycle } from '@/src/services/expo/appLifecycle';
import { expoBiometrics } from '@/src/services/expo/biometrics';
import { expoScreenPrivacy } from '@/src/services/expo/screenPrivacy';
import { expoSecureStore } from '@/src/services/expo/secureStore';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6 }));

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const { authenticateAsync, getEnrolledLevelAsync, supportedAuthenticationTypesAsync } =
  jest.mocked(LocalAuthentication);
const { FACIAL_RECOGNITION, FINGERPRINT } = AuthenticationType;
const PROMPT = { title: 'باز کردن قفل', cancelLabel: 'لغو' };

beforeEach(() => jest.clearAllMocks());

describe('getEnrolledKind', () => {
  test.each([
    [SecurityLevel.NONE, [FINGERPRINT], null],
    [SecurityLevel.SECRET, [FINGERPRINT], null],
    [SecurityLevel.BIOMETRIC_WEAK, [FACIAL_RECOGNITION], null],
    [SecurityLevel.BIOMETRIC_STRONG, [FACIAL_RECOGNITION], 'face'],
    [SecurityLevel.BIOMETRIC_STRONG, [FINGERPRINT, FACIAL_RECOGNITION], 'fingerprint'],
  ])('maps level %d with the hardware %j to %j', async (level, types, expectedKind) => {
    getEnrolledLevelAsync.mockResolvedValue(level);
    supportedAuthenticationTypesAsync.mockResolvedValue(types);
    expect(await expoBiometrics.getEnrolledKind()).toBe(expectedKind);
  });

  test('returns null on a system error', async () => {
    getEnrolledLevelAsync.mockRejectedValue(new Error('ReactContextLost'));
    expect(await expoBiometrics.getEnrolledKind()).toBeNull();
  });
});

describe('confirmBiometrics', () => {
  test('asks for strong biometrics only, with translated labels', async () => {
    authenticateAsync.mockResolvedValue({ success: true });
    expect(await expoBiometrics.confirmBiometrics(PROMPT)).toBe(true);
    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: PROMPT.title,
      cancelLabel: PROMPT.cancelLabel,
      fallbackLabel: '',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    });
  });

  test.each(['user_cancel', 'user_fallback', 'lockout', 'not_enrolled'] as const)('fails on %s', async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await expoBiometrics.confirmBiometrics(PROMPT)).toBe(false);
  });

  test('fails on a system error', async () => {
    authenticateAsync.mockRejectedValue(new Error('MissingActivity'));
    expect(await expoBiometrics.confirmBiometrics(PROMPT)).toBe(false);
  });
});

describe('confirmScreenLock', () => {
  test('accepts the PIN of the phone', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    authenticateAsync.mockResolvedValue({ success: true });
    expect(await expoBiometrics.confirmScreenLock(PROMPT)).toBe('confirmed');
    expect(authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: false, biometricsSecurityLevel: 'weak' }),
    );
  });

  test('reports a phone without a screen lock', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    expect(await expoBiometrics.confirmScreenLock(PROMPT)).toBe('notSet');
  });

  test('does not report a system error as a missing screen lock', async () => {
    getEnrolledLevelAsync.mockRejectedValue(new Error('ReactContextLost'));
    expect(await expoBiometrics.confirmScreenLock(PROMPT)).toBe('failed');
  });
});

describe('setProtected', () => {
  const isIos = Platform.OS === 'ios';

  test('uses the full blur on iOS and the secure window flag on Android', () => {
    expoScreenPrivacy.setProtected(true);
    expect(jest.mocked(ScreenCapture.enableAppSwitcherProtectionAsync).mock.calls).toEqual(isIos ? [[1]] : []);
    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });

  test('removes the protection of the same platform', () => {
    expoScreenPrivacy.setProtected(false);
    expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
    expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });
});

test('writes keychain items that stay on this device', async () => {
  await expoSecureStore.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('reports the app state %s as %s', (appState, expectedState) => {
  const listener = jest.fn();
  expoLifecycle.subscribe(listener);
  jest.mocked(AppState.addEventListener).mock.lastCall![1](appState);
  expect(listener).toHaveBeenCalledWith(expectedState);
});
