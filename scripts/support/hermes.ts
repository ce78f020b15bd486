import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';

const ROOT = resolve(__dirname, '../..');
const PLATFORM_FOLDERS: Record<string, string> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
  linux: 'linux64-bin',
};
const HERMES = join(ROOT, 'node_modules/hermes-engine-cli', PLATFORM_FOLDERS[process.platform]!, 'hermes');

// Required, because Babel ships without types.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const babel = require('@babel/core') as { transformSync(code: string, options: object): { code: string } };

/** React Native has these, and libraries construct them on import. Using one fails, as it should. */
const PRELUDE = `
  var console = { log: print, warn: print, error: print }; function TextEncoder() {} function TextDecoder() {}
  // The app's newer Hermes has this built in.
  Object.defineProperty(Array.prototype, 'at', { value: function (i) { return this[i < 0 ? this.length + i : i]; } });`;

function bundle(contents: string): string {
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: ROOT },
    absWorkingDir: ROOT,
    bundle: true,
    write: false,
    target: 'es2019',
    mainFields: ['react-native', 'browser', 'module', 'main'],
    logLevel: 'error',
  });
  // This Hermes is older than the app's, and knows neither classes nor block scopes.
  return babel.transformSync(outputFiles[0]!.text, {
    filename: 'bundle.js',
    cwd: ROOT,
    configFile: false,
    babelrc: false,
    compact: true,
    presets: [
      [
        '@react-native/babel-preset',
        {
          enableBabelRuntime: false,
          disableImportExportTransform: true,
          unstable_transformProfile: 'default',
          dev: false,
        },
      ],
    ],
  }).code;
}

/**
 * Runs pure code on Hermes, the phones' engine. The file exports `run(input)`, which may be async.
 * Input and result travel as JSON. Time things in there with `Date.now()`.
 */
export function runOnHermes<Result>(entryFile: string, input: unknown = null): Result {
  const program = bundle(`
    import { run } from ${JSON.stringify(resolve(entryFile))};
    Promise.resolve(JSON.parse(INPUT)).then(run).then(
      (result) => print(JSON.stringify({ result })),
      (error) => print(JSON.stringify({ error: String(error && error.stack || error) })),
    );`);
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    const file = join(folder, 'program.js');
    writeFileSync(file, `${PRELUDE}\nvar INPUT = ${JSON.stringify(JSON.stringify(input))};\n${program}`);
    const output = execFileSync(HERMES, ['-O', '-w', file], { encoding: 'utf8', maxBuffer: Infinity });
    const { result, error } = JSON.parse(output.trimEnd().split('\n').pop()!) as {
      result: Result;
      error?: string;
    };
    if (error) throw new Error(`On Hermes: ${error}`);
    return result;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
