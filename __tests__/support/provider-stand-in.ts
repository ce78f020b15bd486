import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export const GOOD_KEY = 'test-key-accepted';

export const PLATE = [
  { name: 'Chicken breast, cooked', grams: 150, alternatives: ['Turkey breast'] },
  { name: 'White rice, cooked', grams: 200, alternatives: [] },
];

export const chatReply = (content: string | null, choice = {}) => ({
  choices: [{ finish_reason: 'stop', message: { role: 'assistant', content, refusal: null }, ...choice }],
});

const answerFor = (path: string, text: string) => {
  if (path.endsWith('/chat/completions')) return chatReply(text);
  if (path.endsWith('/messages'))
    return {
      stop_reason: 'end_turn',
      content: [
        { type: 'thinking', thinking: 'A plate.' },
        { type: 'text', text },
      ],
    };
  const parts = [{ text: text.slice(0, 9) }, { text: text.slice(9) }];
  return { candidates: [{ finishReason: 'STOP', content: { role: 'model', parts } }] };
};

type Reply = [status: number, body: unknown] | 'silence';

/** The providers' documented replies on loopback. `script` holds replies to give first, in order. */
export async function startProvider() {
  const provider = {
    url: '',
    items: PLATE as unknown[],
    script: [] as Reply[],
    requests: [] as { path: string; headers: IncomingHttpHeaders; body: Record<string, unknown> }[],
    close: () => server.close().closeAllConnections(),
  };

  function replyTo(path: string, headers: IncomingHttpHeaders): Reply {
    const googleKey = headers['x-goog-api-key'];
    if (googleKey && googleKey !== GOOD_KEY)
      return [400, { error: { code: 400, details: [{ reason: 'API_KEY_INVALID' }] } }];
    if (!googleKey && headers.authorization !== `Bearer ${GOOD_KEY}`)
      return [401, { error: { type: 'authentication_error', message: 'Invalid key' } }];
    if (path.endsWith('/models')) return [200, { data: [{ id: 'vision-large' }, { id: 'vision-small' }] }];
    return [200, answerFor(path, JSON.stringify({ items: provider.items }))];
  }

  const server = createServer(async (request, response) => {
    const { url: path = '', headers, method } = request;
    const body = method === 'POST' ? ((await json(request)) as Record<string, unknown>) : {};
    provider.requests.push({ path, headers, body });
    const reply = provider.script.shift() ?? replyTo(path, headers);
    if (reply === 'silence') return;
    response
      .writeHead(reply[0], { 'content-type': 'application/json', 'access-control-allow-origin': '*' })
      .end(JSON.stringify(reply[1]));
  });

  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  provider.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return provider;
}

export type Provider = Awaited<ReturnType<typeof startProvider>>;
