import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { buildSync } from 'esbuild';

const ROOT = resolve(__dirname, '../..');

/**
 * Runs code that needs SQLite without a JIT, as on phones. The file exports an async `run(input)`.
 * Input and result travel as JSON.
 */
export function runJitless<Result>(entryFile: string, input: unknown): Result {
  const contents = `
    import { run } from ${JSON.stringify(resolve(entryFile))};
    run(${JSON.stringify(input)}).then((result) => console.log(JSON.stringify(result)));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: ROOT },
    absWorkingDir: ROOT,
    bundle: true,
    write: false,
    platform: 'node',
    packages: 'external',
    loader: { '.sql': 'text' },
  });
  const output = execFileSync(process.execPath, ['--jitless', '--no-expose-wasm', '-'], {
    cwd: ROOT,
    input: outputFiles[0]!.text,
    encoding: 'utf8',
  });
  return JSON.parse(output) as Result;
}
