import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const extraSchema = z.object({
  /** An e-mail or web address at which Open Food Facts can reach the app's publisher. */
  contact: z.string(),
  openFoodFacts: z.object({ productUrl: z.url(), searchUrl: z.url() }),
  catalogs: z.object({ bls: z.url(), exercises: z.url() }),
});

export type RemoteConfig = z.infer<typeof extraSchema> & { userAgent: string | null };

/** The addresses under `extra` in app.json. */
export function readRemoteConfig(): RemoteConfig {
  const { extra, slug, version } = Constants.expoConfig!;
  const config = extraSchema.parse(extra);
  const userAgent = `${slug}/${version}${config.contact && ` (${config.contact})`}`;
  // A page may not set its own.
  return { ...config, userAgent: Platform.OS === 'web' ? null : userAgent };
}
