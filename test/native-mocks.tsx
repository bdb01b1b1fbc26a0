/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists mock factories above imports. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: jest.fn(async () => ''),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageCode: 'en', regionCode: 'DE' }]);
  return { getLocales, useLocales: getLocales, getCalendars: () => [{ timeZone: 'UTC' }] };
});

// Jest has no layout, and FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 64 }),
  };
});

// The library's own mock shows a modal's content whether or not it is presented.
jest.mock('@gorhom/bottom-sheet', () => {
  const React = require('react');
  function BottomSheetModal({ ref, children }: { ref: unknown; children: unknown }) {
    const [isPresented, setIsPresented] = React.useState(false);
    React.useImperativeHandle(ref, () => ({
      present: () => setIsPresented(true),
      dismiss: () => setIsPresented(false),
    }));
    return isPresented ? children : null;
  }
  return {
    ...require('@gorhom/bottom-sheet/mock'),
    BottomSheetModal,
    useBottomSheetScrollableCreator: () => undefined,
  };
});
