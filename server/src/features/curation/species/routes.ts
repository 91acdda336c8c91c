import { defineRoute } from '../../../http/defineRoute.js';
import { speciesSchema } from '../../species/schemas.js';
import { newSpeciesSchema, speciesChangeSchema, speciesParamsSchema } from './schemas.js';
import { addSpecies, editSpecies } from './service.js';

const access = { level: 'curator', rule: 'Every species of the catalogue.' } as const;

export const speciesEditingRoutes = [
  defineRoute({
    method: 'post',
    path: '/species',
    operationId: 'addSpecies',
    summary: 'Adds a species to the catalogue',
    access,
    body: newSpeciesSchema,
    response: speciesSchema,
    problems: ['duplicate_species'],
    handler: ({ body, dependencies }) => addSpecies(dependencies.database, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/species/{id}',
    operationId: 'editSpecies',
    summary: 'Changes the given fields. Protecting a species obscures its records at once',
    access,
    params: speciesParamsSchema,
    body: speciesChangeSchema,
    response: speciesSchema,
    problems: ['not_found', 'duplicate_species'],
    handler: ({ params, body, dependencies }) =>
      editSpecies(dependencies.database, params.id, body),
  }),
];
