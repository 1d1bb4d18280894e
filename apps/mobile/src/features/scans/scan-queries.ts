import {
  deleteScanRoute,
  getScanQuotaRoute,
  listScansRoute,
  type ScanHistoryEntry,
  type ScanQuota,
  upgradeScanRoute,
} from '@photo-calorie/api-contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../../services/session/session.ts';
import { useToday } from '../accounts/use-today.ts';

export const SCANS_QUERY_KEY = ['scans'];
export const SCAN_HISTORY_QUERY_KEY = [...SCANS_QUERY_KEY, 'history'];

export function useScanQuotaQuery(): UseQueryResult<ScanQuota> {
  const { callApi } = useSession();
  return useQuery({
    queryKey: [...SCANS_QUERY_KEY, 'quota', useToday()],
    queryFn: () => callApi(getScanQuotaRoute, {}),
    meta: { isPersisted: true },
  });
}

export function useScanHistoryQuery(): UseInfiniteQueryResult<ScanHistoryEntry[]> {
  const { callApi } = useSession();
  return useInfiniteQuery({
    queryKey: SCAN_HISTORY_QUERY_KEY,
    // A page from an earlier visit could lack a correction, and with it a warning.
    gcTime: 0,
    queryFn: ({ pageParam }) => callApi(listScansRoute, { query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.scans),
  });
}

function useScanMutation(
  route: typeof deleteScanRoute | typeof upgradeScanRoute,
): UseMutationResult<void, Error, string> {
  const { callApi, queryClient } = useSession();
  return useMutation({
    mutationFn: (id) => callApi(route, { params: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SCANS_QUERY_KEY }),
  });
}

export function useDeleteScanMutation(): UseMutationResult<void, Error, string> {
  return useScanMutation(deleteScanRoute);
}

export function useUpgradeScanMutation(): UseMutationResult<void, Error, string> {
  return useScanMutation(upgradeScanRoute);
}
