import { speciesEditingRoutes } from './species/routes.js';
import { zoneRoutes } from './zones/routes.js';

export const curationRoutes = [...zoneRoutes, ...speciesEditingRoutes];
