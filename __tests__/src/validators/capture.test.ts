import { connectionFormSchema } from '@/src/validators/capture';

const parse = (changes: object) =>
  connectionFormSchema.safeParse({ provider: 'compatible', baseUrl: '', key: 'k', model: '', ...changes });

test.each([
  [' https://example.com/v1/ ', undefined],
  ['http://192.168.1.20:11434/v1', undefined],
  ['http://study.local/v1', undefined],
  ['http://example.com/v1', 'capture.settings.unsafeAddress'],
  ['http://10.0.0.1.example.com/v1', 'capture.settings.unsafeAddress'],
  ['https://name:secret@example.com/v1', 'capture.settings.badAddress'],
  ['example.com', 'capture.settings.badAddress'],
])('the address %s gives %s', (baseUrl, message) => {
  expect(parse({ baseUrl }).error?.issues[0]?.message).toBe(message);
});

test('a named provider ignores a typed address', () => {
  expect(parse({ provider: 'openai', baseUrl: 'https://example.com' }).data?.baseUrl).toBe(
    'https://api.openai.com/v1',
  );
});

test('a key that cannot be a header is refused', () => {
  expect(parse({ provider: 'openai', key: 'one\ntwo' }).error?.issues[0]?.message).toBe(
    'capture.settings.badKey',
  );
});
