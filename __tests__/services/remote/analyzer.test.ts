import { createKeyedAnalyzer, listModels } from '@/services/remote/analyzer/keyed';
import { KEYED_PROVIDERS, type KeyedProvider, type MealInput } from '@/src/types/capture';
import { MEAL_SCHEMA } from '@/src/utils/nutrition/meal-prompt';
import { chatReply, GOOD_KEY, PLATE, startProvider, type Provider } from '../../support/provider-stand-in';

const PHOTO: MealInput = {
  kind: 'photo',
  jpegBase64: '/9j/AA==',
  frame: { longCm: 40, shortCm: 30, distanceCm: 35 },
};
const PLATE_JSON = JSON.stringify({ items: PLATE });
const instructions = expect.stringContaining('German');
const prompt = expect.stringContaining('40 by 30 cm');

let server: Provider;
beforeEach(async () => void (server = await startProvider()));
afterEach(() => server.close());

const endpoint = (provider: KeyedProvider) => ({ provider, baseUrl: `${server.url}/v1` });
const analyze = (provider: KeyedProvider, key = GOOD_KEY, input: MealInput = PHOTO) =>
  createKeyedAnalyzer({ ...endpoint(provider), model: 'm-1' }, key).analyze({
    input,
    locale: 'de-DE',
    signal: new AbortController().signal,
  });

describe('requests', () => {
  const chat = {
    model: 'm-1',
    messages: [
      { role: 'system', content: instructions },
      {
        role: 'user',
        content: [
          { type: 'text', text: prompt },
          { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/AA==' } },
        ],
      },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'meal', strict: true, schema: MEAL_SCHEMA },
    },
  };
  const bearer = { authorization: `Bearer ${GOOD_KEY}` };
  const image = { type: 'image', source: { type: 'base64', media_type: 'image/jpeg', data: '/9j/AA==' } };
  const inlineData = { mimeType: 'image/jpeg', data: '/9j/AA==' };

  test.each([
    ['openai', '/v1/chat/completions', bearer, { ...chat, max_completion_tokens: 8000, store: false }],
    ['compatible', '/v1/chat/completions', bearer, { ...chat, max_tokens: 8000 }],
    [
      'anthropic',
      '/v1/messages',
      { ...bearer, 'anthropic-version': '2026-10-21' },
      {
        model: 'm-1',
        max_tokens: 8000,
        system: instructions,
        messages: [{ role: 'user', content: [image, { type: 'text', text: prompt }] }],
        output_config: { format: { type: 'json_schema', schema: MEAL_SCHEMA } },
      },
    ],
    [
      'gemini',
      '/v1/models/m-1:generateContent',
      { 'x-goog-api-key': GOOD_KEY },
      {
        contents: [{ role: 'user', parts: [{ text: instructions }, { inlineData }, { text: prompt }] }],
        generationConfig: {
          responseMimeType: 'application/json',
          responseJsonSchema: MEAL_SCHEMA,
          maxOutputTokens: 8000,
        },
        store: false,
      },
    ],
  ] as const)('%s gets exactly its documented shape', async (provider, path, headers, body) => {
    expect(await analyze(provider)).toEqual(PLATE);
    expect(server.requests).toEqual([{ path, headers: expect.objectContaining(headers), body }]);
  });

  test.each(KEYED_PROVIDERS)('%s gets a description without an image', async (provider) => {
    await analyze(provider, GOOD_KEY, { kind: 'text', description: 'two eggs' });
    const sent = JSON.stringify(server.requests[0]!.body);
    expect(sent).toContain('two eggs');
    expect(sent).not.toContain('image');
  });

  test('a compatible server that refuses the schema is asked once more without it', async () => {
    server.script = [
      [400, {}],
      [200, chatReply('```json\n' + PLATE_JSON + '\n```')],
    ];
    expect(await analyze('compatible')).toEqual(PLATE);
    expect(server.requests.map(({ body }) => 'response_format' in body)).toEqual([true, false]);
  });
});

describe('failures', () => {
  test.each(KEYED_PROVIDERS)('%s rejects a bad key, and the error does not hold it', async (provider) => {
    const error = await analyze(provider, 'revoked').catch((thrown) => thrown);
    expect(error.message).toBe('capture.errors.keyRejected');
    expect(error.cause).toBeUndefined();
    await expect(listModels(endpoint(provider), 'revoked')).rejects.toThrow('capture.errors.keyRejected');
  });

  const itemReply = (changes: object) => chatReply(JSON.stringify({ items: [{ ...PLATE[0], ...changes }] }));
  test.each([
    ['openai', 429, {}, 'limit'],
    ['openai', 400, {}, 'provider'],
    ['anthropic', 529, { type: 'error' }, 'provider'],
    ['openai', 200, '<html>', 'unreadable'],
    ['openai', 200, chatReply('It looks tasty.'), 'unreadable'],
    ['openai', 200, chatReply(PLATE_JSON, { finish_reason: 'length' }), 'unreadable'],
    ['openai', 200, chatReply(null, { message: { content: PLATE_JSON, refusal: 'No.' } }), 'unreadable'],
    ['openai', 200, itemReply({ grams: -5 }), 'unreadable'],
    ['openai', 200, itemReply({ grams: 1e9 }), 'unreadable'],
    ['openai', 200, itemReply({ name: ' ' }), 'unreadable'],
    [
      'anthropic',
      200,
      { stop_reason: 'max_tokens', content: [{ type: 'text', text: PLATE_JSON }] },
      'unreadable',
    ],
    ['gemini', 200, { promptFeedback: { blockReason: 'SAFETY' } }, 'unreadable'],
  ] as const)('%s answering %i %j fails without a retry', async (provider, status, body, reason) => {
    server.script = [[status, body]];
    await expect(analyze(provider)).rejects.toThrow(`capture.errors.${reason}`);
    expect(server.requests).toHaveLength(1);
  });
});

describe('model lists', () => {
  test('Anthropic: every page, without models that cannot read images', async () => {
    const blind = { id: 'blind', capabilities: { image_input: { supported: false } } };
    server.script = [
      [200, { data: [{ id: 'b', capabilities: null }, blind], has_more: true, last_id: 'blind' }],
      [200, { data: [{ id: 'a' }], has_more: false, last_id: 'a' }],
    ];
    expect(await listModels(endpoint('anthropic'), GOOD_KEY)).toEqual(['a', 'b']);
    expect(server.requests[1]!.path).toContain('after_id=blind');
  });

  test('Gemini: every page, with only the models that generate content', async () => {
    const model = (name: string, method: string) => ({
      name: `models/${name}`,
      supportedGenerationMethods: [method],
    });
    server.script = [
      [200, { models: [model('embed', 'embedContent')], nextPageToken: 'more' }],
      [200, { models: [model('flash', 'generateContent')] }],
    ];
    expect(await listModels(endpoint('gemini'), GOOD_KEY)).toEqual(['flash']);
    expect(server.requests[1]!.path).toContain('pageToken=more');
  });
});
