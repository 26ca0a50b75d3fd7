import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withoutDataTransfer from '../../plugins/withoutDataTransfer';

interface Element {
  $: Record<string, string>;
}

/** The native projects' settings after every config plugin has run. */
function introspect(variant?: string) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', APP_VARIANT: variant };
  const config = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8' }));
  const { android, ios } = config._internal.modResults;
  const permissions = (removed: boolean) =>
    (android.manifest.manifest['uses-permission'] as Element[])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return {
    config,
    ios,
    gradleProperties: android.gradleProperties,
    application: android.manifest.manifest.application[0],
    granted: permissions(false),
    removed: permissions(true),
  };
}

describe('the release, which is the default', () => {
  const { config, ios, gradleProperties, application, granted, removed } = introspect();

  test('asks Android only for sound and vibration', () => {
    expect(granted).toEqual(['MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  });

  test.each([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s even if a library asks for it', (permission) => {
    expect(removed).toContain(permission);
  });

  test('asks iOS for no permission or entitlement', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    expect(ios.entitlements).toEqual({});
  });

  test('never runs in the background', () => {
    expect(application.service ?? []).toEqual([]);
    expect(application.receiver ?? []).toEqual([]);
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('stays out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('keeps its database out of the transfer to a new Android phone', async () => {
    const projectRoot = mkdtempSync(path.join(tmpdir(), 'remate-rules-'));
    mkdirSync(path.join(projectRoot, 'android'));
    // Introspection skips the steps that write files, so that one is run here.
    const { mods }: any = withoutDataTransfer({ name: 'Remate', slug: 'remate' });
    await mods.android.dangerous({ modRequest: { projectRoot } });
    const resource = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = readFileSync(path.join(projectRoot, `android/app/src/main/res/${resource}.xml`), 'utf8');
    rmSync(projectRoot, { recursive: true });

    expect(rules).toMatch(/<device-transfer>.*<exclude domain="database" path="\."\/>.*<\/device-transfer>/s);
  });

  test.each([
    ['lets Android store 64 MB', 'AsyncStorage_db_size_in_MB', '64'],
    ['ships no GIF decoder, for which it has no notice', 'expo.gif.enabled', 'false'],
    ['ships no WebP decoder, for which it has no notice', 'expo.webp.enabled', 'false'],
  ])('%s', (_, key, value) => {
    expect(gradleProperties).toContainEqual({ type: 'property', key, value });
  });

  test('adopts the scene life cycle, without which an Xcode 27 build stops at launch', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  test('is tied to no account or update server', () => {
    expect(config.owner).toBeUndefined();
    expect(config.extra?.eas).toBeUndefined();
    expect(config.updates).toEqual({ enabled: false });
  });
});

describe('the development variant', () => {
  const { config, granted, removed } = introspect('development');

  test('may reach Metro', () => {
    expect(granted).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
    expect(removed).not.toContain('INTERNET');
  });

  test('cannot be uploaded in place of the release', () => {
    expect(config.android.package).toMatch(/\.dev$/);
    expect(config.ios.bundleIdentifier).toMatch(/\.dev$/);
  });
});
