import { verifyPurchaseRoute } from '@photo-calorie/api-contract';
import { buildDoneReply } from '@photo-calorie/api/test/builders.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createMemberPhone,
  launchApp,
  launchAsMember,
  restartApp,
} from '../../../test/launch-app.tsx';
import {
  expectHeading,
  expectText,
  openTab,
  photographMeal,
  pressButton,
  pressControl,
} from '../../../test/user-actions.ts';

async function openPaywall() {
  await openTab('Settings');
  await pressButton('Photo Calorie Premium');
}

/** Buys in the store only, so the API does not know of it. */
async function buyInStore(phone, member) {
  return (await phone.services.billing.purchaseOffer({}, member.account.id)).purchase;
}

async function launchAsSubscriber() {
  const context = await createMemberPhone();
  const purchase = await buyInStore(context.phone, context.member);
  await launchApp(context.phone);
  await openTab('Settings');
  await expectText('Premium is active');
  return { ...context, purchase };
}

describe('the paywall', () => {
  it("preselects the first plan, with the store's price and trial", async () => {
    await launchAsMember();

    await openPaywall();

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
      /€39.99.*a year.*7 days free/,
    );
  });

  it('lets the waiting seventh photo be sent after a purchase', async () => {
    const { api, member } = await launchAsMember({ profile: { conditions: ['hypertension'] } });
    await pressButton('Scan a meal');
    await pressControl('radio', 'Full');
    await api.runFullScans(member, 6);
    await api.queueModelReplies(buildDoneReply([{ sodiumMg: 820 }]));
    await pressButton('Take the photo');

    await pressButton('Start free trial');
    await pressButton('Send again');

    await expectHeading('Blood pressure: Critical');
  });

  it('opens for a seventh full scan although an ended subscription is still cached', async () => {
    const { api, member, purchase } = await launchAsSubscriber();
    const purchaseToken = purchase.purchaseToken.replace('active', 'ended');
    await api.callRouteAs(member, verifyPurchaseRoute, {
      body: { store: 'appStore', purchaseToken },
    });
    await api.runFullScans(member, 6);

    await openTab('Home');
    await photographMeal(api);

    await expectHeading('You have used today’s full scans');
  });

  it('offers a quick scan when the store has no offers', async () => {
    const { phone } = await launchAsMember();
    phone.services.billing.getOffers = async () => [];
    await openPaywall();
    await expectText('Premium is not available on this phone at the moment.');

    await pressButton('Use a quick scan');

    expect(await screen.findByRole('radio', { name: 'Quick' })).toBeChecked();
  });

  it.each([
    ['pending', /waiting for approval/],
    ['denied', /The store could not complete this/],
    ['alreadyOwned', /no active subscription/],
  ])('explains a purchase that ends as %s', async (purchaseStatus, message) => {
    const { phone } = await launchAsMember();
    phone.purchaseStatus = purchaseStatus;
    await openPaywall();

    await pressControl('radio', '€6.99');
    await pressButton('Subscribe');

    await expectText(message);
  });

  it("does not restore another account's subscription", async () => {
    const { api, phone } = await launchAsMember();
    await openPaywall();
    await buyInStore(phone, await api.createMember());

    await pressButton('Restore purchases');

    await expectText(/belongs to another Photo Calorie account/);
  });

  it.each(['Restore purchases', 'Start free trial'])(
    'activates an owned subscription without a payment on "%s"',
    async (label) => {
      const { member, phone } = await launchAsMember();
      await openPaywall();
      await buyInStore(phone, member);
      phone.purchaseStatus = 'denied';

      await pressButton(label);

      await expectHeading('Premium is active');
    },
  );

  it("opens the operator's terms", async () => {
    await launchAsMember();
    await openPaywall();
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);

    await pressControl('link', 'Terms of use');

    expect(openUrl).toHaveBeenLastCalledWith('https://example.com/terms');
  });
});

describe('a subscription', () => {
  it('is finished at app start if the purchase was interrupted', async () => {
    const { phone } = await launchAsSubscriber();

    await waitFor(async () =>
      expect(await phone.services.billing.listPurchases()).toMatchObject([{ isFinished: true }]),
    );
  });

  it('stays unfinished while the API has not verified it', async () => {
    const { phone } = await launchAsMember();
    await openPaywall();
    await expectText('€6.99');
    phone.sendRequest = () => Promise.reject(new TypeError('Network request failed'));

    await pressButton('Start free trial');

    await expectText(/The server cannot be reached/);
    expect(await phone.services.billing.listPurchases()).toMatchObject([{ isFinished: false }]);
  });

  it.each([
    ['Premium is active', '2027-07-18T09:59:00Z'],
    ['Get full scans without a daily limit', '2027-07-18T10:00:00Z'],
  ])('shows "%s" offline at %s', async (expectedText, isoTime) => {
    const { phone } = await launchAsSubscriber();
    phone.setOnline(false);
    phone.time = new Date(isoTime);

    await restartApp(phone);
    await openTab('Settings');

    await expectText(expectedText);
  });

  it('ends when the store reports its expiry', async () => {
    await launchAsSubscriber();
    await pressButton('Premium is active');

    await pressButton('Manage subscription');

    await expectHeading('Check every meal in full');
  });
});
