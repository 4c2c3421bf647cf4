const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_COMPONENTS = [
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  [
    'receiver',
    'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  ],
];

/**
 * Removes the components through which ML Kit, expo-camera's QR decoder, uploads
 * usage metrics to Google. ML Kit has no setting for this.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutScannerMetrics(appConfig) {
  return withAndroidManifest(appConfig, config => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(
      config.modResults,
    );
    const application =
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, className] of TRANSPORT_COMPONENTS) {
      const name = `${TRANSPORT_PACKAGE}.${className}`;
      application[tag] = [
        ...(application[tag] ?? []).filter(
          element => element.$['android:name'] !== name,
        ),
        { $: { 'android:name': name, 'tools:node': 'remove' } },
      ];
    }
    return config;
  });
};
