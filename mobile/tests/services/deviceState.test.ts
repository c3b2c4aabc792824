import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { observeDeviceState } from '@/services/deviceState';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(observeDeviceState);

function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);
}

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s sets isOnline=%s', (isConnected, expectedIsOnline) => {
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as NetInfoState);

  expect(onlineManager.isOnline()).toBe(expectedIsOnline);
});

test.each([
  ['inactive', true],
  ['background', false],
] as const)('the %s state sets isFocused=%s', (state, expectedIsFocused) => {
  emitAppState(state);

  expect(focusManager.isFocused()).toBe(expectedIsFocused);
});

test('returning to the foreground reads the network state again', () => {
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
