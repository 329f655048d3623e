import {Router} from 'express';
import type {AppContext} from '../context';
import {runTransaction} from '../db/transactions';
import {parseInput} from '../errors';
import {consumeCode, sendCode} from '../modules/auth/codes';
import {codeVerificationSchema} from '../modules/auth/schemas';
import {
  createEmailFormHandler,
  createIpRateLimit,
  INVALID_CODE_MESSAGE,
} from '../pages/codeForms';
import {sendPage} from '../pages/rendering';
import {startSession} from './sessions';

export function createSignInRouter(context: AppContext): Router {
  const router = Router();
  router.use(createIpRateLimit(context));
  router.get('/', (_request, response) =>
    sendPage(response, 'admin/signIn/email'),
  );
  router.post(
    '/',
    createEmailFormHandler('admin/signIn', email =>
      sendOperatorCode(context, email),
    ),
  );

  // Only the POST consumes the code, because mail scanners open links.
  router.get('/verify', (request, response) =>
    sendPage(
      response,
      'admin/signIn/link',
      parseInput(codeVerificationSchema, request.query),
    ),
  );

  router.post('/verify', async (request, response) => {
    const {email, code} = parseInput(codeVerificationSchema, request.body);
    const codeRow = await runTransaction(context, transaction =>
      consumeCode(transaction, {email, code, purpose: 'console'}),
    );
    if (codeRow === undefined) {
      sendPage(response.status(400), 'admin/signIn/code', {
        email,
        error: INVALID_CODE_MESSAGE,
      });
      return;
    }
    await startSession(context, email, response);
    response.redirect(303, '/admin');
  });
  return router;
}

/** Is not awaited, so neither the response nor its timing reveals who is an operator. */
function sendOperatorCode(context: AppContext, email: string): void {
  if (context.config.OPERATOR_EMAILS.includes(email)) {
    sendCode(
      context,
      {email, purpose: 'console', birthDate: null},
      '/admin/sign-in/verify',
    ).catch((error: unknown) =>
      context.logger.warn({err: error}, 'sending a console code failed'),
    );
  }
}
