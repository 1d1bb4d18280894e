import {
  createAppleNonceRoute,
  refreshTokensRoute,
  requestSignInCodeRoute,
  signInWithAppleRoute,
  signInWithCodeRoute,
  signOutRoute,
} from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { createAppleNonce, signInWithApple } from './apple-sign-in-service.ts';
import { endSession, refreshTokens } from './session-service.ts';
import { sendSignInCode, signInWithCode } from './sign-in-code-service.ts';

export function registerAuthRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, requestSignInCodeRoute, async ({ body, ip }) => ({
    challengeId: await sendSignInCode(dependencies, { ...body, ip }),
  }));

  registerRoute(app, signInWithCodeRoute, ({ body }) => signInWithCode(dependencies, body));

  registerRoute(app, createAppleNonceRoute, ({ ip }) => createAppleNonce(dependencies, ip));

  registerRoute(app, signInWithAppleRoute, ({ body }) => signInWithApple(dependencies, body));

  registerRoute(app, refreshTokensRoute, ({ body }) =>
    refreshTokens(dependencies, body.refreshToken),
  );

  registerRoute(app, signOutRoute, ({ caller }) =>
    endSession(dependencies.database, caller.sessionId),
  );
}
