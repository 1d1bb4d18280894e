import {
  createAppleNonceRoute,
  MAX_DISPLAY_NAME_LENGTH,
  requestSignInCodeRoute,
  type Role,
  signInWithAppleRoute,
  signInWithCodeRoute,
} from '@photo-calorie/api-contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createApiClient } from '../../services/api/api-client.ts';
import { type AppleSignIn, useServices } from '../../services/services.ts';
import type { SentCode, SignInHandler } from './auth-params.ts';

interface CodeSignIn {
  challengeId: string;
  code: string;
  role: Role;
}

export function useRequestCodeMutation(
  onCodeSent: (sentCode: SentCode) => void,
): UseMutationResult<SentCode, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: async (email) => {
      const body = { email, language: services.getDeviceLocale().language };
      const { challengeId } = await createApiClient(services)(requestSignInCodeRoute, { body });
      return { email, challengeId, sentAt: services.getTime() };
    },
    onSuccess: (sentCode) => onCodeSent(sentCode),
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

export function useAppleSignInMutation(
  appleSignIn: AppleSignIn,
  onSignedIn: SignInHandler,
): UseMutationResult<void, Error, Role> {
  const services = useServices();
  return useMutation({
    mutationFn: async (role) => {
      const callApi = createApiClient(services);
      const { nonce } = await callApi(createAppleNonceRoute, {});
      const credential = await appleSignIn.requestCredential(nonce);
      if (!credential) return;

      const { name, ...tokens } = credential;
      const { country, timeZone } = services.getDeviceLocale();
      const displayName = name.length <= MAX_DISPLAY_NAME_LENGTH ? name : '';
      const body = { ...tokens, nonce, displayName, registration: { role, country, timeZone } };
      await onSignedIn(await callApi(signInWithAppleRoute, { body }));
    },
  });
}
