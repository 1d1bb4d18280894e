import { expect } from 'vitest';
import { buildDoneReply } from '../../../test/builders.ts';
import { it } from '../../../test/fixtures.ts';

async function scanItem(api, profile, item) {
  const member = await api.createMember({ profile });
  const { body } = await api.scanPhoto(member, {
    reply: buildDoneReply([item], { dish: item.name }),
  });
  return Object.fromEntries(body.checks.map((result) => [result.check, result]));
}

it('rates 96 g of total carbohydrate with 21 g of fibre as 75 g', async ({ api }) => {
  const nutrients = { kcal: 510, protein: 38, carbs: 75, fat: 2, fibre: 21, sugar: 6 };
  const lentils = { name: 'cooked lentils', grams: 450, ...nutrients };

  const { diabetes } = await scanItem(api, { conditions: ['diabetes2'] }, lentils);

  expect(diabetes.reasons[0]).toMatchObject({ nutrient: 'carbs', amount: 75, level: 'noteworthy' });
});

it('gives no all-clear for an unknown name at a confidence of 95', async ({ api }) => {
  const dressing = { name: 'Hausdressing', confidence: 95 };

  const { allergy } = await scanItem(api, { allergens: ['peanuts'] }, dressing);

  expect(allergy.level).toBe('notRated');
});
