import { getDiaryDayRoute, getScanQuotaRoute } from '@photo-calorie/api-contract';
import { buildClarifyReply, buildDoneReply } from '@photo-calorie/api/test/builders.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { cameraPermission } from '../../../test/fake-camera.tsx';
import { createMemberPhone, launchApp, launchAsMember } from '../../../test/launch-app.tsx';
import { navigateBack } from '../../../test/navigate-back.ts';
import {
  enterText,
  expectHeading,
  expectText,
  photographMeal,
  pressButton,
  pressControl,
  setConnection,
} from '../../../test/user-actions.ts';

describe('scanning', () => {
  it('takes three taps from Home to a saved meal', async () => {
    const { api } = await launchAsMember();
    await api.queueModelReplies(buildDoneReply([{ kcal: 312 }]));

    await pressButton('Scan a meal');
    await pressButton('Take the photo');
    await pressButton('Save to diary');

    await expectText(/^Eaten: 312 kcal of/);
    await expectText('5 full scans left today');
    expect(screen.getByRole('progressbar', { name: 'Carbs' })).toHaveAccessibilityValue({
      text: /^68\//,
    });
  });

  it('counts and saves a scan after local midnight on the new day', async () => {
    const { api, member, phone } = await createMemberPhone();
    await api.runFullScans(member, 6);
    await api.setClock('2027-07-10T22:30:00Z');
    phone.time = new Date('2027-07-10T22:30:00Z');
    await launchApp(phone);

    await photographMeal(api, buildDoneReply());
    await pressButton('Save to diary');

    await expectText('5 full scans left today');
    await waitFor(async () => {
      const { body } = await api.callRouteAs(member, getDiaryDayRoute, {
        params: { date: '2027-07-11' },
      });
      expect(body.entries).toHaveLength(1);
    });
  });

  it("finds an allergen in the photo's note", async () => {
    const { api } = await launchAsMember({ profile: { allergens: ['milk'] } });
    await api.queueModelReplies(buildDoneReply());

    await pressButton('Scan a meal');
    await pressButton('Add a note');
    await enterText('What can the photo not show?', 'fried in butter');
    await pressButton('Done');
    await pressButton('Take the photo');

    await expectText('The note “fried in butter” points to milk.');
  });

  it('refuses a note past the limit', async () => {
    await launchAsMember();
    await pressButton('Scan a meal');
    await pressButton('Add a note');

    await enterText('What can the photo not show?', `${'rice '.repeat(60)}peanuts`);

    await expectText(/^The text is too long/);
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('offers the settings and the gallery when the camera is denied', async () => {
    cameraPermission.granted = false;
    const { api } = await launchAsMember();
    await api.queueModelReplies(buildDoneReply());

    await pressButton('Scan a meal');
    await expectText('Open the phone’s settings');
    await pressButton('Choose from the gallery');

    await expectHeading('Boiled rice');
  });

  it('keeps a photo taken offline until it can be sent', async () => {
    const { api, phone } = await launchAsMember();
    await expectText('6 full scans left today');
    await setConnection(phone, false);
    await photographMeal(api, buildDoneReply());
    await expectText('The photo stays here until you leave this screen.');

    await setConnection(phone, true);
    await pressButton('Send again');

    await expectHeading('Boiled rice');
  });

  it('retries an upload whose response was lost, and counts it once', async () => {
    const { api, member, phone } = await launchAsMember();
    let uploadCount = 0;
    phone.sendRequest = async (url, init) => {
      const response = await globalThis.nodeFetch(url, init);
      if (init.method === 'PUT' && (uploadCount += 1) === 1) throw new TypeError('Connection lost');
      return response;
    };

    await photographMeal(api, buildDoneReply());

    await expectHeading('Boiled rice');
    expect((await api.callRouteAs(member, getScanQuotaRoute)).body.remainingCount).toBe(5);
  });

  it.each([
    [{ errorCode: 'modelTimeout' }, 'The analysis took too long.'],
    [{ status: 'noFood' }, 'We found no food in this photo.'],
  ])('explains the failed reply %j', async (reply, expectedMessage) => {
    const { api } = await launchAsMember();

    await photographMeal(api, reply);

    await expectText(expectedMessage);
  });

  it('leads from the offline camera to typing', async () => {
    const { phone } = await launchAsMember();
    await pressButton('Scan a meal');
    await setConnection(phone, false);

    await pressButton('Type the meal instead');

    await expectText('What are you eating?');
  });

  it('leads from a failed scan to typing', async () => {
    const { api } = await launchAsMember();
    await photographMeal(api, { errorCode: 'modelTimeout' });

    await pressButton('Type the meal instead');

    await expectText('What are you eating?');
  });

  it('explains a file that is no image', async () => {
    const { api, phone } = await launchAsMember();
    phone.photoBase64 = btoa('%PDF-1.7');

    await photographMeal(api);

    await expectText(/This file is not a photo/);
  });

  it('explains an oversized photo', async () => {
    const { api, phone } = await launchAsMember();
    phone.photoBase64 = 'A'.repeat(8_000_001);

    await photographMeal(api);

    await expectText(/This is too large to send/);
  });

  it('keeps the question open when discarding the scan is cancelled', async () => {
    const { api, phone } = await launchAsMember();
    phone.confirmationAnswer = false;
    await photographMeal(api, buildClarifyReply());

    await pressButton('Close');

    expect(phone.confirmations).toMatchObject([{ title: 'Discard this scan?' }]);
    await expectText('Which sauce is it?');
  });

  it('releases the quota when the question is dismissed', async () => {
    const { api, member } = await launchAsMember();
    await photographMeal(api, buildClarifyReply());

    await pressButton('Close');

    await waitFor(async () => {
      expect((await api.callRouteAs(member, getScanQuotaRoute)).body.remainingCount).toBe(6);
    });
  });
});

describe('a quick scan', () => {
  async function runQuickScanWithHypertension() {
    const { api } = await launchAsMember({ profile: { conditions: ['hypertension'] } });
    await api.queueModelReplies(buildDoneReply([{ sodiumMg: 820 }]));
    await pressButton('Scan a meal');
    await pressControl('radio', 'Quick');
    await pressButton('Take the photo');
  }

  it('names the checks that it skipped', async () => {
    await runQuickScanWithHypertension();

    await expectText('Not checked in a quick scan');
    await expectText('Blood pressure');
  });

  it('runs the skipped checks on request, without a new photo', async () => {
    await runQuickScanWithHypertension();

    await pressButton('Run all checks (1 full scan)');

    await expectHeading('Blood pressure: Critical');
  });

  it('lists the allergens seen without the health consent', async () => {
    const { api } = await launchAsMember({ consents: { health: false }, profile: null });

    await photographMeal(api, buildDoneReply([{ name: 'soy sauce' }]));

    await expectHeading('Allergies: Not Rated');
    await expectText('Contains: Gluten, Soy');
  });

  it('is listed on Home without the health consent', async () => {
    const { api } = await launchAsMember({ consents: { health: false }, profile: null });
    await photographMeal(api, buildDoneReply());

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Boiled rice' })).toBeOnTheScreen();
  });

  it('closes without a question after an edit that cannot be saved', async () => {
    const { api, phone } = await launchAsMember({ consents: { health: false }, profile: null });
    await photographMeal(api, buildDoneReply());
    await pressControl('radio', '2×');

    await navigateBack();

    await expectHeading('Quick scans');
    expect(phone.confirmations).toEqual([]);
  });
});
