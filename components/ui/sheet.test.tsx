import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { flushUpdates, press } from '@/test/render-app';

import { Button } from './button';
import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';

// These tests run the library's real modal and portal. Only the animated view is replaced.
jest.unmock('@gorhom/bottom-sheet');
jest.mock('@gorhom/bottom-sheet/lib/commonjs/components/bottomSheet', () => ({
  __esModule: true,
  default: jest.requireActual('@/test/fake-bottom-sheet').FakeBottomSheet,
}));
jest.mock('@gorhom/bottom-sheet/lib/commonjs/components/bottomSheetScrollable', () => ({
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Choices">
        {null}
      </Sheet>
    </>
  );
}

async function openSheet() {
  render(
    <NavigationContainer ref={navigationRef}>
      <SheetHost>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={ScreenWithSheet} />
          <Stack.Screen name="Help">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>,
  );
  await press('Open');
}

function querySheetTitle() {
  return screen.queryByRole('heading', { name: 'Choices' });
}

test('the close button closes the sheet', async () => {
  await openSheet();

  await press('Close');

  expect(querySheetTitle()).not.toBeOnTheScreen();
});

test.each(['Close', 'Swipe down'])('a sheet opens again after "%s"', async (action) => {
  await openSheet();
  await press(action);

  await press('Open');

  expect(querySheetTitle()).toBeOnTheScreen();
});

test('a sheet closes when another screen opens', async () => {
  await openSheet();

  act(() => navigationRef.navigate('Help'));
  await flushUpdates();

  expect(querySheetTitle()).not.toBeOnTheScreen();
});

test('screen readers cannot reach the screen behind a sheet', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
