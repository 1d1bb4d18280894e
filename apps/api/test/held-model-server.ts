import { once } from 'node:events';
import { createServer } from 'node:http';

/** An OpenAI-compatible loopback mock. Each call hangs until the test answers it. */
export async function startHeldModelServer() {
  const openResponses = [];
  const server = createServer((request, response) => {
    request.resume();
    openResponses.push(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function waitForCalls(callCount = 1) {
    while (openResponses.length < callCount) await once(server, 'request');
  }

  async function sendResponses(status, body = {}) {
    await waitForCalls();
    for (const response of openResponses.splice(0)) {
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    }
  }

  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    waitForCalls,
    sendResponses,
    sendReply: (reply) =>
      sendResponses(200, {
        choices: [{ finish_reason: 'stop', message: { content: JSON.stringify(reply) } }],
      }),
    dropCalls() {
      for (const response of openResponses.splice(0)) response.destroy();
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
