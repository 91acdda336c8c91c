import { beforeEach, describe, expect, it } from 'vitest';
import { saveAreas } from '../../src/features/areas/saveAreas.js';
import { buildArea } from '../factories/areas.js';
import { buildRectangle } from '../factories/geojson.js';
import {
  EXACT_POSITION,
  putObservation,
  THREATENED_SPECIES_ID,
} from '../factories/observations.js';
import { CONSENT, joinProject, postProject } from '../factories/projects.js';
import { createTestContext } from '../support/testContext.js';
import { downloadArchive, downloadCsvRows, downloadExport } from './downloadExport.js';

const context = await createTestContext();
const { visitor, database } = context;
const owner = await context.createUser({ displayName: 'Asha' });
const member = await context.createUser();
const { id: projectId } = await postProject(owner, { ...CONSENT, name: 'Frogs & <toads> &amp;' });
await joinProject(owner, projectId, member);

const projectQuery = `scope=project&projectId=${projectId}`;
const tiger = { speciesId: THREATENED_SPECIES_ID, projectId, notes: 'Den behind the tank' };
const roundedRow = {
  decimalLatitude: '10.3',
  decimalLongitude: '77',
  coordinateUncertaintyInMeters: '7900',
  eventDate: '2024-07-15',
  occurrenceRemarks: '',
  recordedBy: '',
  rightsHolder: 'Vanika contributors',
  dataGeneralizations: 'Coordinates rounded to 0.1 degrees',
  informationWithheld: 'Exact position, time of day, observer and notes',
};

beforeEach(() => database.query('DELETE FROM observations'));

it('gives a visitor the open records with licence and credit', async () => {
  const { id } = await putObservation(owner, { accuracyM: -1 });
  await putObservation(owner, { sharing: 'private' });
  await putObservation(owner, { sharing: 'project', projectId });

  expect(await downloadCsvRows(visitor, 'scope=open')).toMatchObject([
    {
      occurrenceID: `urn:uuid:${id}`,
      scientificName: 'Acridotheres tristis',
      eventDate: '2024-07-15T07:02:00+05:30',
      coordinateUncertaintyInMeters: '',
      license: 'http://creativecommons.org/licenses/by/4.0/legalcode',
      rightsHolder: 'Asha',
      dataGeneralizations: '',
    },
  ]);
});

it.each(['scope=open', projectQuery])("rounds the caller's own tiger in %s", async (query) => {
  await putObservation(owner, tiger);

  expect(await downloadCsvRows(owner, query)).toMatchObject([roundedRow]);
});

it('gives owners their own records exactly, private ones too', async () => {
  await putObservation(owner, { ...tiger, sharing: 'private' });
  await putObservation(member);

  expect(await downloadCsvRows(owner, 'scope=own')).toMatchObject([
    { decimalLatitude: '10.3397', occurrenceRemarks: tiger.notes, license: '' },
  ]);
});

it("exports a project's shared records, and nobody's private ones", async () => {
  const { id } = await putObservation(member, { projectId, sharing: 'project' });
  await putObservation(owner, { projectId, sharing: 'private' });
  await putObservation(owner);

  expect(await downloadCsvRows(owner, projectQuery)).toMatchObject([
    { occurrenceID: `urn:uuid:${id}` },
  ]);
});

it('refuses a project to a non-member', async () => {
  const nonMember = await context.createUser();

  await nonMember.get(`/exports/observations?format=csv&${projectQuery}`).expect(404);
});

it('refuses own records to a visitor', async () => {
  await visitor.get('/exports/observations?format=csv&scope=own').expect(401);
});

it('filters by area at the public position', async () => {
  const geometry = buildRectangle([76.96, 10.33, 76.98, 10.35]);
  await saveAreas(database, [buildArea('temple-tank', { geometry })]);
  await putObservation(owner, tiger);
  await putObservation(owner);

  expect(await downloadCsvRows(visitor, 'scope=open&areaId=temple-tank')).toMatchObject([
    { scientificName: 'Acridotheres tristis' },
  ]);
});

it('filters by period and taxon', async () => {
  await putObservation(owner, tiger);
  await putObservation(owner, { ...tiger, observedAt: '2023-01-01T10:00:00+05:30' });
  await putObservation(owner);

  expect(await downloadCsvRows(visitor, 'scope=open&from=2024-01-01&taxon=mammals')).toHaveLength(
    1,
  );
});

it.each(['csv', 'geojson'])('leaves consented local knowledge out of %s', async (format) => {
  await putObservation(owner, { projectId, localKnowledge: 'A sign of rain' });

  const file = await downloadExport(owner, `scope=own&format=${format}`);

  expect(file.toString()).not.toContain('A sign of rain');
});

it('starts a CSV file with a byte order mark, even without records', async () => {
  const file = await downloadExport(visitor, 'scope=open&format=csv');

  expect(file.toString()).toMatch(/^\uFEFFoccurrenceID,/);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', "'=1"])('keeps the note %s as text', async (notes) => {
  await putObservation(owner, { notes, lat: -8.5 });

  expect(await downloadCsvRows(visitor, 'scope=open')).toMatchObject([
    { occurrenceRemarks: `'${notes}`, decimalLatitude: '-8.5' },
  ]);
});

it('writes GeoJSON with longitude first', async () => {
  await putObservation(owner);

  const file = await downloadExport(visitor, 'scope=open&format=geojson');

  expect(JSON.parse(file.toString())).toMatchObject({
    type: 'FeatureCollection',
    features: [{ geometry: { coordinates: [EXACT_POSITION.lng, EXACT_POSITION.lat] } }],
  });
});

describe('a Darwin Core Archive', () => {
  it("rounds an obscured record even in its owner's export", async () => {
    await putObservation(owner, tiger);

    expect((await downloadArchive(owner, 'scope=own')).rows).toMatchObject([roundedRow]);
  });

  it('holds only open, identified records that CC BY covers', async () => {
    const { id } = await putObservation(owner);
    await putObservation(owner, { sharing: 'project', projectId });
    await putObservation(owner, { speciesId: null, freeTextName: 'Small frog' });
    const shareAlike = await putObservation(owner);
    await database.query(`UPDATE observations SET source_licence = 'CC-BY-SA-4.0' WHERE id = $1`, [
      shareAlike.id,
    ]);

    const { rows } = await downloadArchive(owner, 'scope=own');
    const { body: summary } = await owner.get('/exports/summary?scope=own');

    expect(rows).toMatchObject([{ occurrenceID: `urn:uuid:${id}` }]);
    expect(summary).toEqual({ recordCount: 4, archiveRecordCount: 1 });
  });

  it('maps every column to its term, whatever a note contains', async () => {
    await putObservation(owner, { notes: '"Two"\tbirds\r\ncalling' });

    const { descriptor, rows } = await downloadArchive(visitor, 'scope=open');

    const terms = [...descriptor.matchAll(/term="[^"]+\/(\w+)"/g)].map((match) => match[1]);
    expect(terms).toEqual(Object.keys(rows[0] ?? {}));
    expect(rows).toMatchObject([{ occurrenceRemarks: '"Two" birds calling' }]);
  });

  it("escapes the project's name in the metadata", async () => {
    const { metadata } = await downloadArchive(member, projectQuery);

    expect(metadata).toContain('<title>Records of Frogs &amp; &lt;toads&gt; &amp;amp;</title>');
  });
});
