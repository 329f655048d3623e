import {
  definePublicRoute,
  defineWriteRoute,
  type Route,
} from '../../http/defineRoute';
import {consumeRateLimit, getIpAddress} from '../../http/rateLimits';
import {emptySchema} from '../../http/schemas';
import {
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
      await consumeRateLimit(
        context.rateLimiters.signInCallsPerIp,
        getIpAddress(request),
      );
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
      await consumeRateLimit(
        context.rateLimiters.signInCallsPerIp,
        getIpAddress(request),
      );
      return signInWithCode(context, body);
    },
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/auth/sign-out',
      summary: "Revoke the caller's session",
      response: emptySchema,
    },
    context => {
      revokeSession(context, context.sessionId);
      return {};
    },
  ),
];
