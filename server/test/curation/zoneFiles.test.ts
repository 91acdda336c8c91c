import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { zonePreviewSchema } from '../../src/features/curation/zones/schemas.js';
import { limits } from '../../src/limits.js';
import {
  buildCircle,
  buildCollection,
  buildFeature,
  buildRectangle,
  buildSelfIntersectingPolygon,
} from '../factories/geojson.js';
import { createTestContext } from '../support/testContext.js';

type FileContent = string | Uint8Array | object;

const context = await createTestContext();
const curator = await context.createUser({ role: 'curator' });

const RECTANGLE = buildRectangle([76, 11, 76.1, 11.1]);
const RECTANGLE_AREA_KM2 = 120.9;
const KML_RING = '76,11,0 76.1,11,0\n\t76.1,11.1,0 76,11.1,0';
const KML_POLYGON = `<Polygon><outerBoundaryIs><LinearRing>
  <coordinates>${KML_RING} 76,11,0</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
const KML_POINT = '<Point><coordinates>76.05,11.05</coordinates></Point>';

function buildKml(geometry: string, name = 'Kabini') {
  return `<?xml version="1.0" encoding="UTF-8"?>
    <kml xmlns="http://www.opengis.net/kml/2.2">
      <Document xsi:schemaLocation="http://www.opengis.net/kml/2.2 ogckml22.xsd"><Folder>
        <Placemark><name>${name}</name>${geometry}</Placemark>
      </Folder></Document>
    </kml>`;
}

function uploadFile(content: FileContent) {
  const isEncoded = typeof content === 'string' || content instanceof Uint8Array;
  const contentBase64 = Buffer.from(isEncoded ? content : JSON.stringify(content)).toString(
    'base64',
  );
  return curator.post('/zone-previews').send({ contentBase64 });
}

async function getPreview(content: FileContent) {
  return zonePreviewSchema.parse((await uploadFile(content).expect(200)).body);
}

test.each<[string, FileContent]>([
  ['a FeatureCollection', buildCollection([buildFeature({}, RECTANGLE)])],
  ['a Feature', buildFeature({}, RECTANGLE)],
  ['a bare geometry', RECTANGLE],
  ['GeoJSON with a byte order mark', `\uFEFF${JSON.stringify(RECTANGLE)}`],
  [
    'a feature without geometry beside it',
    buildCollection([buildFeature({}, null), buildFeature({}, RECTANGLE)]),
  ],
  [
    'a ring that is not closed',
    { ...RECTANGLE, coordinates: [RECTANGLE.coordinates[0]?.slice(0, -1)] },
  ],
  ['KML', buildKml(KML_POLYGON)],
  ['KML in UTF-16', Buffer.from(`\uFEFF${buildKml(KML_POLYGON)}`, 'utf16le')],
  ['KML with a label point', buildKml(`<MultiGeometry>${KML_POINT}${KML_POLYGON}</MultiGeometry>`)],
  [
    'a closed KML path',
    buildKml(`<LineString><coordinates>${KML_RING} 76,11,5</coordinates></LineString>`),
  ],
  [
    'KMZ',
    zipSync({ 'files/icon.png': Buffer.from('x'), 'doc.kml': Buffer.from(buildKml(KML_POLYGON)) }),
  ],
])('an outline is read from %s', async (_name, content) => {
  const { whole } = await getPreview(content);

  expect(whole.areaKm2).toBeCloseTo(RECTANGLE_AREA_KM2, 0);
});

test.each<[string, FileContent]>([
  ['कबिनी', buildKml(KML_POLYGON, 'कबिनी')],
  ['Mahé', Buffer.from(buildKml(KML_POLYGON, 'Mahé'), 'latin1')],
  ['Kabini', buildFeature({ OBJECTID: 4, PA_NAME: 'Kabini' }, RECTANGLE)],
  ['Kabini', buildFeature({ state_name: 'Karnataka', Name: 'Kabini' }, RECTANGLE)],
])('the name %s is suggested', async (expectedName, content) => {
  expect((await getPreview(content)).whole.name).toBe(expectedName);
});

test('adjacent outlines are offered apart and as one polygon', async () => {
  const { whole, parts } = await getPreview(
    buildCollection([
      buildFeature({ name: 'Core' }, RECTANGLE),
      buildFeature({ name: 'Buffer' }, buildRectangle([76.1, 11, 76.2, 11.1])),
    ]),
  );

  expect(parts.map(({ name }) => name)).toEqual(['Core', 'Buffer']);
  expect(whole).toMatchObject({ name: null, geometry: { type: 'Polygon' } });
});

test('an outline at the vertex limit is previewed and saved', async () => {
  const { whole } = await getPreview(buildCircle(77, 12, 1, limits.zoneVertices));

  const zone = { name: 'Circle', zoneType: 'other', source: 'Test', geometry: whole.geometry };
  await curator.put('/zones/circle').send(zone).expect(200);
});

describe('a refusal names its cause', () => {
  const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::32643' } };
  const oversizedText = ' '.repeat(limits.zoneFileBytes + 1);

  test.each<[string, string, string, FileContent]>([
    [
      'a declared projection',
      'wrong_coordinate_system',
      '32643',
      { ...buildFeature({}, RECTANGLE), crs },
    ],
    [
      'positions in metres',
      'wrong_coordinate_system',
      '780000',
      buildRectangle([780_000, 1_400_000, 781_000, 1_401_000]),
    ],
    [
      'swapped axes',
      'wrong_coordinate_system',
      'longitude, latitude',
      buildRectangle([11, 76, 12, 77]),
    ],
    [
      'a self-intersection',
      'self_intersecting_geometry',
      '76.5 11.5',
      buildSelfIntersectingPolygon([76, 11, 77, 12]),
    ],
    [
      'a ring of two positions',
      'invalid_geometry',
      'feature 1',
      {
        type: 'Polygon',
        coordinates: [
          [
            [76, 11],
            [77, 12],
          ],
        ],
      },
    ],
    ['text as coordinates', 'invalid_geometry', 'malformed', { type: 'Polygon', coordinates: 'x' }],
    [
      'too many vertices',
      'too_many_vertices',
      '100001',
      buildCircle(77, 12, 1, limits.zoneVertices + 1),
    ],
    ['the whole world', 'invalid_geometry', 'degrees', buildRectangle([-180, -90, 180, 90])],
    ['only a point', 'missing_outline', 'polygon', buildKml(KML_POINT)],
    [
      'an open path',
      'missing_outline',
      'closed',
      buildKml(`<LineString><coordinates>${KML_RING}</coordinates></LineString>`),
    ],
    ['an empty file', 'unreadable_zone_file', 'GeoJSON', ''],
    ['truncated JSON', 'unreadable_zone_file', 'JSON', '{"type":'],
    ['truncated KML', 'unreadable_zone_file', 'unreadable', buildKml(KML_POLYGON).slice(0, -20)],
    ['GPX', 'unreadable_zone_file', 'gpx', '<gpx></gpx>'],
    [
      'a zipped shapefile',
      'unreadable_zone_file',
      'shapefile',
      zipSync({ 'zone.shp': Buffer.from('x') }),
    ],
    ['a file over the limit', 'body_too_large', '10485760', oversizedText],
    [
      'a KMZ that expands past the limit',
      'body_too_large',
      '10485760',
      zipSync({ 'doc.kml': Buffer.from(oversizedText) }),
    ],
  ])('%s', async (_name, code, expectedDetail, content) => {
    const response = await uploadFile(content);

    expect(response.body).toMatchObject({ code });
    expect(response.body).toHaveProperty('detail', expect.stringContaining(expectedDetail));
  });
});
