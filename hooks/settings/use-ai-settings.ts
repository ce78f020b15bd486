import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { keychain } from '@/services/device/keychain';
import { languageModel } from '@/services/device/language-model';
import * as aiKey from '@/services/nutrition/capture/ai-key';
import type { AiConnection } from '@/src/types/capture';

export interface AiReadiness {
  hasKey: boolean;
  hasModel: boolean;
}

export const useAiReadiness = (): UseQueryResult<AiReadiness> =>
  useLocalQuery({
    key: ['ai-readiness'],
    reads: ['settings'],
    load: async ({ db }) => ({
      hasKey: (await aiKey.readKey({ db, keychain })) !== null,
      hasModel: await languageModel.isAvailable(),
    }),
  });

export const saveConnection = defineAction(['settings'], ({ db }, connection: AiConnection, key: string) =>
  aiKey.saveConnection({ db, keychain }, connection, key),
);

export const forgetKey = defineAction(['settings'], ({ db }) => aiKey.forgetKey({ db, keychain }));
