import { buildDoneReply, buildMealEntry } from '@photo-calorie/api/test/builders.ts';
import { saveEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { buildMeal } from '@photo-calorie/domain/test';
import { screen } from '@testing-library/react-native';
import { createMemberPhone, launchApp, launchAsMember } from '../../../test/launch-app.tsx';
import {
  enterText,
  expectHeading,
  expectText,
  photographMeal,
  pressButton,
  pressControl,
} from '../../../test/user-actions.ts';

async function openScanResult(items, profile = {}) {
  const context = await launchAsMember({ profile });
  await photographMeal(context.api, buildDoneReply(items));
  return context;
}

async function weighItem(name, gramsText) {
  await pressButton(name);
  await enterText('Weight (g)', gramsText);
  await pressButton('Done');
}

describe('editing a meal', () => {
  it('shows a range until the portion is confirmed', async () => {
    await openScanResult([{ kcal: 300 }]);
    await expectText('Likely 210–420 kcal');

    await pressControl('radio', '1×');

    expect(screen.queryByText(/^Likely/)).toBeNull();
  });

  it('shows no range for 0 kcal', async () => {
    await openScanResult([
      { name: 'water', kcal: 0, protein: 0, carbs: 0, fat: 0, satFat: 0, fibre: 0, sugar: 0 },
    ]);

    await expectText('water');
    expect(screen.queryByText(/^Likely/)).toBeNull();
  });

  it('re-rates when the portion changes', async () => {
    await openScanResult([{ sodiumMg: 600 }], { conditions: ['hypertension'] });

    await pressControl('radio', '1½×');

    await expectHeading('Blood pressure: Critical');
  });

  it('returns to the original calories after a saved weight is changed back', async () => {
    await openScanResult([{ grams: 240, kcal: 312 }]);
    await weighItem('rice', '360');
    await pressButton('Save to diary');
    await expectText(/^Eaten: 468 kcal of/);

    await pressButton('Boiled rice');
    await weighItem('rice', '240');
    await pressButton('Save changes');

    await expectText(/^Eaten: 312 kcal of/);
  });

  it('accepts a decimal comma', async () => {
    await openScanResult([{}]);

    await weighItem('rice', '12,5');

    await expectText('12.5 g');
  });

  it('names the range of a weight that is out of it', async () => {
    await openScanResult([{}]);

    await weighItem('rice', '20000');

    await expectText('Enter a number from 0.01 to 10,000 g.');
  });

  it('re-rates when a food from the search is added', async () => {
    await openScanResult([{}], { allergens: ['peanuts'] });

    await pressButton('Add an item');
    await enterText('Food', 'peanut but');
    await pressButton('peanut butter');
    await pressButton('Done');

    await expectHeading('Allergies: Critical');
  });

  it('re-rates when an item is renamed', async () => {
    await openScanResult([{}], { allergens: ['wheat'] });

    await pressButton('rice');
    await enterText('Food', 'couscous');
    await pressButton('Done');

    await expectHeading('Allergies: Critical');
  });

  it('re-rates when an item is removed', async () => {
    await openScanResult([{}, { name: 'soy sauce' }], { allergens: ['wheat'] });

    await pressButton('soy sauce');
    await pressButton('Remove the item');

    await expectHeading('Allergies: Unremarkable');
  });

  it('keeps the warning from a dish name that is replaced by "Lunch"', async () => {
    const { api } = await launchAsMember({ profile: { allergens: ['peanuts'] } });
    await photographMeal(api, buildDoneReply([{}], { dish: 'Chicken satay' }));

    await pressButton('Rename the meal');
    await enterText('Name', 'Lunch');
    await pressButton('Done');

    await expectHeading('Lunch');
    await expectHeading('Allergies: Noteworthy');
  });

  it('marks the item that a warning names', async () => {
    await openScanResult([{ name: 'rice' }, { name: 'soy sauce' }], { allergens: ['wheat'] });

    expect(await screen.findByRole('button', { name: 'Critical' })).toHaveTextContent(/^soy sauce/);
  });

  it('cannot be saved before its checks are shown', async () => {
    const { api, phone } = await createMemberPhone();
    phone.services.loadFoodCatalog = () => new Promise(() => undefined);
    await launchApp(phone);

    await photographMeal(api, buildDoneReply());

    expect(await screen.findByRole('button', { name: 'Save to diary' })).toBeDisabled();
  });

  it("says that nothing was saved when the phone's storage is full", async () => {
    const { phone } = await openScanResult([{}]);
    phone.isStorageFull = true;

    await pressButton('Save to diary');

    await expectText(/^Not saved: your phone’s storage is full/);
  });
});

describe('the summary above a meal', () => {
  it('names a certain allergen once, before the possible ones', async () => {
    const items = [
      { name: 'scrambled egg', confidence: 60 },
      { name: 'peanut butter', confidence: 60 },
      { name: 'peanuts' },
    ];

    await openScanResult(items, { allergens: ['eggs', 'peanuts'] });

    await expectText('Contains peanuts. May contain egg.');
  });

  it('shows an allergy doubt beside a more severe result of another check', async () => {
    const profile = { allergens: ['peanuts'], conditions: ['hypertension'] };

    await openScanResult([{ sodiumMg: 820, confidence: 50 }], profile);

    await expectText('Not Rated: Allergies');
  });
});

describe('a check card', () => {
  it('does not quote an item that is the allergen itself', async () => {
    await openScanResult([{ name: 'Peanuts' }], { allergens: ['peanuts'] });

    await expectText('Among the ingredients: peanuts.');
  });

  it("names an item's allergens in one sentence", async () => {
    await openScanResult([{ name: 'soy sauce' }], { allergens: ['wheat', 'gluten'] });

    await expectText('“soy sauce” contains wheat and gluten.');
  });

  it('names the likely ingredient that causes a finding', async () => {
    await openScanResult([{ likelyIngredients: ['soy sauce'] }], { allergens: ['wheat'] });

    await expectText(/^rice → soy sauce/);
  });

  it('names the items that contribute the most to an amount', async () => {
    const items = [
      { name: 'rice', sodiumMg: 9 },
      { name: 'ham', sodiumMg: 230 },
      { name: 'soy sauce', sodiumMg: 600 },
    ];

    await openScanResult(items, { conditions: ['hypertension'] });

    await expectText('Highest in “soy sauce” (600 mg) and “ham” (230 mg).');
  });

  it('shows a substitute once for all the findings that it resolves', async () => {
    await openScanResult([{ name: 'soy sauce' }], { allergens: ['wheat', 'gluten'] });

    expect(await screen.findAllByText('Instead of soy sauce: tamari')).toHaveLength(1);
  });

  it('reveals the doubts beside a finding on request', async () => {
    const items = [
      { name: 'peanuts' },
      { name: 'rice', confidence: 50 },
      { name: 'quinoa', confidence: 50 },
    ];
    await openScanResult(items, { allergens: ['peanuts'] });

    await pressButton('What we could not check');

    await expectText('It was hard to make out “rice” and “quinoa” in the photo.');
  });

  it.each([
    [1, {}],
    [0, { conditions: ['celiac'] }],
  ])(
    'has %d notes that no allergies are set for the profile %j',
    async (expectedCount, profile) => {
      await openScanResult([{}], profile);

      await expectHeading('Allergies: Unremarkable');
      expect(screen.queryAllByText(/^You have set no allergies/)).toHaveLength(expectedCount);
    },
  );
});

describe('the nutrient table', () => {
  it('gives a small known amount of salt as a lower bound', async () => {
    await openScanResult([{ sodiumMg: 12 }, { name: 'Xylqz', sodiumMg: null }]);

    await expectText('at least 0.03 g');
  });
});

describe('a logged meal with long notes', () => {
  const CAPTION =
    'The best rice bowl with peanuts that you will ever make, so save this for your next weeknight';

  async function openLoggedMeal() {
    const { api, member, phone } = await createMemberPhone({ profile: { allergens: ['peanuts'] } });
    const meal = buildMeal([{}], { notes: [CAPTION, `${CAPTION}. Follow me for more`] });
    await saveEntries(api, member, [buildMealEntry({ meal })]);
    await launchApp(phone);
    await pressButton(/Reis/);
  }

  it('quotes only their first words', async () => {
    await openLoggedMeal();

    await expectText('Also checked: The best rice bowl…');
    expect(screen.queryByText(/weeknight/)).toBeNull();
  });

  it('states a finding that they share once', async () => {
    await openLoggedMeal();

    expect(await screen.findAllByText(/^The accompanying text mentions/)).toHaveLength(1);
  });
});
