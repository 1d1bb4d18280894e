import { refreshTokensRoute, type Tokens } from '@photo-calorie/api-contract';
import { getErrorCode } from '../app-error.ts';
import type { CallApi } from './api-client.ts';

interface Authorization {
  initialTokens: Tokens;
  storeTokens: (tokens: Tokens) => Promise<void>;
  /** Called only when the API rejects the refresh token, never for a network or server error. */
  onSessionExpired: () => void;
  onAccountDeleted: () => void;
}

/** Adds the access token to each call, and renews it when the API rejects it. */
export function createAuthorizedApiClient(callApi: CallApi, authorization: Authorization): CallApi {
  let tokens = authorization.initialTokens;
  let runningRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    try {
      const newTokens = await callApi(refreshTokensRoute, {
        body: { refreshToken: tokens.refreshToken },
      });
      // Stored before use: two rotations ahead of the stored token would end the session.
      await authorization.storeTokens(newTokens);
      tokens = newTokens;
    } catch (error) {
      if (getErrorCode(error) === 'unauthenticated') authorization.onSessionExpired();
      if (getErrorCode(error) === 'accountDeleted') authorization.onAccountDeleted();
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  return async (route, input, options) => {
    const { accessToken } = tokens;
    try {
      return await callApi(route, input, { ...options, accessToken });
    } catch (error) {
      if (getErrorCode(error) !== 'unauthenticated') throw error;
    }

    const isAlreadyRenewed = tokens.accessToken !== accessToken;
    if (!isAlreadyRenewed) await (runningRefresh ??= refreshTokens());
    return callApi(route, input, { ...options, accessToken: tokens.accessToken });
  };
}
