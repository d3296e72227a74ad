// What can be checked of the phone builds with no platform SDK. It writes only to a temporary folder.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import plugins from 'expo/config-plugins.js';
import { LOCALES } from '../../rules/choices.js';

const { AndroidConfig, XML } = plugins;
const MAPS_KEY = 'not-a-real-key';

const copy = mkdtempSync(join(tmpdir(), 'cashback-phones-'));
after(() => rmSync(copy, { recursive: true }));
const read = (file) => readFileSync(join(copy, file), 'utf8');
const worded = (language) => read(`ios/Cashback/Supporting/${language}.lproj/InfoPlist.strings`);

const node = (cwd, ...script) =>
  promisify(execFile)(process.execPath, script, {
    cwd,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      GOOGLE_MAPS_API_KEY: MAPS_KEY,
      EXPO_PUBLIC_API_URL: 'https://shop.example',
    },
  });

const readManifest = async (file) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;

/** The app's permissions and those of its libraries' sources, less the ones that it removes. */
async function permissionsOf(manifest) {
  const { devDependencies } = JSON.parse(read('package.json'));
  const libraries = Object.keys(devDependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const asked = [manifest, ...(await Promise.all(libraries.map(readManifest)))]
    .flatMap((one) => one['uses-permission'] ?? [])
    .map(({ $ }) => ({ name: $['android:name'], removed: $['tools:node'] === 'remove' }));
  const names = new Set(asked.map(({ name }) => name));
  for (const { name, removed } of asked) if (removed) names.delete(name);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

describe('the native projects', () => {
  let output, manifest, application, plist;

  before(async () => {
    const inputs = [
      'package.json',
      'app.json',
      'app.config.js',
      'scripts/phones',
      'mobile/assets',
      'mobile/locales',
    ];
    for (const input of inputs) cpSync(input, join(copy, input), { recursive: true });
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
    output = await node(copy, 'scripts/phones/prebuild.mjs');
    manifest = await readManifest(join(copy, 'android/app/src/main/AndroidManifest.xml'));
    [application] = manifest.application;
    plist = read('ios/Cashback/Info.plist').replace(/>\s+</g, '><');
  });

  test('are written with no warning', () => {
    assert.doesNotMatch(output.stdout + output.stderr, /» (android|ios)/);
  });

  test("leave the server's dependencies as they were", () => {
    assert.equal(read('package.json'), readFileSync('package.json', 'utf8'));
  });

  test('iOS has the scene life cycle', () => {
    assert.match(plist, /<key>UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</);
    assert.doesNotMatch(read('ios/Cashback/AppDelegate.swift'), /UIWindow\(frame:/);
  });

  test("the web app's links open the app", () => {
    assert.match(read('ios/Cashback/Cashback.entitlements'), /applinks:shop\.example/);
    const verified = application.activity[0]['intent-filter'].find(
      ({ $ }) => $?.['android:autoVerify'] === 'true',
    );
    assert.deepEqual(verified.data[0].$, {
      'android:scheme': 'https',
      'android:host': 'shop.example',
      'android:pathPrefix': '/app',
    });
  });

  test('Android asks only for the network, the location and notifications', async () => {
    assert.deepEqual(await permissionsOf(manifest), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
    ]);
  });

  test('iOS has a reason for the location, its motion API and photos, in each language', () => {
    const reasons = (text) => text.match(/NS\w+UsageDescription/g).sort();
    const expected = [
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ];
    assert.deepEqual(reasons(plist), expected);
    for (const language of LOCALES) assert.deepEqual(reasons(worded(language)), expected);
    assert.doesNotMatch(worded('ar'), /= "[^"]*[a-z]/);
    assert.doesNotMatch(read('ios/Cashback/Cashback.entitlements'), /aps-environment/);
    assert.doesNotMatch(plist, /UIBackgroundModes/);
  });

  test('a phone in Arabic shows the Arabic name under the icon', () => {
    assert.match(worded('ar'), /CFBundleDisplayName"? = "كاش باك"/);
    assert.match(read('android/app/src/main/res/values-b+ar/strings.xml'), /app_name">"كاش باك"/);
  });

  test('the token is in no backup, and is not copied to a new phone', async () => {
    assert.match(plist, /<key>RCTAsyncStorageExcludeFromBackup<\/key><true\/>/);
    assert.equal(application.$['android:allowBackup'], 'false');
    const rules = application.$['android:dataExtractionRules'].replace('@', '');
    const xml = await XML.parseXMLAsync(read(`android/app/src/main/res/${rules}.xml`));
    for (const way of ['cloud-backup', 'device-transfer']) {
      const [{ exclude }] = xml['data-extraction-rules'][way];
      assert.ok(exclude.some(({ $ }) => $.domain === 'database'));
    }
  });

  test('a release allows no plain http to the internet', () => {
    assert.equal(application.$['android:usesCleartextTraffic'], undefined);
    assert.match(plist, /<key>NSAllowsArbitraryLoads<\/key><false\/>/);
  });

  test('the shopper chooses the direction, and the system chooses light or dark', () => {
    const resource = (name) => read(`android/app/src/main/res/values/${name}.xml`);
    assert.equal(application.$['android:supportsRtl'], 'true');
    assert.doesNotMatch(plist + resource('strings'), /ExpoLocalization_\w+RTL/);
    assert.match(plist, /<key>UIUserInterfaceStyle<\/key><string>Automatic</);
    assert.match(resource('styles'), /name="AppTheme" parent="[\w.]+DayNight/);
  });

  test('Android gets the key of its street map', () => {
    const { $ } = application['meta-data'].find(({ $ }) => $['android:name'].endsWith('API_KEY'));
    assert.equal($['android:value'], MAPS_KEY);
  });
});

test('the app bundles for iOS and Android', async () => {
  // Expo's Hermes compiler is not built for Linux on Arm.
  const compiles = process.platform !== 'linux' || process.arch === 'x64';
  await node(
    '.',
    ...['node_modules/expo/bin/cli', 'export'],
    ...['--platform', 'ios', '--platform', 'android', '--output-dir', join(copy, 'bundles')],
    ...(compiles ? [] : ['--no-bytecode']),
  );
  const { fileMetadata } = JSON.parse(read('bundles/metadata.json'));
  for (const platform of ['ios', 'android']) {
    const { bundle, assets } = fileMetadata[platform];
    assert.match(read(join('bundles', bundle)), /RNSScreenStack/);
    assert.ok(assets.some(({ ext }) => ext === 'ttf'));
  }
});
