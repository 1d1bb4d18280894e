import { buildMealEntry } from '@photo-calorie/api/test/builders.ts';
import { saveEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { createMemberPhone, launchApp } from '../launch-app.tsx';
import {
  enterText,
  expectText,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  signInWithCode,
} from '../user-actions.ts';

async function completeSetup() {
  await pressControl('switch', 'Process my health data');
  await pressButton('Continue');
  await pressControl('radio', 'Female');
  await pressButton('Choose your date of birth');
  await pickDate('1997-01-15');
  await enterText('Height (cm)', '165');
  await enterText('Weight (kg)', '60');
  for (let index = 0; index < 5; index += 1) await pressButton('Next');
  await pressButton(/^Finish/);
}

it('acceptance 12: after deleting the account, signing in again starts with an empty app', async () => {
  const { api, member, phone } = await createMemberPhone();
  await saveEntries(api, member, [buildMealEntry()]);
  await api.scanPhoto(member);
  await launchApp(phone);
  await expectText('Reis');
  await expectText('5 full scans left today');

  await openTab('Settings');
  await pressButton('Export data or delete account');
  await pressButton('Delete account');

  await expectText('Your account has been deleted.');
  expect(phone.secret).toBeNull();
  expect([...phone.storedValues.keys()]).toEqual([]);

  await signInWithCode(api, member.account.email);
  await completeSetup();

  await expectText('Nothing logged yet');
  await expectText('6 full scans left today');
});
