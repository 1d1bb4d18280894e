import { type Client, listClientWeightsRoute } from '@photo-calorie/api-contract';
import { getTrendRange, type TrendPeriod } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { WeightChart } from '../diary/trend-charts.tsx';
import { TrendPeriodControl } from '../diary/trend-period-control.tsx';
import type { ClientViewProps } from './client-gate.tsx';
import { useClientDataQuery } from './client-queries.ts';
import { StaleNotice } from './stale-notice.tsx';

export function ClientWeightChart({
  client,
  period,
}: {
  client: Client;
  period: TrendPeriod;
}): ReactNode {
  const { t } = useTranslation('coaches');
  const query = useClientDataQuery(client, listClientWeightsRoute, {
    params: { clientId: client.id },
  });
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <>
      <StaleNotice query={query} />
      <WeightChart
        weights={query.data.entries}
        range={getTrendRange(period, client.today)}
        fallback={<Notice message={t('client.noWeights')} />}
      />
    </>
  );
}

export function ClientWeight({ client, refreshControl }: ClientViewProps): ReactNode {
  const [period, setPeriod] = useState<TrendPeriod>('year');
  return (
    <Screen refreshControl={refreshControl}>
      <TrendPeriodControl period={period} onSelect={setPeriod} />
      <ClientWeightChart client={client} period={period} />
    </Screen>
  );
}
