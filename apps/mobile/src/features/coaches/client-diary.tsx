import {
  type Client,
  getClientDayRoute,
  listClientIntakesRoute,
} from '@photo-calorie/api-contract';
import {
  type CalendarDate,
  getTrendRange,
  isFoodEntry,
  MACRO_KEYS,
  type NutrientTotals,
  sumEatenNutrients,
} from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Column } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { DayList } from '../diary/day-list.tsx';
import { EntryRow } from '../diary/entry-row.tsx';
import { CalorieChart } from '../diary/trend-charts.tsx';
import { WeekStrip } from '../diary/week-strip.tsx';
import type { ClientViewProps } from './client-gate.tsx';
import { ClientMealSheet } from './client-meal-sheet.tsx';
import { useClientDataQuery } from './client-queries.ts';
import { StaleNotice } from './stale-notice.tsx';

function DayTotals({ totals }: { totals: NutrientTotals }): ReactNode {
  const { t } = useTranslation('meals');
  const { formatTotal } = useFormatters();
  const macronutrientTexts = MACRO_KEYS.map(
    (key) => `${t(`nutrients.${key}`)}\u00a0${formatTotal(totals[key], 'g')}`,
  );
  return (
    <Column accessible>
      <AppText variant="title">{formatTotal(totals.kcal, 'kcal')}</AppText>
      <AppText variant="caption" color="textMuted">
        {macronutrientTexts.join(' · ')}
      </AppText>
    </Column>
  );
}

function ClientDay({ client, date }: { client: Client; date: CalendarDate }): ReactNode {
  const { t } = useTranslation('coaches');
  const query = useClientDataQuery(client, getClientDayRoute, {
    params: { clientId: client.id, date },
  });
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  if (!query.data) return <QueryFallback query={query} />;

  const { entries, checksById } = query.data;
  const openEntry = entries.find(({ id }) => id === openEntryId);
  return (
    <>
      <StaleNotice query={query} />
      {entries.length === 0 && <Notice message={t('client.noEntries')} />}
      {entries.some(isFoodEntry) && <DayTotals totals={sumEatenNutrients(entries)} />}
      <DayList
        entries={entries}
        renderEntry={(entry) => (
          <EntryRow
            entry={entry}
            checkResults={checksById[entry.id]}
            onPress={entry.type === 'meal' ? () => setOpenEntryId(entry.id) : undefined}
          />
        )}
      />
      {openEntry?.type === 'meal' && (
        <ClientMealSheet
          meal={openEntry.meal}
          checks={checksById[openEntry.id]}
          onClose={() => setOpenEntryId(null)}
        />
      )}
    </>
  );
}

export function ClientDiary({ client, refreshControl }: ClientViewProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const date = selectedDate ?? client.today;
  const { data: intakes } = useClientDataQuery(client, listClientIntakesRoute, {
    params: { clientId: client.id },
  });
  return (
    <Screen refreshControl={refreshControl}>
      <WeekStrip selectedDate={date} today={client.today} onSelect={setSelectedDate} />
      <ClientDay client={client} date={date} />
      {intakes && <CalorieChart days={intakes.days} range={getTrendRange('month', client.today)} />}
    </Screen>
  );
}
