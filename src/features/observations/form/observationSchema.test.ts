import { createI18n } from '~/i18n/createI18n';

import { createObservationSchema, parseCount } from './observationSchema';
import { createBlankValues, type ObservationValues } from './observationValues';

/** Still 14 July in UTC. */
const NOW = new Date('2024-07-15T05:00:00+05:30');

let schema: ReturnType<typeof createObservationSchema>;

beforeAll(async () => {
  const { t } = await createI18n('en');
  schema = createObservationSchema(t, { now: () => NOW });
});

function buildValues(overrides: Partial<ObservationValues> = {}): ObservationValues {
  const pin = { lat: 12.97, lng: 77.59, accuracyM: 8 };
  return { ...createBlankValues('id', NOW), speciesId: 'pavo-cristatus', pin, ...overrides };
}

function listInvalidFields(overrides: Partial<ObservationValues>) {
  const issues = schema.safeParse(buildValues(overrides)).error?.issues ?? [];
  return issues.map(({ path }) => path.join('.')).sort();
}

test('converts valid values to the fields of a record', () => {
  expect(schema.parse(buildValues({ count: '१२', notes: ' जिला\0 ' }))).toEqual({
    id: 'id',
    photos: [],
    speciesId: 'pavo-cristatus',
    freeTextName: null,
    count: 12,
    observedAt: NOW.toISOString(),
    isDateOnly: false,
    lat: 12.97,
    lng: 77.59,
    accuracyM: 8,
    lifeStage: null,
    notes: 'जिला',
    localKnowledge: null,
    projectId: null,
    sharing: 'open',
    blurLocation: false,
  });
});

test('accepts a free-text name in place of a species', () => {
  expect(listInvalidFields({ speciesId: null, freeTextName: 'നീർക്കോലി' })).toEqual([]);
});

test('rejects a blank free-text name without a species', () => {
  expect(listInvalidFields({ speciesId: null, freeTextName: '  ' })).toEqual(['freeTextName']);
});

test('reports every invalid field at once', () => {
  expect(listInvalidFields({ speciesId: null, pin: null, count: '0' })).toEqual([
    'count',
    'freeTextName',
    'pin',
  ]);
});

test('accepts a position outside India', () => {
  expect(listInvalidFields({ pin: { lat: 51.5, lng: -0.12, accuracyM: -1 } })).toEqual([]);
});

test('rejects notes over 2,000 characters', () => {
  expect(listInvalidFields({ notes: 'a'.repeat(2001) })).toEqual(['notes']);
});

test("rejects an unanswered question about a photo's place and date", () => {
  expect(listInvalidFields({ photoOrigin: { position: null, takenAt: null } })).toEqual([
    'photoOrigin',
  ]);
});

test.each(['2024-07-15T05:05:00+05:30', '1900-01-01T00:00:00+05:30'])(
  'accepts the date %s',
  (observedAt) => {
    expect(listInvalidFields({ observedAt })).toEqual([]);
  },
);

test.each(['2024-07-15T05:06:00+05:30', '2024-07-16T00:00:00+05:30', '1899-12-31T23:59:00+05:30'])(
  'rejects the date %s',
  (observedAt) => {
    expect(listInvalidFields({ observedAt })).toEqual(['observedAt']);
  },
);

describe('parseCount', () => {
  test.each([
    ['1', 1],
    ['১২', 12],
    ['1,00,000', 100_000],
  ])('reads "%s" as %d', (text, expectedCount) => {
    expect(parseCount(text)).toBe(expectedCount);
  });

  test.each(['', '0', '-1', '1.5', '1,5', '1e3', '100001'])('rejects "%s"', (text) => {
    expect(parseCount(text)).toBeNull();
  });
});
