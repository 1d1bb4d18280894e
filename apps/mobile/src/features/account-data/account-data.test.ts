import {
  exportAccountRoute,
  getAccountRoute,
  recordConsentsRoute,
} from '@photo-calorie/api-contract';
import { buildMealEntry } from '@photo-calorie/api/test/builders.ts';
import { saveEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createMemberPhone,
  launchApp,
  launchAsMember,
  restartApp,
} from '../../../test/launch-app.tsx';
import { loseNextResponse, waitForOutboxSize } from '../../../test/sync-controls.ts';
import {
  enterText,
  expectHeading,
  expectText,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/user-actions.ts';

const HEALTH_TEXTS = ['peanuts', 'Reis', 'Any snack ideas?'];

async function launchWithHealthData() {
  const context = await createMemberPhone({ profile: { allergens: ['peanuts'] } });
  await saveEntries(context.api, context.member, [buildMealEntry()]);
  await context.api.queueModelReplies(['Try peanuts.']);
  await launchApp(context.phone);
  await openTab('Ask');
  await enterText('Your question', 'Any snack ideas?');
  await pressButton('Send');
  await expectHeading('Allergies: Critical');
  await waitFor(() => expect(listStoredHealthTexts(context.phone)).toEqual(HEALTH_TEXTS));
  return context;
}

function listStoredHealthTexts(phone) {
  const storedText = [...phone.storedValues.values()].join();
  return HEALTH_TEXTS.filter((text) => storedText.includes(text));
}

/** Diary writes keep failing until the returned function is called. */
async function addUnsentWater(phone) {
  const { sendRequest } = phone;
  phone.sendRequest = (url, init) =>
    url.endsWith('/v1/diary/entries')
      ? Promise.reject(new TypeError('Network request failed'))
      : sendRequest(url, init);
  await pressButton('Add 250 ml of water');
  await waitForOutboxSize(phone, 1);
  return () => void (phone.sendRequest = sendRequest);
}

async function toggleHealthConsent() {
  await openTab('Settings');
  await pressButton('Consents');
  await pressControl('switch', 'Process my health data');
}

async function pressOnDataScreen(name) {
  await openTab('Settings');
  await pressButton('Export data or delete account');
  await pressButton(name);
}

function withdrawOnAnotherDevice({ api, member }) {
  const body = { decisions: { health: false }, textVersion: '1', language: 'en' };
  return api.callRouteAs(member, recordConsentsRoute, { body });
}

async function listServerEntries({ api, member }) {
  return (await api.callRouteAs(member, exportAccountRoute, {})).body.data.diaryEntries;
}

async function waitForSharedFile(phone) {
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  return phone.sharedFiles[0];
}

describe('a new member without the health consent', () => {
  it('is told why "Continue" does not continue', async () => {
    await launchAsMember({ consents: {}, profile: null });

    await pressButton('Continue');

    await expectText('To continue, turn on “Process my health data”.');
  });

  it('can scan without personal checks', async () => {
    await launchAsMember({ consents: {}, profile: null });

    await pressButton('Scan without personal checks');

    await expectHeading('Your personal checks are off');
  });
});

describe('withdrawing the health consent', () => {
  it('removes the profile, the diary and the chat from the phone', async () => {
    const { phone } = await launchWithHealthData();

    await toggleHealthConsent();

    await expectHeading('Consent withdrawn');
    expect(listStoredHealthTexts(phone)).toEqual([]);
  });

  it('sends the outbox first', async () => {
    const context = await launchAsMember();
    const restoreNetwork = await addUnsentWater(context.phone);
    restoreNetwork();

    await toggleHealthConsent();

    await expectHeading('Consent withdrawn');
    expect(await listServerEntries(context)).toMatchObject([{ ml: 250 }]);
  });

  it('keeps the consent if the member does not want to lose an unsent write', async () => {
    const { api, member, phone } = await launchAsMember();
    await addUnsentWater(phone);
    phone.services.showConfirmation = async (confirmation) => {
      phone.confirmations.push(confirmation);
      return confirmation.confirmLabel !== 'Withdraw anyway';
    };

    await toggleHealthConsent();

    await waitFor(() => expect(phone.confirmations[1].message).toMatch(/^1 change could not/));
    await screen.findByRole('switch', { checked: true, disabled: false });
    expect((await api.callRouteAs(member, getAccountRoute, {})).body.consents.health).toBe(true);
  });

  it('discards an unsent write if the member withdraws anyway', async () => {
    const { phone } = await launchAsMember();
    await addUnsentWater(phone);

    await toggleHealthConsent();

    await expectText('1 change that was not synced has been discarded.');
    await waitForOutboxSize(phone, 0);
  });

  it('takes effect on the phone when the response is lost', async () => {
    const { phone } = await launchAsMember();
    void loseNextResponse(phone, '/v1/consents');

    await toggleHealthConsent();

    await expectHeading('Consent withdrawn');
  });

  it('on another device wipes this phone at its next start', async () => {
    const context = await launchWithHealthData();
    await withdrawOnAnotherDevice(context);

    await restartApp(context.phone);

    await expectHeading('Consent withdrawn');
    expect(listStoredHealthTexts(context.phone)).toEqual([]);
  });

  it('on another device closes the open health screen', async () => {
    const context = await launchWithHealthData();
    await openTab('Settings');
    await withdrawOnAnotherDevice(context);

    await pressButton('Lab values');
    await expectHeading('Consent withdrawn');
    await pressButton('Close');

    await expectHeading('Your personal checks are off');
  });

  it('is possible during the profile setup', async () => {
    await launchAsMember({ profile: null });

    await pressButton('Account options');
    await pressButton('Continue without a profile');

    await expectHeading('Your personal checks are off');
  });

  it('is undone by consenting again', async () => {
    await launchWithHealthData();
    await toggleHealthConsent();
    await pressButton('Close');

    await toggleHealthConsent();

    expect(await screen.findByText('Reis', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('offers to delete the health data alone', async () => {
    const context = await launchWithHealthData();
    await toggleHealthConsent();

    await pressButton('Delete health data');

    await expectText('Your health data has been deleted.');
    expect(await listServerEntries(context)).toEqual([]);
  });
});

describe('the export', () => {
  it("shares the account's data and the phone's chat as JSON", async () => {
    const { phone } = await launchWithHealthData();

    await pressOnDataScreen('Export all data');

    expect(JSON.parse((await waitForSharedFile(phone)).content).data).toMatchObject({
      diaryEntries: [{ meal: { name: 'Reis' } }],
      chat: [{ question: 'Any snack ideas?', aiGeneratedAnswer: 'Try peanuts.' }],
    });
  });

  it("shares the diary as CSV in the app's language", async () => {
    const { phone } = await launchAsMember({ language: 'de' });
    await openTab('Profil');
    await pressButton('Daten exportieren oder Konto löschen');

    await pressButton('Tagebuch exportieren');

    expect(await waitForSharedFile(phone)).toEqual({
      name: 'photo-calorie-tagebuch-2027-07-10.csv',
      mimeType: 'text/csv',
      content: expect.stringMatching(/^\uFEFF"Datum";/),
    });
  });

  it('says that an unsent write is missing', async () => {
    const { phone } = await launchAsMember();
    await addUnsentWater(phone);

    await pressOnDataScreen('Export diary');

    await expectText('1 change is not synced yet and is missing from the export.');
  });
});

describe('deleting the account', () => {
  function loseDeletionResponse(phone, { staysOffline }) {
    const { sendRequest } = phone;
    phone.sendRequest = async (url, init) => {
      const response = await sendRequest(url, init);
      if (init.method !== 'DELETE') return response;

      phone.sendRequest = sendRequest;
      phone.isOnline = !staysOffline;
      throw new TypeError('Network request failed');
    };
  }

  it('asks first, and says that a subscription must be cancelled separately', async () => {
    const { api, member, phone } = await launchAsMember();
    phone.confirmationAnswer = false;

    await pressOnDataScreen('Delete account');

    expect(phone.confirmations[0].message).toContain('Cancel it separately');
    expect((await api.callRoute(member, getAccountRoute, {})).status).toBe(200);
  });

  it('wipes the phone when the response is lost', async () => {
    const { phone } = await launchAsMember();
    await addUnsentWater(phone);
    loseDeletionResponse(phone, { staysOffline: false });

    await pressOnDataScreen('Delete account');

    await expectText('Send me a code');
    expect([...phone.storedValues.keys()]).toEqual([]);
  });

  it('wipes the phone at the next start when the connection stays lost', async () => {
    const { phone } = await launchAsMember();
    await addUnsentWater(phone);
    loseDeletionResponse(phone, { staysOffline: true });
    await pressOnDataScreen('Delete account');
    await expectText(/^The server cannot be reached/);
    phone.isOnline = true;

    await restartApp(phone);

    await expectText('Send me a code');
    expect([...phone.storedValues.keys()]).toEqual([]);
  });
});

describe.each([
  ['Consent', {}],
  ['Profile setup', { health: true }],
])('a member on %s', (_, consents) => {
  it.each([
    ['Sign out', 'Send me a code'],
    ['Delete account', 'Your account has been deleted.'],
  ])('can choose "%s"', async (buttonName, expectedText) => {
    await launchAsMember({ consents, profile: null });

    await pressButton('Account options');
    await pressButton(buttonName);

    await expectText(expectedText);
  });
});
