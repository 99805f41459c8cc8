import { fromByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, type Characteristic, type Device, fullUUID, State } from 'react-native-ble-plx';

import { refuse } from '@/core/errors';
import type { PrinterConnection, PrinterLink } from '@/src/services/printer-link';

import { refusing } from './refusing';

/** The services and characteristics on which ESC/POS printers take bytes, the commonest first. */
const PRINT_CHANNELS = [
  ['18f0', '2af1'],
  ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-8841-43f4-a8d4-ecbe34729bb3'],
  ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'],
  ['ff00', 'ff02'],
  ['ffe0', 'ffe1'],
] as const;
/** Pocket printers with this service speak a language of their own, whatever else they offer. */
const FOREIGN_SERVICE = 'ae30';

const SMALLEST_PIECE = 20;
const LARGEST_PIECE = 100;
const PACKET_HEADER = 3;
const CONNECT_TIMEOUT_MS = 10_000;
/** Long enough to answer iOS's permission prompt, during which the state stays unknown. */
const STATE_TIMEOUT_MS = 30_000;
const FIRST_ANDROID_WITH_NEARBY_DEVICES = 31;

function settledState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => settle(State.Unknown), STATE_TIMEOUT_MS);
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) settle(state);
    }, true);

    function settle(state: State): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(state);
    }
  });
}

async function requestOnAndroid(version: number): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed =
    version >= FIRST_ANDROID_WITH_NEARBY_DEVICES
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return needed.every((name) => answers[name] === PermissionsAndroid.RESULTS.GRANTED);
}

async function findChannel(device: Device): Promise<Characteristic> {
  const offered = (await device.services()).map((service) => service.uuid);
  if (offered.includes(fullUUID(FOREIGN_SERVICE))) refuse('printer_unsupported');

  for (const [service, characteristic] of PRINT_CHANNELS) {
    if (!offered.includes(fullUUID(service))) continue;
    const candidates = await device.characteristicsForService(fullUUID(service));
    const channel = candidates.find(({ uuid }) => uuid === fullUUID(characteristic));
    if (channel?.isWritableWithResponse || channel?.isWritableWithoutResponse) return channel;
  }
  return refuse('printer_unsupported');
}

async function open(manager: BleManager, id: string): Promise<PrinterConnection> {
  async function disconnect(): Promise<void> {
    // It fails when the link has already dropped, which is the state that was asked for.
    await manager.cancelDeviceConnection(id).catch(() => undefined);
  }

  try {
    const options = { timeout: CONNECT_TIMEOUT_MS, requestMTU: LARGEST_PIECE + PACKET_HEADER };
    const connected = await manager.connectToDevice(id, options);
    const device = await connected.discoverAllServicesAndCharacteristics();
    const channel = await findChannel(device);
    const acknowledged = channel.isWritableWithResponse;
    return {
      pieceSize: Math.max(SMALLEST_PIECE, Math.min(device.mtu - PACKET_HEADER, LARGEST_PIECE)),
      acknowledged,
      write: (piece) =>
        refusing('printer_unreachable', async () => {
          const value = fromByteArray(piece);
          await (acknowledged ? channel.writeWithResponse(value) : channel.writeWithoutResponse(value));
        }),
      disconnect,
    };
  } catch (error) {
    await disconnect();
    throw error;
  }
}

export function createPrinterLink(): PrinterLink {
  let created: BleManager | undefined;
  // Creating the manager shows iOS's permission prompt, so it waits until a printer is wanted.
  const manager = (): BleManager => (created ??= new BleManager());

  function withRadio<T>(work: (radio: BleManager) => Promise<T>): Promise<T> {
    return refusing('printer_unreachable', async () => {
      const state = await settledState(manager());
      if (state === State.PoweredOn) return work(manager());
      return refuse(state === State.PoweredOff ? 'bluetooth_off' : 'printer_unreachable');
    });
  }

  return {
    permission: {
      request: async () =>
        Platform.OS === 'android'
          ? requestOnAndroid(Platform.Version)
          : (await settledState(manager())) !== State.Unauthorized,
    },
    scan: (onFound, signal) =>
      withRadio(async (radio) => {
        if (signal.aborted) return;
        const seen = new Set<string>();
        await new Promise<void>((resolve, reject) => {
          signal.addEventListener('abort', () => resolve());
          radio
            .startDeviceScan(null, { allowDuplicates: false }, (error, device) => {
              if (error) return reject(error);
              const name = device?.localName || device?.name;
              if (!name || seen.has(device.id)) return;
              seen.add(device.id);
              onFound({ id: device.id, name });
            })
            .catch(reject);
        }).finally(() => radio.stopDeviceScan());
      }),
    connect: (id) => withRadio((radio) => open(radio, id)),
  };
}
