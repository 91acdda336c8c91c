import { GEOMETRY_PROBLEMS } from '../../geometry/assertValidGeometry.js';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/paging.js';
import { idParamsSchema } from '../../http/schemas.js';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox.js';
import { deleteRule, listRules, saveRule } from './rules.js';
import {
  alertRuleInputSchema,
  alertRuleListSchema,
  alertRuleSchema,
  inboxQuerySchema,
  notificationSchema,
  readMarkInputSchema,
  unreadCountSchema,
} from './schemas.js';

const ruleAccess = { level: 'account', rule: "Only the caller's own rules." } as const;
const inboxAccess = {
  level: 'account',
  rule: "Only the caller's own notifications, with the public values of targets that are still public.",
} as const;

export const alertsRoutes = [
  defineRoute({
    method: 'get',
    path: '/alerts',
    operationId: 'listAlertRules',
    summary: 'Lists alert rules, newest first',
    access: ruleAccess,
    response: alertRuleListSchema,
    handler: async ({ viewer, dependencies }) => ({
      items: await listRules(dependencies.database, viewer.id),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/alerts/{id}',
    operationId: 'saveAlertRule',
    summary: 'Creates, edits, pauses or resumes an alert rule',
    access: ruleAccess,
    params: idParamsSchema,
    body: alertRuleInputSchema,
    response: alertRuleSchema,
    problems: ['not_found', 'unknown_species', 'too_many_alert_rules', ...GEOMETRY_PROBLEMS],
    handler: ({ params, body, viewer, dependencies }) =>
      saveRule(dependencies, viewer.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/alerts/{id}',
    operationId: 'deleteAlertRule',
    summary: 'Deletes an alert rule, if it exists. Its notifications stay',
    access: ruleAccess,
    params: idParamsSchema,
    handler: ({ params, viewer, dependencies }) =>
      deleteRule(dependencies.database, viewer.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: 'Lists the inbox, newest day first',
    access: inboxAccess,
    query: inboxQuerySchema,
    response: createPageSchema(notificationSchema),
    handler: ({ query, viewer, dependencies }) =>
      listNotifications(dependencies.database, viewer.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'countUnreadNotifications',
    summary: 'Counts unread notifications',
    access: inboxAccess,
    response: unreadCountSchema,
    handler: ({ viewer, dependencies }) =>
      countUnreadNotifications(dependencies.database, viewer.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Marks notifications as read',
    access: inboxAccess,
    body: readMarkInputSchema,
    handler: ({ body, viewer, dependencies }) =>
      markNotificationsRead(dependencies.database, viewer.id, body.ids),
  }),
];
