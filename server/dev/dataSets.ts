import { loadReferenceData } from '../src/reference-data/loadReferenceData.js';
import type { DataSet } from './loadDataSets.js';
import { loadOccurrences } from './real-data/loadOccurrences.js';
import { loadContributorRecords } from './samples/loadContributorRecords.js';
import { loadSampleAlerts } from './samples/loadSampleAlerts.js';
import { loadSampleAnnotations } from './samples/loadSampleAnnotations.js';
import { loadSampleAreas, removeSampleAreas } from './samples/loadSampleAreas.js';
import { loadSampleArticles } from './samples/loadSampleArticles.js';
import { loadSampleModeration } from './samples/loadSampleModeration.js';
import {
  loadSampleObservations,
  removeSampleObservations,
} from './samples/loadSampleObservations.js';
import { loadSampleReports } from './samples/loadSampleReports.js';
import { loadSampleProjects } from './samples/loadSampleProjects.js';

const sampleAreas: DataSet = { name: 'sample outlines', load: loadSampleAreas };
const sampleObservations: DataSet = { name: 'sample observations', load: loadSampleObservations };

/** What the test logins own. It accompanies both the samples and the real data. */
const testLoginDataSets: DataSet[] = [
  { name: 'sample records of the test logins', load: loadContributorRecords },
  { name: 'sample annotations', load: loadSampleAnnotations },
  { name: 'sample articles', load: loadSampleArticles },
  { name: 'sample reports', load: loadSampleReports },
  { name: 'sample projects', load: loadSampleProjects },
  { name: 'sample alerts', load: loadSampleAlerts },
  { name: 'sample flags and suggestions', load: loadSampleModeration },
];

export const sampleDataSets: DataSet[] = [sampleAreas, sampleObservations, ...testLoginDataSets];

export function listRealDataSets(directory: string): DataSet[] {
  return [
    {
      name: 'reference data',
      replaces: [sampleAreas.name],
      async load(context) {
        await removeSampleAreas(context);
        await loadReferenceData(context.transaction, directory, context.onProgress);
      },
    },
    {
      name: 'real occurrences',
      replaces: [sampleObservations.name],
      async load(context) {
        await removeSampleObservations(context);
        await loadOccurrences(context, directory);
      },
    },
    ...testLoginDataSets,
  ];
}
