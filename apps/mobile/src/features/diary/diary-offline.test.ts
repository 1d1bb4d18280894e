import { refreshTokensRoute, saveDiaryEntryRoute } from '@photo-calorie/api-contract';
import { buildWaterEntry } from '@photo-calorie/api/test/builders.ts';
import { listEntries, saveEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { screen } from '@testing-library/react-native';
import {
  createMemberPhone,
  launchApp,
  launchAsMember,
  restartApp,
} from '../../../test/launch-app.tsx';
import { loseNextResponse, waitForOutboxSize } from '../../../test/sync-controls.ts';
import {
  enterText,
  expectText,
  openTab,
  pressButton,
  setAppState,
  setConnection,
  signInWithCode,
} from '../../../test/user-actions.ts';

async function launchOffline() {
  const context = await createMemberPhone();
  await launchApp(context.phone);
  await expectText('Nothing logged yet');
  await setConnection(context.phone, false);
  return context;
}

async function addGlasses(glassCount) {
  for (let index = 0; index < glassCount; index += 1) await pressButton('Add 250 ml of water');
}

async function saveWaterInDiary() {
  await openTab('Diary');
  await pressButton('Add water');
  await pressButton('Save');
}

describe('an entry is neither lost nor duplicated', () => {
  it('when the app is killed offline right after "Saved"', async () => {
    const { api, member, phone } = await launchOffline();
    await saveWaterInDiary();
    await expectText('Saved');

    await restartApp(phone);
    await expectText('250 of 1,500 ml');
    await setConnection(phone, true);

    await waitForOutboxSize(phone, 0);
    expect(await listEntries(api, member)).toMatchObject([{ ml: 250 }]);
  });

  it('when the app is killed online right after "Saved", with the request under way', async () => {
    const { api, member, phone } = await launchAsMember();
    const { sendRequest } = phone;
    let abortRequest;
    phone.sendRequest = (url, init) =>
      init.method === 'POST'
        ? new Promise((_, reject) => (abortRequest = reject))
        : sendRequest(url, init);
    await saveWaterInDiary();
    await expectText('Saved');

    phone.sendRequest = sendRequest;
    await restartApp(phone);
    abortRequest();

    await waitForOutboxSize(phone, 0);
    expect(await listEntries(api, member)).toMatchObject([{ ml: 250 }]);
  });

  it('after a week offline', async () => {
    const { api, member, phone } = await launchOffline();
    const dates = [11, 12, 13, 14, 15, 16, 17].map((day) => `2027-07-${day}`);
    for (const date of dates) {
      phone.time = new Date(`${date}T10:00:00Z`);
      await restartApp(phone);
      await addGlasses(1);
    }

    await api.setClock('2027-07-17T10:00:00Z');
    await setConnection(phone, true);

    await waitForOutboxSize(phone, 0);
    for (const date of dates) expect(await listEntries(api, member, date)).toHaveLength(1);
  });

  it('when a response is lost while another device adds water', async () => {
    const { api, member, phone } = await launchOffline();
    await openTab('Diary');
    await pressButton('Add water');
    await enterText('Amount (ml)', '300');
    await pressButton('Save');
    await openTab('Home');
    await saveEntries(api, member, [buildWaterEntry({ ml: 500 })]);

    const lostResponse = loseNextResponse(phone, saveDiaryEntryRoute.path);
    await setConnection(phone, true);
    await lostResponse;
    await setAppState('background');
    await setAppState('active');

    await waitForOutboxSize(phone, 0);
    await expectText('800 of 1,500 ml');
    expect(await listEntries(api, member)).toHaveLength(2);
  });
});

describe('with full storage', () => {
  it('the sheet says so and does not say "Saved"', async () => {
    const { phone } = await launchOffline();
    phone.isStorageFull = true;

    await saveWaterInDiary();

    await expectText(/^Not saved: your phone’s storage is full/);
    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  it('Home says so and counts no water', async () => {
    const { phone } = await launchOffline();
    phone.isStorageFull = true;

    await addGlasses(1);

    await expectText(/^Not saved: your phone’s storage is full/);
    await expectText('0 of 1,500 ml');
  });
});

describe('a rejected entry', () => {
  /** The phone's clock is days ahead, and the API refuses a weight in the future. */
  async function saveRejectedWeight() {
    const context = await createMemberPhone();
    context.phone.time = new Date('2027-07-15T10:00:00Z');
    await launchApp(context.phone);
    await openTab('Diary');
    await pressButton('Add weight');
    await pressButton('Save');
    await expectText('Only on this phone');
    return context;
  }

  it('stays visible with its reason after a restart', async () => {
    const { phone } = await saveRejectedWeight();

    await restartApp(phone);
    await pressButton('Show in the diary');

    await expectText(/^The server did not accept this input/);
  });

  it('is one tap from Home on a later day', async () => {
    const { phone } = await saveRejectedWeight();
    phone.time = new Date('2027-07-20T10:00:00Z');
    await restartApp(phone);

    await pressButton('Show in the diary');

    await expectText('An entry under “Weight” could not be synced.');
  });

  it('blocks no other', async () => {
    const { api, member, phone } = await saveRejectedWeight();

    await saveWaterInDiary();

    await waitForOutboxSize(phone, 1);
    expect(await listEntries(api, member, '2027-07-15')).toMatchObject([{ type: 'water' }]);
  });

  it('can be sent again', async () => {
    const { api, member, phone } = await saveRejectedWeight();
    await api.setClock('2027-07-15T10:00:00Z');

    await pressButton('Try again');

    await waitForOutboxSize(phone, 0);
    expect(await listEntries(api, member, '2027-07-15')).toMatchObject([{ kg: 70 }]);
  });

  it('can be discarded after a confirmation', async () => {
    const { phone } = await saveRejectedWeight();

    await pressButton('Discard');

    await waitForOutboxSize(phone, 0);
    expect(phone.confirmations).toMatchObject([{ title: 'Discard this change?' }]);
  });
});

describe('entries queued before the session expired', () => {
  async function queueEntriesAndExpireSession() {
    const context = await launchOffline();
    await addGlasses(3);
    // The session started on 10 July 2027 and lasts 180 days.
    await context.api.setClock('2028-01-07T10:00:00Z');
    await setConnection(context.phone, true);
    return context;
  }

  it('are uploaded once after signing in to the same account', async () => {
    const { api, member, phone } = await queueEntriesAndExpireSession();

    await signInWithCode(api, member.account.email);

    await waitForOutboxSize(phone, 0);
    expect(await listEntries(api, member)).toHaveLength(3);
  });

  it('are neither shown to nor uploaded for another account', async () => {
    const { api, phone } = await queueEntriesAndExpireSession();
    const otherMember = await api.createMember();

    await signInWithCode(api, otherMember.account.email);
    await addGlasses(1);

    await expectText('250 of 1,500 ml');
    await waitForOutboxSize(phone, 3);
    expect(await listEntries(api, otherMember)).toHaveLength(1);
  });
});

describe('a cold start', () => {
  it('shows the synced entries when the API is unreachable', async () => {
    const { phone } = await launchAsMember();
    await addGlasses(2);
    await waitForOutboxSize(phone, 0);
    phone.sendRequest = () => Promise.reject(new TypeError('Network request failed'));

    await restartApp(phone);

    await expectText(/^No connection/);
    await expectText('500 of 1,500 ml');
  });

  it('recovers from a lost refresh response', async () => {
    const { api, member, phone } = await createMemberPhone();
    await saveEntries(api, member, [buildWaterEntry()]);
    await api.setClock('2027-07-10T12:00:00Z');
    const lostResponse = loseNextResponse(phone, refreshTokensRoute.path);

    await launchApp(phone);
    await lostResponse;

    await expectText('250 of 1,500 ml');
  });
});

describe('a day that the API fails to load', () => {
  async function launchWithFailingDiary() {
    const { phone } = await createMemberPhone();
    const { sendRequest } = phone;
    const errorBody = JSON.stringify({ code: 'internalError', message: 'Internal error' });
    phone.sendRequest = async (url, init) =>
      url.includes('/diary/') ? new Response(errorBody, { status: 500 }) : sendRequest(url, init);
    await launchApp(phone);
  }

  it('names the server as the cause', async () => {
    await launchWithFailingDiary();

    await expectText(/^Something went wrong on our side\. Entries may be missing/);
  });

  it("still shows today's target in the diary", async () => {
    await launchWithFailingDiary();

    await openTab('Diary');

    await expectText(/^0\skcal of 1,\d{3}\skcal$/);
  });
});
