import {LIMITS} from '@nightjar/domain';
import cookieParser from 'cookie-parser';
import express, {Router} from 'express';
import type {AppContext} from '../context';
import {ApiError} from '../errors';
import {createErrorPageHandler} from '../pages/errorPages';
import {rejectCrossOriginPosts, requireCsrfToken} from './csrf';
import {createEventEditorRouter} from './eventEditor';
import {createEventImportRouter} from './eventImport';
import {createEventListRouter} from './eventList';
import {createLayoutLocals} from './layout';
import {createOverviewHandler} from './overview';
import {createReportsRouter} from './reports';
import {createSessionGuard, endSession} from './sessions';
import {createSignInRouter} from './signIn';
import {createUploadParser} from './uploads';
import {createVenueImportRouter} from './venueImport';
import {createVenuesRouter} from './venues';

export function createAdminRouter(context: AppContext): Router {
  const router = Router();
  router.use(cookieParser(), rejectCrossOriginPosts, express.urlencoded());
  router.use('/sign-in', createSignInRouter(context));

  router.use(createSessionGuard(context));
  router.use('/events', createUploadParser(LIMITS.photoBytes));
  router.use(
    ['/import', '/venues/import'],
    createUploadParser(LIMITS.importFileBytes),
  );
  router.use(requireCsrfToken, createLayoutLocals(context));

  router.get('/', createOverviewHandler(context));
  router.use(
    '/events',
    createEventListRouter(context),
    createEventEditorRouter(context),
  );
  router.use('/import', createEventImportRouter(context));
  router.use('/venues/import', createVenueImportRouter(context));
  router.use('/venues', createVenuesRouter(context));
  router.use('/reports', createReportsRouter(context));
  router.post('/sign-out', async (request, response) => {
    await endSession(context, request, response);
    response.redirect(303, '/admin/sign-in');
  });
  router.use(() => {
    throw new ApiError('not_found', 'no console page matches the path');
  });
  router.use(createErrorPageHandler(context.logger, '/admin'));
  return router;
}
