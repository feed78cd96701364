// Replaces third-party modules that need a native runtime. The app's own modules are never mocked.
import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';
import type { StateCreator, StoreApi } from 'zustand';

// Timers are fake, so this is simulated time.
configure({ asyncUtilTimeout: 1500 });

Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));

// FlashList renders only the rows that fit its measured size, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 66 }),
  };
});

// Records every store, so that each launch of the app can start from initial state as a new process does.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const stores: StoreApi<unknown>[] = [];
  return {
    ...zustand,
    create(createState: StateCreator<unknown>) {
      const store = zustand.create(createState);
      stores.push(store);
      return store;
    },
    resetStores: () => stores.forEach((store) => store.setState(store.getInitialState(), true)),
  };
});
