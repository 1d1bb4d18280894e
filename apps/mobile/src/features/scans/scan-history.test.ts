import { saveDiaryEntryRoute } from '@photo-calorie/api-contract';
import { buildDoneReply } from '@photo-calorie/api/test/builders.ts';
import { screen } from '@testing-library/react-native';
import { launchAsMember } from '../../../test/launch-app.tsx';
import { waitForOutboxSize } from '../../../test/sync-controls.ts';
import {
  enterText,
  expectHeading,
  expectText,
  photographMeal,
  pressButton,
  pressControl,
} from '../../../test/user-actions.ts';

describe('the scan history', () => {
  async function openHistoryWithOneScan() {
    const { api, member } = await launchAsMember();
    await api.runFullScans(member, 1);
    await pressButton('Scan history');
  }

  async function saveRiceAsCouscous(api) {
    await photographMeal(api, buildDoneReply());
    await pressButton('rice');
    await enterText('Food', 'couscous');
    await pressButton('Done');
    await pressButton('Save to diary');
    await screen.findByRole('button', { name: 'Scan history' });
  }

  it('opens a scan', async () => {
    await openHistoryWithOneScan();

    await pressButton('Boiled rice');

    await expectHeading('Allergies: Unremarkable');
  });

  it('rates a scan with its corrections', async () => {
    const { api, phone } = await launchAsMember({ profile: { allergens: ['wheat'] } });
    await saveRiceAsCouscous(api);
    await waitForOutboxSize(phone, 0);

    await pressButton('Scan history');
    await pressButton('Boiled rice');

    await expectHeading('Allergies: Critical');
  });

  it('rates a scan with corrections that are not sent yet', async () => {
    const { api, phone } = await launchAsMember({ profile: { allergens: ['wheat'] } });
    const { sendRequest } = phone;
    phone.sendRequest = (url, init) =>
      url.endsWith(saveDiaryEntryRoute.path)
        ? Promise.reject(new TypeError('Network request failed'))
        : sendRequest(url, init);
    await saveRiceAsCouscous(api);
    await waitForOutboxSize(phone, 1);

    await pressButton('Scan history');
    await pressButton('Boiled rice');

    await expectHeading('Allergies: Critical');
  });

  it("corrects the entry of today's scan instead of logging it twice", async () => {
    const { api } = await launchAsMember();
    await photographMeal(api, buildDoneReply([{ kcal: 312 }]));
    await pressButton('Save to diary');
    await pressButton('Scan history');
    await pressButton('Boiled rice');

    await pressControl('radio', '½×');
    await pressButton('Save changes');

    await expectText(/^Eaten: 156 kcal of/);
  });

  it('deletes a scan', async () => {
    await openHistoryWithOneScan();

    await pressButton('Delete the scan Boiled rice');

    await expectHeading('No scans yet');
  });
});
