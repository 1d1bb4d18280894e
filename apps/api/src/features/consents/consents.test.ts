import { getDiaryDayRoute, recordConsentsRoute } from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { TEST_DATE } from '../../../test/builders.ts';
import { it } from '../../../test/fixtures.ts';

function setHealthConsent(api, member, health) {
  const body = { decisions: { health }, textVersion: '2', language: 'de' };
  return api.callRoute(member, recordConsentsRoute, { body });
}

describe('the health consent', () => {
  it('is appended to the log with the version of its text', async ({ api, member, pool }) => {
    await setHealthConsent(api, member, false);

    const { rows } = await pool.query('SELECT is_granted, text_version FROM consents ORDER BY id');

    expect(rows).toEqual([
      { is_granted: true, text_version: 'test' },
      { is_granted: false, text_version: '2' },
    ]);
  });

  it('hides the profile when withdrawn', async ({ api, member }) => {
    expect((await setHealthConsent(api, member, false)).body.profile).toBeNull();
  });

  it('closes the diary when withdrawn', async ({ api, member }) => {
    await setHealthConsent(api, member, false);

    const { body } = await api.callRoute(member, getDiaryDayRoute, { params: { date: TEST_DATE } });

    expect(body.code).toBe('healthConsentRequired');
  });

  it('restores the profile when given again', async ({ api, member }) => {
    await setHealthConsent(api, member, false);

    expect((await setHealthConsent(api, member, true)).body.profile).toEqual(
      member.account.profile,
    );
  });
});
