import { apiLimits, fieldLimits } from '~/api/generated/limits';
import {
  getSwapSuggestion,
  isInsideIndia,
  isZeroPosition,
} from '~/features/observations/location/coordinates';
import { getIndiaDay } from '~/lib/dates';
import type { Coordinates } from '~/lib/geoJson';

import { cleanCell, truncateText } from './cells';
import { parseCoordinate, parseCoordinatePair } from './parseCoordinates';
import { parseCount } from './parseCount';
import { applyTimeCell, parseDate, parseDateParts, type ParsedDate } from './parseDate';
import { createSourceReader, parseLifeStage } from './sourceColumns';
import type {
  ColumnMap,
  DateOrder,
  ImportField,
  RowErrorCode,
  RowResult,
  RowWarning,
  TableRow,
} from './types';

export interface ParseOptions {
  columnMap: ColumnMap;
  dateOrder: DateOrder;
  /** Exchanges latitude and longitude in the rows where that moves the position into India. */
  swapsCoordinates: boolean;
  now: Date;
}

/** A failed check, with the fields whose cells caused it. */
interface Failure {
  code: RowErrorCode;
  fields: ImportField[];
}

type ReadField = (field: ImportField) => string;

const ROW_LIMITS = fieldLimits.ImportRowInput;

function createDateReader({ columnMap, dateOrder, now }: ParseOptions) {
  const latestInstant = now.getTime() + apiLimits.clockSkewMs;
  const options = { dateOrder, today: getIndiaDay(latestInstant) };
  const hasDateColumn = columnMap.date !== undefined;
  const fields: ImportField[] = hasDateColumn ? ['date'] : ['year', 'month', 'day'];

  return (readField: ReadField): ParsedDate | Failure => {
    if (!hasDateColumn && columnMap.day === undefined) return { code: 'date_not_one_day', fields };
    const cells = fields.map(readField);
    if (cells.every((cell) => cell === '')) return { code: 'date_missing', fields };
    const result = hasDateColumn
      ? parseDate(readField('date'), options)
      : parseDateParts(cells, options);
    if (typeof result === 'string') return { code: result, fields };

    const date = applyTimeCell(result, readField('time'), options);
    if (date.day < apiLimits.earliestObservationDay) return { code: 'date_too_early', fields };
    const isFuture = date.day > options.today || (date.instant ?? -Infinity) > latestInstant;
    return isFuture ? { code: 'date_in_future', fields } : date;
  };
}

function parsePosition(readField: ReadField, isOneCell: boolean): Coordinates | Failure {
  const missingField = (['lat', 'lng'] as const).find((field) => readField(field) === '');
  if (missingField) return { code: 'coordinates_missing', fields: [missingField] };
  if (isOneCell) {
    const position = parseCoordinatePair(readField('lat'));
    return position ?? { code: 'coordinates_unreadable', fields: ['lat'] };
  }
  const lat = parseCoordinate(readField('lat'), 'lat');
  const lng = parseCoordinate(readField('lng'), 'lng');
  if (lat !== null && lng !== null) return { lat, lng };
  return { code: 'coordinates_unreadable', fields: [lat === null ? 'lat' : 'lng'] };
}

function readPosition(readField: ReadField, options: ParseOptions): Coordinates | Failure {
  const isOneCell = options.columnMap.lat === options.columnMap.lng;
  const parsed = parsePosition(readField, isOneCell);
  if ('code' in parsed) return parsed;
  const position = (options.swapsCoordinates && getSwapSuggestion(parsed)) || parsed;
  if (Math.abs(position.lat) > 90 || Math.abs(position.lng) > 180 || isZeroPosition(position)) {
    return { code: 'coordinates_out_of_range', fields: isOneCell ? ['lat'] : ['lat', 'lng'] };
  }
  return position;
}

/** Returns a function that checks a row's name, date, position and count, in that order. */
export function createRowParser(columns: string[], options: ParseOptions) {
  const { columnMap } = options;
  const columnIndexes = new Map(
    Object.entries(columnMap).map(([field, column]) => [field, columns.indexOf(column)]),
  );
  const readDate = createDateReader(options);
  const readSource = createSourceReader(columns);

  return ({ rowNumber, cells }: TableRow): RowResult => {
    const readField: ReadField = (field) => cleanCell(cells[columnIndexes.get(field) ?? -1]);

    function createError(code: RowErrorCode, column: string, value: string): RowResult {
      const { maxLength } = fieldLimits.ImportRowErrorInput.value;
      const location = { column: truncateText(column, maxLength), rowNumber };
      return { error: { ...location, code, value: truncateText(value, maxLength) } };
    }
    function rejectRow({ code, fields }: Failure): RowResult {
      const column = fields.flatMap((field) => columnMap[field] ?? []).join(', ');
      return createError(code, column, fields.map(readField).filter(Boolean).join(', '));
    }

    // An unquoted delimiter has moved cells into the wrong columns.
    const extraCell = cells.slice(columns.length).find((cell) => cell.trim() !== '');
    if (extraCell) return createError('too_many_cells', '', extraCell);

    const name = readField('name').replace(/\s/g, ' ');
    if (name === '') return rejectRow({ code: 'name_missing', fields: ['name'] });
    if (name.length > ROW_LIMITS.name.maxLength) {
      return rejectRow({ code: 'name_too_long', fields: ['name'] });
    }
    const date = readDate(readField);
    if ('code' in date) return rejectRow(date);
    const position = readPosition(readField, options);
    if ('code' in position) return rejectRow(position);
    const count = parseCount(readField('count'));
    if (typeof count === 'string') return rejectRow({ code: count, fields: ['count'] });
    const source = readSource(cells);
    if (source.isAbsent) return createError('absent', source.statusColumn ?? '', 'absent');

    const warnings = new Set<RowWarning>(isInsideIndia(position) ? [] : ['outside_india']);
    function limitText(text: string | undefined, { maxLength }: { maxLength: number }) {
      if (text && text.length > maxLength) warnings.add('text_shortened');
      return text ? truncateText(text, maxLength) : undefined;
    }
    const row = {
      rowNumber,
      name,
      date: date.day,
      observedAt: date.instant === null ? undefined : new Date(date.instant).toISOString(),
      ...position,
      count,
      accuracyM: source.accuracyM,
      isObscuredBySource: source.isObscured || undefined,
      lifeStage: parseLifeStage(readField('lifeStage')),
      notes: limitText(readField('notes'), ROW_LIMITS.notes),
      licence: limitText(readField('licence'), ROW_LIMITS.licence),
      credit: limitText(readField('credit'), ROW_LIMITS.credit),
      datasetName: limitText(source.datasetName, ROW_LIMITS.datasetName),
      sourceUrl: limitText(source.url, ROW_LIMITS.sourceUrl),
    };
    return { row, warnings: [...warnings] };
  };
}
