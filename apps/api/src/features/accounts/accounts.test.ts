import { updateAccountRoute } from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';

describe('updating the account', () => {
  it('changes only the given fields', async ({ api, member }) => {
    const { body } = await api.callRoute(member, updateAccountRoute, { body: { country: 'AT' } });

    expect(body).toMatchObject({ country: 'AT', timeZone: 'Europe/Berlin' });
  });

  it('ignores undeclared fields', async ({ api, member }) => {
    const { body } = await api.callRoute(member, updateAccountRoute, { body: { role: 'coach' } });

    expect(body.role).toBe('member');
  });

  it.for([{ timeZone: 'Europe/Atlantis' }, { country: 'Germany' }, { displayName: 'a\0b' }])(
    'rejects %o',
    async (body, { api, member }) => {
      expect((await api.callRoute(member, updateAccountRoute, { body })).status).toBe(400);
    },
  );
});
