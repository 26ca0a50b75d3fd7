import type { ConfigContext, ExpoConfig } from 'expo/config';

const INTERNET = 'android.permission.INTERNET';

/** It may reach Metro, so it takes ids of its own and can never be uploaded in place of the release. */
function developmentVariant(release: Partial<ExpoConfig>): Partial<ExpoConfig> {
  return {
    ...release,
    name: `${release.name} Dev`,
    ios: { ...release.ios, bundleIdentifier: `${release.ios?.bundleIdentifier}.dev` },
    android: {
      ...release.android,
      package: `${release.android?.package}.dev`,
      blockedPermissions: release.android?.blockedPermissions?.filter((name) => name !== INTERNET),
    },
  };
}

/** app.json is the release. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  return process.env.APP_VARIANT === 'development' ? developmentVariant(config) : config;
}
