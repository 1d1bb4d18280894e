import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { ListScreen } from '../../components/screen.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { LevelSummary } from '../checks/level-badge.tsx';
import { useMealKcalText } from '../meals/use-meal-kcal-text.ts';
import type { ClientViewProps } from './client-gate.tsx';
import { ClientMealSheet } from './client-meal-sheet.tsx';
import { type ClientScan, useClientScansQuery } from './client-queries.ts';
import { EmptyCategoryView } from './empty-category-view.tsx';
import { StaleNotice } from './stale-notice.tsx';

export function ClientScans({ client, refreshControl }: ClientViewProps): ReactNode {
  const { t } = useTranslation('coaches');
  const { formatDateTime } = useFormatters();
  const getKcalText = useMealKcalText();
  const query = useClientScansQuery(client);
  const [openScanId, setOpenScanId] = useState<string | null>(null);
  const openScan = query.data?.find(({ id }) => id === openScanId);

  function renderScan({ id, meal, createdAt, checks }: ClientScan): ReactElement {
    return (
      <ListCard>
        <ListRow
          title={meal.name}
          subtitle={`${formatDateTime(createdAt)} · ${getKcalText(meal)}`}
          onPress={() => setOpenScanId(id)}
        >
          <LevelSummary results={checks} />
        </ListRow>
      </ListCard>
    );
  }

  return (
    <>
      <ListScreen
        refreshControl={refreshControl}
        data={query.data}
        renderItem={({ item }) => renderScan(item)}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
        ListHeaderComponent={
          <Column gap="sm">
            <StaleNotice query={query} />
            {!!query.data?.length && <Notice message={t('client.uncorrectedScans')} />}
          </Column>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyCategoryView grant="scans" message={t('client.noScans')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
        ListFooterComponent={query.hasNextPage ? <QueryFallback query={query} /> : null}
      />
      {openScan && (
        <ClientMealSheet
          meal={openScan.meal}
          checks={openScan.checks}
          onClose={() => setOpenScanId(null)}
        />
      )}
    </>
  );
}
