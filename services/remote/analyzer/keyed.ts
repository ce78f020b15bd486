import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { AiConnection, Endpoint, KeyedProvider, MealAnalyzer } from '@/src/types/capture';
import { unique } from '@/src/utils/collections';
import { UserError } from '@/src/utils/messages';
import { MEAL_SCHEMA, mealInstructions, mealPrompt } from '@/src/utils/nutrition/meal-prompt';
import { readMealReply } from '@/src/validators/capture';
import { anthropic } from './anthropic';
import type { Dialect } from './dialect';
import { gemini } from './gemini';
import { compatible, openai } from './openai';

const DIALECTS: Record<KeyedProvider, Dialect> = { openai, anthropic, gemini, compatible };
const MAX_MODEL_PAGES = 10;
const MODEL_LIST_TIMEOUT_MS = 30_000;

/** Gemini answers a bad key with 400. */
const invalidKeyReply = z
  .object({ error: z.object({ details: z.array(z.object({ reason: z.string().optional() })) }) })
  .refine(({ error }) => error.details.some(({ reason }) => reason === 'API_KEY_INVALID'));

const send = (
  { provider, baseUrl }: Endpoint,
  key: string,
  request: AxiosRequestConfig,
): Promise<AxiosResponse> =>
  axios
    .request({
      ...request,
      baseURL: baseUrl,
      headers: DIALECTS[provider].headers(key),
      withCredentials: false,
      validateStatus: null,
    })
    .catch(() => {
      // The error of axios holds the key, so it goes no further.
      throw new UserError(request.signal?.aborted ? 'capture.errors.slow' : 'capture.errors.unreachable');
    });

function read<T>({ status, data }: AxiosResponse, shape: z.ZodType<T>): T {
  if (status === 401 || status === 403 || invalidKeyReply.safeParse(data).success)
    throw new UserError('capture.errors.keyRejected');
  if (status === 429) throw new UserError('capture.errors.limit');
  if (status >= 300) throw new UserError('capture.errors.provider', { status });
  const parsed = shape.safeParse(data);
  if (!parsed.success) throw new UserError('capture.errors.unreadable');
  return parsed.data;
}

/** The models that the key can use, which also tests the key. */
export async function listModels(endpoint: Endpoint, key: string): Promise<string[]> {
  const { pageQuery, modelPage } = DIALECTS[endpoint.provider];
  const signal = AbortSignal.timeout(MODEL_LIST_TIMEOUT_MS);
  const found: string[] = [];
  let cursor: string | undefined;
  for (let page = 0; page === 0 || (cursor && page < MAX_MODEL_PAGES); page++) {
    const reply = await send(endpoint, key, { url: '/models', params: pageQuery(cursor), signal });
    const { models, next } = read(reply, modelPage);
    found.push(...models);
    cursor = next;
  }
  return unique(found).sort();
}

export function createKeyedAnalyzer(connection: AiConnection, key: string): MealAnalyzer {
  const dialect = DIALECTS[connection.provider];
  return {
    takes: { text: true, photo: true },
    recipient: connection.baseUrl,
    async analyze({ input, locale, signal }) {
      const ask = (schema: object | null): Promise<AxiosResponse> => {
        const { path, body } = dialect.ask({
          model: connection.model,
          instructions: mealInstructions(locale),
          prompt: mealPrompt(input),
          jpegBase64: input.kind === 'photo' ? input.jpegBase64 : null,
          schema,
        });
        return send(connection, key, { method: 'post', url: path, data: body, signal });
      };
      const reply = await ask(MEAL_SCHEMA);
      const mayLackSchemas = reply.status === 400 && connection.provider === 'compatible';
      return readMealReply(read(mayLackSchemas ? await ask(null) : reply, dialect.answer));
    },
  };
}
