import { type ClientPlanEntry, getClientPlanRoute } from '@photo-calorie/api-contract';
import { type CalendarDate, getPlanWeekStarts, listPlanDates } from '@photo-calorie/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { PlanDayCard } from '../meal-plans/plan-day-card.tsx';
import { usePlanDate } from '../meal-plans/use-plan-date.ts';
import { WeekControl } from '../meal-plans/week-control.tsx';
import type { ClientViewProps } from './client-gate.tsx';
import { useClientDataQuery } from './client-queries.ts';
import { EmptyCategoryView } from './empty-category-view.tsx';
import { StaleNotice } from './stale-notice.tsx';

function PlanDays({
  weekStart,
  entries,
}: {
  weekStart: CalendarDate;
  entries: ClientPlanEntry[];
}): ReactNode {
  const { t } = useTranslation('coaches');
  if (entries.length === 0) {
    return <EmptyCategoryView grant="mealPlan" message={t('client.noPlan')} />;
  }

  return (
    <>
      {entries.some(({ portion }) => portion === undefined) && (
        <Notice icon={Lock} message={t('client.noPortions')} />
      )}
      {entries.some(({ checks }) => !checks) && (
        <Notice icon={Lock} message={t('client.noChecks')} />
      )}
      {listPlanDates(weekStart).map((date) => (
        <PlanDayCard key={date} date={date} entries={entries} />
      ))}
    </>
  );
}

export function ClientPlan({ client, refreshControl }: ClientViewProps): ReactNode {
  const dateState = usePlanDate();
  const weekStart = getPlanWeekStarts(client.today)[dateState.week];
  const query = useClientDataQuery(client, getClientPlanRoute, {
    params: { clientId: client.id, weekStart },
  });
  return (
    <Screen refreshControl={refreshControl}>
      <WeekControl state={dateState} />
      <StaleNotice query={query} />
      {query.data ? (
        <PlanDays weekStart={weekStart} entries={query.data.entries} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
