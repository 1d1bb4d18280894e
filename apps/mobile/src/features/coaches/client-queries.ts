import {
  type Client,
  type FinishedScan,
  listClientScansRoute,
  listClientsRoute,
  redeemInviteRoute,
  removeClientRoute,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@photo-calorie/api-contract';
import type { CheckResult } from '@photo-calorie/domain';
import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getErrorCode } from '../../services/app-error.ts';
import { type Session, useSession } from '../../services/session/session.ts';

export const CLIENTS_QUERY_KEY = ['clients'];
const LIST_QUERY_KEY = [...CLIENTS_QUERY_KEY, 'list'];
const DATA_QUERY_KEY = [...CLIENTS_QUERY_KEY, 'data'];

/** Client data is never persisted, and leaves the memory with the last screen that shows it. */
const UNCACHED = { staleTime: 0, gcTime: 0 };

export function useClientsQuery(): UseQueryResult<Client[]> {
  const { callApi } = useSession();
  return useQuery({
    ...UNCACHED,
    queryKey: LIST_QUERY_KEY,
    queryFn: async () => (await callApi(listClientsRoute, {})).clients,
  });
}

/** The grants are part of the key, because each one can change what the other responses hold. */
function getDataQueryKey({ id, grants }: Client, { path }: Route): QueryKey {
  return [...DATA_QUERY_KEY, id, grants, path];
}

/** After a refusal, all client data is dropped until the list has told which grants remain. */
async function readClientData<R extends Route>(
  { callApi, queryClient }: Session,
  route: R,
  input: RouteInput<R>,
): Promise<RouteOutput<R>> {
  try {
    return await callApi(route, input);
  } catch (error) {
    if (getErrorCode(error) === 'forbidden') {
      void queryClient.resetQueries({ queryKey: LIST_QUERY_KEY });
      queryClient.removeQueries({ queryKey: DATA_QUERY_KEY });
    }
    throw error;
  }
}

export function useClientDataQuery<R extends Route>(
  client: Client,
  route: R,
  input: RouteInput<R>,
): UseQueryResult<RouteOutput<R>> {
  const session = useSession();
  return useQuery({
    ...UNCACHED,
    queryKey: [...getDataQueryKey(client, route), input],
    queryFn: () => readClientData(session, route, input),
  });
}

export type ClientScan = FinishedScan & { checks?: CheckResult[] };

export function useClientScansQuery(client: Client): UseInfiniteQueryResult<ClientScan[]> {
  const session = useSession();
  return useInfiniteQuery({
    ...UNCACHED,
    queryKey: getDataQueryKey(client, listClientScansRoute),
    queryFn: ({ pageParam }) =>
      readClientData(session, listClientScansRoute, {
        params: { clientId: client.id },
        query: { cursor: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      pages.flatMap(({ scans, checksById }) =>
        scans.map((scan) => ({ ...scan, checks: checksById[scan.id] })),
      ),
  });
}

export function useRedeemInviteMutation(): UseMutationResult<Client, Error, string> {
  const { callApi, queryClient } = useSession();
  return useMutation({
    mutationFn: (text) => callApi(redeemInviteRoute, { body: { text } }),
    onSuccess: () => void queryClient.resetQueries({ queryKey: LIST_QUERY_KEY }),
  });
}

export function useRemoveClientMutation(): UseMutationResult<void, Error, string> {
  const { callApi, queryClient } = useSession();
  return useMutation({
    mutationFn: (clientId) => callApi(removeClientRoute, { params: { clientId } }),
    onSuccess: () => void queryClient.resetQueries({ queryKey: LIST_QUERY_KEY }),
  });
}
