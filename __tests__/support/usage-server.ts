import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Stands in for the owner's statistics endpoint. Set `status` to make it fail. */
export async function startUsageServer() {
  const calls = [];
  const server = createServer(async (request, response) => {
    if (request.method === 'POST') calls.push({ path: request.url, body: await json(request) });
    const status = request.method === 'POST' ? standIn.status : 204;
    response
      .writeHead(status, { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' })
      .end();
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const standIn = {
    calls,
    status: 204,
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
  return standIn;
}
