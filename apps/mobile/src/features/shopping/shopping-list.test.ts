import {
  getShoppingListRoute,
  MAX_SHOPPING_ITEM_COUNT,
  updateShoppingListRoute,
} from '@photo-calorie/api-contract';
import {
  buildShoppingItem,
  buildShoppingItems,
} from '@photo-calorie/api/test/shopping-builders.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { createMemberPhone, launchApp, restartApp } from '../../../test/launch-app.tsx';
import { waitForOutboxSize } from '../../../test/sync-controls.ts';
import {
  enterText,
  expectText,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/user-actions.ts';
import * as levelBadge from '../checks/level-badge.tsx';

afterEach(() => jest.clearAllMocks());

async function createPhoneWithItems(savedItems, memberOverrides) {
  const context = await createMemberPhone(memberOverrides);
  await context.api.callRouteAs(context.member, updateShoppingListRoute, {
    body: { savedItems, deletedIds: [] },
  });
  return context;
}

async function openList() {
  await openTab('Plan');
  await pressButton('Shopping list');
}

async function launchList(items = [], memberOverrides = {}) {
  const context = await createPhoneWithItems(items, memberOverrides);
  await launchApp(context.phone);
  await openList();
  return context;
}

async function listServerItems({ api, member }) {
  return (await api.callRouteAs(member, getShoppingListRoute, {})).body.items;
}

async function addText(text) {
  await enterText('Add items', text);
  await pressButton('Add');
}

async function expectRow(name, { checked = false } = {}) {
  expect(await screen.findByRole('checkbox', { name, checked })).toBeOnTheScreen();
}

function waitUntilSynced() {
  return waitFor(() => expect(screen.queryAllByText('Not synced yet').length).toBe(0));
}

/** The API answers each list request at once. The returned array gains a function that delivers it. */
function holdListResponses(phone) {
  const { sendRequest } = phone;
  const responseReleases = [];
  phone.sendRequest = async (url, init) => {
    const response = await sendRequest(url, init);
    if (init.method !== 'GET' || !url.endsWith('/shopping-list')) return response;

    const body = await response.text();
    await new Promise((resolve) => responseReleases.push(resolve));
    return { ok: response.ok, status: response.status, text: async () => body };
  };
  return responseReleases;
}

describe('adding to the list', () => {
  it('refuses an item that does not fit', async () => {
    await launchList(buildShoppingItems(MAX_SHOPPING_ITEM_COUNT));
    await expectText('700 items to buy');

    await addText('Milch');

    await expectText(/no room for more/);
  });

  it('shows "1 Zwiebel" and then "3 Zwiebeln" as one row with 4', async () => {
    await launchList();
    await addText('1 Zwiebel');
    await expectRow('Zwiebel');

    await addText('3 Zwiebeln');

    await waitFor(() => expect(screen.getByRole('checkbox')).toHaveTextContent('Zwiebeln4'));
  });

  it('sums pasted lines for each unit', async () => {
    await launchList();

    await addText('400 g Mehl\n0,75 kg Mehl\n2 EL Mehl');

    await expectRow('1,150 g + 2 tbsp');
  });

  it('sends several items in one request', async () => {
    const { phone } = await launchList();
    const sendRequest = jest.spyOn(phone, 'sendRequest');

    await addText('Milch, Eier, Brot');
    await expectText('3 items to buy');
    await waitUntilSynced();

    expect(sendRequest.mock.calls.filter(([, { method }]) => method === 'PATCH')).toHaveLength(1);
  });

  it('keeps the text when it cannot be stored', async () => {
    const { phone } = await launchList();
    await expectText('Your list is empty');
    phone.isStorageFull = true;

    await addText('Milch');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Add items')).toHaveDisplayValue('Milch');
  });
});

describe('checking items', () => {
  it('keeps five checks when a list response from before them arrives afterwards', async () => {
    const items = buildShoppingItems(5);
    const context = await launchList(items);
    const { phone } = context;
    await waitFor(() => expect([...phone.storedValues.values()].join()).toContain(items[0].id));
    const responseReleases = holdListResponses(phone);
    await restartApp(phone);
    await openList();
    await waitFor(() => expect(responseReleases).toHaveLength(1));
    for (const { name } of items) await pressControl('checkbox', name);
    await waitForOutboxSize(phone, 0);

    // Later responses stay held, so that none can repair the list.
    await act(async () => responseReleases[0]());
    await addText('Milch');

    await expectText('1 item to buy');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
    expect((await listServerItems(context)).filter(({ isChecked }) => isChecked)).toHaveLength(5);
  });

  it('renders no other row of 200', async () => {
    // Every row of an unknown product renders one level, whose reason names the product.
    const renderLevel = jest.spyOn(levelBadge, 'LevelSummary');
    const listRenderedNames = () =>
      renderLevel.mock.calls.map(([{ results }]) => results[0].reasons[0].subject);
    await launchList(buildShoppingItems(200));
    await waitFor(() => expect(listRenderedNames()).toContain('Product #101'));
    const otherNames = listRenderedNames().filter((name) => name !== 'Product #100');
    renderLevel.mockClear();

    await pressControl('checkbox', 'Product #100');
    await expectText('199 items to buy');
    await waitUntilSynced();

    expect(listRenderedNames().filter((name) => otherNames.includes(name))).toEqual([]);
  });

  it('sends an offline check after a restart and a reconnection', async () => {
    const context = await launchList([buildShoppingItem()]);
    await expectRow('Zwiebel');
    await act(async () => context.phone.setOnline(false));
    await pressControl('checkbox', 'Zwiebel');
    await expectRow('Zwiebel', { checked: true });

    await restartApp(context.phone);
    await openList();
    await expectText('Not synced yet');
    await act(async () => context.phone.setOnline(true));
    await waitUntilSynced();

    expect(await listServerItems(context)).toMatchObject([{ isChecked: true }]);
  });
});

describe('editing the list', () => {
  it('replaces a merged amount', async () => {
    await launchList([buildShoppingItem(), buildShoppingItem()]);

    await pressButton('Edit Zwiebel');
    await enterText('Amount', '1,5 kg');
    await pressButton('Save');

    await expectRow('1.5 kg');
  });

  it('rates a renamed item again', async () => {
    await launchList([buildShoppingItem()], { profile: { allergens: ['soybeans'] } });

    await pressButton('Edit Zwiebel');
    await enterText('Item', 'Tamari');
    await pressButton('Save');

    await expectRow('Critical');
  });

  it("names a packaged product's allergens, also those that the profile lacks", async () => {
    await launchList([buildShoppingItem({ name: 'Tamari' })]);

    await pressButton('Edit Tamari');

    await expectText(/^soy$/i);
  });

  it('clears only the checked items', async () => {
    const context = await launchList([
      buildShoppingItem({ isChecked: true }),
      buildShoppingItem({ name: 'Milch' }),
    ]);

    await pressButton('Clear checked');
    await expectText('Zwiebel removed');
    await waitUntilSynced();

    expect(await listServerItems(context)).toMatchObject([{ name: 'Milch' }]);
  });

  it('restores a deleted item on undo', async () => {
    await launchList([buildShoppingItem()]);
    await pressButton('Edit Zwiebel');
    await pressButton('Delete');
    await expectText('Your list is empty');

    await pressButton('Undo');

    await expectRow('Zwiebel');
  });

  it("restores an item's planned meal on undo", async () => {
    const planPosition = { date: '2027-07-10', slot: 'lunch' };
    const context = await launchList([buildShoppingItem({ isChecked: true, planPosition })]);
    await pressButton('Clear checked');

    await pressButton('Undo');
    await expectRow('Zwiebel', { checked: true });
    await waitUntilSynced();

    expect(await listServerItems(context)).toMatchObject([{ planPosition }]);
  });

  it('clears the whole list after a confirmation', async () => {
    const { phone } = await launchList(buildShoppingItems(2));

    await pressButton('Clear the list');

    await expectText('Your list is empty');
    expect(phone.confirmations).toMatchObject([{ title: 'Clear the whole list?' }]);
  });
});

it('shares the unchecked items as text', async () => {
  const shareText = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launchList([buildShoppingItem(), buildShoppingItem({ name: 'Milch', isChecked: true })]);

  await pressButton('Share the list');

  expect(shareText.mock.calls[0][0].message).toBe('Fruit and vegetables:\n- 1 Zwiebel');
});

describe('Deliver', () => {
  it("opens myTime's search for the German name", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchList([buildShoppingItem({ name: 'olive oil' })]);

    await pressButton('Deliver');
    await pressButton('olive oil');

    await expectText(/Search opened/);
    expect(openUrl.mock.calls).toEqual([['https://www.mytime.de/search?query=Oliven%C3%B6l']]);
  });

  it.each([
    ['AT', true],
    ['DE', false],
  ])('is absent in %s when delivery_enabled is %s', async (country, isEnabled) => {
    const { api, phone } = await createPhoneWithItems([buildShoppingItem()], { country });
    await api.setFlags({ delivery_enabled: isEnabled });
    await launchApp(phone);
    await openList();

    // The sync takes two requests, both of which start after the request for the flags.
    await addText('Milch');
    await expectText('2 items to buy');
    await waitUntilSynced();

    expect(screen.queryByRole('button', { name: 'Deliver' })).toBeNull();
  });

  it('disappears while the API is unreachable', async () => {
    const { phone } = await launchList([buildShoppingItem()]);
    await screen.findByRole('button', { name: 'Deliver' });

    await act(async () => phone.setOnline(false));

    expect(screen.queryByRole('button', { name: 'Deliver' })).toBeNull();
  });
});
