import type { LanguageModel } from '@/src/types/capture';

// The import throws without the native module.
const load = async () => (await import('@react-native-ai/apple')).AppleFoundationModels;

export const languageModel: LanguageModel = {
  isAvailable: () =>
    load().then(
      (model) => model.isAvailable(),
      () => false,
    ),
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
