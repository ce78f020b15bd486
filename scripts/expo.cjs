// Runs Expo's CLI with its telemetry off and no call to Expo's servers, on any shell.
Object.assign(process.env, {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
});
require('expo/bin/cli');
