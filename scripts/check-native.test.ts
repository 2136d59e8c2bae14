import { spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { colors } from '../mobile/theme/tokens';
import { ROOT } from './processes.js';

const MOBILE = join(ROOT, 'mobile');
const require = createRequire(join(MOBILE, 'package.json'));
const folder = mkdtempSync(join(tmpdir(), 'gaugelark-native-'));
afterAll(() => rmSync(folder, { recursive: true }));

function runExpo(command: 'cli' | 'autolinking', args: string[], settings = {}) {
  const unset = { GAUGELARK_SERVER_URL: '', GAUGELARK_CA_FILE: '', GAUGELARK_MAPBOX_TOKEN: '' };
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  return spawnSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args, '--json'], {
    cwd: MOBILE,
    encoding: 'utf8',
    env: { ...process.env, ...unset, ...offline, ...settings },
  });
}

const introspect = (settings = {}) => runExpo('cli', ['config', '--type', 'introspect'], settings);

describe('the generated native projects', () => {
  let config: any, android: any, infoPlist: any;
  beforeAll(() => {
    config = JSON.parse(introspect({ GAUGELARK_SERVER_URL: ' speed.example ' }).stdout);
    android = config._internal.modResults.android;
    infoPlist = config._internal.modResults.ios.infoPlist;
  }, 60_000);

  const permissions = (node?: string) =>
    android.manifest.manifest['uses-permission']
      .filter(({ $ }: any) => $['tools:node'] === node)
      .map(({ $ }: any) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('Android asks for exactly the permissions in use', () => {
    expect(permissions()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_PHONE_STATE',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('Android removes those that libraries would merge in', () => {
    expect(permissions('remove')).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('no linked library merges in another', () => {
    const manifests = ['resolve', 'react-native-config']
      .map((command) => runExpo('autolinking', [command, '-p', 'android']).stdout)
      .flatMap((linked) => [...linked.matchAll(/"sourceDir":"([^"]+)"/g)])
      .map(([, source]) => join(source, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((file) => readFileSync(file, 'utf8'));
    const asked = manifests.join().match(/(?<=<uses-permission[^>]*name="[^"]*\.)\w+(?=")/g);
    expect(asked).toContain('CAMERA');
    expect([...permissions(), ...permissions('remove')]).toEqual(expect.arrayContaining(asked!));
  });

  test('Android has backups off, its own network rules and room for long drives', () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/no_data_extraction',
      'android:networkSecurityConfig': '@xml/network_security_config',
    });
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '512' }),
    );
  });

  test('iOS has exactly the prompts in use', () => {
    const prompts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(prompts.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('iOS keeps stored records out of iCloud', () => {
    // AsyncStorage excludes its folder unless this key says otherwise.
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
  });

  test('iOS records in the background, uses scenes and keeps transport security on', () => {
    // expo-task-manager always adds "fetch".
    expect(infoPlist.UIBackgroundModes).toEqual(['fetch', 'location']);
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("the app gets the build's server and the theme's wine", () => {
    expect(config.extra.serverUrl).toBe('speed.example');
    expect(config.android.adaptiveIcon.backgroundColor).toBe(colors.wine);
  });
});

describe('Mapbox', () => {
  test('is linked only with a token', () => {
    const linked = (token: string) => {
      const args = ['react-native-config', '-p', 'android'];
      const { stdout } = runExpo('autolinking', args, { GAUGELARK_MAPBOX_TOKEN: token });
      return '@rnmapbox/maps' in JSON.parse(stdout).dependencies;
    };
    expect([linked(''), linked('pk.test')]).toEqual([false, true]);
  });

  test('a secret token stops the build', () => {
    const { status, stderr } = introspect({ GAUGELARK_MAPBOX_TOKEN: 'sk.test' });
    expect(status).not.toBe(0);
    expect(stderr).toContain('must be a public token');
  });
});

describe('the files that plugins write for Android', () => {
  async function generate(plugin: string, options?: object) {
    const base = { name: 'test', slug: 'test', _internal: { projectRoot: folder } };
    const config = require(`./plugins/${plugin}`)(base, options);
    await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot: folder } });
    return (name: string) => readFileSync(join(folder, 'app/src/main/res', name), 'utf8');
  }

  test('nothing is backed up or moved to a new phone', async () => {
    const rules = (await generate('withNoBackup'))('xml/no_data_extraction.xml');
    expect(rules).toMatch(/<cloud-backup>\s*<exclude domain="root" path="\."/);
    expect(rules).toMatch(/<device-transfer>\s*<exclude domain="root" path="\."/);
    expect(rules).not.toContain('<include');
  });

  test("a release trusts the system's CAs, and sends cleartext only to loopback", async () => {
    const rules = (await generate('withNetworkTrust', {}))('xml/network_security_config.xml');
    expect(rules).toContain('<base-config cleartextTrafficPermitted="false">');
    expect(rules.match(/(?<=src=")[^"]+/g)).toEqual(['system']);
    expect(rules.match(/[^>]+(?=<\/domain>)/g)).toEqual(['localhost', '127.0.0.1', '::1']);
  });

  test('a private CA is bundled without a key from the same file', async () => {
    const authority = rootCertificates.find((pem) => new X509Certificate(pem).ca)!;
    const key = '-----BEGIN PRIVATE KEY-----\nAAAA\n-----END PRIVATE KEY-----';
    writeFileSync(join(folder, 'ca.pem'), `${key}\n${authority}\n`);
    const read = await generate('withNetworkTrust', { caFile: 'ca.pem' });
    expect(read('xml/network_security_config.xml')).toContain('src="@raw/private_ca"');
    expect(read('raw/private_ca.pem')).toBe(new X509Certificate(authority).toString());
  });

  test('a file that is missing or holds no CA stops the build', async () => {
    writeFileSync(join(folder, 'notes.txt'), 'not a certificate');
    await expect(generate('withNetworkTrust', { caFile: 'notes.txt' })).rejects.toThrow('no CA');
    await expect(generate('withNetworkTrust', { caFile: 'gone.pem' })).rejects.toThrow('gone.pem');
  });
});
