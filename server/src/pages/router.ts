import {CITIES, LEGAL_DOCUMENTS} from '@nightjar/domain';
import express, {Router} from 'express';
import type {AppContext} from '../context';
import {ApiError} from '../errors';
import {createAccountDeletionRouter} from './accountDeletion';
import {createAppLinksRouter} from './appLinks';
import {createErrorPageHandler} from './errorPages';
import {sendPage} from './rendering';

export function createPagesRouter(context: AppContext): Router {
  const router = Router();
  router.use('/assets', express.static('assets', {maxAge: '1h'}));
  router.get('/', (_request, response) =>
    sendPage(response, 'pages/landing', {cities: Object.values(CITIES)}),
  );
  for (const [documentId, document] of Object.entries(LEGAL_DOCUMENTS)) {
    router.get(`/${documentId}`, (_request, response) =>
      sendPage(response, 'pages/legal', document),
    );
  }
  router.get('/support', (_request, response) =>
    sendPage(response, 'pages/support'),
  );
  router.use('/delete-account', createAccountDeletionRouter(context));
  router.use(createAppLinksRouter(context));
  router.use((request, _response, next) => {
    const isBrowser = request.accepts('json', 'html') === 'html';
    next(
      isBrowser
        ? new ApiError('not_found', 'no page matches the path')
        : undefined,
    );
  });
  router.use(createErrorPageHandler(context.logger, '/'));
  return router;
}
