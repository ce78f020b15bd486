import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import type { Remote } from './remote-stand-in';

export interface BlsRow {
  code: string;
  en: string;
  de: string;
  /** A string is one of the table's markers. */
  nutrients: Record<string, number | string>;
}

/** Made-up values in the published layout. */
export const BLS_ROWS: BlsRow[] = [
  {
    code: 'T000001',
    en: 'Spelt porridge',
    de: 'Dinkelbrei',
    nutrients: { ENERCC: 90, PROT625: 3.25, CHO: 16, FAT: 1, VITB6: 250, FE: 1.5, NA: 4 },
  },
  {
    code: 'T000002',
    en: 'Quince jelly',
    de: 'Quittengelee',
    nutrients: { ENERCC: 240, PROT625: 'TR', CHO: 60, FAT: '-', VITD: '<LOD or <LOQ', VITC: '-' },
  },
];

function databaseFile(schema: string, fill: (insert: (table: string, ...values: unknown[]) => void) => void) {
  const file = new Sqlite(':memory:').exec(schema);
  const statements = {};
  file.transaction(() =>
    fill((table, ...values) =>
      (statements[table] ??= file.prepare(`insert into ${table} values (${values.map(() => '?')})`)).run(
        values,
      ),
    ),
  )();
  return file.serialize();
}

export const blsFile = (rows = BLS_ROWS) =>
  databaseFile(
    `create table products (barcode text primary key, name_de text, name_en text);
     create table food_nutrients (barcode text, component_code text, value_numeric real, value_text text,
       origin_id integer, reference_id integer, primary key (barcode, component_code))`,
    (insert) => {
      for (const { code, en, de, nutrients } of rows) {
        insert('products', `bls:${code}`, de, en);
        for (const [component, value] of Object.entries(nutrients)) {
          insert(
            'food_nutrients',
            `bls:${code}`,
            component,
            ...(typeof value === 'number' ? [value, null] : [null, value]),
            1,
            1,
          );
        }
      }
    },
  );

export interface ExerciseRow {
  id: string;
  en: string;
  de?: string;
  description?: string;
  steps?: string[];
  equipment?: string;
  tracking?: string;
  loadMode?: string;
  primary?: string[];
  secondary?: string[];
  mergedInto?: string;
}

export const exerciseFile = (rows: ExerciseRow[]) =>
  databaseFile(
    `create table exercises (id text primary key, status text, merged_into text, tracking_type text, load_mode text, primary_equipment text);
     create table exercise_translations (exercise_id text, language_code text, name text, description text,
       instructions text, search_terms text, license text, license_author text);
     create table exercise_muscles (exercise_id text, muscle_id text, role text)`,
    (insert) => {
      for (const row of rows) {
        const { id, mergedInto, tracking = 'weight_reps', loadMode = 'external', equipment = 'other' } = row;
        insert('exercises', id, mergedInto ? 'merged' : 'active', mergedInto, tracking, loadMode, equipment);
        insert(
          'exercise_translations',
          id,
          'en',
          row.en,
          row.description,
          JSON.stringify(row.steps),
          null,
          'CC-BY-SA-4.0',
          'test',
        );
        if (row.de) insert('exercise_translations', id, 'de', row.de, null, null, null, null, null);
        for (const role of ['primary', 'secondary'] as const)
          row[role]?.forEach((muscle) => insert('exercise_muscles', id, muscle, role));
      }
    },
  );

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** Serves a database with its manifest, gzipped when the name says so. Returns its address. */
export function publish(remote: Remote, name: string, database: Buffer, manifestChanges = {}) {
  const packed = name.endsWith('.gz') && gzipSync(database);
  const manifest = {
    db_sha256: sha256(database),
    ...(packed && { download_sha256: sha256(packed), download_size_bytes: packed.length }),
    ...manifestChanges,
  };
  remote.files
    .set(name, packed || database)
    .set('catalog_manifest.json', Buffer.from(JSON.stringify(manifest)));
  return `${remote.url}/releases/${name}`;
}
