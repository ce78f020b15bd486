import { z } from 'zod';
import { MAX_OUTPUT_TOKENS, type Dialect } from './dialect';

const candidate = z.object({
  finishReason: z.literal('STOP').optional(),
  content: z.object({
    parts: z.array(z.object({ text: z.string().optional(), thought: z.boolean().optional() })),
  }),
});

const model = z.object({ name: z.string(), supportedGenerationMethods: z.array(z.string()).default([]) });

export const gemini: Dialect = {
  headers: (key) => ({ 'x-goog-api-key': key }),
  ask: ({ model, instructions, prompt, jpegBase64, schema }) => {
    const photo = jpegBase64 ? [{ inlineData: { mimeType: 'image/jpeg', data: jpegBase64 } }] : [];
    return {
      path: `/models/${encodeURIComponent(model)}:generateContent`,
      body: {
        contents: [{ role: 'user', parts: [{ text: instructions }, ...photo, { text: prompt }] }],
        generationConfig: {
          responseMimeType: 'application/json',
          responseJsonSchema: schema,
          maxOutputTokens: MAX_OUTPUT_TOKENS,
        },
        store: false,
      },
    };
  },
  answer: z
    .object({ candidates: z.array(candidate).min(1) })
    .transform(({ candidates }) =>
      candidates[0]!.content.parts.map(({ text, thought }) => (thought ? '' : (text ?? ''))).join(''),
    ),
  pageQuery: (cursor) => ({ pageSize: 100, pageToken: cursor }),
  modelPage: z
    .object({ models: z.array(model), nextPageToken: z.string().optional() })
    .transform(({ models, nextPageToken }) => ({
      models: models
        .filter(({ supportedGenerationMethods }) => supportedGenerationMethods.includes('generateContent'))
        .map(({ name }) => name.replace(/^models\//, '')),
      next: nextPageToken,
    })),
};
