import {sumByCurrency} from '@nightjar/domain';
import express, {Router, type Response} from 'express';
import type {AppContext} from '../context';
import {signInCodes} from '../db/schema/auth';
import {runTransaction} from '../db/transactions';
import {parseInput} from '../errors';
import {deleteAccount} from '../modules/accounts/deletion';
import {consumeCode, sendCode} from '../modules/auth/codes';
import {
  codeVerificationSchema,
  type CodeVerification,
} from '../modules/auth/schemas';
import {listUserTransfers} from '../modules/payments/settlement';
import {findUserByEmail} from '../modules/users/queries';
import {
  createEmailFormHandler,
  createIpRateLimit,
  INVALID_CODE_MESSAGE,
} from './codeForms';
import {formatMoney, sendPage} from './rendering';

export function createAccountDeletionRouter(context: AppContext): Router {
  const router = Router();
  router.use(createIpRateLimit(context), express.urlencoded());
  router.get('/', (_request, response) =>
    sendPage(response, 'pages/deletion/email'),
  );

  // Every address gets a code, so only its owner learns whether it has an account.
  router.post(
    '/',
    createEmailFormHandler('pages/deletion', email =>
      sendCode(
        context,
        {email, purpose: 'deletion', birthDate: null},
        '/delete-account/confirm',
      ),
    ),
  );

  router.get('/confirm', async (request, response) => {
    const attempt = parseInput(codeVerificationSchema, request.query);
    const userId = await authenticateOwner(context, attempt, response);
    if (userId === undefined) {
      return;
    }
    const transfers = listUserTransfers(context.db, userId);
    const formatTotals = (role: 'senderId' | 'recipientId'): string =>
      sumByCurrency(transfers.filter(transfer => transfer[role] === userId))
        .map(formatMoney)
        .join(' and ');
    sendPage(response, 'pages/deletion/confirm', {
      ...attempt,
      debtTotals: formatTotals('senderId'),
      creditTotals: formatTotals('recipientId'),
    });
  });

  router.post('/confirm', async (request, response) => {
    const attempt = parseInput(codeVerificationSchema, request.body);
    const userId = await authenticateOwner(context, attempt, response);
    if (userId === undefined) {
      return;
    }
    await deleteAccount(context, userId);
    sendPage(response, 'pages/notice', {
      title: 'Your account is deleted',
      message: 'Thanks for the nights out. You can sign up again at any time.',
    });
  });
  return router;
}

/** Returns the account's id, or sends the page that says why there is none. */
async function authenticateOwner(
  context: AppContext,
  {email, code}: CodeVerification,
  response: Response,
): Promise<string | undefined> {
  const isValidCode = await runTransaction(context, transaction => {
    const codeRow = consumeCode(transaction, {
      email,
      code,
      purpose: 'deletion',
    });
    // The code must outlast the warning page. `deleteAccount` removes it.
    if (codeRow !== undefined) {
      transaction.db.insert(signInCodes).values(codeRow).run();
    }
    return codeRow !== undefined;
  });
  if (!isValidCode) {
    sendPage(response.status(400), 'pages/deletion/code', {
      email,
      error: INVALID_CODE_MESSAGE,
    });
    return undefined;
  }
  const user = findUserByEmail(context.db, email);
  if (user === undefined) {
    sendPage(response, 'pages/notice', {
      title: 'Nothing to delete',
      message: `${email} has no Nightjar account. If you signed in with Apple and hid your address, delete the account under Profile in the app.`,
    });
  }
  return user?.id;
}
