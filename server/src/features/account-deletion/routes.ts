import { defineRoute } from '../../http/defineRoute.js';
import { getDeletionPreview } from './preview.js';
import { deletionInputSchema, deletionPreviewSchema } from './schemas.js';
import { deleteAccount } from './service.js';

const access = { level: 'account', rule: "Only the caller's own account." } as const;

export const accountDeletionRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/deletion',
    operationId: 'previewAccountDeletion',
    summary: 'Returns what deleting the account would remove and anonymise, per project',
    access,
    response: deletionPreviewSchema,
    handler: ({ viewer, dependencies }) => getDeletionPreview(dependencies.database, viewer),
  }),
  defineRoute({
    method: 'post',
    path: '/me/deletion',
    operationId: 'deleteAccount',
    summary: 'Deletes the account and its data, and anonymises its open records',
    access,
    body: deletionInputSchema,
    problems: ['project_needs_lead', 'not_a_member'],
    handler: ({ body, viewer, dependencies }) => deleteAccount(dependencies, viewer, body),
  }),
];
