// Stand-ins for what only a phone has. The database is real SQLite.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@/services/device/sqlite', () => {
  const Sqlite = jest.requireActual('better-sqlite3');
  const { connectTo } = jest.requireActual('@/scripts/support/node-core');
  return { openConnection: async () => connectTo(new Sqlite(':memory:')) };
});
jest.mock('@/services/device/ids', () => ({ randomId: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@/services/device/cryptography', () => ({
  cryptography: jest.requireActual('@/scripts/support/node-cryptography').nodeCryptography,
}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
// Expo Router's test helpers put this mock in Reanimated's place, and it lacks one hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
