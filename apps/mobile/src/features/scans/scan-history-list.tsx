import type { MealEntry, ScanHistoryEntry } from '@photo-calorie/api-contract';
import type { ReactElement, ReactNode } from 'react';
import { ListCard } from '../../components/card.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { ListScreen } from '../../components/screen.tsx';
import { ScanHistoryRow } from './scan-history-row.tsx';
import { useScanHistoryQuery } from './scan-queries.ts';

interface ScanHistoryListProps {
  /** Replaces the navigator's header. */
  header?: ReactElement;
  footer?: ReactNode;
  emptyView: ReactElement;
  findEntry?: (scan: ScanHistoryEntry) => MealEntry | undefined;
}

/** A whole screen that lists the member's scans. */
export function ScanHistoryList({
  header,
  footer,
  emptyView,
  findEntry,
}: ScanHistoryListProps): ReactNode {
  const historyQuery = useScanHistoryQuery();
  return (
    <ListScreen
      isHeaderless={header !== undefined}
      footer={footer}
      data={historyQuery.data}
      renderItem={({ item: scan }) => (
        <ListCard>
          <ScanHistoryRow scan={scan} entry={findEntry?.(scan)} />
        </ListCard>
      )}
      onEndReached={() => {
        if (historyQuery.hasNextPage && !historyQuery.isFetching) void historyQuery.fetchNextPage();
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={historyQuery.data ? emptyView : <QueryFallback query={historyQuery} />}
      ListFooterComponent={historyQuery.hasNextPage ? <QueryFallback query={historyQuery} /> : null}
    />
  );
}
