import { expect, jest, test } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnection } from './connection';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
const netInfo = jest.mocked(NetInfo);

test('NetInfo polls no outside address', () => {
  createConnection();

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('only joining a network is a reconnect', () => {
  const [listener, stop] = [jest.fn(), jest.fn()];
  netInfo.addEventListener.mockReturnValue(stop);
  expect(createConnection().onReconnect(listener)).toBe(stop);

  const counts = ['wifi', 'wifi', 'none', 'wifi', 'cellular'].map((type) => {
    netInfo.addEventListener.mock.lastCall?.[0]({ type, isConnected: type !== 'none' } as NetInfoState);
    return listener.mock.calls.length;
  });

  expect(counts).toEqual([0, 0, 0, 1, 2]);
});
