import { randomUUID } from 'node:crypto';
import { getAccountRoute, signOutRoute } from '@photo-calorie/api-contract';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createMemberPhone,
  launchApp,
  launchAsMember,
  launchSignedOut,
} from '../../../test/launch-app.tsx';
import { navigateBack } from '../../../test/navigate-back.ts';
import { loseNextResponse } from '../../../test/sync-controls.ts';
import {
  enterText,
  expectHeading,
  expectText,
  pressButton,
  pressControl,
} from '../../../test/user-actions.ts';

async function launchAtCodeScreen() {
  const context = await launchSignedOut();
  await enterText('E-mail address', `${randomUUID()}@example.com`);
  await pressButton('Send me a code');
  await expectHeading('Check your inbox');
  return context;
}

describe('signing in', () => {
  it('explains an invalid address', async () => {
    await launchSignedOut();

    await enterText('E-mail address', 'example.com');
    await pressButton('Send me a code');

    await expectText('Enter an address such as name@example.com.');
  });

  it('ignores spaces around the address', async () => {
    await launchSignedOut();
    const email = `${randomUUID()}@example.com`;

    await enterText('E-mail address', ` ${email} `);
    await pressButton('Send me a code');

    await expectHeading('Check your inbox');
  });

  it('accepts a code that is pasted with other text', async () => {
    const { api } = await launchAtCodeScreen();

    await enterText('Code', `Your code: ${await api.getLastSignInCode()}.`);

    await expectHeading('You decide about your data');
  });

  it('returns to the sent code when one is requested again within a minute', async () => {
    const { api } = await launchAtCodeScreen();
    await navigateBack();

    await pressButton('Send me a code');
    await enterText('Code', await api.getLastSignInCode());

    await expectHeading('You decide about your data');
  });

  it('does not let a wrong code be sent twice', async () => {
    const { api } = await launchAtCodeScreen();
    const wrongCode = (await api.getLastSignInCode()) === '000000' ? '111111' : '000000';

    await enterText('Code', wrongCode);

    await expectText('That is not the code we sent. Check the digits.');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('offers no new code while the API would refuse one', async () => {
    await launchAtCodeScreen();

    await expectText('You can request a new code in 60 s.');
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('succeeds with a new code after a lost response has used up the first', async () => {
    const { api, phone } = await launchAtCodeScreen();
    void loseNextResponse(phone, '/v1/auth/sessions');
    await enterText('Code', await api.getLastSignInCode());
    await expectText(/^The server cannot be reached/);
    phone.time = new Date('2027-07-10T10:01:00Z');

    await pressButton('Send a new code');
    await expectText('A new code is on its way.');
    await enterText('Code', await api.getLastSignInCode());

    await expectHeading('You decide about your data');
  });
});

describe('starting the app', () => {
  it('renews an expired access token', async () => {
    const { api, phone } = await createMemberPhone();
    await api.setClock('2027-07-10T12:00:00Z');

    await launchApp(phone);

    await expectText('6 full scans left today');
  });

  it('shows the sign-in when the session has ended', async () => {
    const { api, member, phone } = await createMemberPhone();
    await api.callRoute(member, signOutRoute);

    await launchApp(phone);

    await expectText('Send me a code');
  });

  it('uses German on a German phone', async () => {
    await launchAsMember({ language: 'de' });

    await expectText('Heute noch 6 Vollscans');
  });
});

describe('the welcome screen', () => {
  it('links the three legal pages', async () => {
    await launchSignedOut();

    expect(
      await screen.findAllByRole('link', { name: /Privacy policy|Terms of use|Legal notice/ }),
    ).toHaveLength(3);
  });

  it.each([
    ['Member', 'member'],
    ['Coach', 'coach'],
  ])('signs in with Apple as a %s', async (label, role) => {
    const { api, phone } = await launchSignedOut();

    await pressControl('radio', label);
    await pressButton('Apple (fake)');

    await waitFor(() => expect(phone.secret).not.toBeNull());
    const { body } = await api.callRoute(JSON.parse(phone.secret), getAccountRoute);
    expect(body.role).toBe(role);
  });
});
