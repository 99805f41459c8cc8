import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { encode } from 'upng-js';

import { createContactsStandIn } from '@/dev/stand-ins/contacts';
import { createDeviceLockStandIn } from '@/dev/stand-ins/device-lock';
import { createLocalBilling } from '@/dev/stand-ins/local-billing';
import { memoryFiles, memorySecrets, memoryStorage } from '@/dev/stand-ins/memory-storage';
import { createMessagesStandIn } from '@/dev/stand-ins/messages';
import { createNotificationsStandIn } from '@/dev/stand-ins/notifications';
import {
  type Deniable,
  initialOutsideState,
  type Outside,
  type OutsideState,
  record,
} from '@/dev/stand-ins/outside';
import { createPrinterLinkStandIn } from '@/dev/stand-ins/printer-link';
import { fileNameOf } from '@/src/device/file-rules';
import type { Services } from '@/src/services';

export interface TestServices {
  services: Services;
  outside: OutsideState;
  /** Add a name to deny that permission. */
  denied: Set<Deniable>;
  tapNotification(id: string): void;
}

/**
 * In-memory services for screen tests. The camera and the date picker are views that take events:
 * `fireEvent(getByTestId('scanner'), 'code', '5012345678900')` and
 * `fireEvent(getByTestId('date-picker'), 'pick', date)`. The contact picker gives the first contact; the
 * other pickers and the providers' sign-in are cancelled unless overridden.
 */
export function createTestServices(overrides: Partial<Services> = {}): TestServices {
  const denied = new Set<Deniable>();
  const outside: Outside = {
    state: initialOutsideState(),
    isDenied: (name) => denied.has(name),
    changed: () => undefined,
  };
  const storage = overrides.storage ?? memoryStorage();
  const notifications = createNotificationsStandIn(outside, storage);
  const shareFile = (kind: 'pdf' | 'png' | 'csv', title: string, text: string) =>
    record(outside, { kind, fileName: fileNameOf(title, kind), text });

  const services: Services = {
    serverUrl: 'https://shop.example',
    storage,
    secrets: memorySecrets(),
    files: memoryFiles(),
    newId: () => randomUUID(),
    connection: { onReconnect: () => () => undefined },
    phone: {
      name: 'Test phone',
      region: () => ({ languageTags: ['en-NG'], country: 'NG', currency: 'NGN', timeZone: 'Africa/Lagos' }),
      haptic: () => undefined,
      copy: (text) => record(outside, { kind: 'clipboard', text }),
      openSettings: () => record(outside, { kind: 'settings', text: '' }),
      applyLayout: async () => undefined,
    },
    datePicker: { opensDialog: false, Picker: (props) => <View testID="date-picker" {...props} /> },
    picturePicker: { pick: async () => null, recover: async () => null },
    filePicker: { pick: async () => null },
    sharing: {
      ...createMessagesStandIn(outside),
      sharePdf: (title, html) => shareFile('pdf', title, html),
      shareView: (title) => shareFile('png', title, ''),
      shareCsv: (title, text) => shareFile('csv', title, text),
      captureView: async (_view, width) => whiteSquare(width),
      fontDataUri: async () => 'data:font/ttf;base64,',
    },
    scanner: {
      permission: {
        state: async () => (denied.has('camera') ? 'denied' : 'granted'),
        request: async () => !denied.has('camera'),
      },
      View: (props) => <View testID="scanner" {...props} />,
    },
    contacts: createContactsStandIn(outside, async ([first]) => first ?? null),
    notifications,
    printerLink: createPrinterLinkStandIn(outside),
    deviceLock: createDeviceLockStandIn(outside),
    identity: { signIn: async () => null },
    billing: createLocalBilling(storage),
    ...overrides,
  };

  return {
    services,
    outside: outside.state,
    denied,
    tapNotification: (id) => notifications.deliver(notifications.tapOn(id)),
  };
}

function whiteSquare(side: number): Uint8Array {
  return new Uint8Array(encode([new Uint8Array(side * side * 4).fill(255).buffer], side, side, 0));
}
