import {
  requestSignInCodeRoute,
  type Role,
  signInWithCodeRoute,
} from '@photo-calorie/api-contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createApiClient } from '../../services/api/api-client.ts';
import { useServices } from '../../services/services.ts';
import type { SignInHandler } from './auth-params.ts';

interface CodeSignIn {
  challengeId: string;
  code: string;
  role: Role;
}

export function useRequestCodeMutation(): UseMutationResult<
  { challengeId: string },
  Error,
  string
> {
  const services = useServices();
  return useMutation({
    mutationFn: (email) => {
      const { language } = services.getDeviceLocale();
      return createApiClient(services)(requestSignInCodeRoute, { body: { email, language } });
    },
  });
}

export function useCodeSignInMutation(
  onSignedIn: SignInHandler,
): UseMutationResult<void, Error, CodeSignIn> {
  const services = useServices();
  return useMutation({
    mutationFn: async ({ challengeId, code, role }) => {
      const { country, timeZone } = services.getDeviceLocale();
      const body = { challengeId, code, registration: { role, country, timeZone } };
      await onSignedIn(await createApiClient(services)(signInWithCodeRoute, { body }));
    },
  });
}
