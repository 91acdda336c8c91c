import { buildCircle, buildRectangle, buildSelfIntersectingPolygon } from '../factories/geojson.js';
import { hasType, isGeometry, type Schema } from './operations.js';

const WRONG_TYPES: unknown[] = [null, true, -1, '', [], [[]], {}, { toString: null }];

const TEXTS = [
  ' ',
  'a\0b',
  '\ud800',
  `'"); -- \\ %_ $1 {x}`,
  '(a:* & !| <-> [',
  '=1+1\r\nBcc: a',
  '</a>]]>&#0;\u0001\uffff',
  'ब\u200dाघ 🐅\u202e',
  '__proto__',
  'constructor',
  'no-such-id',
];

const NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 15, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e308, 'NaN'];

const VALUES_BY_FORMAT: Record<string, string[]> = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  date: ['0000-01-01', '0001-01-01', '1899-12-31', '2023-02-29', '2024-02-29', '9999-12-31'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+23:59',
    '2024-07-15T07:02:00+23:59',
    '2024-07-15T07:02:00.123456789012Z',
    '9999-12-31T23:59:59-23:59',
  ],
  email: [`${'a'.repeat(240)}@example.org`, "O'Brien+x@EXAMPLE.org"],
};

const BOUNDING_BOXES = [
  '-180,-90,180,90',
  '0,0,0,0',
  '180,90,180,90',
  '-180,-90,-180,-90',
  '77,-90,77,90',
  '1e-320,0,1e-319,1e-319',
  '78,13,76,10',
];

const POLYGONS = [
  buildRectangle([-180, -90, 180, 90]),
  buildRectangle([0, -90, 1, 90]),
  buildRectangle([76, 10, 76, 10]),
  buildRectangle([0, 0, 1e-300, 1e-300]),
  buildRectangle([76, 10, 1e308, 11]),
  buildSelfIntersectingPolygon([76, 10, 77, 11]),
  buildCircle(77, 11, 0.5, 2001),
];
const RING = buildRectangle([76, 10, 77, 11]).coordinates[0];

const GEOMETRIES = [
  ...POLYGONS,
  { type: 'Polygon', coordinates: [RING, RING] },
  { type: 'Polygon', coordinates: [[]] },
  { type: 'MultiPolygon', coordinates: [[RING], [RING]] },
  { type: 'MultiPolygon', coordinates: [buildRectangle([-180, -90, 180, 90]).coordinates] },
  { type: 'LineString', coordinates: [RING?.[0], RING?.[0]] },
  { type: 'Point', coordinates: [180, -90] },
];

/** Lists wrong types, boundaries, and well-formed values that PostgreSQL may reject. */
export function listBadValues(fieldName: string, schema: Schema): unknown[] {
  return [...WRONG_TYPES, ...listValuesOfType(fieldName, schema)];
}

function listValuesOfType(fieldName: string, schema: Schema): unknown[] {
  const { enum: options, format = '', minimum, maximum, maxLength = 5000 } = schema;
  if (options) return [...options.slice(1, 6), ...TEXTS];
  if (isGeometry(schema)) return GEOMETRIES;
  if (fieldName === 'bbox') return BOUNDING_BOXES;
  if (hasType(schema, 'integer', 'number')) {
    return [...NUMBERS, minimum ?? 0, maximum ?? 0, (maximum ?? 0) + 1];
  }
  if (hasType(schema, 'string')) {
    const longTexts = ['a'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
    return VALUES_BY_FORMAT[format] ?? [...TEXTS, ...longTexts];
  }
  return [false, { 'a\0': 'a' }, { en: '' }];
}

/** Replaces each value of a real cursor's sort key in turn. */
export function listBadCursors(cursor: string): string[] {
  const key = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown;
  const values = [...TEXTS, ...NUMBERS, ...Object.values(VALUES_BY_FORMAT).flat()];
  const badKeys =
    typeof key === 'object' && key !== null
      ? Object.keys(key).flatMap((name) =>
          values.map((value) => Object.assign(structuredClone(key), { [name]: value })),
        )
      : values;
  return badKeys.map((badKey) => Buffer.from(JSON.stringify(badKey)).toString('base64url'));
}
