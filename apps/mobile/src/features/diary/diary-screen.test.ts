import {
  buildDoneReply,
  buildMealEntry,
  buildQuickAddEntry,
  buildWaterEntry,
  buildWeightEntry,
} from '@photo-calorie/api/test/builders.ts';
import { listEntries, saveEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { buildMeal } from '@photo-calorie/domain/test';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createMemberPhone,
  launchApp,
  launchAsMember,
  restartApp,
} from '../../../test/launch-app.tsx';
import { navigateBack } from '../../../test/navigate-back.ts';
import { waitForOutboxSize } from '../../../test/sync-controls.ts';
import {
  enterText,
  expectText,
  openTab,
  photographMeal,
  pickDate,
  pressButton,
  pressControl,
  setConnection,
} from '../../../test/user-actions.ts';

const YESTERDAY = '2027-07-09';
const TOAST = buildMeal([{ name: 'wheat bread', nutrientsPer100g: { kcal: 260, sodiumMg: 480 } }], {
  name: 'Toast',
});

async function launchWithEntries(entries, memberOverrides) {
  const context = await createMemberPhone(memberOverrides);
  await saveEntries(context.api, context.member, entries);
  await launchApp(context.phone);
  return context;
}

async function openDiary(entries = [], memberOverrides = {}) {
  const context = await launchWithEntries(entries, memberOverrides);
  await openTab(memberOverrides.language === 'de' ? 'Tagebuch' : 'Diary');
  return context;
}

async function expectServerEntries({ api, member }, expectedEntries, date) {
  await waitFor(async () =>
    expect(await listEntries(api, member, date)).toMatchObject(expectedEntries),
  );
}

async function restartOffline(phone) {
  await waitForOutboxSize(phone, 0);
  await setConnection(phone, false);
  await restartApp(phone);
}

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

  it('says when the target is limited', async () => {
    await launchAsMember({ profile: { goal: 'lose', rateKgPerWeek: 1 } });

    await expectText('Target limited for safety');
  });
});

describe('adding an entry', () => {
  it('updates the target with a new weight', async () => {
    await openDiary();

    await pressButton('Add weight');
    await enterText('Weight (kg)', '68,4');
    await pressButton('Save');
    await openTab('Home');

    await expectText('Eaten: 0 kcal of 1,926 kcal');
  });

  it.each([
    ['Gewicht eintragen', 'Gewicht (kg)', '68.4', '68,4 kg'],
    ['Wasser eintragen', 'Menge (ml)', '1.500', '1.500 ml'],
  ])('in German, "%s" with %s of %s shows %s', async (button, label, text, expectedName) => {
    await openDiary([], { language: 'de' });

    await pressButton(button);
    await enterText(label, text);
    await pressButton('Speichern');

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it.each([
    ['Add weight', 'Weight (kg)', '301', 'Enter a number from 30 to 300 kg.'],
    ['Add water', 'Amount (ml)', '1,5', 'Enter a whole number from 0 to 5,000 ml.'],
  ])('"%s" with %s of %s names the range', async (button, label, text, expectedMessage) => {
    await openDiary();

    await pressButton(button);
    await enterText(label, text);
    await pressButton('Save');

    await expectText(expectedMessage);
  });

  it('suggests the calories of an exercise', async () => {
    const context = await openDiary();

    await pressButton('Add exercise');
    await enterText('Duration (min)', '30');
    await pressControl('checkbox', 'Running');
    await pressButton('Save');

    await expectServerEntries(context, [{ activity: 'running', minutes: 30, kcalBurned: 315 }]);
  });

  it('keeps typed calories of an exercise', async () => {
    const context = await openDiary();

    await pressButton('Add exercise');
    await enterText('Burned (kcal)', '99');
    await enterText('Duration (min)', '30');
    await pressButton('Save');

    await expectServerEntries(context, [{ kcalBurned: 99 }]);
  });

  it('takes calories alone', async () => {
    const context = await openDiary();

    await pressButton('Add dinner');
    await pressButton('Quick add');
    await enterText('Calories (kcal)', '350');
    await pressButton('Save');

    await expectServerEntries(context, [{ type: 'quickAdd', slot: 'dinner', kcal: 350 }]);
  });

  it('saves a typed meal into the chosen day and slot', async () => {
    const context = await openDiary();
    await pressButton('Choose a date');
    await pickDate('2027-06-01');

    await pressButton('Add dinner');
    await pressButton('Type');
    await enterText('What are you eating?', '1 apple');
    await pressButton('Check the meal');
    await pressButton(/^Save for/);

    await expectServerEntries(context, [{ type: 'meal', slot: 'dinner' }], '2027-06-01');
  });
});

describe('the week strip', () => {
  it('continues with 1 November after the end of summer time', async () => {
    await openDiary();
    await pressButton('Choose a date');
    await pickDate('2027-10-31');

    await pressButton('Next week');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Monday,? 1 November/);
  });
});

describe('changing an entry', () => {
  async function moveEntryToYesterdaysDinner() {
    await pressButton('More actions');
    await pressButton('Move');
    await pressButton(/10 July/);
    await pickDate(YESTERDAY);
    await pressControl('radio', 'Dinner');
    await pressButton('Move');
  }

  it('edits it in place', async () => {
    const context = await openDiary([buildWaterEntry({ ml: 100 }), buildWaterEntry({ ml: 200 })]);

    await pressButton('100 ml');
    await pressControl('radio', '500 ml');
    await pressButton('Save');

    await expectServerEntries(context, [{ ml: 500 }, { ml: 200 }]);
  });

  it('moves it to another slot and day', async () => {
    const context = await openDiary([buildMealEntry()]);

    await moveEntryToYesterdaysDinner();

    await expectServerEntries(context, [{ slot: 'dinner' }], YESTERDAY);
    await expectServerEntries(context, []);
  });

  it('undoes a synced move', async () => {
    const context = await openDiary([buildMealEntry({ slot: 'lunch' })]);
    await moveEntryToYesterdaysDinner();
    await expectServerEntries(context, []);

    await pressButton('Undo');

    await expectServerEntries(context, [{ slot: 'lunch' }]);
  });

  it('undoes a synced deletion', async () => {
    const context = await openDiary([buildWaterEntry({ ml: 300 })]);
    await pressButton('More actions');
    await pressButton('Delete');
    await expectServerEntries(context, []);

    await pressButton('Undo');

    await expectServerEntries(context, [{ ml: 300 }]);
  });
});

describe('repeating', () => {
  const breakfast = buildMealEntry({ date: YESTERDAY, slot: 'breakfast', meal: TOAST });

  it("logs yesterday's breakfast with two taps from Home", async () => {
    const context = await launchWithEntries([breakfast]);

    await openTab('Diary');
    await pressButton('Same as yesterday?');

    await expectServerEntries(context, [{ slot: 'breakfast', meal: TOAST }]);
  });

  it("shows the level for today's profile before logging", async () => {
    await openDiary([breakfast], { profile: { allergens: ['wheat'] } });

    const suggestion = await screen.findByRole('button', { name: 'Same as yesterday?' });

    expect(suggestion).toHaveTextContent(/Critical/);
  });

  it("copies a day's food, but not its weight", async () => {
    const context = await openDiary([breakfast, buildWeightEntry({ date: YESTERDAY })]);
    await pressControl('radio', /\b9 July/);

    await pressButton('Copy this day’s meals');
    await pressButton('Copy');

    await expectServerEntries(context, [{ slot: 'breakfast', meal: TOAST }]);
  });

  it.each(['Recent', 'Favourites'])('logs from "%s" after an offline start', async (listName) => {
    const context = await openDiary([buildMealEntry({ slot: 'lunch', meal: TOAST })]);
    await pressButton('More actions');
    await pressControl('switch', 'Favourite');
    await restartOffline(context.phone);

    await openTab('Diary');
    await pressButton('Add dinner');
    await pressControl('radio', listName);
    await pressButton('Log again: Toast');
    await setConnection(context.phone, true);

    await expectServerEntries(context, [{ slot: 'lunch' }, { slot: 'dinner', meal: TOAST }]);
  });

  it('applies the usual portion to a scan with one tap', async () => {
    const meal = buildMeal([{ name: 'Reis', grams: 180 }]);
    const { api } = await launchWithEntries([buildMealEntry({ date: YESTERDAY, meal })]);
    await photographMeal(api, buildDoneReply([{ name: 'rice', grams: 240, kcal: 312 }]));

    await pressButton('Your usual: 180 g');

    await expectText('234');
  });
});

describe('trends', () => {
  it('summarize the weight for screen readers', async () => {
    await openDiary([
      buildWeightEntry({ date: '2027-06-20', kg: 72 }),
      buildWeightEntry({ kg: 70.5 }),
    ]);

    await pressButton('Trends');

    const name = 'Last weight: 70.5 kg on 10 July 2027. The 7-day average fell by 1.5 kg.';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  it("average the calories of the period's finished days", async () => {
    await openDiary([
      buildQuickAddEntry({ date: '2027-07-01', kcal: 3000 }),
      buildQuickAddEntry({ date: '2027-07-05', kcal: 1600 }),
      buildQuickAddEntry({ date: YESTERDAY, kcal: 2000 }),
      buildQuickAddEntry({ kcal: 300 }),
    ]);
    await pressButton('Trends');

    await pressControl('radio', 'Week');

    const name = /^On average 1,800 kcal over 2 logged days.*1,948 kcal/;
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  async function openDiaryOffline(entries) {
    const { phone } = await openDiary(entries);
    await pressButton('Trends');
    await expectText('Calories a day');
    await navigateBack();
    await setConnection(phone, false);
  }

  it('count an entry that is not synced yet', async () => {
    await openDiaryOffline([buildQuickAddEntry({ kcal: 300 })]);
    await pressButton('Add lunch');
    await pressButton('Quick add');
    await enterText('Calories (kcal)', '200');
    await pressButton('Save');

    await pressButton('Trends');

    expect(await screen.findByRole('img', { name: /500 kcal/ })).toBeOnTheScreen();
  });

  it('leave out an entry whose deletion is not synced yet', async () => {
    await openDiaryOffline([buildQuickAddEntry({ kcal: 300 })]);
    await pressButton('More actions');
    await pressButton('Delete');

    await pressButton('Trends');

    await expectText(/^No meals in this period/);
  });
});
