import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const generated = (path) => readFileSync(join(project, path), 'utf8');
const manifest = () => generated('android/app/src/main/AndroidManifest.xml');

// Generates both native projects in a copy, from the template that ships with Expo.
beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'plugins', 'assets/images'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  execFileSync(process.execPath, [resolve('scripts/expo.cjs'), 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(project, { recursive: true }));

const permissionsIn = (xml, removed) =>
  [...xml.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name.replace('android.permission.', ''));

test('neither platform copies the data to its cloud', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(manifest()).toContain('android:dataExtractionRules=');
  expect(generated('ios/GymLog/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});

test("the scanner's telemetry is cut off", () => {
  const removed = manifest().match(/(?<=datatransport[\w.]*\.)\w+(?=" tools:node="remove")/g);
  expect(removed.sort()).toEqual([
    'AlarmManagerSchedulerBroadcastReceiver',
    'JobInfoSchedulerService',
    'TransportBackendDiscovery',
  ]);
});

test("Android gets only these permissions, the libraries' own manifests included", () => {
  const libraries = readdirSync('node_modules')
    .flatMap((name) =>
      name.startsWith('@') ? readdirSync(`node_modules/${name}`).map((inner) => `${name}/${inner}`) : name,
    )
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
  const blocked = permissionsIn(manifest(), true);
  const asked = [manifest(), ...libraries]
    .flatMap((xml) => permissionsIn(xml, false))
    .filter((name) => !blocked.includes(name));
  expect([...new Set(asked)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_RESTING_HEART_RATE',
    'health.READ_SLEEP',
    'health.READ_STEPS',
    'health.WRITE_EXERCISE',
    'health.WRITE_NUTRITION',
    'health.WRITE_WEIGHT',
  ]);
});

test('iOS gets only these permissions, each with a reason of our own', () => {
  const reasons = [
    ...generated('ios/GymLog/Info.plist').matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)<\/string>/g,
    ),
  ];
  expect(reasons.map(([, name]) => name).sort()).toEqual([
    'Camera',
    'HealthShare',
    'HealthUpdate',
    'LocalNetwork',
    'Microphone',
    'PhotoLibrary',
    'SpeechRecognition',
  ]);
  expect(reasons.filter(([, , reason]) => reason.includes('PRODUCT_NAME'))).toEqual([]);
});

test.each(['services/device/a.web.ts', 'components/ui/A.tsx'])('lint keeps %s off the network', (path) => {
  const rules = ['no-restricted-imports', 'no-restricted-globals'];
  const code = "import axios from 'axios';\nfetch(axios);\n";
  const lint = ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', path, '--format', 'json'];
  const [{ messages }] = JSON.parse(
    spawnSync(process.execPath, lint, { input: code, encoding: 'utf8' }).stdout,
  );
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(expect.arrayContaining(rules));
});
