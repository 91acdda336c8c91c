import Papa from 'papaparse';

/** Bounds the search for a closing quote. A spreadsheet cell holds at most this many characters. */
const CHUNK_LENGTH = 32_767;

/** A name, a date and a position. */
const MIN_RECORD_WIDTH = 3;

/** Whether every line of `cell` after the first is as wide as a record, as after two stray quotes. */
function containsRecords(cell: string, delimiter: string, recordWidth: number): boolean {
  if (!cell.includes('\n')) return false;
  const continuationLines = cell.split('\n').slice(1);
  return continuationLines.every(
    (line) => line.split(delimiter).length >= Math.max(recordWidth, MIN_RECORD_WIDTH),
  );
}

/** A stray quote makes the parser read the following cells and lines as one cell. */
function hasStrayQuote({ data, errors }: Papa.ParseStepResult<string[]>, delimiter: string) {
  if (errors.length > 0) return true;
  return data.some((cell) =>
    delimiter === '\t' ? cell.includes('\t') : containsRecords(cell, delimiter, data.length),
  );
}

function findLineEnd(text: string, offset: number): number {
  const newlineIndex = text.indexOf('\n', offset);
  return newlineIndex === -1 ? text.length : newlineIndex;
}

/** Reads records up to the first stray quote. `length` is the text that they span. */
function readValidRecords(lines: string, delimiter: string) {
  const records: string[][] = [];
  let length = 0;
  let isComplete = true;
  Papa.parse<string[]>(lines, {
    delimiter,
    newline: '\n',
    step(result, parser) {
      isComplete = !hasStrayQuote(result, delimiter);
      if (!isComplete) return parser.abort();
      records.push(result.data);
      length = result.meta.cursor;
    },
  });
  return { records, length: isComplete ? lines.length + 1 : length };
}

/**
 * Splits `text`, whose lines end in LF, into records. A line with a stray quote is read without
 * quoting, as GBIF's tab-separated files require, so the next rows are not merged into it.
 */
export function splitRecords(text: string, delimiter: string, maxCount = Infinity): string[][] {
  const records: string[][] = [];
  let offset = 0;
  while (offset < text.length && records.length < maxCount) {
    const chunk = text.slice(offset, findLineEnd(text, offset + CHUNK_LENGTH));
    const valid = readValidRecords(chunk, delimiter);
    if (valid.records.length > 0) {
      for (const record of valid.records) records.push(record);
      offset += valid.length;
    } else {
      const lineEnd = findLineEnd(text, offset);
      records.push(text.slice(offset, lineEnd).split(delimiter));
      offset = lineEnd + 1;
    }
  }
  return records.slice(0, maxCount);
}
