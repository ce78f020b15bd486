import { z } from 'zod';
import { KEYED_PROVIDERS } from '@/src/types/capture';
import { HEALTH_RECORD_KINDS } from '@/src/types/health';
import type { BarAndPlates } from '@/src/types/training';

const unknownNumber = z.number().nullable().catch(null);

const barAndPlates = z.object({
  bar: z.number(),
  plates: z.array(z.object({ weight: z.number(), pairs: z.number() })),
});

const gymSet = (bar: number, weights: number[]): BarAndPlates => ({
  bar,
  plates: weights.map((weight, index) => ({ weight, pairs: index === 0 ? 8 : 2 })),
});

/** Every setting with its default, which also stands in for a value that is absent. */
export const settingsSchema = z.object({
  disclaimerAccepted: z.boolean().catch(false),
  language: z.enum(['system', 'en', 'de']).catch('system'),
  units: z.enum(['kg', 'lb']).catch('kg'),

  sex: z.enum(['male', 'female']).nullable().catch(null),
  birthYear: unknownNumber,
  heightCm: unknownNumber,
  startWeightKg: unknownNumber,

  effortScale: z.enum(['rpe', 'rir']).catch('rpe'),
  defaultRestSec: z.number().catch(120),
  platesKg: barAndPlates.catch(gymSet(20, [25, 20, 15, 10, 5, 2.5, 1.25])),
  platesLb: barAndPlates.catch(gymSet(45, [45, 35, 25, 10, 5, 2.5])),

  exerciseCatalogVersion: z.string().nullable().catch(null),
  blsDownloaded: z.boolean().catch(false),
  supplementReminders: z.boolean().catch(false),
  healthRead: z.boolean().catch(false),
  healthWrite: z.boolean().catch(false),
  /** Recent records in the health store, so that one deleted here can be deleted there. */
  healthWritten: z
    .array(z.object({ id: z.string(), kind: z.enum(HEALTH_RECORD_KINDS), date: z.string() }))
    .catch([]),
  healthVersion: z.number().catch(0),
  aiEnabled: z.boolean().catch(false),
  aiProvider: z.enum(['none', 'ondevice', 'keyed']).catch('none'),
  /** Set only while this database has a key in the keychain. */
  aiConnection: z
    .object({ provider: z.enum(KEYED_PROVIDERS), baseUrl: z.string(), model: z.string() })
    .nullable()
    .catch(null),
  /** The address that the user agreed to send meals to. */
  aiConsent: z.string().nullable().catch(null),
  statsOptIn: z.boolean().catch(false),
  installId: z.string().nullable().catch(null),
  /** Earlier ids whose erasure is not confirmed. */
  installIdsToErase: z.array(z.string()).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;
