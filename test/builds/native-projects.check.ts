import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { afterEach, expect, test, vi } from 'vitest';
import { PHONE_PROJECT } from '../../dev/server/expo.ts';
import appConfig from '../../frontend/app.config.ts';
import { expo } from './support.ts';

// Prebuild rewrites package.json, so it is given a copy.
const COPY = `${PHONE_PROJECT}/.cache/prebuild`;
afterEach(() => rmSync(COPY, { recursive: true, force: true }));

async function prebuild(env) {
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(`${PHONE_PROJECT}/${name}`, `${COPY}/${name}`, { recursive: true });
  writeFileSync(`${COPY}/services.json`, '{}');
  writeFileSync(`${COPY}/services.plist`, '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>');
  await expo(COPY, ['prebuild', '--no-install'], env);
  const read = (path) => readFileSync(`${COPY}/${path}`, 'utf8');
  return {
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    gradle: read('android/app/build.gradle'),
    plist: read('ios/Pedhi/Info.plist'),
    appDelegate: read('ios/Pedhi/AppDelegate.swift'),
    entitlements: read('ios/Pedhi/Pedhi.entitlements'),
    pods: read('ios/Podfile.properties.json'),
  };
}

function expectSceneSupport({ plist, appDelegate }) {
  expect(plist).toContain('EXExpoAppSceneDelegate');
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('startReactNative');
}

test('the native projects start under Xcode 27, are numbered, and ask only for what duty tracking needs', async () => {
  const startedAt = Math.floor(Date.now() / 60_000);
  const { manifest, gradle, plist, appDelegate, entitlements } = await prebuild({});
  const asked = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
  ].map(([, name]) => name);
  expect(asked).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
      'POST_NOTIFICATIONS',
    ]),
  );
  expect(
    asked.filter((name) =>
      ['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'].includes(name),
    ),
  ).toEqual([]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toMatch(/usesCleartextTraffic="true"|geo\.API_KEY/);
  expect(gradle).not.toContain('crashlytics');

  expect(plist).toMatch(/NSLocationWhenInUseUsageDescription<\/key>\s*<string>Pedhi shares/);
  expect(/UIBackgroundModes<\/key>(.*?)<\/array>/s.exec(plist)[1]).toContain('<string>location</string>');
  expect(plist).not.toMatch(/NSMicrophoneUsageDescription/);
  expect(plist).toMatch(/NSCameraUsageDescription/);
  expect(entitlements).toContain('webcredentials:pedhi.example.com');
  expectSceneSupport({ plist, appDelegate });

  const builds = [/versionCode (\d+)/.exec(gradle), /CFBundleVersion<\/key>\s*<string>(\d+)/.exec(plist)];
  for (const [, number] of builds) expect(Number(number)).toBeGreaterThanOrEqual(startedAt);
});

test('a build with its keys gets the map and Crashlytics', async () => {
  const { manifest, gradle, pods, plist, appDelegate } = await prebuild({
    GOOGLE_MAPS_ANDROID_KEY: 'map-key',
    GOOGLE_SERVICES_JSON: './services.json',
    GOOGLE_SERVICES_PLIST: './services.plist',
  });
  expect(manifest).toContain('android:name="com.google.android.geo.API_KEY" android:value="map-key"');
  expect(gradle).toContain('com.google.firebase.crashlytics');
  expect(JSON.parse(pods)['ios.useFrameworks']).toBe('dynamic');
  expect(appDelegate).toContain('FirebaseApp.configure()');
  expectSceneSupport({ plist, appDelegate });
});

test('a release build refuses a server without https', () => {
  vi.stubEnv('PEDHI_API_URL', 'http://pedhi.example.com');
  expect(appConfig).toThrow('must use https');
});
