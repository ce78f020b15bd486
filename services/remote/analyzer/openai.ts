import { z } from 'zod';
import { MAX_OUTPUT_TOKENS, type Dialect } from './dialect';

const choice = z.object({
  finish_reason: z
    .string()
    .nullish()
    .refine((reason) => reason !== 'length' && reason !== 'content_filter'),
  message: z.object({ content: z.string(), refusal: z.literal('').nullish() }),
});

const chatCompletions = (options: object): Dialect => ({
  headers: (key) => ({ Authorization: `Bearer ${key}` }),
  ask: ({ model, instructions, prompt, jpegBase64, schema }) => ({
    path: '/chat/completions',
    body: {
      model,
      messages: [
        { role: 'system', content: instructions },
        {
          role: 'user',
          content: jpegBase64
            ? [
                { type: 'text', text: prompt },
                { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpegBase64}` } },
              ]
            : prompt,
        },
      ],
      ...(schema && {
        response_format: { type: 'json_schema', json_schema: { name: 'meal', strict: true, schema } },
      }),
      ...options,
    },
  }),
  answer: z
    .object({ choices: z.array(choice).min(1) })
    .transform(({ choices }) => choices[0]!.message.content),
  pageQuery: () => ({}),
  modelPage: z
    .object({ data: z.array(z.object({ id: z.string() })) })
    .transform(({ data }) => ({ models: data.map(({ id }) => id) })),
});

export const openai = chatCompletions({ max_completion_tokens: MAX_OUTPUT_TOKENS, store: false });

export const compatible = chatCompletions({ max_tokens: MAX_OUTPUT_TOKENS });
