import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import englishLocale from '@/assets/locales/en.json';
import dariLocale from '@/assets/locales/fa.json';

interface IntrospectedConfig {
  extra: { router: { sitemap?: boolean } };
  _internal: { modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } } };
}

const config: IntrospectedConfig = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

function listManifestPermissions(isBlocked: boolean) {
  return manifest['uses-permission']!.filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked).map(
    ({ $ }) => $['android:name'],
  );
}

/** Gradle merges these into the manifest. Introspection does not. */
function listLibraryPermissions() {
  const packagePaths = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages);
  return packagePaths
    .map((packagePath) => `./${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission!);
}

describe('the Android release manifest', () => {
  test('blocks INTERNET', () => {
    expect(listManifestPermissions(true)).toContain('android.permission.INTERNET');
    expect(listManifestPermissions(false)).not.toContain('android.permission.INTERNET');
  });

  test('keeps only the permissions that the app uses, including those of its libraries', () => {
    const permissions = new Set([...listManifestPermissions(false), ...listLibraryPermissions()]);
    for (const blockedPermission of listManifestPermissions(true)) permissions.delete(blockedPermission);
    expect([...permissions].sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('excludes the books from cloud backup and device transfer', () => {
    expect(manifest.application![0]!.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('keeps the system keyboard hidden at launch', () => {
    expect(manifest.application![0]!.activity![0]!.$['android:windowSoftInputMode']).toBe('stateHidden|adjustResize');
  });

  test('declares the whatsapp scheme', () => {
    const intentData = manifest.queries.flatMap(({ intent = [] }) => intent).flatMap(({ data = [] }) => data);
    expect(intentData).toContainEqual({ $: { 'android:scheme': 'whatsapp' } });
  });
});

describe('Info.plist', () => {
  const promptKeys = [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ] as const;

  test('asks only for the camera, Face ID and photos', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual(promptKeys);
  });

  test.each(['CFBundleDisplayName', ...promptKeys] as const)('has %s in English and Dari', (key) => {
    expect(infoPlist[key]).toBe(englishLocale.ios[key]);
    expect(dariLocale.ios[key]).toMatch(/^سرجمع[^a-z]*$/i);
  });

  test('declares the whatsapp scheme', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp']);
  });

  test('does not expose the document directory to the Files app', () => {
    expect(infoPlist.UIFileSharingEnabled).toBeFalsy();
  });
});

test('generates no sitemap route', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

test('app.json names only assets that exist', () => {
  const assetPaths = readFileSync('app.json', 'utf8').match(/\.\/assets\/[^"]+/g)!;
  expect(assetPaths.filter((assetPath) => !existsSync(assetPath))).toEqual([]);
});
