import { TurboModuleRegistry } from 'react-native';
import type { LanguageModel } from '@/src/types/capture';

const load = async () => (await import('@react-native-ai/apple')).AppleFoundationModels;

export const languageModel: LanguageModel = {
  // The import throws in a build without the native module.
  isAvailable: async () => Boolean(TurboModuleRegistry.get('NativeAppleLLM')) && (await load()).isAvailable(),
  async generate(instructions, prompt, schema) {
    const model = await load();
    const parts = await model.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: prompt },
      ],
      { schema },
    );
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  },
};
