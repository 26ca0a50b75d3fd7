import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTIES = {
  // AsyncStorage otherwise refuses writes past 6 MB.
  AsyncStorage_db_size_in_MB: '64',
  // The app shows no such pictures, so it ships no decoders for them.
  'expo.gif.enabled': 'false',
  'expo.webp.enabled': 'false',
};

const withGradleSettings: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    for (const [name, value] of Object.entries(PROPERTIES)) {
      gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradle.modResults,
        name,
        value,
      );
    }
    return gradle;
  });

export default withGradleSettings;
