import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { resolve } from 'node:path';

/** notifee has no plugin, and finds Android's status bar icon by this resource name. */
const RESOURCE = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

const withNotificationIcon: ConfigPlugin<{ image: string }> = (config, { image }) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      const { projectRoot, platformProjectRoot } = android.modRequest;
      await cp(resolve(projectRoot, image), resolve(platformProjectRoot, RESOURCE));
      return android;
    },
  ]);

export default withNotificationIcon;
