import { fireEvent, screen } from '@testing-library/react-native';
import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { BackHandler, DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { OverlayHost } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';

function renderScreen(content: ReactNode) {
  renderRouter({ index: () => <OverlayHost>{content}</OverlayHost> });
}

function createSheet(title: string, onClose = jest.fn()) {
  return (
    <Sheet key={title} title={title} onClose={onClose}>
      <TextInput />
    </Sheet>
  );
}

test('a tap above the sheet closes it', () => {
  const onClose = jest.fn();
  renderScreen(createSheet('Reason', onClose));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the back button closes only the top sheet', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const [onCloseLower, onCloseUpper] = [jest.fn(), jest.fn()];
  renderScreen([createSheet('Lower', onCloseLower), createSheet('Upper', onCloseUpper)]);

  // React Native calls the newest handler first, until one returns true.
  addEventListener.mock.calls.findLast(([, handleBackPress]) => handleBackPress({} as never));

  expect(onCloseUpper).toHaveBeenCalledTimes(1);
  expect(onCloseLower).not.toHaveBeenCalled();
});

test('a screen reader reaches only the top sheet', () => {
  renderScreen([createSheet('Lower'), createSheet('Upper')]);

  expect(screen.getByRole('heading')).toHaveTextContent('Upper');
});

test('opening the keyboard scrolls to the focused input and its label', () => {
  const measureLayout = (_ancestor: unknown, onSuccess: (left: number, top: number) => void) =>
    onSuccess(0, 232);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
  renderScreen(createSheet('Reason'));

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 200 });
});
