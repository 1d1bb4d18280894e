import { randomUUID } from 'node:crypto';
import {
  generateMealPlanRoute,
  saveLabValuesRoute,
  savePlannedMealRoute,
} from '@photo-calorie/api-contract';
import {
  buildExerciseEntry,
  buildMealEntry,
  buildWaterEntry,
  buildWeightEntry,
} from '@photo-calorie/api/test/builders.ts';
import {
  createCoach,
  createInvite,
  createSharingMember,
  linkCoach,
  redeemInvite,
  revokeLink,
  setGrant,
} from '@photo-calorie/api/test/coach-requests.ts';
import { saveEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { buildLabValue } from '@photo-calorie/api/test/lab-builders.ts';
import { buildMeal } from '@photo-calorie/domain/test';
import { screen, waitFor } from '@testing-library/react-native';
import {
  launchAsUser,
  openClient,
  pullToRefresh,
  startApiWithLink,
} from '../../../test/coach-actions.ts';
import { startTestApi } from '../../../test/test-api.ts';
import {
  enterText,
  expectHeading,
  expectText,
  pressButton,
  pressControl,
  setConnection,
} from '../../../test/user-actions.ts';

const WITHDRAWN = { isGranted: false, version: 2 };

const { timeZone: systemTimeZone } = Intl.DateTimeFormat().resolvedOptions();

afterEach(() => globalThis.setSystemTimeZone(systemTimeZone));

describe('Coach Home', () => {
  async function enterCode(code) {
    await pressButton('Add a client');
    await enterText('Invite code', code);
    await pressButton('Redeem the code');
  }

  it('opens a new client with every category locked', async () => {
    const api = await startTestApi();
    const { code } = await createInvite(api, await createSharingMember(api));
    await launchAsUser(api, await createCoach(api));

    await enterCode(code.toLowerCase());

    expect(await screen.findAllByLabelText(/: Locked$/)).toHaveLength(6);
  });

  it('explains a wrong code', async () => {
    const api = await startTestApi();
    await launchAsUser(api, await createCoach(api));

    await enterCode('KMRW-000-000');

    await expectText(/wrong, expired or already used/);
  });

  it('finds one of 30 clients by name', async () => {
    const api = await startTestApi();
    const coach = await createCoach(api);
    for (let index = 10; index < 40; index += 1) {
      const member = await createSharingMember(api, { displayName: `Member ${index}` });
      await redeemInvite(api, coach, (await createInvite(api, member)).code);
    }
    await launchAsUser(api, coach);

    await enterText('Search by name', '39 mem');

    expect(await screen.findByText(/^Member/)).toHaveTextContent('Member 39');
  });
});

describe('the client view', () => {
  it("opens the diary on the Berlin client's date for a coach in Los Angeles", async () => {
    globalThis.setSystemTimeZone('America/Los_Angeles');
    const api = await startTestApi();
    await api.setClock('2027-02-10T06:00:00Z');
    const member = await createSharingMember(api);
    await saveEntries(api, member, [buildWaterEntry({ date: '2027-02-10', ml: 250 })]);
    const { coach } = await linkCoach(api, member, ['diary']);
    await openClient(api, coach);

    await pressButton('Diary');

    await expectHeading('250 ml');
    expect(screen.getByRole('radio', { name: /10 February/, checked: true })).toBeOnTheScreen();
  });

  it("moves an open diary to the client's new day", async () => {
    const { api, coach } = await startApiWithLink(['diary']);
    await openClient(api, coach);
    await pressButton('Diary');
    await expectText('Nothing was logged on this day.');

    await api.setClock('2027-07-12T10:00:00Z');
    await pullToRefresh();

    expect(await screen.findByRole('radio', { name: /^Monday/, checked: true })).toBeOnTheScreen();
  });

  it('shows exercise without calories unless the weight is shared', async () => {
    const { api, member, coach } = await startApiWithLink(['diary']);
    await saveEntries(api, member, [buildExerciseEntry()]);
    await openClient(api, coach);

    await pressButton('Diary');

    await expectText('30 min');
  });

  it("rates a meal for the client's profile", async () => {
    const { api, member, coach } = await startApiWithLink(['diary', 'profileConditions'], {
      profile: { allergens: ['milk'] },
    });
    await saveEntries(api, member, [
      buildMealEntry({ meal: buildMeal([{ name: 'Milch' }], { name: 'Milchreis' }) }),
    ]);
    await openClient(api, coach);

    await pressButton('Diary');
    await pressButton(/^Milchreis/);

    await expectHeading(/^Allerg.*: Critical/);
  });

  it('says why a scan has no check results', async () => {
    const { api, member, coach } = await startApiWithLink(['scans']);
    await api.scanPhoto(member);
    await openClient(api, coach);

    await pressButton('Scans');
    await pressButton(/^Boiled rice/);

    await expectText(/^You see no check results/);
  });

  it('marks lab values that could not be updated', async () => {
    const { api, member, coach } = await startApiWithLink(['labs']);
    await api.callRouteAs(member, saveLabValuesRoute, { body: { values: [buildLabValue()] } });
    const phone = await openClient(api, coach);
    await pressButton('Lab values');
    await expectText('Glucose');

    await setConnection(phone, false);
    await pullToRefresh();

    await expectText(/may be out of date/);
  });

  it("opens a lab marker's history", async () => {
    const { api, member, coach } = await startApiWithLink(['labs']);
    await api.callRouteAs(member, saveLabValuesRoute, { body: { values: [buildLabValue()] } });
    await openClient(api, coach);

    await pressButton('Lab values');
    await pressButton(/^Glucose/);

    await expectHeading('Glucose');
  });

  it('says why the plan has no portions', async () => {
    const { api, member, coach } = await startApiWithLink(['mealPlan']);
    await api.callRouteAs(member, generateMealPlanRoute, {
      params: { weekStart: '2027-07-05' },
      body: { generationId: randomUUID(), keptSlots: [] },
    });
    await openClient(api, coach);

    await pressButton('Meal plan');

    await expectText(/^Calories are for one serving/);
  });

  it('points out a planned meal that does not fit the checks', async () => {
    const { api, member, coach } = await startApiWithLink(['mealPlan', 'profileConditions'], {
      profile: { conditions: ['pregnancy'] },
    });
    await api.callRouteAs(member, savePlannedMealRoute, {
      body: {
        date: '2027-07-11',
        slot: 'breakfast',
        recipeId: 'eier-im-glas-mit-kresse',
        portion: 1,
        substitutions: [],
      },
    });
    await openClient(api, coach);

    await pressButton('Meal plan');

    await expectText('Not every meal fits the checks');
  });

  it('lists the conditions', async () => {
    const { api, coach } = await startApiWithLink(['profileConditions'], {
      profile: { conditions: ['hypertension'] },
    });
    await openClient(api, coach);

    await pressButton('Conditions and allergies');

    await expectText('High blood pressure');
  });

  it('locks an open category as soon as the API refuses it', async () => {
    const { api, coach, link } = await startApiWithLink(['diary']);
    await openClient(api, coach);
    await pressButton('Diary');
    await expectText('Nothing was logged on this day.');

    await setGrant(api, link, 'diary', WITHDRAWN);
    await pressControl('radio', /^Monday/);

    await expectHeading('Locked');
  });

  it('drops refused data even if the client list cannot be loaded', async () => {
    const { api, member, coach, link } = await startApiWithLink(['weight']);
    await saveEntries(api, member, [buildWeightEntry({ kg: 68 })]);
    const phone = await openClient(api, coach);
    await expectText('68 kg');
    const { sendRequest } = phone;
    phone.sendRequest = (url, init) =>
      url.endsWith('/v1/clients')
        ? Promise.reject(new TypeError('Network request failed'))
        : sendRequest(url, init);

    await revokeLink(api, link);
    await pullToRefresh();

    await expectHeading('This could not be loaded');
    expect(screen.queryByText('68 kg', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('persists no client data', async () => {
    const { api, member, coach } = await startApiWithLink(['weight']);
    await saveEntries(api, member, [buildWeightEntry({ kg: 68 })]);
    const phone = await openClient(api, coach);
    await expectText('68 kg');
    phone.storedValues.clear();

    await pullToRefresh();

    await waitFor(() => expect([...phone.storedValues.keys()].join()).toContain('query-cache'));
    expect([...phone.storedValues.values()].join()).not.toContain(member.account.id);
  });

  it('removes the client', async () => {
    const { api, coach } = await startApiWithLink(['diary']);
    await openClient(api, coach);

    await pressButton('Remove client');

    await expectHeading('No clients yet');
  });
});
