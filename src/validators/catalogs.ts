import { z } from 'zod';

const sha256 = z
  .string()
  .regex(/^[0-9a-f]{64}$/i)
  .toLowerCase();

/** `catalog_manifest.json`, which both publishers put beside their file. */
export const manifestSchema = z.object({
  /** Of the gzipped file, where there is one. */
  download_sha256: sha256.optional(),
  db_sha256: sha256,
  download_size_bytes: z.number().positive().optional(),
  expected_food_count: z.number().optional(),
});

export const addressSchema = z.object({
  address: z
    .string()
    .trim()
    .pipe(z.url({ protocol: /^https?$/, error: 'catalogs.badAddress' })),
});
