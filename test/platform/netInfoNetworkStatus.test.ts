import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetInfoNetworkStatus } from '../../src/platform/netInfoNetworkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

function emitState(isConnected: boolean | null) {
  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall![0]({ isConnected } as NetInfoState);
}

it('disables the reachability request', () => {
  createNetInfoNetworkStatus();

  expect(
    jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!(),
  ).toBe(false);
});

it('treats an unknown connection state as online', () => {
  const networkStatus = createNetInfoNetworkStatus();

  emitState(null);

  expect(networkStatus.isOnline()).toBe(true);
});

it('calls listeners only when the connection state changes', () => {
  const states: boolean[] = [];
  createNetInfoNetworkStatus().onChange(isOnline => states.push(isOnline));

  [true, false, false, true].forEach(emitState);

  expect(states).toEqual([false, true]);
});
