import type { subscriptions as english } from '../en/subscriptions.ts';

export const subscriptions: typeof english = {
  quotaUsedTitle: 'Deine Vollscans für heute sind aufgebraucht',
  quotaUsedMessage:
    'Um Mitternacht bekommst du neue. Schnellscans sind unbegrenzt und prüfen immer deine Allergien.',
  useQuickScan: 'Schnellscan nutzen',
};
