import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import { resolveApiUrl } from '@/config/apiUrl';

describe('the resolved Expo configuration', () => {
  let manifest;
  let infoPlist;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      cwd: path.resolve(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    const { android, ios } = JSON.parse(output)._internal.modResults;
    manifest = android.manifest.manifest;
    infoPlist = ios.infoPlist;
  });

  function getPermissionNames(nodeAction) {
    return manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === nodeAction)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('requests only the Android permissions that the app uses', () => {
    expect(getPermissionNames(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('removes the sensitive permissions that library manifests add', () => {
    expect(getPermissionNames('remove')).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'RECORD_AUDIO',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test('declares only the iOS permissions that the app uses, each with its reason', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Qapha /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Qapha /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Qapha /),
    });
  });

  test('excludes the app from Android backups and device transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('allows no cleartext traffic to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });
});

describe('the API address', () => {
  test.each(['', 'http://api.example.org'])('a release is not bundled with %j', (apiUrl) => {
    const { stderr } = spawnSync(process.execPath, [require.resolve('../../metro.config.js')], {
      env: { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl },
      encoding: 'utf8',
    });

    expect(stderr).toContain('Error: EXPO_PUBLIC_API_URL must use https');
  });

  test('a release build refuses http', () => {
    expect(() => resolveApiUrl('http://api.example.org', false)).toThrow('must use https');
  });

  test('a release build accepts https, without its trailing slash', () => {
    expect(resolveApiUrl('https://api.example.org/', false)).toBe('https://api.example.org');
  });

  test('a development build accepts http', () => {
    expect(resolveApiUrl('http://192.168.0.2:8080', true)).toBe('http://192.168.0.2:8080');
  });

  test('a missing address is an error that names the variable', () => {
    expect(() => resolveApiUrl(undefined, true)).toThrow('EXPO_PUBLIC_API_URL is not set');
  });
});
