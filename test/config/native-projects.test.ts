import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const REPOSITORY_ROOT = resolve(__dirname, '../..');
let projectRoot: string;

function runExpo(commandArguments: string[], apiKey: string): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_API_KEY: apiKey },
  });
}

function introspectConfig(apiKey: string) {
  return JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], apiKey));
}

function readProjectFile(path: string): string {
  return readFileSync(join(projectRoot, path), 'utf8');
}

beforeAll(() => {
  projectRoot = mkdtempSync(join(tmpdir(), 'dishmark-'));
  for (const name of ['app.config.js', 'package.json', 'plugins', 'assets']) {
    cpSync(join(REPOSITORY_ROOT, name), join(projectRoot, name), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(projectRoot, 'node_modules'), 'junction');
});
afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('the introspected release configuration', () => {
  let config;
  beforeAll(() => {
    config = introspectConfig('');
  });

  function listAndroidPermissions(isRemoved: boolean): string[] {
    return config._internal.modResults.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('gives plain reasons for the iOS permissions, and declares no others', () => {
    const reasons = Object.entries(config._internal.modResults.ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: 'Dishmark uses the camera when you take a photo of a meal.',
      NSPhotoLibraryUsageDescription: 'Dishmark copies the photos you choose into your diary.',
      NSLocationWhenInUseUsageDescription:
        'Dishmark uses your location to show places near you and to mark where a place is.',
      NSMotionUsageDescription: 'Dishmark never asks for or reads your motion activity.',
      // The build phase that removes this key from a release recognizes it by this text.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('has no iOS background mode', () => {
    expect(config._internal.modResults.ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('declares only the needed Android permissions', () => {
    expect(listAndroidPermissions(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the unused Android permissions that libraries add', () => {
    expect(listAndroidPermissions(true)).toEqual([
      'ACCESS_WIFI_STATE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('does not check for updates', () => {
    expect(config._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test('turns the map off without an API key', () => {
    expect(config.extra.hasGoogleMapsApiKey).toBe(false);
  });

  test('turns the map on with an API key', () => {
    expect(introspectConfig('test-key').extra.hasGoogleMapsApiKey).toBe(true);
  });
});

describe("the projects generated from Expo's template", () => {
  const APP_DELEGATE = 'ios/Dishmark/AppDelegate.swift';
  const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  beforeAll(() => {
    const template = join(REPOSITORY_ROOT, 'node_modules/expo/template.tgz');
    runExpo(['prebuild', '--no-install', '--template', template], 'test-key');
  });

  test('exclude Documents from iOS backups before launch finishes', () => {
    const [launchMethod] = readProjectFile(APP_DELEGATE).match(
      /didFinishLaunchingWithOptions launchOptions[^]*?return super\.application/,
    );

    expect(launchMethod).toMatch(
      /\.documentDirectory[^]*isExcludedFromBackup = true\s+try documentsUrl\.setResourceValues/,
    );
  });

  test('turn Android backups off and name the extraction rules', () => {
    expect(readProjectFile(ANDROID_MANIFEST)).toContain('android:allowBackup="false"');
    expect(readProjectFile(ANDROID_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'exclude all Android storage from %s',
    (section) => {
      const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
      const [, content] = rules.match(new RegExp(`<${section}>([^]*)</${section}>`));

      expect(content.trim().split(/\s*\n\s*/)).toEqual([
        '<exclude domain="root" path="."/>',
        '<exclude domain="file" path="."/>',
        '<exclude domain="database" path="."/>',
        '<exclude domain="sharedpref" path="."/>',
        '<exclude domain="external" path="."/>',
      ]);
    },
  );

  test('pass the API key to both map SDKs', () => {
    expect(readProjectFile(APP_DELEGATE)).toContain('GMSServices.provideAPIKey("test-key")');
    expect(readProjectFile(ANDROID_MANIFEST)).toContain('geo.API_KEY" android:value="test-key"');
  });

  test("remove the development client's local network keys from an iOS release", () => {
    expect(readProjectFile('ios/Dishmark.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });
});
