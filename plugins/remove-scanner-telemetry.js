const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT = 'com.google.android.datatransport.runtime';

const SENDERS = {
  service: [
    `${TRANSPORT}.backends.TransportBackendDiscovery`,
    `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

/** expo-camera scans with Google's ML Kit on Android, which reports its use to Google through these components. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults),
    );
    for (const [tag, names] of Object.entries(SENDERS)) {
      application[tag] = [
        ...(application[tag] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return mod;
  });
