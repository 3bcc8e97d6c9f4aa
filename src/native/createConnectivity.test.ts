import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from './createConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to online %s', (isConnected, expected) => {
  const connectivity = createConnectivity();
  const [notifyChange] = NetInfo.addEventListener.mock.lastCall;

  notifyChange({isConnected});

  expect(connectivity.isOnline()).toBe(expected);
});

it('turns off the reachability check, which contacts a third party', () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
