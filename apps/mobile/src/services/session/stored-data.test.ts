import { getShoppingListRoute, listFavoriteMealsRoute } from '@photo-calorie/api-contract';
import { listEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { createMemberPhone, launchApp } from '../../../test/launch-app.tsx';
import dump from '../../../test/storage-dumps/0.1.0.json';
import { waitForOutboxSize } from '../../../test/sync-controls.ts';
import { expectHeading, expectText, openTab } from '../../../test/user-actions.ts';

function restoreValues(phone, accountId) {
  const replaceAccountId = (text) => text.replaceAll(dump.credentials.accountId, accountId);
  for (const [key, value] of Object.entries(dump.values)) {
    phone.storedValues.set(replaceAccountId(key), replaceAccountId(JSON.stringify(value)));
  }
}

async function launchOffline() {
  const { phone } = await createMemberPhone();
  phone.secret = JSON.stringify(dump.credentials);
  phone.isOnline = false;
  restoreValues(phone, dump.credentials.accountId);
  await launchApp(phone);
}

describe('the storage that version 0.1.0 wrote', () => {
  it('shows 500 ml of cached and 250 ml of unsent water offline', async () => {
    await launchOffline();

    await expectText('750 of 1,500 ml');
  });

  it("shows the chat, checked for the stored account's allergy", async () => {
    await launchOffline();

    await openTab('Ask');

    await expectText('Try peanut butter.');
    await expectHeading('Allergies: Critical');
  });

  it('sends the unsent write of each collection', async () => {
    const { api, member, phone } = await createMemberPhone();
    const readRoute = async (route) => (await api.callRouteAs(member, route, {})).body;
    restoreValues(phone, member.account.id);

    await launchApp(phone);
    await waitForOutboxSize(phone, 0);

    expect(await listEntries(api, member)).toMatchObject([{ ml: 250 }]);
    expect(await readRoute(getShoppingListRoute)).toMatchObject({ items: [{ name: 'Zwiebel' }] });
    expect(await readRoute(listFavoriteMealsRoute)).toMatchObject({
      favorites: [{ meal: { name: 'Rice bowl' } }],
    });
  });
});
