import { getAccountRoute, saveProfileRoute } from '@photo-calorie/api-contract';
import { mergeProfileEdit, type Profile, type ProfileEdit } from '@photo-calorie/domain';
import { AppError } from '../../services/app-error.ts';
import { useSession } from '../../services/session/session.ts';
import { type AccountMutation, useAccountMutation } from '../accounts/account-queries.ts';

export function useSaveProfileMutation(): AccountMutation<Profile> {
  const { callApi } = useSession();
  return useAccountMutation((body) => callApi(saveProfileRoute, { body }));
}

/** Applies an edit to the server's profile, so that an allergy added on another phone survives. */
export function useEditProfileMutation(): AccountMutation<ProfileEdit> {
  const { callApi } = useSession();
  return useAccountMutation(async (edit) => {
    const { profile } = await callApi(getAccountRoute, {});
    if (!profile) throw new AppError('healthConsentRequired', 'The account has no profile');
    return callApi(saveProfileRoute, { body: mergeProfileEdit(profile, edit) });
  });
}
