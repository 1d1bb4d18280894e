import * as Iap from 'expo-iap';
import { createStoreBilling } from './store-billing.ts';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: async () => true,
  fetchProducts: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove: () => undefined })),
  purchaseErrorListener: jest.fn(() => ({ remove: () => undefined })),
}));

const billing = createStoreBilling();
const OFFER = { productId: 'premium', offerToken: 'offer-1' };
const FREE_WEEK = { billingPeriod: 'P1W', priceAmountMicros: '0', formattedPrice: 'Free' };
const PAID_YEAR = {
  billingPeriod: 'P1Y',
  priceAmountMicros: '39990000',
  formattedPrice: '39,99 €',
};

function buildPurchase(id, overrides) {
  return {
    id,
    productId: 'premium',
    purchaseState: 'purchased',
    purchaseToken: `token-${id}`,
    ...overrides,
  };
}

function buildPlayOffer(offerTokenAndroid, ...pricingPhaseList) {
  return {
    basePlanIdAndroid: 'yearly',
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

function emitOnRequest(addListener, event) {
  Iap.requestPurchase.mockImplementationOnce(async () => {
    addListener.mock.lastCall[0](event);
    return [];
  });
}

describe('getOffers', () => {
  it.each([
    [true, { unit: 'week', count: 1 }],
    [false, null],
  ])(
    'with App Store trial eligibility %s, returns the trial %j',
    async (isEligible, trialPeriod) => {
      Iap.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);
      Iap.fetchProducts.mockResolvedValue([
        {
          id: 'premium',
          type: 'subs',
          platform: 'ios',
          displayPrice: '39,99 €',
          subscriptionGroupIdIOS: 'group',
          subscriptionPeriodUnitIOS: 'year',
          subscriptionPeriodNumberIOS: '1',
          subscriptionOffers: [
            { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 } },
          ],
        },
      ]);

      expect(await billing.getOffers(['premium'])).toEqual([
        { productId: 'premium', price: '39,99 €', period: { unit: 'year', count: 1 }, trialPeriod },
      ]);
    },
  );

  it.each([
    [
      'prefers a free trial',
      FREE_WEEK,
      { offerToken: 'special', trialPeriod: { unit: 'week', count: 1 } },
    ],
    [
      'skips a paid introduction',
      { ...FREE_WEEK, priceAmountMicros: '990000' },
      { offerToken: 'base', trialPeriod: null },
    ],
  ])('%s in a Google Play base plan', async (_, firstPhase, expected) => {
    const subscriptionOffers = [
      buildPlayOffer('special', firstPhase, PAID_YEAR),
      buildPlayOffer('base', PAID_YEAR),
    ];
    Iap.fetchProducts.mockResolvedValue([
      { id: 'premium', type: 'subs', platform: 'android', subscriptionOffers },
    ]);

    expect(await billing.getOffers(['premium'])).toMatchObject([{ price: '39,99 €', ...expected }]);
  });
});

describe('purchaseOffer', () => {
  it.each(['purchased', 'pending'])(
    'returns the state %s from the listener',
    async (purchaseState) => {
      emitOnRequest(Iap.purchaseUpdatedListener, buildPurchase('1', { purchaseState }));

      expect(await billing.purchaseOffer(OFFER, 'account-1')).toMatchObject({
        status: purchaseState,
      });
    },
  );

  it('passes the account id to both stores', async () => {
    emitOnRequest(Iap.purchaseUpdatedListener, buildPurchase('1'));

    await billing.purchaseOffer(OFFER, 'account-1');

    expect(Iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
      apple: { appAccountToken: 'account-1' },
      google: { obfuscatedAccountId: 'account-1' },
    });
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['already-owned', 'alreadyOwned'],
    ['deferred-payment', 'pending'],
  ])('maps the error %s to %s', async (code, status) => {
    emitOnRequest(Iap.purchaseErrorListener, { code });

    expect(await billing.purchaseOffer(OFFER, 'account-1')).toEqual({ status });
  });

  it('rejects with storeUnavailable for any other error', async () => {
    Iap.requestPurchase.mockRejectedValueOnce({ code: 'network-error' });

    await expect(billing.purchaseOffer(OFFER, 'account-1')).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  });
});

describe('listPurchases', () => {
  it('returns each paid purchase once, with whether it is finished', async () => {
    Iap.getPendingTransactionsIOS.mockResolvedValue([buildPurchase('1')]);
    Iap.getAvailablePurchases.mockResolvedValue([
      buildPurchase('1', { isAcknowledgedAndroid: false }),
      buildPurchase('2', { isAcknowledgedAndroid: true }),
      buildPurchase('3', { purchaseState: 'pending' }),
    ]);

    expect(await billing.listPurchases()).toMatchObject([
      { purchaseToken: 'token-1', isFinished: false },
      { purchaseToken: 'token-2', isFinished: true },
    ]);
  });
});
