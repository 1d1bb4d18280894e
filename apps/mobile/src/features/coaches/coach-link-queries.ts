import {
  type CoachLink,
  type CoachLinks,
  createInviteRoute,
  type Grant,
  type GrantState,
  listCoachLinksRoute,
  revokeCoachLinkRoute,
  setGrantRoute,
} from '@photo-calorie/api-contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useErrorMessage } from '../../i18n/use-error-message.ts';
import { useSession } from '../../services/session/session.ts';

export const COACH_LINKS_QUERY_KEY = ['coachLinks'];

const OPEN_INVITE_POLL_INTERVAL_MS = 10_000;

export function useCoachLinksQuery(): UseQueryResult<CoachLinks> {
  const { callApi } = useSession();
  return useQuery({
    queryKey: COACH_LINKS_QUERY_KEY,
    queryFn: () => callApi(listCoachLinksRoute, {}),
    staleTime: 0,
    // The coach often redeems the code while the member still shows it.
    refetchInterval: ({ state }) =>
      state.data?.invites.length ? OPEN_INVITE_POLL_INTERVAL_MS : false,
  });
}

/** Creates or revokes the link with the given id. */
export function useLinkMutation(
  route: typeof createInviteRoute | typeof revokeCoachLinkRoute,
): UseMutationResult<CoachLinks, Error, string> {
  const { callApi, queryClient } = useSession();
  return useMutation({
    // Each response replaces the whole list, so these requests run one after another.
    scope: { id: 'coachLinks' },
    mutationFn: (id) => callApi(route, { params: { id } }),
    onSuccess: async (coachLinks) => {
      await queryClient.cancelQueries({ queryKey: COACH_LINKS_QUERY_KEY });
      queryClient.setQueryData(COACH_LINKS_QUERY_KEY, coachLinks);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: COACH_LINKS_QUERY_KEY }),
  });
}

function mergeGrantState(link: CoachLink, grant: Grant, state: GrantState): CoachLink {
  if ((link.grantStates[grant]?.version ?? 0) > state.version) return link;
  return { ...link, grantStates: { ...link.grantStates, [grant]: state } };
}

export function useGrantMutation(
  id: string,
  grant: Grant,
): UseMutationResult<GrantState, Error, GrantState> {
  const { t } = useTranslation('coaches');
  const getErrorMessage = useErrorMessage();
  const { callApi, queryClient } = useSession();
  return useMutation<GrantState, Error, GrantState>({
    mutationFn: (body) => callApi(setGrantRoute, { params: { id, grant }, body }),
    onSuccess: async (state) => {
      await queryClient.cancelQueries({ queryKey: COACH_LINKS_QUERY_KEY });
      queryClient.setQueryData<CoachLinks>(
        COACH_LINKS_QUERY_KEY,
        (data) =>
          data && {
            ...data,
            links: data.links.map((link) =>
              link.id === id ? mergeGrantState(link, grant, state) : link,
            ),
          },
      );
    },
    // A toast also reaches a member who has left the screen, believing that the grant is withdrawn.
    onError: (error) => void toast.error(`${t('access.grantFailed')} ${getErrorMessage(error)}`),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: COACH_LINKS_QUERY_KEY }),
  });
}
