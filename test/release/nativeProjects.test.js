import configPlugins from 'expo/config-plugins.js';
import { cp, readFile, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import plist from 'plist';
import {
  CLIENT_DIRECTORY,
  createTemporaryDirectory,
  RELEASE_ENVIRONMENT,
  ROOT_DIRECTORY,
  runExpo,
} from './expoCli.js';

const { IOSConfig, XML } = configPlugins;
const CONFIG_PATHS = [
  'app.config.js',
  'assets/icon',
  'createAppConfig.js',
  'package.json',
  'plugins',
];

let projectDirectory;

// Prebuild rewrites package.json, so it runs on a copy of the project.
beforeAll(async () => {
  projectDirectory = await createTemporaryDirectory();
  for (const configPath of CONFIG_PATHS) {
    await cp(path.join(CLIENT_DIRECTORY, configPath), path.join(projectDirectory, configPath), {
      recursive: true,
    });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], { projectDirectory });
}, 180_000);

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('Android', () => {
  const ENTITLEMENT_ONLY = { include: [{ $: { domain: 'file', path: 'SQLite/entitlement.db' } }] };
  let manifest;
  let application;

  function readXml(filePath) {
    return XML.readXMLAsync({
      path: path.join(projectDirectory, 'android/app/src/main', filePath),
    });
  }

  function readReferencedXml(attributeName) {
    return readXml(`res/${application.$[attributeName].replace('@', '')}.xml`);
  }

  function listPermissions(mergeRule) {
    return manifest['uses-permission']
      .filter((element) => element.$['tools:node'] === mergeRule)
      .map((element) => element.$['android:name'])
      .sort();
  }

  beforeAll(async () => {
    ({ manifest } = await readXml('AndroidManifest.xml'));
    [application] = manifest.application;
  });

  test('requests only the permissions that a feature uses', () => {
    expect(listPermissions(undefined)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('removes the storage and overlay permissions that libraries declare', () => {
    expect(listPermissions('remove')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows backup', () => {
    expect(application.$['android:allowBackup']).toBe('true');
  });

  test('backs up only entitlement.db on Android 11 and earlier', async () => {
    expect(await readReferencedXml('android:fullBackupContent')).toEqual({
      'full-backup-content': ENTITLEMENT_ONLY,
    });
  });

  test('backs up and transfers only entitlement.db on Android 12 and later', async () => {
    expect(await readReferencedXml('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [ENTITLEMENT_ONLY],
        'device-transfer': [ENTITLEMENT_ONLY],
      },
    });
  });

  test('has the Android map key', () => {
    expect(application['meta-data'].map((element) => element.$)).toContainEqual({
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': RELEASE_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY,
    });
  });

  test('does not allow cleartext HTTP', () => {
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  });
});

describe('iOS', () => {
  let infoPlist;

  beforeAll(async () => {
    const infoPlistPath = IOSConfig.Paths.getInfoPlistPath(projectDirectory);
    infoPlist = plist.parse(await readFile(infoPlistPath, 'utf8'));
  });

  test('names the app Kākou', () => {
    expect(infoPlist).toMatchObject({ CFBundleDisplayName: 'Kākou', CFBundleName: 'Kākou' });
  });

  test('follows the system theme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('has only the usage descriptions that the binary requires', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      // Added by expo-dev-client, with a build phase that removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never requested, but required because expo-location links CoreMotion.
      'NSMotionUsageDescription',
    ]);
  });

  test('initializes Google Maps with the iOS map key', () => {
    expect(IOSConfig.Paths.getAppDelegate(projectDirectory).contents).toContain(
      `GMSServices.provideAPIKey("${RELEASE_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY}")`,
    );
  });

  test('links the Google Maps provider', async () => {
    const podfile = await readFile(path.join(projectDirectory, 'ios/Podfile'), 'utf8');

    expect(podfile).toContain("pod 'react-native-maps/Google'");
  });

  test('does not allow cleartext HTTP to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});
