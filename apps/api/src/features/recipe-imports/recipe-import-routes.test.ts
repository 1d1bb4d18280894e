import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { importLink, importSource, importText } from '../../../test/recipe-import-requests.ts';
import {
  buildRecipeReply,
  buildTikTokPage,
  PEANUT_NOODLES_CAPTION,
  RECIPE_PAGE_URL,
  TIKTOK_EMBED_URL,
  TIKTOK_VIDEO_URL,
} from '../../../test/recipe-pages.ts';

describe('the import route', () => {
  it('is refused while its flag is off', async ({ api, member }) => {
    api.setFlags({ recipe_import_enabled: false });

    const { body } = await importText(api, member);

    expect(body.code).toBe('featureDisabled');
  });

  it('requires the health consent', async ({ api }) => {
    const { body } = await importText(api, await api.createUser());

    expect(body.code).toBe('healthConsentRequired');
  });

  it('allows a member 30 imports an hour, also without model calls', async ({ api, member }) => {
    const source = { kind: 'link', text: RECIPE_PAGE_URL };

    const responses = await Promise.all(
      Array.from({ length: 31 }, () => importSource(api, member, source)),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  it('counts towards the limit on model calls', async ({ api, member }) => {
    api.dependencies.settings.modelCallsPerUserPerHour = 1;
    await importText(api, member);

    const { body } = await importText(api, member);

    expect(body.code).toBe('rateLimited');
  });

  it.for([
    [200, buildRecipeReply({ title: 'MARKER' })],
    [422, buildRecipeReply({ ingredients: ['MARKER'] })],
    [502, 'MARKER'],
    [504, { errorCode: 'modelTimeout' }],
  ])(
    'logs no link, caption or reply with status %i',
    async ([expectedStatus, reply], { api, member }) => {
      api.queueModelReplies(reply);

      const { status } = await importLink(api, member, `${TIKTOK_VIDEO_URL}?MARKER`, {
        [TIKTOK_EMBED_URL]: buildTikTokPage(`${PEANUT_NOODLES_CAPTION} MARKER`),
      });

      expect(status).toBe(expectedStatus);
      expect(api.fakes.logLines.join()).toContain('/v1/recipe-imports');
      expect(api.fakes.logLines.join()).not.toContain('MARKER');
    },
  );
});
