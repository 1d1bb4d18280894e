import { screen } from '@testing-library/react-native';
import { launchAsMember } from '../../../test/launch-app.tsx';
import {
  expectHeading,
  expectText,
  pressButton,
  setConnection,
  typeMeal,
} from '../../../test/user-actions.ts';

describe('typing a meal', () => {
  it('works offline', async () => {
    const { phone } = await launchAsMember({ profile: { allergens: ['milk'] } });
    await expectText('6 full scans left today');
    await setConnection(phone, false);

    await typeMeal('2 Scheiben Vollkornbrot mit Butter, 1 Apfel');

    await expectHeading('Allergies: Critical');
  });

  it('shows what it did not recognize', async () => {
    await launchAsMember();

    await typeMeal('1 Apfel, 50 g Xylqz');

    await expectText('Not recognized: Xylqz');
  });

  it('names the unrecognized words that leave a nutrient check Not Rated', async () => {
    await launchAsMember({ profile: { conditions: ['hypertension'] } });

    await typeMeal('50 g Xylqz, 200 g rice Blorbart');

    await expectText('We did not recognize “Xylqz” and “Blorbart” (in rice Blorbart).');
  });

  it('suggests foods for a misspelled item', async () => {
    await launchAsMember();
    await typeMeal('100 g brocxoli');

    await pressButton('Not recognized: brocxoli');

    expect(await screen.findByRole('button', { name: 'broccoli' })).toBeOnTheScreen();
  });

  it('refuses a text past the limit and keeps it', async () => {
    await launchAsMember();
    const text = 'Apfel, '.repeat(600);

    await typeMeal(text);

    await expectText('The text is too long. At most 4,000 characters fit.');
    expect(screen.getByLabelText('What are you eating?').props.value).toBe(text);
  });
});
