import { buildMealEntry, buildWeightEntry } from '@photo-calorie/api/test/builders.ts';
import { listClients, revokeLink } from '@photo-calorie/api/test/coach-requests.ts';
import { saveEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { openClient, openCoachAccess, pullToRefresh, startApiWithLink } from '../coach-actions.ts';
import { expectHeading, expectText, pressControl } from '../user-actions.ts';

it('acceptance 8: with only weight granted, the coach sees the weight chart and a locked diary', async () => {
  const { api, member, coach } = await startApiWithLink([]);
  await saveEntries(api, member, [buildWeightEntry({ kg: 68 }), buildMealEntry()]);
  await openCoachAccess(api, member);

  await pressControl('switch', /^Weight/);
  await waitFor(async () =>
    expect(await listClients(api, coach)).toMatchObject([{ grants: ['weight'] }]),
  );
  screen.unmount();
  await openClient(api, coach);

  await expectHeading('Weight trend');
  await expectText('68 kg');
  expect(screen.getByLabelText('Diary: Locked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Diary' })).not.toBeOnTheScreen();
});

it("acceptance 9: after the client revokes, the coach's next refresh shows no access", async () => {
  const { api, member, coach, link } = await startApiWithLink(['weight']);
  await saveEntries(api, member, [buildWeightEntry({ kg: 68 })]);
  await openClient(api, coach);
  await expectText('68 kg');

  await revokeLink(api, link);
  await pullToRefresh();

  await expectHeading('No access');
  await waitFor(() => {
    expect(screen.queryAllByText(/68|Test Member/, { includeHiddenElements: true })).toHaveLength(
      0,
    );
  });
});
