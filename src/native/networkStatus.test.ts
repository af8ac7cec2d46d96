import NetInfo from '@react-native-community/netinfo';

import {createNetworkStatus} from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));

it('disables the reachability requests', () => {
  createNetworkStatus();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [{isConnected: true, isInternetReachable: false}, true],
  [{isConnected: null, isInternetReachable: null}, true],
  [{isConnected: false, isInternetReachable: false}, false],
])('reports the state %j as %s', (state, expected) => {
  const listener = jest.fn();
  createNetworkStatus().onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});
