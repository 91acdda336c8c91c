import { promisify } from 'node:util';
import express, { type Request, type Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { findSessionAccount } from '../features/auth/sessions.js';
import { limits } from '../limits.js';
import { isCurator, type Viewer } from '../visibility/viewer.js';
import type { AccessLevel, Route } from './defineRoute.js';
import { ApiError } from './problems.js';
import { getBearerToken } from './bearerToken.js';

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = express.Router();

  // `/observations/changes` must be tried before `/observations/{id}`.
  const orderedRoutes = routes.toSorted((a, b) => countParameters(a) - countParameters(b));

  for (const route of orderedRoutes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    const limit = route.bodyLimitBytes ?? limits.jsonBodyBytes;
    const readJsonBody = promisify(express.json({ limit }));

    router[route.method](expressPath, async (request, response) => {
      const viewer = await authenticate(request, dependencies);
      authorize(viewer, route.access.level);
      if (route.body) await readJsonBody(request, response);

      const result = await route.handle({ viewer, dependencies, request, response });

      if (response.headersSent) return;
      if (route.response) response.json(result);
      else response.status(204).end();
    });
  }
  return router;
}

function countParameters(route: Route): number {
  return route.path.split('{').length - 1;
}

/** An invalid token fails public routes too, so that no client takes a public copy for its own. */
async function authenticate(request: Request, dependencies: Dependencies): Promise<Viewer> {
  const token = getBearerToken(request);
  if (!token) return null;
  const account = await findSessionAccount(dependencies, token);
  if (!account) throw new ApiError('unauthenticated', 'The Bearer token is unknown or expired');
  return account;
}

function authorize(viewer: Viewer, level: AccessLevel): void {
  if (level === 'public') return;
  if (!viewer) {
    throw new ApiError('unauthenticated', 'Authorization must hold a valid Bearer token');
  }
  if (level === 'curator' && !isCurator(viewer)) {
    throw new ApiError('forbidden', 'The operation requires the role curator');
  }
}
