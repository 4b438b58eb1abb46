const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Without this service, Google's transport library finds no backend and drops ML Kit's metrics. */
const METRICS_BACKEND_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
/** Has Play services download its code scanner at install time. The app scans with its own view. */
const SCANNER_DOWNLOAD_METADATA = 'com.google.mlkit.vision.DEPENDENCIES';

function addRemoval(elements = [], name) {
  return [
    ...elements.filter(({ $ }) => $['android:name'] !== name),
    { $: { 'android:name': name, 'tools:node': 'remove' } },
  ];
}

/** Removes from the merged Android manifest the entries through which ML Kit contacts Google. */
module.exports = function withoutMlKitServices(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemoval(application.service, METRICS_BACKEND_SERVICE);
    application['meta-data'] = addRemoval(application['meta-data'], SCANNER_DOWNLOAD_METADATA);
    return config;
  });
};
