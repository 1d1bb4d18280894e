import {
  createCoach,
  createSharingMember,
  listClients,
  redeemInvite,
} from '@photo-calorie/api/test/coach-requests.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import {
  delayRequests,
  openCoachAccess,
  sendDelayedRequests,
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

const CODE_PATTERN = /^[A-Z]{4}-\d{3}-\d{3}$/;

describe('Coach access', () => {
  it('asks for the consent and a name before the first invite', async () => {
    const api = await startTestApi();
    await openCoachAccess(api, await api.createMember());

    await pressControl('switch', /^Allow sharing/);
    await pressButton('Add your name');
    await enterText('Name', 'Test Member');
    await pressButton('Save');
    await pressButton('Invite a coach');

    await expectText(CODE_PATTERN);
  });

  it('shares a message that a coach can redeem', async () => {
    const api = await startTestApi();
    const shareText = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openCoachAccess(api, await createSharingMember(api));

    await pressButton('Invite a coach');
    await pressButton('Share the code');

    const [{ message }] = shareText.mock.lastCall;
    expect((await redeemInvite(api, await createCoach(api), message)).status).toBe(200);
  });

  it("shows the coach's name and e-mail address", async () => {
    const { api, member, coach } = await startApiWithLink([]);

    await openCoachAccess(api, member);

    await expectHeading('Test Coach');
    await expectText(coach.account.email);
  });

  it('keeps a grant off when the request that switched it on arrives last', async () => {
    const { api, member, coach } = await startApiWithLink([]);
    const phone = await openCoachAccess(api, member);
    const delayedRequests = delayRequests(phone, 'PUT');

    await pressControl('switch', /^Diary/);
    await screen.findByRole('switch', { name: /^Diary/, checked: true });
    await pressControl('switch', /^Diary/);
    await waitFor(() => expect(delayedRequests).toHaveLength(2));
    await sendDelayedRequests(delayedRequests.reverse());

    expect(await listClients(api, coach)).toMatchObject([{ grants: [] }]);
    expect(screen.getByRole('switch', { name: /^Diary/, checked: false })).toBeOnTheScreen();
  });

  it('shows a grant as on again when withdrawing it fails', async () => {
    const { api, member } = await startApiWithLink(['diary']);
    const phone = await openCoachAccess(api, member);
    await expectHeading('Test Coach');
    await setConnection(phone, false);

    await pressControl('switch', /^Diary/);

    await expectText(/^The sharing change was not confirmed/);
    expect(await screen.findByRole('switch', { name: /^Diary/, checked: true })).toBeOnTheScreen();
  });

  it('revokes a coach', async () => {
    const { api, member, coach } = await startApiWithLink(['diary']);
    await openCoachAccess(api, member);

    await pressButton('Revoke access');

    await expectHeading('Work with a coach');
    expect(await listClients(api, coach)).toEqual([]);
  });
});
