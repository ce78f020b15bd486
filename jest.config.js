const shared = {
  moduleNameMapper: { '\\.css$': '<rootDir>/__tests__/support/empty.js', '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@noble',
  '@notifee',
  '@scure',
];
const transformIgnorePatterns = [`node_modules/(?!(${untranspiled.join('|')}))`];

/** Screens render under each phone's preset; everything else runs as plain Node, which is far quicker. */
const screens = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/devices.ts'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transformIgnorePatterns,
    },
    screens('ios'),
    screens('android'),
  ],
};
