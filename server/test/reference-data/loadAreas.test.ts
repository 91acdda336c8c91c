import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { areaListSchema } from '../../src/features/areas/schemas.js';
import {
  loadPublishedAreas,
  type PublishedAreaOptions,
} from '../../src/reference-data/loadPublishedAreas.js';
import {
  buildCollection,
  buildFeature,
  buildRectangle,
  buildSelfIntersectingPolygon,
} from '../factories/geojson.js';
import { writeTemporaryFiles } from '../support/temporaryFiles.js';
import { createTestContext } from '../support/testContext.js';

const { database, visitor, dependencies } = await createTestContext();

const outline = buildRectangle([76, 11, 77, 12]);
const wayanad = buildFeature({ dtname: ' Wayanad ', code: 567, 'name:ml': 'വയനാട്' }, outline);
const invalidFeature = buildFeature(
  { dtname: 'Idukki' },
  buildSelfIntersectingPolygon([76, 9, 77, 10]),
);

const writeFeatures = (features: unknown[]) =>
  writeTemporaryFiles({ 'districts.geojson': buildCollection(features) });

async function loadFeatures(features: unknown[], options: Partial<PublishedAreaOptions> = {}) {
  const filePath = path.join(await writeFeatures(features), 'districts.geojson');
  return loadPublishedAreas(database, {
    filePath,
    kind: 'district',
    nameProperty: 'dtname',
    ...options,
  });
}

async function listDistricts() {
  const response = await visitor.get('/areas?kind=district&bbox=68,6,98,38&zoom=10').expect(200);
  return areaListSchema.parse(response.body).items;
}

beforeEach(() => database.query('DELETE FROM areas'));

describe('loadPublishedAreas', () => {
  it("takes names from the publisher's properties and credits the file", async () => {
    await loadFeatures([wayanad]);

    expect(await listDistricts()).toMatchObject([
      { name: 'Wayanad', localNames: { ml: 'വയനാട്' }, source: 'districts.geojson' },
    ]);
  });

  it('keeps two areas of one name apart, and adds none when repeated', async () => {
    await loadFeatures([wayanad, wayanad]);
    await loadFeatures([wayanad, wayanad]);

    expect(await listDistricts()).toHaveLength(2);
  });

  it('follows a renamed area by its id property', async () => {
    await loadFeatures([wayanad], { idProperty: 'code' });
    await loadFeatures([buildFeature({ dtname: 'Wynad', code: 567 }, outline)], {
      idProperty: 'code',
    });

    expect(await listDistricts()).toMatchObject([{ name: 'Wynad' }]);
  });

  it('lists the available properties when the name property is missing', async () => {
    await expect(loadFeatures([wayanad], { nameProperty: 'NAME' })).rejects.toThrow(
      /feature 1: property NAME: .*dtname, code/,
    );
  });

  it('refuses a point as a district', async () => {
    const point = buildFeature({ dtname: 'Idukki' }, { type: 'Point', coordinates: [77, 10] });

    await expect(loadFeatures([point])).rejects.toThrow('received Point');
  });

  it('loads nothing from a file with an invalid geometry', async () => {
    await expect(loadFeatures([wayanad, invalidFeature])).rejects.toThrow(
      'feature 2: invalid geometry: Self-intersection[76.5 9.5]',
    );
    expect(await listDistricts()).toEqual([]);
  });

  it('repairs an invalid geometry on request', async () => {
    await loadFeatures([invalidFeature], { shouldRepair: true });

    expect(await listDistricts()).toMatchObject([{ geometry: { type: 'MultiPolygon' } }]);
  });
});

describe('the load:areas command', () => {
  function runLoadAreas(userDirectory: string, commandArguments: string[]) {
    const { DATABASE_URL } = dependencies.config;
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/cli/loadAreas.ts', ...commandArguments],
      { env: { ...process.env, DATABASE_URL, INIT_CWD: userDirectory } },
    );
  }

  it("reads a path relative to the user's directory", async () => {
    const directory = await writeFeatures([wayanad]);

    await runLoadAreas(
      directory,
      'districts.geojson --kind district --name-property dtname --licence CC0'.split(' '),
    );

    expect(await listDistricts()).toMatchObject([{ name: 'Wayanad', licence: 'CC0' }]);
  });

  it('prints its usage for an unknown kind', async () => {
    await expect(runLoadAreas('.', ['file.geojson', '--kind', 'ocean'])).rejects.toThrow(
      'Usage: npm run load:areas',
    );
  });
});
