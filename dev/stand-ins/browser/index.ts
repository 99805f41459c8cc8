import { createIdentity } from '@/src/device/identity';
import { region } from '@/src/device/region';
import { checkedServerUrl } from '@/src/device/server-url';
import type { Services } from '@/src/services';
import type { Connection } from '@/src/services/connection';
import type { PhoneContact } from '@/src/services/contacts';
import type { Phone } from '@/src/services/phone';

import { createContactsStandIn } from '../contacts';
import { createDeviceLockStandIn } from '../device-lock';
import { createLocalBilling } from '../local-billing';
import { createNotificationsStandIn } from '../notifications';
import { initialOutsideState, type Outside, record } from '../outside';
import { createPrinterLinkStandIn } from '../printer-link';
import { browserDatePicker } from './date-picker';
import { type DevWindow, isDenied } from './dev-window';
import { chooseInDialog } from './dom';
import { isPanelWanted, mountPanel } from './panel';
import { browserFilePicker, browserPicturePicker } from './pickers';
import { createBrowserScanner } from './scanner';
import { createBrowserSharing } from './sharing';
import { createSignInPopup } from './sign-in-popup';
import { browserSecrets, createBrowserFiles, createBrowserStorage } from './storage';

const PENDING_TAP = 'dev.pending-tap';

/** An exported build is served by the API's own server; Metro serves from another port. */
function findServer(): string {
  const named = document.querySelector<HTMLMetaElement>('meta[name="server-url"]')?.content;
  if (named || !__DEV__) return checkedServerUrl(named ?? location.origin, 'development');
  // The setting has the address that a phone uses, which a browser outside a container may not reach.
  const forPhones = new URL(checkedServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, 'development'));
  return Object.assign(forPhones, { hostname: location.hostname }).origin;
}

const connection: Connection = {
  onReconnect(listener) {
    const reconnected = (): void => listener();
    window.addEventListener('online', reconnected);
    return () => window.removeEventListener('online', reconnected);
  },
};

function createBrowserPhone(outside: Outside): Phone {
  return {
    name: 'Web browser',
    region,
    haptic: () => undefined,
    async copy(text) {
      // An automated or unfocused browser refuses, and the record is then all there is.
      await navigator.clipboard.writeText(text).catch(() => undefined);
      await record(outside, { kind: 'clipboard', text });
    },
    openSettings: () => record(outside, { kind: 'settings', text: 'Allow it under "This phone" here.' }),
    async applyLayout(lang, dir) {
      Object.assign(document.documentElement, { lang, dir });
    },
  };
}

function chooseContact(contacts: PhoneContact[]): Promise<PhoneContact | null> {
  const choices = contacts.map((value) => ({ label: value.name || value.phones.join(', '), value }));
  return chooseInDialog('Phone contacts', choices);
}

/** Also sets `window.tillslateDev` and shows the developer panel. */
export function createBrowserServices(): Services {
  const serverUrl = findServer();
  const storage = createBrowserStorage();
  // Disables double-tap zoom, as in a native app. With the default value, Chromium also logs an error when the
  // chart library calls `preventDefault` on a touch.
  document.documentElement.style.touchAction = 'manipulation';

  const state: DevWindow = {
    ...initialOutsideState(),
    tapNotification(id, options) {
      const tap = notifications.tapOn(id);
      if (options?.coldStart) localStorage.setItem(PENDING_TAP, JSON.stringify(tap));
      else notifications.deliver(tap);
    },
  };
  window.tillslateDev = state;
  const outside: Outside = {
    state,
    isDenied,
    changed: isPanelWanted() ? mountPanel(state) : () => undefined,
  };

  const notifications = createNotificationsStandIn(outside, storage);
  const pendingTap = localStorage.getItem(PENDING_TAP);
  localStorage.removeItem(PENDING_TAP);
  if (pendingTap) notifications.deliver(JSON.parse(pendingTap));

  return {
    serverUrl,
    storage,
    secrets: browserSecrets,
    files: createBrowserFiles(),
    newId: () => crypto.randomUUID(),
    connection,
    phone: createBrowserPhone(outside),
    datePicker: browserDatePicker,
    picturePicker: browserPicturePicker,
    filePicker: browserFilePicker,
    sharing: createBrowserSharing(outside, serverUrl),
    scanner: createBrowserScanner(serverUrl),
    contacts: createContactsStandIn(outside, chooseContact),
    notifications,
    printerLink: createPrinterLinkStandIn(outside),
    deviceLock: createDeviceLockStandIn(outside),
    identity: createIdentity(serverUrl, createSignInPopup()),
    billing: createLocalBilling(storage),
  };
}
