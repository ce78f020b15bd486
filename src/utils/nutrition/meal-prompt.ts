import type { MealInput } from '@/src/types/capture';

/** Providers disagree on bounds, so it has none. Apple's model tells objects apart by their titles. */
export const MEAL_SCHEMA = {
  title: 'Meal',
  type: 'object',
  properties: {
    items: {
      type: 'array',
      items: {
        title: 'MealItem',
        type: 'object',
        properties: {
          name: { type: 'string' },
          grams: { type: 'number' },
          alternatives: { type: 'array', items: { type: 'string' } },
        },
        required: ['name', 'grams', 'alternatives'],
        additionalProperties: false,
      },
    },
  },
  required: ['items'],
  additionalProperties: false,
};

/** Spells out the shape too, for servers that ignore the schema. */
export const mealInstructions = (locale: string): string =>
  [
    'List each food and drink of the meal once, for a food diary.',
    `Give each a short, plain ${locale.startsWith('de') ? 'German' : 'English'} name as a food table would, and say "cooked" where that matters.`,
    'Estimate its edible weight in grams as served; a stated amount comes first.',
    'Add up to three other foods that it could be. If there is no food, list nothing.',
    'Answer only with JSON: {"items":[{"name":string,"grams":number,"alternatives":[string]}]}',
  ].join(' ');

export function mealPrompt(input: MealInput): string {
  if (input.kind === 'text') return `The meal is described as: ${input.description}`;
  const { frame } = input;
  const scale = frame
    ? ` A depth sensor measured that it covers ${frame.longCm} by ${frame.shortCm} cm, from ${frame.distanceCm} cm away.`
    : '';
  return `The photo shows the meal.${scale}`;
}
