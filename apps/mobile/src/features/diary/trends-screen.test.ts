import { buildQuickAddEntry, buildWeightEntry } from '@photo-calorie/api/test/builders.ts';
import { screen } from '@testing-library/react-native';
import { openDiary } from '../../../test/diary-actions.ts';
import { navigateBack } from '../../../test/navigate-back.ts';
import {
  enterText,
  expectText,
  pressButton,
  pressControl,
  setConnection,
} from '../../../test/user-actions.ts';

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
      buildQuickAddEntry({ date: '2027-07-09', kcal: 2000 }),
      buildQuickAddEntry({ kcal: 300 }),
    ]);
    await pressButton('Trends');

    await pressControl('radio', 'Week');

    const name = 'Average of 2 days: 1,800 kcal. Average target: 1,948 kcal.';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  it('show the weights offline although the calories were never loaded', async () => {
    const { phone } = await openDiary([buildWeightEntry({ kg: 70.5 })]);
    await expectText('Weight trend');
    await setConnection(phone, false);

    await pressButton('Trends');

    await expectText('You are offline');
    expect(screen.getByRole('img', { name: /^Last weight: 70.5 kg/ })).toBeOnTheScreen();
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
    await pressButton(/^More actions/);
    await pressButton('Delete');

    await pressButton('Trends');

    await expectText(/^No meals in this period/);
  });
});
