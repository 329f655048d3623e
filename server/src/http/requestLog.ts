import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs the route's pattern, never the URL, which can hold a code, a token or a location. */
export function createRequestLog(
  logger: Logger,
  route: string,
): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const status = response.statusCode;
      const durationMs = Math.round(performance.now() - startTime);
      logger[status >= 400 ? 'info' : 'debug'](
        {method: request.method, route, status, durationMs},
        'request completed',
      );
    });
    next();
  };
}
