import compression from 'compression';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from './dependencies.js';
import { handleError } from './http/errorHandler.js';
import { ApiError } from './http/problems.js';
import { createRouter } from './http/router.js';
import { serializeError } from './logger.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);

  app.use(
    pinoHttp({
      logger: dependencies.logger,
      wrapSerializers: false,
      // Headers hold tokens and query strings hold positions, so neither is logged.
      serializers: {
        req: (request: Request) => ({ method: request.method, path: request.path }),
        res: (response: Response) => ({ status: response.statusCode }),
        err: serializeError,
      },
    }),
  );
  // Open photos may be embedded in other sites. No request carries cookies.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'private, no-cache').vary('Authorization');
    next();
  });

  app.use(createRouter(routes, dependencies));
  app.use((request) => {
    throw new ApiError('not_found', `No operation matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
