import bundle from '@/drizzle/migrations';
import type { SqlConnection } from '@/src/types/sql';
import { UserError } from '@/src/utils/messages';
import { inTransaction } from './client';

const scripts: Record<string, string> = bundle.migrations;
export const MIGRATIONS: string[] = Object.keys(scripts)
  .sort()
  .map((name) => scripts[name]!);

/** Applies every pending migration in one transaction, so a failure leaves the data as it was. */
export async function migrate(connection: SqlConnection, migrations: string[] = MIGRATIONS): Promise<void> {
  const version = Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);
  if (version > migrations.length) throw new UserError('startup.newerData');
  if (version < migrations.length) {
    // Rebuilding a table would otherwise cascade into its children.
    await connection.exec('PRAGMA foreign_keys = OFF');
    await inTransaction(connection, async () => {
      for (const script of migrations.slice(version)) await connection.exec(script);
      const orphans = await connection.query('PRAGMA foreign_key_check', []);
      if (orphans.length > 0) throw new Error(`${orphans.length} rows lost their parent`);
      await connection.exec(`PRAGMA user_version = ${migrations.length}`);
    }).catch((cause: unknown) => {
      throw new UserError('startup.migrationFailed', undefined, { cause });
    });
  }
  await connection.exec('PRAGMA foreign_keys = ON');
}
