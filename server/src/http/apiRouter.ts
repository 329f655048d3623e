import {LIMITS} from '@nightjar/domain';
import express, {Router} from 'express';
import type {AppContext} from '../context';
import type {Route} from './defineRoute';
import {createRequestLog} from './requestLog';

export function createApiRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  const parseJson = express.json({limit: LIMITS.jsonBodyBytes});
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](
      expressPath,
      createRequestLog(context.logger, route.path),
      parseJson,
      (request, response) => {
        response.setHeader('Cache-Control', 'no-store');
        return route.respond(context, request, response);
      },
    );
  }
  return router;
}
