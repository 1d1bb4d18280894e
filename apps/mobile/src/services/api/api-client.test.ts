import { listLabValuesRoute } from '@photo-calorie/api-contract';
import { createApiClient } from './api-client.ts';

describe('createApiClient', () => {
  it.each([
    ['truncated JSON', 'networkError', '{"values":[{"id'],
    ["a captive portal's page", 'networkError', '<html></html>'],
    ['JSON of another shape', 'unexpectedError', '{"values":1}'],
  ])('reports %s as %s', async (_description, expectedCode, text) => {
    const callApi = createApiClient({
      apiUrl: '',
      fetch: async () => ({ status: 200, text: async () => text }),
    });

    await expect(callApi(listLabValuesRoute, {})).rejects.toMatchObject({ code: expectedCode });
  });
});
