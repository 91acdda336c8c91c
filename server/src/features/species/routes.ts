import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { ApiError } from '../../http/problems.js';
import { getSpeciesActivity } from './activity.js';
import { getCatalogueManifest, getCataloguePage } from './catalogue.js';
import { speciesDetailSchema } from './detailSchemas.js';
import { matchSpeciesNames } from './matchNames.js';
import { findSpecies, listSpecies } from './queries.js';
import {
  catalogueManifestSchema,
  cataloguePageParamsSchema,
  cataloguePageSchema,
  nameMatchInputSchema,
  nameMatchSchema,
  speciesIdSchema,
  speciesListQuerySchema,
  speciesPageSchema,
} from './schemas.js';
import { getSourceCredit } from './sources.js';

const CATALOGUE_ACCESS = { level: 'public', rule: 'The same for everyone.' } as const;

/** Any cache may keep the response, and revalidates it by its ETag before each use. */
const SHARED_CACHE_CONTROL = 'public, no-cache';

export const speciesRoutes = [
  defineRoute({
    method: 'get',
    path: '/species',
    operationId: 'listSpecies',
    summary: 'List species, or search them by scientific name, local name or synonym',
    access: CATALOGUE_ACCESS,
    query: speciesListQuerySchema,
    response: speciesPageSchema,
    handler: ({ query, dependencies }) => listSpecies(dependencies.database, query),
  }),

  defineRoute({
    method: 'get',
    path: '/species/{id}',
    operationId: 'getSpecies',
    summary: 'Get a species with its records by month, recent photos and local knowledge',
    access: {
      level: 'public',
      rule: 'Open records only, with the fields that the viewer gets on each record.',
    },
    params: z.object({ id: speciesIdSchema }),
    response: speciesDetailSchema,
    problems: ['not_found'],
    async handler({ params, viewer, dependencies: { database } }) {
      const row = await findSpecies(database, params.id);
      if (!row) throw new ApiError('not_found', `No species has the id ${params.id}`);
      const { speciesKey, source, ...species } = row;
      const activity = await getSpeciesActivity(database, viewer, speciesKey);
      return { ...species, source: getSourceCredit(source), ...activity };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/species/catalogue',
    operationId: 'getSpeciesCatalogue',
    summary: 'Get the version of the catalogue and of each of its pages',
    access: { level: 'public', rule: 'The same for everyone. The ranks count open records only.' },
    response: catalogueManifestSchema,
    handler({ response, dependencies: { database, clock } }) {
      response.set('Cache-Control', SHARED_CACHE_CONTROL);
      return getCatalogueManifest(database, clock.now());
    },
  }),

  defineRoute({
    method: 'get',
    path: '/species/catalogue/pages/{index}',
    operationId: 'getSpeciesCataloguePage',
    summary: 'Get one page of the catalogue, which is empty past the last one',
    access: CATALOGUE_ACCESS,
    params: cataloguePageParamsSchema,
    response: cataloguePageSchema,
    handler({ params, response, dependencies }) {
      response.set('Cache-Control', SHARED_CACHE_CONTROL);
      return getCataloguePage(dependencies.database, params.index);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/species/matches',
    operationId: 'matchSpeciesNames',
    summary: 'Match names as survey files write them to species',
    access: CATALOGUE_ACCESS,
    body: nameMatchInputSchema,
    response: z.object({ items: z.array(nameMatchSchema) }),
    handler: async ({ body, dependencies }) => ({
      items: await matchSpeciesNames(dependencies.database, body.names),
    }),
  }),
];
