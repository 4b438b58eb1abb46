// Fails unless the native projects from `expo prebuild` allow ws:// to a manikin in a release build,
// ask for exactly the permissions that the app uses, and remove ML Kit's metrics backend.
const { AndroidConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../package.json');

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // The offline banner
  'CAMERA', // QR codes
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS', // The audio mode
  'VIBRATE', // Haptics
];
// Declared by androidx.biometric, which Gradle fetches for expo-secure-store.
const MAVEN_PERMISSIONS = ['USE_BIOMETRIC', 'USE_FINGERPRINT'];
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription', // QR codes
  'NSLocalNetworkUsageDescription', // Simulator Control
  'NSPhotoLibraryUsageDescription', // Lesson Builder uploads
];

const projectDirectory = process.argv[2];
const { readAndroidManifestAsync } = AndroidConfig.Manifest;

async function checkAndroidManifest() {
  const manifestPaths = [
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    // Gradle merges each library's permissions into the app's, except those marked for removal.
    ...Object.keys(dependencies)
      .map((name) => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(fs.existsSync),
  ];
  const files = await Promise.all(manifestPaths.map((file) => readAndroidManifestAsync(file)));
  const entries = files.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const getName = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const removedNames = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  const permissions = new Set(
    [...entries.map(getName), ...MAVEN_PERMISSIONS].filter((name) => !removedNames.includes(name)),
  );

  assert.deepEqual([...permissions].sort(), ANDROID_PERMISSIONS);
  const [application] = files[0].manifest.application;
  assert.equal(application.$['android:usesCleartextTraffic'], 'true');
  const metricsService = application.service.find((service) =>
    getName(service).endsWith('.TransportBackendDiscovery'),
  );
  assert.equal(metricsService.$['tools:node'], 'remove');
  console.log(`android: cleartext allowed, ${permissions.size} permissions`);
}

function checkInfoPlist() {
  const plist = fs.readFileSync(path.join(projectDirectory, 'ios/Bellside/Info.plist'), 'utf8');
  const usages = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)];

  assert.deepEqual(usages.map(([, key]) => key).sort(), IOS_USAGE_KEYS);
  usages.forEach(([, key, text]) => assert.match(text, /^Bellside /, `${key} has a default text.`));
  assert.match(plist, /<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  assert.doesNotMatch(plist, /<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>|UIBackgroundModes/);
  console.log(`ios: local networking allowed, ${usages.length} permissions`);
}

checkInfoPlist();
void checkAndroidManifest();
