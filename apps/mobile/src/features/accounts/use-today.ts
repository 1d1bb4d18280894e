import { type CalendarDate, getCalendarDate } from '@photo-calorie/domain';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/services.ts';
import { useAccount } from './account-queries.ts';

const DATE_POLL_INTERVAL_MS = 10_000;

function subscribeToDateChanges(listener: () => void): () => void {
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  const timer = setInterval(listener, DATE_POLL_INTERVAL_MS);
  return () => {
    unsubscribeFromFocus();
    clearInterval(timer);
  };
}

/** Returns the date in the account's time zone. It advances at midnight and when the app resumes. */
export function useToday(): CalendarDate {
  const { getTime } = useServices();
  const { timeZone } = useAccount();
  return useSyncExternalStore(subscribeToDateChanges, () => getCalendarDate(getTime(), timeZone));
}
