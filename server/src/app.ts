import express, {type Express, type RequestHandler} from 'express';
import helmet from 'helmet';
import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setTimeout as delay} from 'node:timers/promises';
import {createAdminRouter} from './admin/router';
import type {AppContext, Dependencies} from './context';
import {ApiError} from './errors';
import {createApiRouter} from './http/apiRouter';
import {createErrorHandler} from './http/errorHandler';
import {createRateLimiters} from './http/rateLimits';
import {startIntervalJob} from './intervalJob';
import {routes} from './modules';
import {getSite} from './pages/rendering';
import {createPagesRouter} from './pages/router';
import {clientEvents} from './realtime/clientEvents';
import {acceptConnections} from './realtime/connections';

export interface App {
  context: AppContext;
  httpServer: Server;
  /** Resolves with the port. */
  listen(): Promise<number>;
  /** Answers the requests in progress, then closes the database. */
  close(): Promise<void>;
}

/** Bounds the wait for a stalled client. Docker sends SIGKILL 10 seconds after SIGTERM. */
const DRAIN_TIMEOUT_MS = 8000;

/** `middleware` runs before every route. */
export function createApp(
  dependencies: Dependencies,
  middleware: RequestHandler[] = [],
): App {
  const {config, db, realtime} = dependencies;
  const context: AppContext = {
    ...dependencies,
    rateLimiters: createRateLimiters(config),
  };
  const httpServer = createServer(createExpressApp(context, middleware));
  realtime.socketServer.attach(httpServer);
  acceptConnections(context, clientEvents);
  const stopIntervalJob = startIntervalJob(context);

  return {
    context,
    httpServer,
    async listen() {
      await once(httpServer.listen(config.PORT, config.HOST), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      stopIntervalJob();
      // A busy keep-alive connection never becomes idle, so each is closed after its next response.
      httpServer.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      await Promise.race([
        realtime.socketServer.close(),
        delay(DRAIN_TIMEOUT_MS, undefined, {ref: false}),
      ]);
      httpServer.closeAllConnections();
      await context.commitQueue.enqueueWrite(() => undefined);
      db.$client.close();
    },
  };
}

function createExpressApp(
  context: AppContext,
  middleware: RequestHandler[],
): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          styleSrc: ["'self'"],
          fontSrc: ["'self'"],
          upgradeInsecureRequests: null,
        },
      },
    }),
    ...middleware,
  );
  app.use(createApiRouter(context, routes));
  app.locals.site = getSite(context.config);
  app.use('/admin', createAdminRouter(context));
  app.use(createPagesRouter(context));
  app.use(request => {
    throw new ApiError(
      'not_found',
      `no ${request.method} route matches the path`,
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
