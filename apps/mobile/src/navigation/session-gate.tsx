import type { SignInResult } from '@photo-calorie/api-contract';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { SignInFlow } from '../features/auth/sign-in-flow.tsx';
import { diaryCollection } from '../features/diary/diary-collection.ts';
import { favoriteCollection } from '../features/diary/favorite-collection.ts';
import { shoppingCollection } from '../features/shopping/shopping-collection.ts';
import { useServices } from '../services/services.ts';
import {
  type Credentials,
  readCredentials,
  writeCredentials,
} from '../services/session/credentials.ts';
import { createQueryClient } from '../services/session/query-cache.ts';
import { openSession, type Session, SessionContext } from '../services/session/session.ts';
import { prepareAccountStorage } from '../services/session/stored-account.ts';
import { RootNavigator } from './root-navigator.tsx';

const SYNCED_COLLECTIONS = [diaryCollection, favoriteCollection, shoppingCollection];

/** Shows the sign-in or the app. Each account gets its own query client, cache and outbox. */
export function SessionGate(): ReactNode {
  const services = useServices();
  const [signedOutQueryClient] = useState(createQueryClient);
  const [session, setSession] = useState<Session | 'loading' | 'signedOut'>('loading');

  const startSession = useCallback(
    (credentials: Credentials): Promise<void> =>
      openSession(services, {
        credentials,
        collections: SYNCED_COLLECTIONS,
        onEnded: () => setSession('signedOut'),
        onReplaced: setSession,
      }).then(setSession),
    [services],
  );

  useEffect(() => {
    readCredentials(services.tokenStore)
      .then((credentials) => (credentials ? startSession(credentials) : setSession('signedOut')))
      // An unreadable keystore is cured by signing in again; the outbox stays.
      .catch(() => setSession('signedOut'));
  }, [services, startSession]);

  useEffect(() => {
    if (session !== 'loading') SplashScreen.hide();
  }, [session]);

  async function completeSignIn({ tokens, account }: SignInResult): Promise<void> {
    const credentials = { accountId: account.id, tokens };
    await prepareAccountStorage(services.storage, account);
    await writeCredentials(services.tokenStore, credentials);
    await startSession(credentials);
  }

  if (session === 'loading') return null;
  if (session === 'signedOut') {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        <SignInFlow onSignedIn={completeSignIn} />
      </QueryClientProvider>
    );
  }
  return (
    <SessionContext key={session.id} value={session}>
      <QueryClientProvider client={session.queryClient}>
        <RootNavigator />
      </QueryClientProvider>
    </SessionContext>
  );
}
