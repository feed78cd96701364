import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { expoLocale } from '@/src/services/expo/deviceLocale';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test.each([
  ['rtl', true],
  ['ltr', false],
] as const)('sets both native flags for %s, then reloads once', async (direction, isRtl) => {
  const calls: unknown[] = [];
  jest.spyOn(I18nManager, 'allowRTL').mockImplementation((value) => void calls.push(['allowRTL', value]));
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation((value) => void calls.push(['forceRTL', value]));
  jest.mocked(reloadAppAsync).mockImplementation(async () => void calls.push('reload'));

  await expoLocale.reloadWithDirection(direction);

  expect(calls).toEqual([['allowRTL', isRtl], ['forceRTL', isRtl], 'reload']);
});
