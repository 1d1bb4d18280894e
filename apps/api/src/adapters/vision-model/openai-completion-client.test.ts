import { once } from 'node:events';
import { json, text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startJsonServer } from '../../../test/json-server.ts';
import { formatLogLine } from '../../../test/log-line.ts';
import { startLoopbackServer } from '../../../test/loopback-server.ts';
import { createOpenAiCompletionClient } from './openai-completion-client.ts';

const REQUEST = {
  systemPrompt: 'Identify the food.',
  userText: '{}',
  jpegImages: [Buffer.from('jpeg')],
  replySchema: { name: 'meal_analysis', schema: { type: 'object' } },
  maxTokens: 100,
};

async function createClient(handleRequest, { timeoutMs = 10_000, ...config } = {}) {
  const defaults = {
    VISION_MODEL_URL: `${await startLoopbackServer(handleRequest)}/v1`,
    VISION_MODEL_NAME: 'test-model',
    VISION_MODEL_API_KEY: 'none',
    VISION_MODEL_EXTRA_BODY: {},
    VISION_MODEL_CONCURRENCY: 4,
  };
  return createOpenAiCompletionClient({ ...defaults, ...config }, timeoutMs);
}

function sendCompletion(response, content, finishReason = 'stop') {
  response.setHeader('content-type', 'application/json');
  response.end(
    JSON.stringify({ choices: [{ finish_reason: finishReason, message: { content } }] }),
  );
}

describe('the OpenAI-compatible client', () => {
  it('sends the constant prompt before the image, with the schema and the extra fields', async () => {
    const client = await createClient(
      async (request, response) => sendCompletion(response, JSON.stringify(await json(request))),
      { VISION_MODEL_EXTRA_BODY: { reasoning_effort: 'none' } },
    );

    const requestBody = JSON.parse(await client.requestCompletion(REQUEST));

    expect(requestBody).toEqual({
      model: 'test-model',
      reasoning_effort: 'none',
      max_tokens: 100,
      temperature: 0,
      response_format: { type: 'json_schema', json_schema: REQUEST.replySchema },
      messages: [
        { role: 'system', content: 'Identify the food.' },
        {
          role: 'user',
          content: [
            { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,anBlZw==' } },
            { type: 'text', text: '{}' },
          ],
        },
      ],
    });
  });

  it('rejects a reply that hit the token limit', async () => {
    const client = await createClient((_request, response) =>
      sendCompletion(response, '{}', 'length'),
    );

    await expect(client.requestCompletion(REQUEST)).rejects.toMatchObject({
      code: 'invalidModelReply',
    });
  });

  it.each([
    [503, 'modelBusy'],
    [500, 'modelUnavailable'],
    [400, 'modelUnavailable'],
  ])('reports status %i as %s without quoting the body', async (status, code) => {
    const client = await createClient((_request, response) =>
      response.writeHead(status).end('GENERATED-TEXT'),
    );

    await expect(client.requestCompletion(REQUEST)).rejects.toMatchObject({
      code,
      message: expect.not.stringContaining('GENERATED-TEXT'),
    });
  });

  it('leaves the status of a refusal, but not its body, in the log', async () => {
    const client = await createClient((_request, response) =>
      response.writeHead(401).end('{"error":{"code":"GENERATED-TEXT"}}'),
    );

    const logLine = await client.requestCompletion(REQUEST).catch(formatLogLine);

    expect(logLine).toContain('"code":401');
    expect(logLine).not.toContain('GENERATED-TEXT');
  });

  it('leaves the code of a connection error in the log', async () => {
    const client = await createClient((_request, response) => response.socket.resetAndDestroy());

    expect(await client.requestCompletion(REQUEST).catch(formatLogLine)).toContain('ECONNRESET');
  });

  it('does not send the photo to the target of a redirect', async () => {
    const otherServer = await startJsonServer({});
    const client = await createClient((_request, response) =>
      response.writeHead(307, { location: otherServer.url }).end(),
    );

    await expect(client.requestCompletion(REQUEST)).rejects.toMatchObject({
      code: 'modelUnavailable',
    });
    expect(otherServer.requests).toEqual([]);
  });

  it.each([
    ['OPENAI_API_KEY', 'OTHER-ACCOUNT'],
    ['OPENAI_ADMIN_KEY', 'OTHER-ACCOUNT'],
    ['OPENAI_ORG_ID', 'OTHER-ACCOUNT'],
    ['OPENAI_PROJECT_ID', 'OTHER-ACCOUNT'],
    ['OPENAI_CUSTOM_HEADERS', 'Authorization: Bearer OTHER-ACCOUNT'],
  ])('does not send the credential in %s', async (name, value) => {
    vi.stubEnv(name, value);
    onTestFinished(() => vi.unstubAllEnvs());
    const client = await createClient((request, response) =>
      sendCompletion(response, JSON.stringify(request.headers)),
    );

    expect(await client.requestCompletion(REQUEST)).not.toContain('OTHER-ACCOUNT');
  });

  it('times out when the response body never ends', async () => {
    const client = await createClient(
      (_request, response) =>
        response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
      { timeoutMs: 50 },
    );

    await expect(client.requestCompletion(REQUEST)).rejects.toMatchObject({ code: 'modelTimeout' });
  });

  it("prefers the request's timeout to its default", async () => {
    const client = await createClient((_request, response) => response.write('{'), {
      timeoutMs: 3_600_000,
    });

    await expect(client.requestCompletion({ ...REQUEST, timeoutMs: 50 })).rejects.toMatchObject({
      code: 'modelTimeout',
    });
  });

  it('answers "busy" past the concurrency limit', async () => {
    const client = await createClient((_request, response) => sendCompletion(response, '{}'), {
      VISION_MODEL_CONCURRENCY: 1,
    });

    const results = await Promise.allSettled([
      client.requestCompletion(REQUEST),
      client.requestCompletion(REQUEST),
    ]);

    expect(results).toMatchObject([{ value: '{}' }, { reason: { code: 'modelBusy' } }]);
  });
});

function writeChunk(response, content, finishReason = null) {
  const chunk = { choices: [{ delta: { content }, finish_reason: finishReason }] };
  response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  return response;
}

function openStream(client, signal = new AbortController().signal) {
  const turns = [{ role: 'user', content: 'Hello' }];
  return client.streamCompletion({
    systemPrompt: 'Advise.',
    turns,
    maxTokens: 100,
    temperature: 0.4,
    signal,
  });
}

describe('streaming', () => {
  it('sends the system prompt before the turns', async () => {
    const client = await createClient(async (request, response) =>
      writeChunk(response, await text(request), 'stop').end(),
    );

    expect(await json(openStream(client))).toEqual({
      model: 'test-model',
      max_tokens: 100,
      temperature: 0.4,
      stream: true,
      messages: [
        { role: 'system', content: 'Advise.' },
        { role: 'user', content: 'Hello' },
      ],
    });
  });

  it.each(['length', null])('rejects a reply with the finish reason %s', async (finishReason) => {
    const client = await createClient((_request, response) =>
      writeChunk(response, 'Eat', finishReason).end(),
    );

    await expect(text(openStream(client))).rejects.toMatchObject({ code: 'invalidModelReply' });
  });

  it('reports an error event after the first chunk as a server failure', async () => {
    const client = await createClient((_request, response) =>
      writeChunk(response, 'Eat').end('data: {"error":{"code":500}}\n\n'),
    );

    await expect(text(openStream(client))).rejects.toMatchObject({ code: 'modelUnavailable' });
  });

  it('times out when the stream stalls', async () => {
    const client = await createClient((_request, response) => writeChunk(response, 'Eat'), {
      timeoutMs: 50,
    });

    await expect(text(openStream(client))).rejects.toMatchObject({ code: 'modelTimeout' });
  });

  it('times out after 120 s in all', async () => {
    const client = await createClient((_request, response) => writeChunk(response, 'Eat'), {
      timeoutMs: 3_600_000,
    });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const stream = openStream(client);
    await stream.next();

    vi.advanceTimersByTime(120_000);

    await expect(stream.next()).rejects.toMatchObject({ code: 'modelTimeout' });
  });

  it('does not log a malformed chunk', async () => {
    const consoleError = vi.spyOn(console, 'error');
    onTestFinished(() => consoleError.mockRestore());
    const client = await createClient((_request, response) =>
      response.end('data: GENERATED-TEXT\n\n'),
    );

    await expect(text(openStream(client))).rejects.toMatchObject({ code: 'modelUnavailable' });
    expect(consoleError).not.toHaveBeenCalled();
  });

  it('counts an open stream towards the concurrency limit', async () => {
    const client = await createClient((_request, response) => writeChunk(response, 'Eat'), {
      VISION_MODEL_CONCURRENCY: 1,
    });
    const stream = openStream(client);
    await stream.next();

    await expect(client.requestCompletion(REQUEST)).rejects.toMatchObject({ code: 'modelBusy' });
    await stream.return();
  });

  it('closes the connection and frees the slot on abort', async () => {
    let connectionClosed;
    const client = await createClient(
      (_request, response) => (connectionClosed = once(writeChunk(response, 'Eat'), 'close')),
      { VISION_MODEL_CONCURRENCY: 1 },
    );
    const abortController = new AbortController();
    const stream = openStream(client, abortController.signal);
    await stream.next();

    abortController.abort();
    await Promise.allSettled([stream.next(), connectionClosed]);

    const nextStream = openStream(client);
    expect((await nextStream.next()).value).toBe('Eat');
    await nextStream.return();
  });
});
