import {
  buildMealEntry,
  buildQuickAddEntry,
  buildWaterEntry,
} from '@photo-calorie/api/test/builders.ts';
import { listEntries, saveEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { buildMeal } from '@photo-calorie/domain/test';
import { screen } from '@testing-library/react-native';
import { expectServerEntries, launchWithEntries } from '../../../test/diary-actions.ts';
import { createMemberPhone, launchApp, launchAsMember } from '../../../test/launch-app.tsx';
import { waitForOutboxSize } from '../../../test/sync-controls.ts';
import { enterText, expectText, pressButton, setAppState } from '../../../test/user-actions.ts';

const TOAST = buildMeal([{ nutrientsPer100g: { kcal: 260, sodiumMg: 480 } }]);

describe('Home', () => {
  it('logs water with one tap', async () => {
    const context = await launchAsMember();

    await pressButton('Add 250 ml of water');

    await expectText('250 of 1,500 ml');
    await expectServerEntries(context, [{ type: 'water', ml: 250 }]);
  });

  it("shows the day's salt with high blood pressure", async () => {
    await launchWithEntries([buildMealEntry({ meal: TOAST })], {
      profile: { conditions: ['hypertension'] },
    });

    await expectText('1.2 g · daily reference 5 g');
  });

  it('says "at least" after a quick add', async () => {
    await launchWithEntries([buildMealEntry({ meal: TOAST }), buildQuickAddEntry()], {
      profile: { conditions: ['hypertension'] },
    });

    await expectText('at least 1.2 g · daily reference 5 g');
  });

  it('gives the calories left as an upper bound if those of an item are unknown', async () => {
    const meal = buildMeal([448, null].map((kcal) => ({ nutrientsPer100g: { kcal } })));

    await launchWithEntries([buildMealEntry({ meal })]);

    await expectText('≤1,500');
  });

  it("shows a meal's possible allergen beside a more severe result of another check", async () => {
    const meal = buildMeal([
      { name: 'peanuts', confidence: 0.5, nutrientsPer100g: { sodiumMg: 900 } },
    ]);

    await launchWithEntries([buildMealEntry({ meal })], {
      profile: { allergens: ['peanuts'], conditions: ['hypertension'] },
    });

    expect(await screen.findByRole('button', { name: 'Critical' })).toHaveTextContent(
      /Critical.*Blood pressure.*Noteworthy.*Allergies/,
    );
  });

  it('shows no allergy level to a member without allergies', async () => {
    const meal = buildMeal([{ confidence: 0.5, nutrientsPer100g: { sodiumMg: 900 } }]);

    await launchWithEntries([buildMealEntry({ meal })], {
      profile: { conditions: ['hypertension'] },
    });

    await expectText('Blood pressure');
    expect(screen.queryByText('Allergies')).not.toBeOnTheScreen();
  });

  it('says when the target is limited', async () => {
    await launchAsMember({ profile: { goal: 'lose', rateKgPerWeek: 1 } });

    await expectText('Target limited for safety');
  });
});

describe("Home's date", () => {
  const { timeZone: systemTimeZone } = Intl.DateTimeFormat().resolvedOptions();

  afterEach(() => globalThis.setSystemTimeZone(systemTimeZone));

  async function setTime({ api, phone }, isoTime) {
    phone.time = new Date(isoTime);
    await api.setClock(isoTime);
  }

  it('uses the local date on a phone in Los Angeles', async () => {
    globalThis.setSystemTimeZone('America/Los_Angeles');
    const { api, member, phone } = await createMemberPhone({ timeZone: 'America/Los_Angeles' });
    await setTime({ api, phone }, '2027-02-11T05:00:00Z');
    await launchApp(phone);

    await pressButton('Add 250 ml of water');

    expect(phone.time.getHours()).toBe(21);
    await expectText(/10 February/);
    await expectText('250 of 1,500 ml');
    await waitForOutboxSize(phone, 0);
    expect(await listEntries(api, member, '2027-02-10')).toMatchObject([{ date: '2027-02-10' }]);
  });

  it('logs into the new day after two days in the background', async () => {
    const { api, member, phone } = await createMemberPhone();
    await setTime({ api, phone }, '2027-05-03T08:00:00Z');
    await saveEntries(api, member, [buildWaterEntry({ date: '2027-05-03', ml: 500 })]);
    await api.runFullScans(member, 1);
    await launchApp(phone);
    await expectText('500 of 1,500 ml');
    await expectText('5 full scans left today');

    await setAppState('background');
    await setTime({ api, phone }, '2027-05-05T08:00:00Z');
    await setAppState('active');
    await pressButton('Add 250 ml of water');

    await expectText('250 of 1,500 ml');
    await expectText('6 full scans left today');
    await waitForOutboxSize(phone, 0);
    expect(await listEntries(api, member, '2027-05-05')).toMatchObject([{ ml: 250 }]);
  });

  it('keeps the day of a meal that is checked before midnight and saved after it', async () => {
    const { api, member, phone } = await createMemberPhone();
    await setTime({ api, phone }, '2027-05-03T21:58:00Z');
    await launchApp(phone);
    await pressButton('Type a meal');
    await enterText('What are you eating?', '1 apple');
    await pressButton('Check the meal');
    await expectText('Save to diary');

    await setAppState('background');
    await setTime({ api, phone }, '2027-05-03T22:02:00Z');
    await setAppState('active');
    await pressButton('Save for 3 May');

    await expectText(/^Saved/);
    await waitForOutboxSize(phone, 0);
    expect(await listEntries(api, member, '2027-05-03')).toMatchObject([{ type: 'meal' }]);
  });
});
