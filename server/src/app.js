import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createHealthRouter } from './health/routes.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { identifyOwner } from './http/identity.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createWriteGuard } from './http/writeGuard.js';
import { createMediaRouter } from './media/routes.js';
import { createPartRouter } from './parts/routes.js';
import { createProjectRouter } from './projects/routes.js';
import { createReportRouter } from './reports/routes.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

// JSON responses depend on X-Install-Id, so no cache may store them. Photos override this.
function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function createApp({ config, logger, services }) {
  const guardWrite = createWriteGuard(services.database, config.rateLimit);
  const dependencies = { ...services, guardWrite };

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  // Photos are public, and helmet's default policy would block them on pages of other origins.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(
    cors({
      origin: config.corsOrigins,
      exposedHeaders: ['Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.use(compression());
  app.use(disableCaching);
  app.use(identifyOwner);

  app.use('/projects', createProjectRouter(dependencies));
  app.use('/parts', createPartRouter(dependencies));
  app.use('/media', createMediaRouter(dependencies));
  app.use('/reports', createReportRouter(dependencies));
  app.use('/health', createHealthRouter(dependencies));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
