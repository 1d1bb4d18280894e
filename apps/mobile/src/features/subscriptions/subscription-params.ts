export type SubscriptionParamList = {
  Paywall: undefined;
};
