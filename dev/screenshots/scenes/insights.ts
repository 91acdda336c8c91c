import type { AppDriver } from '../../browser/AppDriver';
import { getResponseBody } from '../../serverClient';
import type { Scene } from '../scene';

const AREA = { route: 'Insights', params: { areaId: 'sample-wayanad' } } satisfies Partial<Scene>;

async function createReport(app: AppDriver) {
  await app.tap('reports.create');
  await app.fill('reports.notes', 'For the district planning committee.');
  await app.tap('common.save');
}

async function openRegister(app: AppDriver) {
  const { items } = await getResponseBody(app.api.GET('/projects'));
  await app.navigate('SpeciesRegister', { projectId: items.at(-1)?.id });
}

export const scenes: Scene[] = [
  { name: 'choose-area', ...AREA, user: 'lead', steps: (app) => app.tap('insights.method.area') },
  { name: 'figures', ...AREA },
  { name: 'comparisons', ...AREA, steps: (app) => app.scrollTo('insights.years.title') },
  { name: 'calendar', ...AREA, steps: (app) => app.scrollTo('insights.calendar.title') },
  { name: 'period', ...AREA, steps: (app) => app.tap('insights.periods.last12Months') },
  {
    name: 'too-little-data',
    ...AREA,
    async steps(app) {
      await app.tap('map.filters.allTaxa');
      await app.tap('common.groups.algae');
    },
  },
  { name: 'loading', ...AREA, apiFault: { mode: 'stalled', path: '/insights' } },
  { name: 'error', ...AREA, apiFault: { mode: 'failing', path: '/insights' } },
  { name: 'new-report', ...AREA, user: 'lead', steps: (app) => app.tap('reports.create') },
  { name: 'report', ...AREA, user: 'planner', steps: createReport },
  {
    name: 'report-export',
    ...AREA,
    user: 'planner',
    async steps(app) {
      await createReport(app);
      await app.tap('reports.export');
    },
  },
  { name: 'reports-published', route: 'Reports' },
  { name: 'reports-empty', route: 'Reports', user: 'newcomer' },
  { name: 'register', user: 'lead', steps: openRegister },
];
