import express, {Router} from 'express';
import {z} from 'zod';
import type {AppContext} from '../src/context';
import {runTransaction} from '../src/db/transactions';
import {parseInput, requireFound} from '../src/errors';
import {emailSchema, instantInputSchema} from '../src/http/schemas';
import {createSession} from '../src/modules/auth/sessions';
import {findUserByEmail} from '../src/modules/users/queries';
import type {AdjustableClock} from './clock';
import type {Mailbox} from './mailbox';
import {getSeedEmail, SEED_NAMES} from './seed/crew';

/** Test logins, the mailbox and the clock, for the preview page and the end-to-end tests. */
export function createDevRouter(
  getContext: () => AppContext,
  mailbox: Mailbox,
  clock: AdjustableClock,
): Router {
  const router = Router();
  router.use((_request, response, next) => {
    // The preview is served from another port and embeds this server's photos.
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
  });
  router.get('/dev/mails', (_request, response) =>
    response.json(mailbox.mails),
  );
  router.get('/dev/logins', (_request, response) =>
    response.json(SEED_NAMES.map(name => ({name, email: getSeedEmail(name)}))),
  );
  router.post('/dev/sessions', express.json(), async (request, response) => {
    const {email} = parseInput(z.object({email: emailSchema}), request.body);
    response.json(
      await runTransaction(getContext(), context =>
        createSession(
          context,
          requireFound(findUserByEmail(context.db, email), 'email', email),
        ),
      ),
    );
  });
  router.put('/dev/clock', express.json(), (request, response) => {
    clock.setTime(
      parseInput(z.object({now: instantInputSchema}), request.body).now,
    );
    response.json({});
  });
  return router;
}
