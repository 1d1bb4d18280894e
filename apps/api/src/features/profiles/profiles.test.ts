import { getDiaryDayRoute, saveProfileRoute } from '@photo-calorie/api-contract';
import { buildProfile } from '@photo-calorie/domain/test';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';

const MAN = {
  sex: 'male',
  birthDate: '1987-01-01',
  heightCm: 180,
  weightKg: 90,
  activityFactor: 1.375,
};

function sendProfile(api, user, overrides) {
  return api.callRoute(user, saveProfileRoute, { body: buildProfile(overrides) });
}

async function getTargetKcal(api, member, date) {
  return (await api.callRoute(member, getDiaryDayRoute, { params: { date } })).body.targetKcal;
}

describe('saving a profile', () => {
  it('returns it unchanged', async ({ api, member }) => {
    const overrides = {
      weightKg: 68.4,
      allergens: ['wheat', 'Kiwi, "roh" {}'],
      conditions: ['gout'],
    };

    expect((await sendProfile(api, member, overrides)).body.profile).toEqual(
      buildProfile(overrides),
    );
  });

  it('is refused under the age of 16', async ({ api, member }) => {
    expect((await sendProfile(api, member, { birthDate: '2011-07-11' })).body.code).toBe(
      'invalidAge',
    );
  });

  it('is refused without the health consent', async ({ api }) => {
    expect((await sendProfile(api, await api.createUser())).body.code).toBe(
      'healthConsentRequired',
    );
  });

  it('changes the target from that day on only', async ({ api }) => {
    await api.setTime('2027-06-01T10:00:00Z');
    const member = await api.createMember({ profile: MAN });
    await api.setTime('2027-06-10T10:00:00Z');

    await sendProfile(api, member, { ...MAN, goal: 'lose', rateKgPerWeek: 0.5 });

    expect(await getTargetKcal(api, member, '2027-06-09')).toBe(2516);
    expect(await getTargetKcal(api, member, '2027-06-10')).toBe(1966);
  });

  it('gives the days before the first profile its target', async ({ api }) => {
    const member = await api.createMember({ profile: MAN });

    expect(await getTargetKcal(api, member, '2027-07-01')).toBe(2516);
  });
});
