import {z} from 'zod';
import {runTransaction} from '../../db/transactions';
import {
  definePublicRoute,
  defineRoute,
  type Route,
} from '../../http/defineRoute';
import {consumeSignInLimit} from '../../http/rateLimits';
import {emptySchema} from '../../http/schemas';
import {signInWithApple} from './appleSignIn';
import {
  appleSignInRequestSchema,
  codeVerificationSchema,
  magicLinkRequestSchema,
  signInSchema,
} from './schemas';
import {sendMagicLink, signInWithCode} from './service';
import {revokeSession} from './sessions';

export const authRoutes: Route[] = [
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/magic',
      summary: 'Mail a sign-in link and code',
      body: magicLinkRequestSchema,
      response: emptySchema,
    },
    async (context, {body, request}) => {
      await consumeSignInLimit(context.rateLimiters, request);
      await sendMagicLink(context, body);
      return {};
    },
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/verify',
      summary: 'Exchange a sign-in code for a session',
      body: codeVerificationSchema,
      response: signInSchema,
    },
    async (context, {body, request}) => {
      await consumeSignInLimit(context.rateLimiters, request);
      return signInWithCode(context, body);
    },
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/apple',
      summary: 'Exchange an Apple identity token for a session',
      body: appleSignInRequestSchema,
      response: signInSchema,
    },
    async (context, {body, request}) => {
      await consumeSignInLimit(context.rateLimiters, request);
      return signInWithApple(context, body);
    },
  ),
  definePublicRoute(
    {
      method: 'get',
      path: '/auth/providers',
      summary: 'Tell which optional sign-in methods are configured',
      response: z.object({apple: z.boolean()}),
    },
    ({appleClient}) => ({apple: appleClient !== null}),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/sign-out',
      summary: "Revoke the caller's session",
      response: emptySchema,
    },
    async context => {
      await runTransaction(context, transaction =>
        revokeSession(transaction, context.sessionId),
      );
      return {};
    },
  ),
];
