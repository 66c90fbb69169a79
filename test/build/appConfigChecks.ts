import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { it } from 'node:test';
import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } from '../../scripts/expoCli';
import { RESPONSE_SCHEMES } from '../../src/domain/analyzer/appHandOff';

interface ManifestElement {
  $: Record<string, string>;
}

export function checkAppConfig(): void {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
      encoding: 'utf8',
    },
  );
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const usageKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  it('declares only the Android permissions that the app uses', () => {
    const permissions = (manifest['uses-permission'] as ManifestElement[])
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', ''));
    assert.deepEqual(permissions.sort(), [
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('asks for location only up to Android 11, where a Bluetooth scan needs it', () => {
    const elements: ManifestElement[] = manifest['uses-permission-sdk-23'];
    assert.deepEqual(
      elements.map((element) => element.$['android:maxSdkVersion']),
      ['30', '30'],
    );
  });

  it('turns Android backups off', () => {
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  for (const language of ['de', 'en']) {
    it(`has a text in ${language} for each iOS permission, and no other permission`, () => {
      assert.deepEqual(usageKeys, Object.keys(config.locales[language].ios).sort());
    });
  }

  it('registers the URL schemes to which the analyzer apps answer', () => {
    for (const scheme of RESPONSE_SCHEMES) assert.ok(config.scheme.includes(scheme), scheme);
  });

  it("may add to the photo library, which the share sheet's Save Image does", () => {
    assert.ok(usageKeys.includes('NSPhotoLibraryAddUsageDescription'));
  });

  it('adopts the scene life cycle, which iOS 27 requires', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  });

  it('may ask iOS whether the device can make calls', () => {
    assert.ok(ios.infoPlist.LSApplicationQueriesSchemes.includes('tel'));
  });

  it('needs no iOS entitlement', () => {
    assert.deepEqual(ios.entitlements, {});
  });
}
