import {
  deleteLabValueRoute,
  extractLabPageRoute,
  type LabPage,
  type LabValue,
  listLabValuesRoute,
  saveLabValuesRoute,
} from '@photo-calorie/api-contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { MODEL_REQUEST_TIMEOUT_MS } from '../../services/api/api-client.ts';
import { useSession } from '../../services/session/session.ts';

const LAB_VALUES_QUERY_KEY = ['labValues'];

export function useLabValuesQuery(): UseQueryResult<LabValue[]> {
  const { callApi } = useSession();
  return useQuery({
    queryKey: LAB_VALUES_QUERY_KEY,
    queryFn: async () => (await callApi(listLabValuesRoute, {})).values,
    meta: { isPersisted: true },
  });
}

export function useExtractLabPageMutation(): UseMutationResult<LabPage, Error, string> {
  const { callApi } = useSession();
  return useMutation({
    mutationFn: (photoBase64) =>
      callApi(
        extractLabPageRoute,
        { body: { photoBase64 } },
        { timeoutMs: MODEL_REQUEST_TIMEOUT_MS },
      ),
  });
}

export function useSaveLabValuesMutation(): UseMutationResult<void, Error, LabValue[]> {
  const { callApi, queryClient } = useSession();
  return useMutation({
    mutationFn: (values) => callApi(saveLabValuesRoute, { body: { values } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LAB_VALUES_QUERY_KEY }),
  });
}

export function useDeleteLabValueMutation(): UseMutationResult<void, Error, string> {
  const { callApi, queryClient } = useSession();
  return useMutation({
    mutationFn: (id) => callApi(deleteLabValueRoute, { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LAB_VALUES_QUERY_KEY }),
  });
}
