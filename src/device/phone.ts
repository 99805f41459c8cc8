import { reloadAppAsync } from 'expo';
import * as Clipboard from 'expo-clipboard';
import * as Device from 'expo-device';
import * as Haptics from 'expo-haptics';
import { I18nManager, Linking, Platform } from 'react-native';

import type { Direction, Phone } from '@/src/services/phone';
import type { KeyValueStorage } from '@/src/services/storage';

import { region } from './region';

const RESTARTED_FOR = 'device.restarted-for';

/** Restarts at most once for a direction, so a system that ignores the request cannot cause a loop. */
async function turnLayout(direction: Direction, storage: KeyValueStorage): Promise<void> {
  const rightToLeft = direction === 'rtl';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  const restartedFor = await storage.getItem(RESTARTED_FOR);
  if (I18nManager.isRTL === rightToLeft) {
    if (restartedFor) await storage.multiRemove([RESTARTED_FOR]);
  } else if (restartedFor !== direction) {
    await storage.setItem(RESTARTED_FOR, direction);
    await reloadAppAsync('The layout direction changed');
  }
}

export function createPhone(storage: KeyValueStorage): Phone {
  return {
    // iOS calls every phone "iPhone", and Android's model is a code such as "SM-A145F".
    name: (Platform.OS === 'android' && Device.deviceName) || Device.modelName || Platform.OS,
    region,
    haptic(kind) {
      const felt =
        kind === 'tick'
          ? Haptics.selectionAsync()
          : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      // A phone that cannot vibrate has lost nothing.
      felt.catch(() => undefined);
    },
    async copy(text) {
      await Clipboard.setStringAsync(text);
    },
    openSettings: () => Linking.openSettings(),
    applyLayout: (_language, direction) => turnLayout(direction, storage),
  };
}
