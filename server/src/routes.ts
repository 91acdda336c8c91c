import { accountDeletionRoutes } from './features/account-deletion/routes.js';
import { alertsRoutes } from './features/alerts/routes.js';
import { annotationsRoutes } from './features/annotations/routes.js';
import { areasRoutes } from './features/areas/routes.js';
import { authRoutes } from './features/auth/routes.js';
import { changesRoutes } from './features/changes/routes.js';
import { creditsRoutes } from './features/credits/routes.js';
import { curationRoutes } from './features/curation/routes.js';
import { devicesRoutes } from './features/devices/routes.js';
import { exportsRoutes } from './features/exports/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { identificationRoutes } from './features/identification/routes.js';
import { importsRoutes } from './features/imports/routes.js';
import { insightsRoutes } from './features/insights/routes.js';
import { libraryRoutes } from './features/library/routes.js';
import { mapRoutes } from './features/map/routes.js';
import { mediaRoutes } from './features/media/routes.js';
import { moderationRoutes } from './features/moderation/routes.js';
import { obisRoutes } from './features/obis/routes.js';
import { observationsRoutes } from './features/observations/routes.js';
import { projectsRoutes } from './features/projects/routes.js';
import { rangesRoutes } from './features/ranges/routes.js';
import { reportsRoutes } from './features/reports/routes.js';
import { speciesRoutes } from './features/species/routes.js';
import { usersRoutes } from './features/users/routes.js';

/** Every operation of the API. The router and openapi.json are both built from this list. */
export const routes = [
  ...accountDeletionRoutes,
  ...alertsRoutes,
  ...annotationsRoutes,
  ...areasRoutes,
  ...authRoutes,
  ...changesRoutes,
  ...creditsRoutes,
  ...curationRoutes,
  ...devicesRoutes,
  ...exportsRoutes,
  ...healthRoutes,
  ...identificationRoutes,
  ...importsRoutes,
  ...insightsRoutes,
  ...libraryRoutes,
  ...mapRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...obisRoutes,
  ...observationsRoutes,
  ...projectsRoutes,
  ...rangesRoutes,
  ...reportsRoutes,
  ...speciesRoutes,
  ...usersRoutes,
];
