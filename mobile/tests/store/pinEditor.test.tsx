import { screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { getMapPoint, getMapProps, NORTH_EAST, tapMap } from '../support/zones';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const requestPermission = requestForegroundPermissionsAsync as jest.Mock;
const getPosition = getCurrentPositionAsync as jest.Mock;

function mockPosition(delayMs: number) {
  const position = { coords: { latitude: 21.5, longitude: 39.2 } };
  getPosition.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve(position), delayMs)),
  );
}

beforeEach(async () => {
  requestPermission.mockResolvedValue({ granted: true });
  await renderApp('/create-store');
  await pressControl('Set the pin on the map');
});

test('the map opens with no pin to confirm', () => {
  expect(getMapProps().points).toEqual([]);
  expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
});

test('placing the pin by hand asks for no permission', async () => {
  tapMap(NORTH_EAST);
  await pressControl('Confirm location');

  expect(requestPermission).not.toHaveBeenCalled();
});

test('Use my location moves the pin and the map to the position', async () => {
  mockPosition(0);

  await pressControl('Use my location');

  expect(getMapPoint('store').coordinate).toEqual({ lat: 21.5, lng: 39.2 });
  expect(getMapProps().viewport.center).toEqual({ lat: 21.5, lng: 39.2 });
});

test('a denied permission explains how to place the pin by hand', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  await pressControl('Use my location');

  expect(screen.getByText(/Tap the map to place the pin/)).toBeOnTheScreen();
  expect(getPosition).not.toHaveBeenCalled();
});

test('a position request times out after 15 seconds', async () => {
  mockPosition(60_000);
  await pressControl('Use my location');

  await advanceTime(15_000);

  expect(screen.getByText(/Couldn't find your location/)).toBeOnTheScreen();
});

test('a late position does not replace a pin placed meanwhile', async () => {
  mockPosition(5000);
  await pressControl('Use my location');

  tapMap(NORTH_EAST);
  await advanceTime(5000);

  expect(getMapPoint('store').coordinate).toEqual(NORTH_EAST);
});

test('closing with an unconfirmed pin asks first', async () => {
  tapMap(NORTH_EAST);

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
