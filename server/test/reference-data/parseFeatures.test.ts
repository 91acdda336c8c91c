import { describe, expect, it } from 'vitest';
import { buildCollection, buildFeature, buildRectangle } from '../factories/geojson.js';
import { parseFeatures } from '../../src/geometry/parseFeatures.js';

const geometry = buildRectangle([76, 11, 77, 12]);
const feature = buildFeature({ name: 'Wayanad' }, geometry);
const parseValue = (value: unknown) => parseFeatures(JSON.stringify(value));

describe('parseFeatures', () => {
  it.each([
    ['a FeatureCollection', JSON.stringify(buildCollection([feature]), null, 2)],
    ['a single Feature', JSON.stringify(feature)],
    ['a file with a byte order mark', `\uFEFF${JSON.stringify(feature)}`],
  ])('reads %s', (_description, text) => {
    expect(parseFeatures(text)).toEqual([{ properties: { name: 'Wayanad' }, geometry }]);
  });

  it('reads one Feature per line', () => {
    expect(parseFeatures(`${JSON.stringify(feature)}\r\n`.repeat(3))).toHaveLength(3);
  });

  it('removes altitudes', () => {
    const [point] = parseValue(buildFeature({}, { type: 'Point', coordinates: [76, 11, 900] }));

    expect(point?.geometry.coordinates).toEqual([76, 11]);
  });

  it('accepts a declared WGS 84', () => {
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:OGC:1.3:CRS84' } };

    expect(parseValue({ ...buildCollection([feature]), crs })).toHaveLength(1);
  });

  it('names any other declared coordinate system', () => {
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::7755' } };

    expect(() => parseValue({ ...buildCollection([feature]), crs })).toThrow(/WGS 84.*EPSG::7755/);
  });

  it('recognises projected coordinates without a declaration', () => {
    const projected = buildFeature({}, buildRectangle([600000, 1200000, 610000, 1210000]));

    expect(() => parseValue(buildCollection([feature, projected]))).toThrow(
      /feature 2: .*WGS 84.*600000/,
    );
  });

  it('recognises swapped longitude and latitude', () => {
    expect(() => parseValue(buildFeature({}, buildRectangle([11, 76, 12, 77])))).toThrow(
      'received latitude, longitude',
    );
  });

  it.each([
    ['geometry is missing', null],
    ['LineString is invalid', { type: 'LineString', coordinates: geometry.coordinates[0] }],
    ['ring must end', { type: 'Polygon', coordinates: [geometry.coordinates[0]?.slice(0, 4)] }],
  ])('reports "%s"', (expectedMessage, badGeometry) => {
    expect(() => parseValue(buildFeature({}, badGeometry))).toThrow(expectedMessage);
  });

  it.each(['', '<kml/>', '[]', '{"type":"FeatureCollection","features":[]}'])(
    'rejects %j, which holds no feature',
    (text) => {
      expect(() => parseFeatures(text)).toThrow(/not valid JSON|expected a GeoJSON/);
    },
  );
});
