const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const AREAS = ['training', 'nutrition', 'body', 'stats', 'transfer', 'settings'];
const folders = (parent, names) => names.map((name) => `./${parent}/${name}`);
const areasBut = (...kept) => AREAS.filter((area) => !kept.includes(area));
const UPPER = ['./app', './components', './hooks'];

/** Each layer, and what it may not import. docs/architecture.md has the same as a table. */
const layers = [
  { target: ['./app', './components'], from: ['./services', './src/db'] },
  { target: './components', from: './app' },
  ...AREAS.map((area) => ({ target: `./components/${area}`, from: folders('components', areasBut(area)) })),
  {
    target: './components/ui',
    from: [...folders('components', AREAS), ...folders('hooks', [...AREAS, 'data'])],
  },
  { target: './hooks', from: ['./app', './components', './src/db'] },
  {
    target: folders('hooks', ['ui', 'data']),
    from: [...folders('hooks', AREAS), ...folders('services', AREAS)],
  },
  { target: './services', from: UPPER },
  {
    target: folders('services', areasBut('stats', 'transfer')),
    from: folders('services', ['stats', 'transfer']),
  },
  { target: './services/settings', from: folders('services', ['training', 'nutrition', 'body']) },
  { target: folders('services', [...AREAS, 'device', 'remote']), from: './services/runtime.ts' },
  { target: folders('services', ['device', 'remote']), from: [...folders('services', AREAS), './src/db'] },
  { target: ['./src', './constants'], from: [...UPPER, './services'] },
  { target: folders('src', ['utils', 'validators', 'i18n']), from: './src/db' },
  { target: folders('src', ['db', 'validators']), from: './src/i18n' },
  { target: './src/utils', from: folders('src', ['validators', 'i18n']) },
  { target: ['./src/types', './constants'], from: folders('src', ['db', 'utils', 'validators', 'i18n']) },
  { target: [...UPPER, './services', './src'], from: ['./scripts', './__tests__'] },
];

const packages = {
  sql: { group: ['drizzle-orm', 'drizzle-orm/*'], message: 'SQL belongs in services and src/db.' },
  network: { group: ['axios', 'expo/fetch'], message: 'Only services/remote reaches the network.' },
  device: {
    regex:
      '^(expo-(sqlite|secure-store|file-system|document-picker|image-picker|image-manipulator|sharing|clipboard|crypto|haptics|speech-recognition)|@notifee|@kingstinct|@react-native-ai|react-native-health-connect)(/|$)',
    message: 'Native modules sit behind an adapter in services/device.',
  },
  react: { regex: '^(react|expo)', allowTypeImports: true, message: 'This layer is plain TypeScript.' },
  barrels: {
    regex: '^(lucide-react-native|date-fns)$',
    allowTypeImports: true,
    message: 'Import the single file: Metro bundles all of a barrel.',
  },
};
const banned = (files, ...names) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: ['barrels', ...names].map((name) => packages[name]) }],
  },
});

const APP_CODE = ['{app,components,hooks,services,src,constants}/**/*.{ts,tsx}'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const WEB_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'crypto', 'WebAssembly', 'Buffer'];
const missingOnHermes = { message: 'Hermes lacks this.' };

module.exports = defineConfig([
  { ignores: ['dist/', 'drizzle/', '.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: APP_CODE,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layers }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...WEB_GLOBALS],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...missingOnHermes },
        { object: 'Object', property: 'groupBy', ...missingOnHermes },
        { object: 'Map', property: 'groupBy', ...missingOnHermes },
        { object: 'Date', property: 'parse', message: 'Hermes accepts impossible dates.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
          message: 'Hermes has no iterator helpers: spread the iterator first.',
        },
      ],
    },
  },
  { files: ['**/*.web.{ts,tsx}'], rules: { 'no-restricted-globals': ['error', ...NETWORK_GLOBALS] } },
  banned(APP_CODE, 'sql', 'network', 'device'),
  banned(['services/**', 'src/db/**'], 'network', 'device', 'react'),
  banned(['services/device/**'], 'sql', 'network'),
  banned(['services/remote/**'], 'sql'),
  banned(['src/{utils,validators,types}/**'], 'sql', 'network', 'device', 'react'),
  { files: ['__tests__/**'], rules: { 'no-empty-pattern': 'off' } },
]);
