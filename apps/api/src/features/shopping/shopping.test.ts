import {
  getShoppingListRoute,
  MAX_SHOPPING_ITEM_COUNT,
  updateShoppingListRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { buildShoppingItem, buildShoppingItems } from '../../../test/shopping-builders.ts';

const LATER_TIME = '2028-01-01T00:00:00.000Z';

function updateList(api, member, changes) {
  return api.callRoute(member, updateShoppingListRoute, {
    body: { savedItems: [], deletedIds: [], ...changes },
  });
}

async function listItems(api, member) {
  return (await api.callRoute(member, getShoppingListRoute)).body.items;
}

describe('shopping items', () => {
  it('are stored once and in order when a batch is repeated', async ({ api, member }) => {
    const savedItems = buildShoppingItems(250);

    await updateList(api, member, { savedItems });
    await updateList(api, member, { savedItems });

    expect(await listItems(api, member)).toEqual(savedItems);
  });

  it('keep the later version when the earlier one arrives last', async ({ api, member }) => {
    const item = buildShoppingItem();
    const laterItem = { ...item, isChecked: true, updatedAt: LATER_TIME };

    await updateList(api, member, { savedItems: [laterItem] });
    await updateList(api, member, { savedItems: [item] });

    expect(await listItems(api, member)).toEqual([laterItem]);
  });

  it('keep the later of two versions in one batch', async ({ api, member }) => {
    const item = buildShoppingItem();
    const laterItem = { ...item, isChecked: true, updatedAt: LATER_TIME };

    await updateList(api, member, { savedItems: [laterItem, item] });

    expect(await listItems(api, member)).toEqual([laterItem]);
  });

  it('keep the slot of their planned meal', async ({ api, member }) => {
    const item = buildShoppingItem({ planPosition: { date: '2027-07-10', slot: 'lunch' } });

    await updateList(api, member, { savedItems: [item] });

    expect(await listItems(api, member)).toEqual([item]);
  });

  it('stay deleted after a later write', async ({ api, member }) => {
    const item = buildShoppingItem();
    await updateList(api, member, { savedItems: [item] });

    await updateList(api, member, { deletedIds: [item.id, item.id] });
    await updateList(api, member, { savedItems: [{ ...item, updatedAt: LATER_TIME }] });

    expect(await listItems(api, member)).toEqual([]);
  });

  it('are invisible to another member', async ({ api, member }) => {
    await updateList(api, member, { savedItems: [buildShoppingItem()] });

    expect(await listItems(api, await api.createMember())).toEqual([]);
  });

  it('cannot be deleted by another member', async ({ api, member }) => {
    const item = buildShoppingItem();
    await updateList(api, member, { savedItems: [item] });

    await updateList(api, await api.createMember(), { deletedIds: [item.id] });

    expect(await listItems(api, member)).toEqual([item]);
  });
});

describe('a full shopping list', () => {
  it('refuses another item', async ({ api, member }) => {
    await updateList(api, member, { savedItems: buildShoppingItems(MAX_SHOPPING_ITEM_COUNT) });

    const { body } = await updateList(api, member, { savedItems: [buildShoppingItem()] });

    expect(body.code).toBe('limitReached');
    expect(await listItems(api, member)).toHaveLength(700);
  });

  it('accepts an edit', async ({ api, member }) => {
    const savedItems = buildShoppingItems(MAX_SHOPPING_ITEM_COUNT);
    await updateList(api, member, { savedItems });

    const { status } = await updateList(api, member, {
      savedItems: [{ ...savedItems[0], updatedAt: LATER_TIME }],
    });

    expect(status).toBe(204);
  });

  it("fits the 600,000 characters of the phone's cache with the longest texts", async ({
    api,
    member,
  }) => {
    const recipe = { id: 'a'.repeat(100), title: 'a'.repeat(120) };
    const savedItems = buildShoppingItems(MAX_SHOPPING_ITEM_COUNT).map((item) => ({
      ...item,
      name: 'a'.repeat(300),
      recipe,
      planPosition: { date: '2027-07-10', slot: 'afternoonSnack' },
    }));

    await updateList(api, member, { savedItems });

    const items = await listItems(api, member);
    expect(items).toHaveLength(700);
    expect(JSON.stringify(items).length).toBeLessThan(600_000);
  });
});
