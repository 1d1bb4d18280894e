import { saveDiaryEntryRoute } from '@photo-calorie/api-contract';
import { buildMealEntry, buildWaterEntry, TEST_DATE } from '@photo-calorie/api/test/builders.ts';
import { listEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { addCalendarDays } from '@photo-calorie/domain';
import { buildMeal } from '@photo-calorie/domain/test';
import fc from 'fast-check';
import { createFakePhone } from '../../../test/fake-phone.ts';
import { createProcessServices } from '../../../test/launch-app.tsx';
import { loseNextResponse } from '../../../test/sync-controls.ts';
import { startTestApi } from '../../../test/test-api.ts';
import { readCredentials } from '../../services/session/credentials.ts';
import { openSession } from '../../services/session/session.ts';
import { applyDayChanges, createPartialDay, diaryCollection } from './diary-collection.ts';
import { getDayQueryOptions } from './diary-queries.ts';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const DATES = ['2027-07-09', TEST_DATE];

/** A phone with the app's session, but without screens. */
async function createDevice(api, member) {
  const phone = createFakePhone(api, { user: member });
  const device = {
    phone,
    async restartSession() {
      const services = createProcessServices(phone);
      const credentials = await readCredentials(services.tokenStore);
      device.session = await openSession(services, { credentials, collections: [diaryCollection] });
    },
    saveEntries: (entries) => device.session.outbox.saveRecords(diaryCollection, entries),
    deleteEntry: ({ id }) => device.session.outbox.deleteRecords(diaryCollection, [id]),
    syncWrites: () => device.session.outbox.syncWrites(),
    fetchDay(date, callApi = device.session.callApi) {
      const options = { ...getDayQueryOptions(callApi, date), staleTime: 0, retry: false };
      return device.session.queryClient.prefetchQuery(options);
    },
    listShownEntries(date = TEST_DATE) {
      const { queryClient, callApi, outbox } = device.session;
      const day = queryClient.getQueryData(getDayQueryOptions(callApi, date).queryKey);
      return applyDayChanges(day ?? createPartialDay(date), outbox.getWrites()).entries;
    },
  };
  await device.restartSession();
  return device;
}

async function createMemberDevice() {
  const api = await startTestApi();
  const member = await api.createMember();
  return { api, member, device: await createDevice(api, member) };
}

describe('the outbox', () => {
  it('keeps the order of an edited offline day across a restart', async () => {
    const { device } = await createMemberDevice();
    const entries = [100, 200, 300].map((ml) => buildWaterEntry({ ml }));
    device.phone.isOnline = false;
    await device.saveEntries(entries);

    await device.saveEntries([{ ...entries[0], ml: 150 }]);
    await device.restartSession();

    expect(device.listShownEntries()).toMatchObject([{ ml: 150 }, { ml: 200 }, { ml: 300 }]);
  });

  it('keeps a synced entry visible on a day that was never fetched', async () => {
    const { device } = await createMemberDevice();
    await device.saveEntries([buildWaterEntry()]);

    await device.syncWrites();
    await device.restartSession();

    expect(device.session.outbox.getWrites()).toEqual([]);
    expect(device.listShownEntries()).toHaveLength(1);
  });

  it('keeps an entry visible whose deletion was rejected', async () => {
    const { device } = await createMemberDevice();
    const entry = buildWaterEntry();
    await device.saveEntries([entry]);
    await device.syncWrites();
    const body = JSON.stringify({ code: 'healthConsentRequired', message: '' });
    device.phone.sendRequest = async () => ({ status: 403, text: async () => body });

    await device.deleteEntry(entry);
    await device.syncWrites();

    expect(device.listShownEntries()).toMatchObject([{ id: entry.id }]);
  });

  it('survives an update that discards the cache', async () => {
    const { api, member, device } = await createMemberDevice();
    await device.saveEntries([buildWaterEntry({ date: '2027-07-09' })]);
    await device.syncWrites();
    device.phone.isOnline = false;
    await device.saveEntries(Array.from({ length: 100 }, () => buildWaterEntry()));
    const cacheKey = `account:${member.account.id}:query-cache`;
    const cache = JSON.parse(device.phone.storedValues.get(cacheKey));
    device.phone.storedValues.set(cacheKey, JSON.stringify({ ...cache, buster: 'previous' }));

    await device.restartSession();
    device.phone.isOnline = true;
    await device.syncWrites();

    expect(device.listShownEntries('2027-07-09')).toEqual([]);
    expect(await listEntries(api, member)).toHaveLength(100);
  });
});

describe('five years of entries', () => {
  it("fit into Android's size limit by evicting the days that were read first", async () => {
    const { device } = await createMemberDevice();
    const meal = buildMeal(Array(4).fill({ name: '蒸し鶏と野菜のごはん' }));
    for (let dayOffset = -1826; dayOffset < 0; dayOffset += 1) {
      const date = addCalendarDays(TEST_DATE, dayOffset);
      const entries = Array.from({ length: 4 }, () => buildMealEntry({ date, meal }));
      await device.fetchDay(date, async () => ({ date, targetKcal: 2000, entries }));
      if (dayOffset % 100 !== -1) continue;

      // A sync persists the cache at once.
      await device.saveEntries([buildWaterEntry({ date })]);
      await device.syncWrites();
      await device.restartSession();
    }

    const byteCounts = [...device.phone.storedValues.values()].map((value) =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
    expect(device.listShownEntries('2027-07-09')).toHaveLength(5);
    expect(device.listShownEntries('2023-01-01')).toEqual([]);
  });
});

describe('two devices', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      'add',
      'edit',
      'edit',
      'delete',
      'toggleConnection',
      'loseResponse',
      'restart',
    ),
    deviceIndex: fc.nat(1),
    entryIndex: fc.nat(2),
    values: fc.record({ date: fc.constantFrom(...DATES), ml: fc.nat(5000) }),
  });

  /** Runs a step, and records in `expectedEntries` that the last edit wins and a deletion is final. */
  async function runStep(device, { action, entryIndex, values }, expectedEntries) {
    for (const date of DATES) await device.fetchDay(date);
    const shownEntries = DATES.flatMap((date) => device.listShownEntries(date));
    const entry = shownEntries[entryIndex % shownEntries.length];

    if (action === 'add') {
      const newEntry = buildWaterEntry(values);
      await device.saveEntries([newEntry]);
      expectedEntries.set(newEntry.id, newEntry);
    } else if (action === 'edit' && entry) {
      await device.saveEntries([{ ...entry, ...values }]);
      if (expectedEntries.has(entry.id)) expectedEntries.set(entry.id, { ...entry, ...values });
    } else if (action === 'delete' && entry) {
      await device.deleteEntry(entry);
      expectedEntries.delete(entry.id);
    } else if (action === 'toggleConnection') {
      device.phone.isOnline = !device.phone.isOnline;
    } else if (action === 'loseResponse') {
      void loseNextResponse(device.phone, saveDiaryEntryRoute.path);
    } else if (action === 'restart') {
      await device.restartSession();
    }
    await device.syncWrites();
  }

  function describeEntries(entries) {
    return entries.map(({ id, date, ml }) => `${id} ${date} ${ml}`).sort();
  }

  it("end with the server's state after random edits, deletions and disconnections", async () => {
    const api = await startTestApi();
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 40 });

    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const member = await api.createMember();
      const devices = [await createDevice(api, member), await createDevice(api, member)];
      const expectedEntries = new Map();
      for (const step of steps) {
        for (const { phone } of devices) phone.time = new Date(phone.time.getTime() + 1000);
        await runStep(devices[step.deviceIndex], step, expectedEntries);
      }

      for (const device of devices) {
        Object.assign(device.phone, { isOnline: true, sendRequest: globalThis.nodeFetch });
        await device.syncWrites();
      }

      const expectedState = describeEntries([...expectedEntries.values()]);
      const serverDays = await Promise.all(DATES.map((date) => listEntries(api, member, date)));
      expect(describeEntries(serverDays.flat())).toEqual(expectedState);
      for (const device of devices) {
        for (const date of DATES) await device.fetchDay(date);
        const shownEntries = DATES.flatMap((date) => device.listShownEntries(date));
        expect(describeEntries(shownEntries)).toEqual(expectedState);
        expect(device.session.outbox.getWrites()).toEqual([]);
      }
    });
    await fc.assert(property, { seed: 1169, numRuns: 15 });
  });
});
