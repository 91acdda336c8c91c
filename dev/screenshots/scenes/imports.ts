import type { AppDriver } from '../../browser/AppDriver';
import type { Scene } from '../scene';

const SURVEY_LINES = [
  'Valparai rainforest survey 2024',
  'Species,Date,Time,Latitude,Longitude,Count,Observer,Remarks',
  '"Macaca silenus (Linnaeus, 1758)",03/06/2024,07:15,10.3397,76.9701,8,Meena,Troop crossing the road',
  'Great Hornbill,03/06/2024,08:05,10.3412,76.9655,2,Meena,',
  'Ratufa indica,June 2024,,10.3301,76.9512,1,Ravi,',
  'Neerkoli (pond),04/06/2024,16:40,10.3270,76.9555,1,Ravi,',
  'Pavo cristatus,04/06/2024,17:10,,76.9555,3,Ravi,',
  'Elephas maximus,05/06/2024,06:30,76.9420,10.3105,5,Meena,',
  'Acridotheres tristis,05/06/2024,07:00,10.3266,76.9540,10-15,Meena,',
  'Azadirachta indica,05/06/2024,09:20,10.3281,76.9533,1,Ravi,',
];

function pickFile(app: AppDriver, lines = SURVEY_LINES) {
  const buffer = Buffer.from(lines.join('\n'));
  return app.pickFiles('imports.file.choose', [
    { name: 'valparai-survey-2024.csv', mimeType: 'text/csv', buffer },
  ]);
}

async function openPreview(app: AppDriver) {
  await pickFile(app);
  await app.tap('common.continue');
}

async function importFile(app: AppDriver) {
  await openPreview(app);
  await app.tap('imports.preview.import', { count: 5 });
}

function createScene(name: string, steps?: Scene['steps'], options?: Partial<Scene>): Scene {
  return { name, user: 'lead', route: 'Import', steps, ...options };
}

export const scenes: Scene[] = [
  { name: 'signed-out', route: 'Import' },
  createScene('file'),
  createScene('too-many-rows', (app) =>
    pickFile(app, [...SURVEY_LINES, ...Array<string>(6000).fill('Myna,1/6/2024,,10,77')]),
  ),
  createScene('columns', (app) => pickFile(app)),
  createScene('column-choice', async (app) => {
    await pickFile(app);
    await app.tap('imports.fields.name');
  }),
  createScene('preview', openPreview),
  createScene('nothing-to-import', async (app) => {
    await pickFile(app, ['Species,Date,Latitude,Longitude', 'Sousa plumbea,2003-2007,14.9,73.8']);
    await app.tap('common.continue');
  }),
  createScene('names', async (app) => {
    await openPreview(app);
    await app.tap('imports.names.matched');
  }),
  createScene('choose-species', async (app) => {
    await openPreview(app);
    await app.tap('imports.names.unmatched');
    await app.tapText('Neerkoli (pond)');
  }),
  createScene('change-species', async (app) => {
    await openPreview(app);
    await app.tap('imports.names.unmatched');
    await app.tapText('Neerkoli (pond)');
    await app.fill('species.searchPlaceholder', 'Pavo');
    await app.tapText('Pavo cristatus');
    await app.tapText('Neerkoli (pond)');
  }),
  createScene('summary', importFile, { user: 'importer' }),
  createScene(
    'duplicate',
    async (app) => {
      await importFile(app);
      await app.tap('common.done');
      await app.navigate('Import');
      await pickFile(app);
    },
    { isOffline: true },
  ),
  createScene('summary-offline', importFile, { isOffline: true }),
  createScene('summary-failing', importFile, { apiFault: { mode: 'failing', path: '/imports' } }),
  createScene(
    'records',
    async (app) => {
      await importFile(app);
      await app.navigate('Records');
    },
    { isOffline: true },
  ),
  createScene(
    'queue',
    async (app) => {
      await importFile(app);
      await app.navigate('SyncQueue');
    },
    { isOffline: true },
  ),
];
