import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {deviceStatus} from './deviceStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  deviceStatus.subscribeToNetwork(listener);
  const [handleChange] = NetInfo.addEventListener.mock.lastCall;
  handleChange({isConnected, isInternetReachable: false});
  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the app state %s as %s', (state, expectedIsForeground) => {
  const listener = jest.fn();
  deviceStatus.subscribeToForeground(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(state);
  expect(listener.mock.calls).toEqual([[true], [expectedIsForeground]]);
});
