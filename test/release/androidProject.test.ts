/** Checks the output of `expo prebuild`. Gradle merges the library manifests into it later. */
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { PROJECT_DIRECTORY, runExpo } from './expoCli';

// Prebuild runs on a copy, so that it does not overwrite a developer's android/ directory.
const copyDirectory = mkdtempSync(path.join(tmpdir(), 'trundle-prebuild-'));

function readAndroidFile(relativePath: string) {
  return readFileSync(path.join(copyDirectory, 'android', relativePath), 'utf8');
}

async function readManifest(variant: string) {
  const manifestPath = path.join(copyDirectory, `android/app/src/${variant}/AndroidManifest.xml`);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

async function readPermissions(variant: string) {
  const entries = (await readManifest(variant))['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    attributes,
    isRemoved: attributes['tools:node'] === 'remove',
  }));
  return {
    declared: entries
      .filter((entry) => !entry.isRemoved)
      .map((entry) => entry.name)
      .sort(),
    removed: entries
      .filter((entry) => entry.isRemoved)
      .map((entry) => entry.name)
      .sort(),
    getAttributes: (name: string) => entries.find((entry) => entry.name === name).attributes,
  };
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--platform', 'android', '--no-install'], copyDirectory);
});

afterAll(() => rmSync(copyDirectory, { recursive: true }));

test('a release build declares exactly the permissions that the app uses', async () => {
  const { declared } = await readPermissions('main');
  const { removed } = await readPermissions('release');

  expect(declared.filter((name) => !removed.includes(name))).toEqual([
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'HIGH_SAMPLING_RATE_SENSORS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test('every build removes the permissions that libraries add and the app does not use', async () => {
  expect((await readPermissions('main')).removed).toEqual([
    'ACTIVITY_RECOGNITION',
    'BLUETOOTH_ADVERTISE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('a release build removes INTERNET and SYSTEM_ALERT_WINDOW', async () => {
  expect((await readPermissions('release')).removed).toEqual(['INTERNET', 'SYSTEM_ALERT_WINDOW']);
});

test('a development build keeps INTERNET, to reach Metro', async () => {
  expect((await readPermissions('main')).declared).toContain('INTERNET');
  expect((await readPermissions('debug')).removed).not.toContain('INTERNET');
});

test.each(['BLUETOOTH', 'BLUETOOTH_ADMIN', 'ACCESS_FINE_LOCATION'])(
  '%s ends at API 30',
  async (name) => {
    expect((await readPermissions('main')).getAttributes(name)['android:maxSdkVersion']).toBe('30');
  },
);

test('BLUETOOTH_SCAN is marked neverForLocation', async () => {
  const attributes = (await readPermissions('main')).getAttributes('BLUETOOTH_SCAN');

  expect(attributes['android:usesPermissionFlags']).toBe('neverForLocation');
});

test('the manifest can see speech recognition services', () => {
  expect(readAndroidFile('app/src/main/AndroidManifest.xml')).toContain(
    'android.speech.RecognitionService',
  );
});

// At target 37 a closed socket reads -1, and the Bluetooth library's read loop never ends.
test('targetSdk is 36', () => {
  expect(readAndroidFile('gradle.properties')).toMatch(/^android\.targetSdkVersion=36$/m);
});

test('backup is off', async () => {
  const [application] = (await readManifest('main')).application;

  expect(application.$['android:allowBackup']).toBe('false');
});

test.each(['background', 'foreground', 'monochrome'])(
  'the adaptive icon has a %s layer',
  (layer) => {
    expect(readAndroidFile('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      `<${layer} `,
    );
  },
);

test.each([
  ['values', '#fafafa'],
  ['values-night', '#09090b'],
])('the splash background in %s is %s', (directory, color) => {
  expect(readAndroidFile(`app/src/main/res/${directory}/colors.xml`)).toContain(
    `<color name="splashscreen_background">${color}</color>`,
  );
});
