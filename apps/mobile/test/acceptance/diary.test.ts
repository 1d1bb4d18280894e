import { listEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { launchAsMember } from '../launch-app.tsx';
import { expectText, openTab, pressButton, setConnection } from '../user-actions.ts';

it('acceptance 11: water added in airplane mode is on the server after reconnecting', async () => {
  const { api, member, phone } = await launchAsMember();
  await expectText('Nothing logged yet');
  await setConnection(phone, false);

  await pressButton('Add 250 ml of water');
  await openTab('Diary');
  await expectText('Not synced yet');
  expect(await listEntries(api, member)).toEqual([]);

  await setConnection(phone, true);
  await waitFor(() => expect(screen.queryByText('Not synced yet')).not.toBeOnTheScreen());
  expect(await listEntries(api, member)).toMatchObject([{ type: 'water', ml: 250 }]);
});
