import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export type Trouble = 'silence' | 'hangUp' | 'html' | 'halfThenSilence' | 429 | 500 | 503;

/** A made-up product in the shape of Open Food Facts' API v2. */
export const offProduct = (code: string, name: string, changes = {}) => ({
  code,
  product_name: name,
  brands: 'Testmill,Other',
  serving_quantity: '40',
  nutriments: { 'energy-kcal_100g': 370, proteins_100g: 13, carbohydrates_100g: 59, fat_100g: 7 },
  ...changes,
});

/** Open Food Facts and a file host on loopback. Set `trouble` to make it fail, for one path or for all. */
export async function startRemote() {
  const remote = {
    url: '',
    products: [] as Record<string, unknown>[],
    files: new Map<string, Buffer>(),
    requests: [] as { url: URL; userAgent?: string; body?: unknown }[],
    trouble: null as Trouble | null,
    troubledPath: '',
    close: () => server.close().closeAllConnections(),
  };

  const server = createServer(async (request, response) => {
    const url = new URL(request.url!, remote.url);
    const send = (status: number, body: unknown) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    response.setHeader('access-control-allow-origin', '*').setHeader('access-control-allow-headers', '*');
    if (request.method === 'OPTIONS') return response.end();
    const body = request.method === 'POST' ? await json(request) : undefined;
    remote.requests.push({ url, userAgent: request.headers['user-agent'], body });

    const file = remote.files.get(url.pathname.split('/').pop()!);
    const trouble = url.pathname.endsWith(remote.troubledPath) ? remote.trouble : null;
    if (trouble === 'silence') return;
    if (trouble === 'hangUp') return request.socket.destroy();
    if (trouble === 'halfThenSilence') return response.write(file!.subarray(0, file!.length / 2));
    if (trouble)
      return response
        .writeHead(trouble === 'html' ? 200 : trouble, { 'content-type': 'text/html' })
        .end('<html>Please wait</html>');

    if (file) return response.end(file);
    if (url.pathname === '/cgi/search.pl') return send(200, { products: remote.products });
    if (url.pathname === '/search') {
      const hits = remote.products.map(({ serving_quantity, brands, ...hit }) => ({
        ...hit,
        brands: String(brands).split(','),
      }));
      return send(200, { hits, timed_out: false });
    }
    const code = /product\/(\d+)\.json$/.exec(url.pathname)?.[1];
    const product = remote.products.find((known) => known.code === code);
    if (product) return send(200, { code, status: 1, product });
    // An invalid code is answered with 200.
    send(Number(code) === 0 ? 200 : 404, { code, status: 0 });
  });

  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  remote.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return remote;
}

export type Remote = Awaited<ReturnType<typeof startRemote>>;
