import {
  type Account,
  type AccountChanges,
  getAccountRoute,
  updateAccountRoute,
} from '@photo-calorie/api-contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../../services/session/session.ts';
import { ACCOUNT_QUERY_KEY } from '../../services/session/stored-account.ts';

export type AccountMutation<Input> = UseMutationResult<Account, Error, Input>;

export function useAccountQuery(): UseQueryResult<Account> {
  const { callApi, saveAccount, storedAccount } = useSession();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const account = await callApi(getAccountRoute, {});
      if (!signal.aborted) await saveAccount(account);
      return account;
    },
    initialData: storedAccount ?? undefined,
    initialDataUpdatedAt: 0,
  });
}

/** For screens below the root navigator, which renders them only once the account is known. */
export function useAccount(): Account {
  const { data: account } = useAccountQuery();
  if (!account) throw new Error('useAccount must be called below RootNavigator');
  return account;
}

/** Runs a request that returns the changed account, on which every other query may depend. */
export function useAccountMutation<Input>(
  mutationFn: (input: Input) => Promise<Account>,
): AccountMutation<Input> {
  const { queryClient, saveAccount } = useSession();
  return useMutation({
    mutationFn,
    onSuccess: async (account) => {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      await saveAccount(account);
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
      void queryClient.invalidateQueries();
    },
  });
}

export function useUpdateAccountMutation(): AccountMutation<AccountChanges> {
  const { callApi } = useSession();
  return useAccountMutation((body) => callApi(updateAccountRoute, { body }));
}

/** Returns a function that sets the cached account to the free level and reloads it. */
export function useClearEntitlement(): () => void {
  const { queryClient } = useSession();
  return () => {
    queryClient.setQueryData<Account>(
      ACCOUNT_QUERY_KEY,
      (account) => account && { ...account, entitlement: { accessLevel: 'free' } },
    );
    void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  };
}
