import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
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

  it('times out when the response body never ends', async () => {
    const client = await createClient(
      (_request, response) =>
        response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
      { timeoutMs: 50 },
    );

    await expect(client.requestCompletion(REQUEST)).rejects.toMatchObject({ code: 'modelTimeout' });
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
