export const subscriptions = {
  quotaUsedTitle: 'You have used today’s full scans',
  quotaUsedMessage:
    'You get new ones at midnight. Quick scans are unlimited and always check your allergies.',
  useQuickScan: 'Use a quick scan',
};
