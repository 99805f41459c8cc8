import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** AsyncStorage's Android database otherwise stops at 6 MB. */
const withStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });

export default withStorageSize;
