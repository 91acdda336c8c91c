import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/paging.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  inviteMember,
  listReceivedInvitations,
} from './invitations.js';
import {
  handoverInputSchema,
  invitationInputSchema,
  invitationParamsSchema,
  invitationSchema,
  memberParamsSchema,
} from './schemas.js';
import { handOverProject, removeMember } from './service.js';

export const leadAccess = { level: 'account', rule: "Only the project's lead." } as const;
const recipientAccess = { level: 'account', rule: "Only those to the caller's address." } as const;

export const membershipRoutes = [
  defineRoute({
    method: 'post',
    path: '/projects/{id}/invitations',
    operationId: 'inviteProjectMember',
    summary: 'Invites an address by email, whether or not it has an account',
    access: leadAccess,
    params: idParamsSchema,
    body: invitationInputSchema,
    problems: ['forbidden', 'not_found', 'rate_limited'],
    handler: ({ params, body, viewer, dependencies }) =>
      inviteMember(dependencies, viewer, params.id, body.email),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{id}/invitations/{invitationId}',
    operationId: 'cancelInvitation',
    summary: 'Cancels a pending invitation',
    access: leadAccess,
    params: invitationParamsSchema,
    problems: ['forbidden', 'not_found'],
    handler: ({ params, viewer, dependencies }) =>
      cancelInvitation(dependencies, viewer, params.id, params.invitationId),
  }),
  defineRoute({
    method: 'get',
    path: '/invitations',
    operationId: 'listInvitations',
    summary: "Lists the caller's pending invitations, in one page",
    access: recipientAccess,
    response: createPageSchema(invitationSchema),
    handler: async ({ viewer, dependencies }) => ({
      items: await listReceivedInvitations(dependencies.database, viewer),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/{id}/acceptance',
    operationId: 'acceptInvitation',
    summary: "Joins the invitation's project",
    access: recipientAccess,
    params: idParamsSchema,
    problems: ['not_found'],
    handler: ({ params, viewer, dependencies }) =>
      acceptInvitation(dependencies, viewer, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/invitations/{id}',
    operationId: 'declineInvitation',
    summary: 'Declines an invitation',
    access: recipientAccess,
    params: idParamsSchema,
    handler: ({ params, viewer, dependencies }) =>
      declineInvitation(dependencies.database, viewer, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{id}/members/{userId}',
    operationId: 'removeProjectMember',
    summary: "Ends a membership; the member's project-only records become private",
    access: { level: 'account', rule: 'The lead removes another member; a member leaves.' },
    params: memberParamsSchema,
    problems: ['forbidden', 'not_found', 'project_needs_lead'],
    handler: ({ params, viewer, dependencies }) =>
      removeMember(dependencies, viewer, params.id, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/projects/{id}/lead',
    operationId: 'handOverProject',
    summary: 'Makes another member the lead, and cancels the pending invitations',
    access: leadAccess,
    params: idParamsSchema,
    body: handoverInputSchema,
    problems: ['forbidden', 'not_found', 'not_a_member'],
    handler: ({ params, body, viewer, dependencies }) =>
      handOverProject(dependencies, viewer, params.id, body.userId),
  }),
];
