import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { setAppState, setOnline } from '../../testing/phone';
import { followDeviceEvents } from './device-events';

test('connection and foreground follow the phone', () => {
  followDeviceEvents();
  setOnline(false);
  setAppState('background');
  expect([onlineManager.isOnline(), focusManager.isFocused()]).toEqual([false, false]);
  setOnline(true);
  setAppState('active');
  expect([onlineManager.isOnline(), focusManager.isFocused()]).toEqual([true, true]);
});

test('NetInfo, as configured, probes no outside host', () => {
  jest.useFakeTimers();
  const internals = '@react-native-community/netinfo/src/internal';
  const Reachability = require(`${internals}/internetReachability`).default;
  const defaults = require(`${internals}/defaultConfiguration`).default;
  const probesWith = (configuration) => {
    globalThis.fetch = jest.fn(() => new Promise(() => {}));
    new Reachability({ ...defaults, ...configuration }, () => {}).update({ isConnected: true });
    return fetch.mock.calls.length;
  };

  followDeviceEvents();
  expect(probesWith({})).toBe(1);
  expect(probesWith(NetInfo.configure.mock.calls[0][0])).toBe(0);
});
