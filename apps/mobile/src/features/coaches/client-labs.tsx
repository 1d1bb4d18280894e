import { listClientLabValuesRoute } from '@photo-calorie/api-contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { LabMarkerHistory } from '../labs/lab-marker-history.tsx';
import { LabMarkerList } from '../labs/lab-marker-list.tsx';
import type { ClientViewProps } from './client-gate.tsx';
import { useClientDataQuery } from './client-queries.ts';
import { EmptyCategoryView } from './empty-category-view.tsx';
import { StaleNotice } from './stale-notice.tsx';

export function ClientLabs({ client, refreshControl }: ClientViewProps): ReactNode {
  const { t } = useTranslation('coaches');
  const navigation = useNavigation();
  const params = { clientId: client.id };
  const query = useClientDataQuery(client, listClientLabValuesRoute, { params });
  return (
    <LabMarkerList
      header={<StaleNotice query={query} />}
      labValues={query.data?.values ?? []}
      onOpenMarker={(markerName) =>
        navigation.navigate('ClientLabMarker', { ...params, markerName })
      }
      emptyView={
        query.data ? (
          <EmptyCategoryView grant="labs" message={t('client.noLabValues')} />
        ) : (
          <QueryFallback query={query} />
        )
      }
      refreshControl={refreshControl}
    />
  );
}

export function ClientLabMarker({
  client,
  refreshControl,
  markerName,
}: ClientViewProps & { markerName: string }): ReactNode {
  const query = useClientDataQuery(client, listClientLabValuesRoute, {
    params: { clientId: client.id },
  });
  if (!query.data) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <LabMarkerHistory
      header={<StaleNotice query={query} />}
      markerName={markerName}
      labValues={query.data.values}
      refreshControl={refreshControl}
    />
  );
}
