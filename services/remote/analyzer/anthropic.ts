import { z } from 'zod';
import { MAX_OUTPUT_TOKENS, type Dialect } from './dialect';

const ability = z.object({ supported: z.boolean() }).nullish();

const model = z.object({
  id: z.string(),
  capabilities: z.object({ image_input: ability, structured_outputs: ability }).nullish(),
});

/** A model that states no capabilities may have them. */
const mayServe = ({ capabilities }: z.infer<typeof model>): boolean =>
  capabilities?.image_input?.supported !== false && capabilities?.structured_outputs?.supported !== false;

export const anthropic: Dialect = {
  headers: (key) => ({
    Authorization: `Bearer ${key}`,
    'anthropic-version': '2026-10-21',
    // Without it, the API does not answer a browser.
    'anthropic-dangerous-direct-browser-access': 'true',
  }),
  ask: ({ model, instructions, prompt, jpegBase64, schema }) => {
    const source = { type: 'base64', media_type: 'image/jpeg', data: jpegBase64 };
    const content = [...(jpegBase64 ? [{ type: 'image', source }] : []), { type: 'text', text: prompt }];
    return {
      path: '/messages',
      body: {
        model,
        max_tokens: MAX_OUTPUT_TOKENS,
        system: instructions,
        messages: [{ role: 'user', content }],
        output_config: { format: { type: 'json_schema', schema } },
      },
    };
  },
  answer: z
    .object({
      stop_reason: z.literal('end_turn'),
      content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
    })
    .transform(({ content }) => content.find(({ type }) => type === 'text')?.text ?? ''),
  pageQuery: (cursor) => ({ limit: 100, after_id: cursor }),
  modelPage: z
    .object({ data: z.array(model), has_more: z.boolean(), last_id: z.string().nullish() })
    .transform(({ data, has_more, last_id }) => ({
      models: data.filter(mayServe).map(({ id }) => id),
      next: (has_more && last_id) || undefined,
    })),
};
