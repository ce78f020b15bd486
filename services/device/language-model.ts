import type { LanguageModel } from '@/src/types/capture';

/** Only iOS has one. */
export const languageModel: LanguageModel = {
  isAvailable: async () => false,
  generate: () => Promise.reject(new Error('This device has no language model')),
};
