import type { AppDriver } from '../../browser/AppDriver';
import type { Scene } from '../scene';
import { stubResponse } from '../stubResponse';

const inbox = { user: 'contributor', route: 'Alerts' } as const;
const form = { user: 'contributor', route: 'AlertRuleForm' } as const;
const settings = { user: 'contributor', route: 'Settings' } as const;

const drawnArea = {
  type: 'Polygon',
  coordinates: [
    [
      [75.7, 11.4],
      [76.3, 11.5],
      [76.2, 11.9],
      [75.8, 11.8],
      [75.7, 11.4],
    ],
  ],
};

const showRules = (app: AppDriver) => app.tap('alerts.rules');

async function editFirstRule(app: AppDriver) {
  const { data } = await app.api.GET('/alerts');
  await app.navigate('AlertRuleForm', { ruleId: data?.items.find(({ area }) => area)?.id });
}

export const scenes: Scene[] = [
  { name: 'inbox', ...inbox },
  { name: 'inbox-empty', ...inbox, user: 'newcomer' },
  { name: 'inbox-loading', ...inbox, apiFault: { mode: 'stalled', path: '/notifications' } },
  { name: 'inbox-error', ...inbox, apiFault: { mode: 'failing', path: '/notifications' } },
  {
    name: 'inbox-offline',
    ...inbox,
    async steps(app) {
      await showRules(app);
      await app.setOnline(false);
      await app.tap('alerts.inbox');
    },
  },
  {
    name: 'inbox-every-kind',
    user: 'every-alert',
    async steps(app) {
      const { data } = await app.api.GET('/species/{id}', {
        params: { path: { id: 'pavo-cristatus' } },
      });
      const targets = [
        { kind: 'import', recordCount: 24, species: data, area: null, bbox: [76, 11, 77, 12] },
        { kind: 'news', id: 'news', title: 'Sample news about wetlands', topic: 'wetlands' },
        null,
      ];
      const items = targets.map((target, index) => ({
        id: String(index),
        receivedOn: '2025-07-15',
        read: index > 0,
        target,
      }));
      await stubResponse(app, '/notifications', { items });
      await app.navigate('Alerts');
    },
  },
  { name: 'signed-out', route: 'Alerts' },
  { name: 'rules', ...inbox, permissions: { notifications: 'granted' }, steps: showRules },
  {
    name: 'rules-push-off',
    ...inbox,
    permissions: { notifications: 'undetermined' },
    steps: showRules,
  },
  { name: 'rules-empty', ...inbox, user: 'newcomer', steps: showRules },
  {
    name: 'rule-deleted',
    user: 'alert-deleter',
    isTransient: true,
    async steps(app) {
      await app.navigate('Alerts');
      await showRules(app);
      await app.tap('alerts.add');
      await app.tap('alerts.kinds.news');
      await app.tap('library.topics.wetlands');
      await app.tap('common.save');
      await app.tap('library.topics.wetlands');
      await app.tap('alerts.delete');
    },
  },
  { name: 'form-error', ...form, steps: (app) => app.tap('common.save') },
  { name: 'form-species-search', ...form, steps: (app) => app.tap('observations.species.search') },
  { name: 'form-offline', ...form, params: { speciesId: 'panthera-tigris' }, isOffline: true },
  { name: 'form-area', ...form, params: { areaId: 'sample-kaziranga-national-park' } },
  {
    name: 'form-area-search',
    ...form,
    async steps(app) {
      await app.tap('alerts.namedArea');
      await app.fill('map.searchPlace', 'ka');
    },
  },
  { name: 'form-drawn-area', ...form, params: { speciesId: 'pavo-cristatus', drawnArea } },
  { name: 'form-news', ...form, steps: (app) => app.tap('alerts.kinds.news') },
  { name: 'form-edit', user: 'contributor', steps: editFirstRule },
  { name: 'settings-on', ...settings, permissions: { notifications: 'granted' } },
  { name: 'settings-denied', ...settings, permissions: { notifications: 'denied' } },
  { name: 'settings-blocked', ...settings, permissions: { notifications: 'blocked' } },
];
