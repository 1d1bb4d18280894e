import { type ClientPlanEntry, getClientPlanRoute } from '@photo-calorie/api-contract';
import {
  type CalendarDate,
  getPlanWeekStarts,
  isExcludingResult,
  listPlanDates,
} from '@photo-calorie/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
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
  const { formatDate } = useFormatters();
  if (entries.length === 0) {
    return <EmptyCategoryView grant="mealPlan" message={t('client.noPlan')} />;
  }

  const dates = listPlanDates(weekStart);
  const flaggedDateTexts = dates
    .filter((date) =>
      entries.some((entry) => entry.date === date && entry.checks?.some(isExcludingResult)),
    )
    .map((date) => formatDate(date, 'full'));
  return (
    <>
      {flaggedDateTexts.length > 0 && (
        <Notice isError title={t('client.flaggedDays')} message={flaggedDateTexts.join('\n')} />
      )}
      {entries.some(({ portion }) => portion === undefined) && (
        <Notice icon={Lock} message={t('client.noPortions')} />
      )}
      {entries.some(({ checks }) => !checks) && (
        <Notice icon={Lock} message={t('client.noChecks')} />
      )}
      {dates.map((date) => (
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
