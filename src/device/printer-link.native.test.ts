import { beforeEach, expect, jest, test } from '@jest/globals';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, fullUUID, State } from 'react-native-ble-plx';

import { expectRefusal } from '@/test/native/library-mocks';

import { createPrinterLink } from './printer-link';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual<object>('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

let state: State;
const radio = {
  onStateChange(listener: (state: State) => void) {
    for (const reported of [State.Unknown, state]) setTimeout(() => listener(reported));
    return { remove: () => undefined };
  },
  startDeviceScan: jest.fn<BleManager['startDeviceScan']>(),
  stopDeviceScan: jest.fn(),
  connectToDevice: jest.fn<BleManager['connectToDevice']>(),
  cancelDeviceConnection: jest.fn(() => Promise.reject(new Error('Not connected'))),
};
jest.mocked(BleManager).mockImplementation(() => radio as never);

function offer(services: string[], characteristic: string, { mtu = 185, acknowledged = true } = {}) {
  const channel = {
    uuid: fullUUID(characteristic),
    isWritableWithResponse: acknowledged,
    isWritableWithoutResponse: true,
    writeWithResponse: jest.fn(async () => undefined),
    writeWithoutResponse: jest.fn(),
  };
  const device = {
    mtu,
    services: async () => services.map((uuid) => ({ uuid: fullUUID(uuid) })),
    characteristicsForService: async () => [
      { uuid: fullUUID('2a00'), isWritableWithResponse: true },
      channel,
    ],
  };
  radio.connectToDevice.mockResolvedValue({
    discoverAllServicesAndCharacteristics: async () => device,
  } as never);
  return channel;
}

beforeEach(() => {
  state = State.PoweredOn;
});

test('Bluetooth is left alone until a printer is wanted', () => {
  createPrinterLink();

  expect(BleManager).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('API level %i needs all of %j', async (version, names) => {
    const needed = names.map((name) => `android.permission.${name}`);
    const granted = Object.fromEntries(needed.map((name) => [name, 'granted']));
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const ask = jest.spyOn(PermissionsAndroid, 'requestMultiple');
    ask
      .mockResolvedValueOnce(granted as never)
      .mockResolvedValueOnce({ ...granted, [needed.at(-1)!]: 'denied' } as never);

    expect(await createPrinterLink().permission.request()).toBe(true);
    expect(await createPrinterLink().permission.request()).toBe(false);
    expect(ask).toHaveBeenCalledWith(needed);
  });
} else {
  test('the permission is read from the radio once its state is known', async () => {
    state = State.PoweredOff;
    expect(await createPrinterLink().permission.request()).toBe(true);
    state = State.Unauthorized;
    expect(await createPrinterLink().permission.request()).toBe(false);
  });
}

test('a scan is unfiltered, reports each named device once, and stops when told', async () => {
  const [stop, onFound] = [new AbortController(), jest.fn()];
  radio.startDeviceScan.mockImplementation(async (_services, _options, listener) => {
    const heard = [
      { id: 'a' },
      { id: 'a', name: 'PT-210' },
      { id: 'a', name: 'PT-210' },
      { id: 'b', localName: 'MTP' },
    ];
    for (const device of heard) listener(null, device as never);
    stop.abort();
  });

  await createPrinterLink().scan(onFound, stop.signal);

  expect(radio.startDeviceScan).toHaveBeenCalledWith(null, { allowDuplicates: false }, expect.any(Function));
  expect(onFound.mock.calls.flat()).toEqual([
    { id: 'a', name: 'PT-210' },
    { id: 'b', name: 'MTP' },
  ]);
  expect(radio.stopDeviceScan).toHaveBeenCalled();
});

test('a scan that fails stops and says so', async () => {
  radio.startDeviceScan.mockImplementation(async (_services, _options, listener) =>
    listener(new Error('Busy') as never, null),
  );

  await expectRefusal(
    createPrinterLink().scan(jest.fn(), new AbortController().signal),
    'printer_unreachable',
  );
  expect(radio.stopDeviceScan).toHaveBeenCalled();
});

test.each([
  [State.PoweredOff, 'bluetooth_off'],
  [State.Unauthorized, 'printer_unreachable'],
  [State.Unsupported, 'printer_unreachable'],
] as const)('a radio that is %s gives %s', async (reported, code) => {
  state = reported;

  await expectRefusal(createPrinterLink().connect('a'), code);
  expect(radio.connectToDevice).not.toHaveBeenCalled();
});

test('acknowledged writes are preferred, in pieces of at most 100 bytes', async () => {
  const channel = offer(['1800', '18f0'], '2af1');

  const connection = await createPrinterLink().connect('a');
  await connection.write(Uint8Array.of(0, 0x1b, 0x40).subarray(1));

  expect(radio.connectToDevice).toHaveBeenCalledWith('a', { timeout: 10_000, requestMTU: 103 });
  expect(connection).toMatchObject({ pieceSize: 100, acknowledged: true });
  expect(channel.writeWithResponse).toHaveBeenCalledWith('G0A=');

  channel.writeWithResponse.mockRejectedValueOnce(new Error('Disconnected'));
  await expectRefusal(connection.write(Uint8Array.of(1)), 'printer_unreachable');
  await connection.disconnect();
  expect(radio.cancelDeviceConnection).toHaveBeenCalledWith('a');
});

test('a simpler printer gets small, unacknowledged pieces', async () => {
  const channel = offer(['ffe0'], 'ffe1', { mtu: 23, acknowledged: false });

  const connection = await createPrinterLink().connect('a');
  await connection.write(Uint8Array.of(10));

  expect(connection).toMatchObject({ pieceSize: 20, acknowledged: false });
  expect(channel.writeWithoutResponse).toHaveBeenCalledWith('Cg==');
});

test.each([[['ae30', 'ff00']], [['180d']]])(
  'a device that offers %j is unsupported, and let go',
  async (services) => {
    offer(services, 'ff02');

    await expectRefusal(createPrinterLink().connect('a'), 'printer_unsupported');
    expect(radio.cancelDeviceConnection).toHaveBeenCalledWith('a');
  },
);

test('a printer that does not answer is not reachable', async () => {
  radio.connectToDevice.mockRejectedValue(new Error('Timed out'));

  await expectRefusal(createPrinterLink().connect('a'), 'printer_unreachable');
});
