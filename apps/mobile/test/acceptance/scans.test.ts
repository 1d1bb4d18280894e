import { buildDoneReply } from '@photo-calorie/api/test/builders.ts';
import { createMemberPhone, launchApp, launchAsMember, launchSignedOut } from '../launch-app.tsx';
import {
  enterText,
  expectHeading,
  expectText,
  photographMeal,
  pickDate,
  pressButton,
  pressControl,
  signInWithCode,
} from '../user-actions.ts';

it('acceptance 1: a loss rate of 1 kg a week is limited to 1,200 kcal for a sedentary woman', async () => {
  const { api } = await launchSignedOut();
  await signInWithCode(api);
  await pressControl('switch', 'Process my health data');
  await pressButton('Continue');

  await pressControl('radio', 'Female');
  await pressButton('Choose your date of birth');
  await pickDate('1997-01-15');
  await enterText('Height (cm)', '165');
  await enterText('Weight (kg)', '60');
  await pressButton('Next');
  await pressControl('radio', 'Mostly sitting');
  await pressButton('Next');
  await pressControl('radio', 'Lose weight');
  await pressControl('radio', '1 kg');

  await expectText('1,200 kcal');
  await expectText('Target limited for safety');
});

it('acceptance 2: 820 mg of sodium is Critical with hypertension', async () => {
  const { api } = await launchAsMember({ profile: { conditions: ['hypertension'] } });

  await photographMeal(api, buildDoneReply([{ sodiumMg: 820 }]));

  await expectHeading('Blood pressure: Critical');
});

it('acceptance 3: 600 mg of sodium is Noteworthy with hypertension', async () => {
  const { api } = await launchAsMember({ profile: { conditions: ['hypertension'] } });

  await photographMeal(api, buildDoneReply([{ sodiumMg: 600 }]));

  await expectHeading('Blood pressure: Noteworthy');
});

it('acceptance 4: soy sauce is Critical with a wheat allergy, and tamari is suggested', async () => {
  const { api } = await launchAsMember({ profile: { allergens: ['wheat'] } });

  await photographMeal(
    api,
    buildDoneReply([{ name: 'broccoli' }, { name: 'soy sauce' }], { dish: 'Stir-fry' }),
  );

  await expectHeading('Allergies: Critical');
  await expectText('Instead of soy sauce: tamari');
});

it('acceptance 5: a seventh full scan opens the paywall, and a quick scan still works', async () => {
  const { api, member, phone } = await createMemberPhone();
  await api.runFullScans(member, 6);
  await api.queueModelReplies(buildDoneReply());
  await launchApp(phone);
  await expectText('No full scans left today');

  await pressButton('Scan a meal');
  await pressControl('radio', 'Full');
  await expectHeading('You have used today’s full scans');
  await expectText('Start free trial');

  await pressButton('Use a quick scan');
  await pressButton('Take the photo');
  await expectHeading('Allergies: Unremarkable');
});

it('acceptance 6: a blurry bowl leads to the clarify sheet, and the answer to a result', async () => {
  const { api, phone } = await launchAsMember();
  phone.photoBase64 = await api.createPhoto({ isBlurred: true });

  await photographMeal(api);
  await expectText(/Is the sauce cream- or tomato-based\?/);
  await pressButton('Tomato sauce');

  await expectHeading(/Pasta with tomato sauce/);
});

it('acceptance 7: an item with confidence 0.5 is not Unremarkable with celiac disease', async () => {
  const { api } = await launchAsMember({ profile: { conditions: ['celiac'] } });

  await photographMeal(api, buildDoneReply([{ name: 'rice' }, { name: 'quinoa', confidence: 50 }]));

  await expectHeading('Gluten: Not Rated');
});
