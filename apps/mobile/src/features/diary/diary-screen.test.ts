import {
  buildDoneReply,
  buildExerciseEntry,
  buildMealEntry,
  buildWaterEntry,
  buildWeightEntry,
} from '@photo-calorie/api/test/builders.ts';
import { buildMeal } from '@photo-calorie/domain/test';
import { screen } from '@testing-library/react-native';
import { expectServerEntries, launchWithEntries, openDiary } from '../../../test/diary-actions.ts';
import { restartApp } from '../../../test/launch-app.tsx';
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

async function restartOffline(phone) {
  await waitForOutboxSize(phone, 0);
  await setConnection(phone, false);
  await restartApp(phone);
}

describe('adding an entry', () => {
  it('reads a weight with a decimal comma', async () => {
    const context = await openDiary();

    await pressButton('Add weight');
    await enterText('Weight (kg)', '68,4');
    await pressButton('Save');

    await expectServerEntries(context, [{ kg: 68.4 }]);
  });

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

describe("an exercise's calories", () => {
  async function addExercise(label, text) {
    await pressButton('Add exercise');
    await enterText(label, text);
    await pressControl('checkbox', 'Running');
    await pressButton('Save');
  }

  async function editMinutes(text) {
    await pressButton(/^Running/);
    await enterText('Duration (min)', text);
    await pressButton('Save');
  }

  it('are estimated from activity, minutes and weight', async () => {
    const context = await openDiary();

    await addExercise('Duration (min)', '20');

    await expectServerEntries(context, [{ activity: 'running', minutes: 20, kcalBurned: 210 }]);
  });

  it('follow a later edit if they were estimated', async () => {
    const context = await openDiary();
    await addExercise('Duration (min)', '20');
    await waitForOutboxSize(context.phone, 0);

    await editMinutes('60');

    await expectServerEntries(context, [{ minutes: 60, kcalBurned: 630 }]);
  });

  it('survive a later edit if they were typed', async () => {
    const context = await openDiary();
    await addExercise('Burned (kcal)', '99');
    await waitForOutboxSize(context.phone, 0);

    await editMinutes('60');

    await expectServerEntries(context, [{ minutes: 60, kcalBurned: 99 }]);
  });

  it('return from a typed figure to the estimate on request', async () => {
    const context = await openDiary([buildExerciseEntry({ minutes: 30, kcalBurned: 99 })]);

    await pressButton(/^Running/);
    await pressButton('Use an estimate');
    await pressButton('Save');

    await expectServerEntries(context, [{ kcalBurned: 315, isKcalEstimated: true }]);
  });
});

describe('more than three water entries', () => {
  const entries = [100, 200, 300, 400].map((ml) => buildWaterEntry({ ml }));

  it('are hidden until their group is expanded', async () => {
    await openDiary(entries);
    await expectText('4 entries');
    expect(screen.queryByText('300 ml')).not.toBeOnTheScreen();

    await pressButton('4 entries');

    await expectText('300 ml');
  });

  it('still show one that is not synced', async () => {
    const { phone } = await openDiary(entries);
    await expectText('4 entries');
    await setConnection(phone, false);

    await pressButton('Add water');
    await pressButton('Save');

    await expectText('Not synced yet');
  });
});

describe('the week strip', () => {
  const { timeZone: systemTimeZone } = Intl.DateTimeFormat().resolvedOptions();

  afterEach(() => globalThis.setSystemTimeZone(systemTimeZone));

  it('continues with 1 November after the end of summer time in Berlin', async () => {
    globalThis.setSystemTimeZone('Europe/Berlin');
    await openDiary();
    await pressButton('Choose a date');
    await pickDate('2027-10-31');

    await pressButton('Next week');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Monday,? 1 November/);
  });
});

describe('changing an entry', () => {
  async function moveEntryToYesterdaysDinner() {
    await pressButton(/^More actions/);
    await pressButton('Move');
    await pressButton('Date');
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
    await pressButton(/^More actions/);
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
    await pressButton(/^More actions/);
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
