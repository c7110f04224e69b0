import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Modal} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Button, ConfirmDialog, OverlayProvider, Sheet, showToast} from '..';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

function SheetWithDialog() {
  const [isSheetVisible, setIsSheetVisible] = useState(true);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Sheet
        isVisible={isSheetVisible}
        title="Options"
        onClose={() => setIsSheetVisible(false)}>
        <Button label="Remove" onPress={() => setIsDialogVisible(true)} />
      </Sheet>
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Remove it?"
        message="This cannot be undone."
        confirmLabel="Confirm"
        onCancel={() => setIsDialogVisible(false)}
        onConfirm={() => {
          showToast({tone: 'success', title: 'Removed'});
          setIsDialogVisible(false);
          setIsSheetVisible(false);
        }}
      />
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <OverlayProvider>
        <SheetWithDialog />
      </OverlayProvider>
    </SafeAreaProvider>,
  );
});

test('a dialog over a sheet shares its modal', () => {
  pressButton('Remove');

  expect(screen.getByText('Remove it?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('the Android back button closes only the topmost layer', () => {
  pressButton('Remove');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Remove it?')).toBeNull();
  expect(screen.getByText('Options')).toBeOnTheScreen();
});

test('a toast stays visible when its modal closes', () => {
  pressButton('Remove');

  pressButton('Confirm');

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

test('an expired toast does not return when a modal closes', () => {
  act(() => showToast({tone: 'info', title: 'Linked'}));
  act(() => jest.advanceTimersByTime(4000));

  pressButton('Close');

  expect(screen.queryByText('Linked')).toBeNull();
});
