import { pinoHttp } from 'pino-http';

/** Logs one line per request. Headers and the query string are left out: they identify people. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request) => ({
        id: request.id,
        method: request.method,
        path: request.originalUrl.split('?')[0],
      }),
      res: (response) => ({ status: response.statusCode }),
      // The error handler logs the cause; this would be pino-http's own placeholder error.
      err: () => undefined,
    },
  });
}
