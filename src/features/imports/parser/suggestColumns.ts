import { cleanCell } from './cells';
import type { ColumnMap, ImportField, Table } from './types';

/** Patterns over normalised headers, best first. Earlier fields choose their column first. */
const HEADER_PATTERNS: [ImportField | 'coordinates', RegExp[]][] = [
  [
    'coordinates',
    [
      /\blat(itude)? (and )?(lon|long|lng|longitude)\b/,
      /\b(co ?ordinates|coords|latlong?|geopoint)$|^gps( (location|point|position|reading))?$/,
      /\b(location|position|geometry|wkt)$/,
    ],
  ],
  [
    'lat',
    [/^(decimal ?latitude|location ?lat)$/, /^(lat|latitude|अक्षांश)$/, /\blat(itude)?\b/, /^y$/],
  ],
  [
    'lng',
    [
      /^(decimal ?longitude|location ?lon)$/,
      /^(lon|long|lng|longitude|देशांतर)$/,
      /\b(long?|lng|longitude)\b/,
      /^x$/,
    ],
  ],
  [
    'date',
    [
      /^(event ?date|observed on|from ?date|observation date)$/,
      /^(date|दिनांक|तारीख|तिथि)$/,
      /\b(date|datetime)\b/,
      /\b(timestamp|start time|observed at)$|^(start|today|when)$/,
    ],
  ],
  ['year', [/^(year|yr|yyyy|वर्ष)$/, /\byear$/]],
  ['month', [/^(month|mon|mm|माह)$/, /\bmonth$/]],
  ['day', [/^(day|dd|दिन)$/, /\bday$/]],
  [
    'name',
    [
      /^scientific ?name$|^वैज्ञानिक नाम$/,
      /\b(scientific|sci|latin|botanical|zoological) ?name\b/,
      /^(species|taxon|taxa|binomial|प्रजाति)( ?name)?$|^name of (the )?species$/,
      /\b(common|vernacular|english|local) ?name\b/,
      /\bspecies\b/,
      /^((bird|plant|tree|animal|butterfly)( name)?|name|spp?|नाम)$/,
    ],
  ],
  [
    'count',
    [
      /^(individual ?count|count|observation count|संख्या)$/,
      /\b(individuals|abundance)$|\b(number|no) (seen|observed|of birds|of animals)$/,
      /^(number|nos|n|qty|quantity|total|how many|(total|species|bird) count|(group|flock) size)$/,
    ],
  ],
  [
    'time',
    [/^(event ?time|time observed at|time|समय)$/, /^(start|observation) time$|^time (of|obs)/],
  ],
  [
    'notes',
    [
      /^(occurrence ?remarks|observation details|species comments)$/,
      /^(notes?|remarks?|comments?|description|टिप्पणी)$/,
    ],
  ],
  ['lifeStage', [/^life ?stage$/, /^(stage|phenology|phenophase|reproductive ?condition)$/]],
  ['licence', [/^licen[cs]e( code)?$/]],
  [
    'credit',
    [
      /^(rights ?holder|credit|attribution)$/,
      /^((recorded|observed|collected|created) ?by|observers?( name)?|user name|user login)$/,
    ],
  ],
];

/** Exact positions that the source withholds, and columns that describe something else. */
const EXCLUDED_HEADER =
  /^private|\b(identified|identification|modified|updated|uploaded|upload|submission|entry|end|id|key|accuracy|precision|altitude|authorship)\b|^(to date|created (on|at|date)|date created)$/;

const COORDINATE_PAIR = /\d.*[\s,;].*\d[.°]|\d°.*\d°/;
const DAY_NUMBER = /^\d{1,2}$/;

/** Turns "decimalLatitude", "Decimal_Latitude" and "DECIMAL LATITUDE (N)" into the same words. */
export function normalizeHeader(header: string): string {
  return header
    .replace(/\(.*?\)|\[.*?\]|^\w+:(?=\w)/g, ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .trim();
}

/** How many fields could take one of `cells` as their header. */
export function countRecognizedFields(cells: string[]): number {
  const fields = cells.map(normalizeHeader).map((header) => {
    const entry = HEADER_PATTERNS.find(([, patterns]) =>
      patterns.some((pattern) => pattern.test(header)),
    );
    return entry?.[0];
  });
  return new Set(fields.filter(Boolean)).size;
}

export function listColumnValues({ columns, rows }: Table, column: string): string[] {
  const index = columns.indexOf(column);
  return rows.map(({ cells }) => cleanCell(cells[index])).filter((value) => value !== '');
}

/** Returns the first candidate that has at least half as many values as any other. */
function chooseColumn(table: Table, candidates: string[]): string | undefined {
  if (candidates.length < 2) return candidates[0];
  const valueCounts = candidates.map((column) => listColumnValues(table, column).length);
  const maxValueCount = Math.max(...valueCounts);
  return candidates[valueCounts.findIndex((valueCount) => valueCount >= maxValueCount / 2)];
}

function matchHeaders(table: Table) {
  const matches: ColumnMap & { coordinates?: string } = {};
  const headers = table.columns
    .map((column) => ({ column, words: normalizeHeader(column) }))
    .filter(({ words }) => !EXCLUDED_HEADER.test(words));

  for (const [field, patterns] of HEADER_PATTERNS) {
    const mappedColumns = Object.values(matches);
    const candidates = patterns
      .flatMap((pattern) => headers.filter(({ words }) => pattern.test(words)))
      .map(({ column }) => column)
      .filter((column) => !mappedColumns.includes(column))
      // "Location" more often holds the name of a place.
      .filter((column) => field !== 'coordinates' || hasCoordinatePairs(table, column));
    const column = chooseColumn(table, [...new Set(candidates)]);
    if (column) matches[field] = column;
  }
  return matches;
}

function hasCoordinatePairs(table: Table, column: string): boolean {
  const values = listColumnValues(table, column);
  return values.filter((value) => COORDINATE_PAIR.test(value)).length > values.length / 3;
}

export function suggestColumns(table: Table): ColumnMap {
  const { coordinates, date, year, month, day, ...columnMap } = matchHeaders(table);
  const hasAxisColumns = columnMap.lat !== undefined && columnMap.lng !== undefined;
  const position = coordinates && !hasAxisColumns ? { lat: coordinates, lng: coordinates } : {};

  // Beside Year and Month, a column named Date may be empty or hold only the day of the month.
  const hasWholeDates =
    date && listColumnValues(table, date).some((value) => !DAY_NUMBER.test(value));
  const dateColumns =
    year && month && !hasWholeDates ? { year, month, day: day ?? date } : { date };
  return { ...columnMap, ...position, ...dateColumns };
}
