export const subscriptions = {
  title: 'Premium',
  productName: 'Photo Calorie Premium',
  status: {
    free: 'Get full scans without a daily limit',
    renews: 'Renews on {{date}}',
    ends: 'Ends on {{date}}',
  },
  quotaUsed: {
    title: 'You have used today’s full scans',
    message: 'New ones come at midnight. Quick scans with the allergy check always work.',
  },
  upgrade: {
    title: 'Check every meal in full',
    message: 'Full scans also cover your conditions and medication. Quick scans stay free.',
  },
  benefits: {
    unlimitedScans: 'Unlimited full scans',
    allChecks: 'All your checks for every photo',
  },
  consentNeeded: 'Full scans need your consent to process health data, even with Premium.',
  reviewConsent: 'Review the consent',
  plans: 'Plans',
  periods: {
    day_one: 'a day',
    day_other: 'every {{count}} days',
    week_one: 'a week',
    week_other: 'every {{count}} weeks',
    month_one: 'a month',
    month_other: 'every {{count}} months',
    year_one: 'a year',
    year_other: 'every {{count}} years',
  },
  trials: {
    day_one: '{{count}} day free',
    day_other: '{{count}} days free',
    week_one: '{{count}} week free',
    week_other: '{{count}} weeks free',
    month_one: '{{count}} month free',
    month_other: '{{count}} months free',
    year_one: '{{count}} year free',
    year_other: '{{count}} years free',
  },
  trialBeforePrice: '{{trial}}, then',
  terms: {
    appStore:
      'Your Apple account is charged when you confirm, or when a free trial ends. The subscription renews automatically unless you cancel it in the App Store at least 24 hours before the trial or period ends.',
    googlePlay:
      'Your Google Play account is charged when you confirm, or when a free trial ends. The subscription renews automatically unless you cancel it in Google Play before the trial or period ends.',
  },
  billedBy: {
    appStore: 'Apple bills this subscription. Change or cancel it in the App Store.',
    googlePlay: 'Google bills this subscription. Change or cancel it in Google Play.',
  },
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  useQuickScan: 'Use a quick scan',
  active: 'Premium is active',
  pending: 'Your payment is waiting for approval. Premium starts as soon as the store confirms it.',
  noSubscription:
    'We found no active subscription. Check that you use the store account that you paid with.',
};
