import type { Scene } from '../scene';

// The sample projects of server/dev.
const grove = { projectId: '5a3b1e00-0000-4000-8000-000000000001' };
const lake = { projectId: '5a3b1e00-0000-4000-8000-000000000002' };

const asLead = { user: 'lead', params: grove };

export const scenes: Scene[] = [
  { name: 'list', user: 'lead', route: 'Projects' },
  { name: 'invitation', user: 'contributor', route: 'Projects' },
  { name: 'empty', user: 'newcomer', route: 'Projects' },
  { name: 'signed-out', route: 'Projects' },
  { name: 'offline', user: 'lead', route: 'Projects', isOffline: true },
  { name: 'detail', ...asLead, route: 'ProjectDetail' },
  {
    name: 'detail-tools',
    ...asLead,
    route: 'ProjectDetail',
    steps: (app) => app.scrollTo('projects.delete.hint'),
  },
  { name: 'detail-empty', user: 'lead', route: 'ProjectDetail', params: lake },
  { name: 'detail-gone', user: 'newcomer', route: 'ProjectDetail', params: grove },
  {
    name: 'detail-loading',
    ...asLead,
    route: 'ProjectDetail',
    apiFault: { mode: 'stalled', path: '/projects/' },
  },
  {
    name: 'detail-error',
    ...asLead,
    route: 'ProjectDetail',
    apiFault: { mode: 'failing', path: '/projects/' },
  },
  { name: 'records', ...asLead, route: 'ProjectRecords' },
  { name: 'species', ...asLead, route: 'ProjectSpecies' },
  { name: 'members', ...asLead, route: 'ProjectMembers' },
  {
    name: 'member-actions',
    ...asLead,
    route: 'ProjectMembers',
    steps: (app) => app.tapText('Second contributor'),
  },
  { name: 'invite', ...asLead, route: 'ProjectInvite' },
  {
    name: 'form-new',
    user: 'lead',
    route: 'ProjectForm',
    isTransient: true,
    steps: (app) => app.tap('common.save'),
  },
  { name: 'form-edit', ...asLead, route: 'ProjectForm' },
  {
    name: 'form-consent',
    ...asLead,
    route: 'ProjectForm',
    steps: (app) => app.scrollTo('projects.form.consentedOn'),
  },
  {
    name: 'export',
    ...asLead,
    route: 'ProjectDetail',
    steps: (app) => app.tap('exports.title'),
  },
];
