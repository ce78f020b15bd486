import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { translateMessage } from '@/src/i18n/i18n';
import { UserError } from '@/src/utils/messages';
import { modulesIn } from '../support/modules-in';

/** Each file in `kinds/` exports one as `probe`. What it returns is printed as JSON. */
export type Probe = (file: string, options: { unit?: string }) => Promise<unknown>;

async function main(): Promise<void> {
  const kinds = modulesIn<{ probe: Probe }>(join(__dirname, 'kinds'));
  const { values, positionals } = parseArgs({
    options: { unit: { type: 'string' } },
    allowPositionals: true,
  });
  const [kind = '', file] = positionals;
  const load = kinds.get(kind);
  if (!load || !file)
    throw new Error(`Usage: npm run -s probe -- ${[...kinds.keys()].join('|')} FILE [--unit kg|lb]`);
  console.log(JSON.stringify(await load().probe(file, values)));
}

main().catch((error: Error) => {
  console.error(error instanceof UserError ? translateMessage(error.detail) : error.message);
  process.exitCode = 1;
});
