import { getDiaryDayRoute, saveDiaryEntryRoute } from '@photo-calorie/api-contract';
import { TEST_DATE } from './builders.ts';

/** Saves the entries in order, as another device of the member would. */
export async function saveEntries(api, member, entries) {
  for (const entry of entries) {
    const { status, body } = await api.callRouteAs(member, saveDiaryEntryRoute, { body: entry });
    if (status !== 204) throw new Error(`Saving entry ${entry.id} failed: ${body.message}`);
  }
}

export async function getDiaryDay(api, member, date = TEST_DATE) {
  return (await api.callRouteAs(member, getDiaryDayRoute, { params: { date } })).body;
}

export async function listEntries(api, member, date) {
  return (await getDiaryDay(api, member, date)).entries;
}
