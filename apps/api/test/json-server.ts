import { text } from 'node:stream/consumers';
import { startLoopbackServer } from './loopback-server.ts';

/** Answers each path with its `{ status, body }`, any other with 404, and records the requests. */
export async function startJsonServer(responsesByPath) {
  const requests = [];
  const url = await startLoopbackServer(async (request, response) => {
    requests.push({ path: request.url, body: await text(request) });
    const { status = 200, body = {} } = responsesByPath[request.url] ?? { status: 404 };
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  return { url, requests };
}
