export type SubscriptionParamList = {
  /** `camera` and `meal` open it because the day's full scans are used. */
  Paywall: { origin: 'camera' | 'meal' | 'settings' };
};
