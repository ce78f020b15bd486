import type { LanguageModel, MealAnalyzer, MealItem, MealRequest } from '@/src/types/capture';
import { UserError } from '@/src/utils/messages';
import { MEAL_SCHEMA, mealInstructions, mealPrompt } from '@/src/utils/nutrition/meal-prompt';
import { readMealReply } from '@/src/validators/capture';
import { createKeyedAnalyzer } from '../../remote/analyzer/keyed';
import { readSettings } from '../../settings/settings';
import { readKey, type KeyStore } from './ai-key';

const ANALYSIS_TIMEOUT_MS = 30_000;

const noAnalyzer: MealAnalyzer = {
  takes: { text: false, photo: false },
  recipient: null,
  analyze: () => Promise.reject(new UserError('capture.errors.unsupported')),
};

const createOnDeviceAnalyzer = (model: LanguageModel): MealAnalyzer => ({
  takes: { text: true, photo: false },
  recipient: null,
  analyze: async ({ input, locale }) =>
    readMealReply(await model.generate(mealInstructions(locale), mealPrompt(input), MEAL_SCHEMA)),
});

/** What the settings ask for, or none. One kind never stands in for another. */
export async function chooseAnalyzer(store: KeyStore, model: LanguageModel): Promise<MealAnalyzer> {
  const { aiEnabled, aiProvider, aiConnection } = await store.db.read(readSettings);
  if (!aiEnabled || aiProvider === 'none') return noAnalyzer;
  if (aiProvider === 'ondevice')
    return (await model.isAvailable()) ? createOnDeviceAnalyzer(model) : noAnalyzer;
  const key = await readKey(store);
  return aiConnection && key ? createKeyedAnalyzer(aiConnection, key) : noAnalyzer;
}

/** Gives up at the deadline or on cancellation, also on an analyzer that cannot be stopped. */
export async function analyzeMeal(
  analyzer: MealAnalyzer,
  request: MealRequest,
  timeoutMs = ANALYSIS_TIMEOUT_MS,
): Promise<MealItem[]> {
  if (!analyzer.takes[request.input.kind]) return noAnalyzer.analyze(request);
  const signal = AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]);
  const items = await new Promise<MealItem[]>((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new UserError('capture.errors.slow')));
    analyzer.analyze({ ...request, signal }).then(resolve, reject);
  });
  if (items.length === 0) throw new UserError('capture.errors.noFood');
  return items;
}
