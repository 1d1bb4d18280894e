import { listDailyIntakesRoute, listWeightsRoute } from '@photo-calorie/api-contract';
import { buildMeal } from '@photo-calorie/domain/test';
import { describe, expect, vi } from 'vitest';
import {
  buildExerciseEntry,
  buildMealEntry,
  buildQuickAddEntry,
  buildWaterEntry,
  buildWeightEntry,
} from '../../../test/builders.ts';
import { saveEntries } from '../../../test/diary-requests.ts';
import { it } from '../../../test/fixtures.ts';

describe('trends', () => {
  async function listIntakes(api, member) {
    return (await api.callRoute(member, listDailyIntakesRoute)).body.days;
  }

  it("round a day's calories once, after summing them", async ({ api, member }) => {
    const meal = buildMeal([{ nutrientsPer100g: { kcal: 100.4 } }]);
    await saveEntries(api, member, [buildMealEntry({ meal }), buildMealEntry({ meal })]);

    expect(await listIntakes(api, member)).toMatchObject([{ kcal: { amount: 201 } }]);
  });

  it("give a day's target beside its calories", async ({ api, member }) => {
    await saveEntries(api, member, [buildQuickAddEntry({ kcal: 200 })]);

    expect(await listIntakes(api, member)).toEqual([
      { date: '2027-07-10', kcal: { amount: 200, isComplete: true }, targetKcal: 1948 },
    ]);
  });

  it('keep the date on a server east of UTC', async ({ api, member, onTestFinished }) => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    onTestFinished(() => vi.unstubAllEnvs());
    await saveEntries(api, member, [buildQuickAddEntry({ date: '2027-02-10' })]);

    expect(await listIntakes(api, member)).toMatchObject([{ date: '2027-02-10' }]);
  });

  it('leave out a day without food', async ({ api, member }) => {
    await saveEntries(api, member, [buildExerciseEntry(), buildWaterEntry()]);

    expect(await listIntakes(api, member)).toEqual([]);
  });

  it('list the weights of the last 365 days by date', async ({ api, member }) => {
    const dates = ['2027-07-10', '2026-07-11', '2026-07-10'];
    await saveEntries(
      api,
      member,
      dates.map((date) => buildWeightEntry({ date })),
    );

    const { body } = await api.callRoute(member, listWeightsRoute);

    expect(body.entries).toMatchObject([{ date: '2026-07-11' }, { date: '2027-07-10' }]);
  });

  it.for([listWeightsRoute, listDailyIntakesRoute])(
    'at $path hold nothing of another member',
    async (route, { api, member }) => {
      await saveEntries(api, member, [buildMealEntry(), buildWeightEntry()]);

      const { body } = await api.callRoute(await api.createMember(), route);

      expect(Object.values(body)).toEqual([[]]);
    },
  );
});
