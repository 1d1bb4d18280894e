import { saveProfileRoute } from '@photo-calorie/api-contract';
import { buildDoneReply } from '@photo-calorie/api/test/builders.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { launchAsMember } from '../../../test/launch-app.tsx';
import {
  enterText,
  expectHeading,
  expectText,
  openTab,
  photographMeal,
  pressButton,
  pressControl,
  setConnection,
} from '../../../test/user-actions.ts';

describe('the profile', () => {
  it('re-rates a logged meal when an allergy is added', async () => {
    const { api } = await launchAsMember();
    await photographMeal(api, buildDoneReply([{ name: 'soy sauce' }]));
    await pressButton('Save to diary');

    await openTab('Settings');
    await pressButton('Allergies');
    await pressControl('checkbox', 'Wheat');
    await pressButton('Save');
    await openTab('Home');

    await expectText('Critical');
  });

  it('keeps an allergy that another device added during the edit', async () => {
    const { api, member } = await launchAsMember();
    await openTab('Settings');
    await pressButton('Allergies');
    const body = { ...member.account.profile, allergens: ['peanuts'] };
    await api.callRouteAs(member, saveProfileRoute, { body });

    await pressControl('checkbox', 'Eggs');
    await pressButton('Save');

    await expectText('Peanuts · Eggs');
  });

  it.each(['68,4', '68.4'])('shows the typed weight %s as 68,4 kg in German', async (text) => {
    await launchAsMember({ language: 'de' });
    await openTab('Profil');
    await pressButton('Über dich');

    await enterText('Gewicht (kg)', text);
    await pressButton('Speichern');

    await expectText('170 cm · 68,4 kg');
  });

  it.each([
    ['Erdnüsse', 'Understood as: Peanuts'],
    ['Xylqz', /^We do not know “Xylqz”/],
  ])('shows what it understood of the allergy %s', async (text, expectedMessage) => {
    await launchAsMember();
    await openTab('Settings');
    await pressButton('Allergies');

    await enterText('Anything else?', text);

    await expectText(expectedMessage);
  });
});

describe('the sources', () => {
  it.each([
    ['the calorie target', {}, 'How the target is calculated'],
    ['the consent', { consents: {}, profile: null }, 'Sources and methods'],
  ])('open from %s', async (_origin, memberOverrides, buttonName) => {
    await launchAsMember(memberOverrides);

    await pressButton(buttonName);

    await expectHeading('Calorie target');
  });
});

describe('the account', () => {
  it('changes its country', async () => {
    await launchAsMember();
    await openTab('Settings');

    await pressButton('Country');
    await enterText('Search', 'austri');
    await pressControl('radio', 'Austria');

    expect(await screen.findByRole('button', { name: 'Austria' })).toBeOnTheScreen();
  });

  it('changes to a time zone that was found by its country', async () => {
    await launchAsMember();
    await openTab('Settings');

    await pressButton('Time zone');
    await enterText('Search', 'austria');
    await pressControl('radio', 'Vienna');

    expect(await screen.findByRole('button', { name: 'Vienna' })).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it("deletes the account's data from the phone", async () => {
    const { phone } = await launchAsMember();
    await expectText('6 full scans left today');
    await openTab('Settings');

    await pressButton('Sign out');

    await expectText('Send me a code');
    expect({ secret: phone.secret, keys: [...phone.storedValues.keys()] }).toEqual({
      secret: null,
      keys: [],
    });
  });

  it('warns of entries that are not synced', async () => {
    const { api, phone } = await launchAsMember();
    await photographMeal(api, buildDoneReply());
    await expectText('Save to diary');
    await setConnection(phone, false);
    await pressButton('Save to diary');
    phone.confirmationAnswer = false;
    await openTab('Settings');

    await pressButton('Sign out');

    expect(phone.confirmations).toMatchObject([
      { message: '1 change has not been synced yet and will be lost.' },
    ]);
  });

  it('warns that the chat will be deleted', async () => {
    const { api, phone } = await launchAsMember();
    await api.queueModelReplies(['Try an apple.']);
    await openTab('Ask');
    await enterText('Your question', 'Any snack ideas?');
    await pressButton('Send');
    await waitFor(() => expect([...phone.storedValues.values()].join()).toContain('an apple'));
    phone.confirmationAnswer = false;
    await openTab('Settings');

    await pressButton('Sign out');

    expect(phone.confirmations).toMatchObject([
      { message: 'Your chat exists only on this phone and will be deleted.' },
    ]);
  });
});
