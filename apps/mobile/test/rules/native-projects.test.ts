import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const APP = path.join(import.meta.dirname, '../..');
const fromApp = createRequire(path.join(APP, 'package.json'));
const workspace = fs.mkdtempSync(path.join(os.tmpdir(), 'clinic-photos-native-'));
const project = path.join(workspace, 'app');
const read = (file: string) => fs.readFileSync(path.join(project, file), 'utf8');
const readPlist = (file: string) => fromApp('@expo/plist').default.parse(read(`ios/ClinicPhotoRecords/${file}`));

async function run(command: string, ...flags: string[]) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CLINIC_PHOTOS_BUILD: '7' };
  const options = { cwd: project, env, maxBuffer: 2 ** 24 };
  return (await promisify(execFile)(process.execPath, [fromApp.resolve(command), ...flags], options)).stdout;
}

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins']) {
    fs.cpSync(path.join(APP, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.join(APP, '../../node_modules'), path.join(workspace, 'node_modules'));
  fs.symlinkSync(path.join(APP, 'node_modules'), path.join(project, 'node_modules'));
  const template = path.join(path.dirname(fromApp.resolve('expo/package.json')), 'template.tgz');
  await run('expo/bin/cli', 'prebuild', '--no-install', '--template', template);
}, 300_000);
afterAll(() => fs.rmSync(workspace, { recursive: true, force: true }));

const [major = 0, minor = 0, patch = 0] = (fromApp('./package.json').version as string).split('.').map(Number);
const BUILD_NUMBER = major * 1e7 + minor * 1e5 + patch * 1e3 + 7;

test('the iOS project has the scene life cycle, without which Xcode 27 builds stop at launch', () => {
  const scenes = readPlist('Info.plist').UIApplicationSceneManifest.UISceneConfigurations;
  expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  const delegate = read('ios/ClinicPhotoRecords/AppDelegate.swift');
  expect(delegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame:');
});

test('the iOS project encrypts its database, needs HTTPS and asks only for what the app uses', () => {
  const info = readPlist('Info.plist');
  expect(info).toMatchObject({
    CFBundleVersion: String(BUILD_NUMBER),
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  });
  const reasons = Object.keys(info).flatMap((key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? []);
  expect(reasons.sort()).toEqual(['Camera', 'FaceID', 'LocalNetwork', 'Motion', 'PhotoLibrary']);
  expect(info.UIFileSharingEnabled).toBeUndefined();
  expect({ ...readPlist('ClinicPhotoRecords.entitlements') }).toEqual({});
  expect(JSON.parse(read('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true');
});

test("an Android release is signed with the clinic's key or not built, and its number rises", () => {
  const gradle = read('android/app/build.gradle');
  const signers = [...gradle.matchAll(/(\w+) \{\s+signingConfig signingConfigs\.(\w+)/g)].map((match) =>
    match.slice(1),
  );
  expect(signers).toEqual([
    ['debug', 'debug'],
    ['release', 'clinic'],
  ]);
  expect(gradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
  expect(gradle).toMatch(/clinic \{\s+def keystore = System\.getenv\('CLINIC_PHOTOS_KEYSTORE'\)/);
  expect(gradle).toContain("A release needs the clinic's own key");
  expect(gradle).toContain(`versionCode ${BUILD_NUMBER}\n`);
});

test('the Android project encrypts its database, needs HTTPS, makes no backup and asks only for what the app uses', () => {
  expect(read('android/gradle.properties').split('\n')).toEqual(
    expect.arrayContaining(['expo.sqlite.useSQLCipher=true', 'android.minSdkVersion=30']),
  );
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:networkSecurityConfig="@xml/network_security_config"');
  expect(read('android/app/src/main/res/xml/network_security_config.xml')).toContain(
    'cleartextTrafficPermitted="false"',
  );
  const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g)];
  expect(asked.map(([, name]) => name).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test.each([
  ['apple', ['CloseUpLensModule', 'ParcelCourierModule', 'ParcelWakeUp']],
  ['android', ['org.clinicphotos.modules.ParcelCourierModule']],
])("the app's own native code is linked on %s", async (platform, classes) => {
  const { modules } = JSON.parse(await run('expo/bin/autolinking', 'resolve', '--platform', platform, '--json'));
  const ours = JSON.stringify(
    modules.find(({ packageName }: { packageName: string }) => packageName === 'clinic-photos'),
  );
  for (const name of classes) expect(ours).toContain(`"${name}"`);
});
