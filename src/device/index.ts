import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/src/services';

import { createConnection } from './connection';
import { contacts } from './contacts';
import { datePicker } from './date-picker';
import { deviceLock } from './device-lock';
import { filePicker } from './file-picker';
import { files } from './files';
import { createIdentity, systemBrowser } from './identity';
import { createNotifications } from './notifications';
import { createPhone } from './phone';
import { picturePicker } from './picture-picker';
import { createPrinterLink } from './printer-link';
import { scanner } from './scanner';
import { createSecrets } from './secrets';
import { checkedServerUrl } from './server-url';
import { createSharing } from './sharing';

/** Call it once, as the entry file loads: it also registers the notifications' background handler. */
export function createDeviceServices(): Services {
  const serverUrl = checkedServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, __DEV__ ? 'development' : 'release');
  return {
    serverUrl,
    storage: AsyncStorage,
    secrets: createSecrets(AsyncStorage),
    files,
    newId: randomUUID,
    connection: createConnection(),
    phone: createPhone(AsyncStorage),
    datePicker,
    picturePicker,
    filePicker,
    sharing: createSharing(),
    scanner,
    contacts,
    notifications: createNotifications(),
    printerLink: createPrinterLink(),
    deviceLock,
    identity: createIdentity(serverUrl, systemBrowser),
  };
}
