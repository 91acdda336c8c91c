import { annotationsRoutes } from './features/annotations/routes.js';
import { areasRoutes } from './features/areas/routes.js';
import { authRoutes } from './features/auth/routes.js';
import { changesRoutes } from './features/changes/routes.js';
import { creditsRoutes } from './features/credits/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { importsRoutes } from './features/imports/routes.js';
import { insightsRoutes } from './features/insights/routes.js';
import { mapRoutes } from './features/map/routes.js';
import { mediaRoutes } from './features/media/routes.js';
import { obisRoutes } from './features/obis/routes.js';
import { observationsRoutes } from './features/observations/routes.js';
import { projectsRoutes } from './features/projects/routes.js';
import { rangesRoutes } from './features/ranges/routes.js';
import { reportsRoutes } from './features/reports/routes.js';
import { speciesRoutes } from './features/species/routes.js';
import { usersRoutes } from './features/users/routes.js';

/** Every operation of the API. The router and openapi.json are both built from this list. */
export const routes = [
  ...annotationsRoutes,
  ...areasRoutes,
  ...authRoutes,
  ...changesRoutes,
  ...creditsRoutes,
  ...healthRoutes,
  ...importsRoutes,
  ...insightsRoutes,
  ...mapRoutes,
  ...mediaRoutes,
  ...obisRoutes,
  ...observationsRoutes,
  ...projectsRoutes,
  ...rangesRoutes,
  ...reportsRoutes,
  ...speciesRoutes,
  ...usersRoutes,
];
