import Papa from 'papaparse';

/** A name, a date and a position. */
const MIN_RECORD_WIDTH = 3;

/** Whether every further line of `cell` is as wide as a record, as after two stray quotes. */
function holdsRecords(cell: string, delimiter: string, recordWidth: number): boolean {
  if (!cell.includes('\n')) return false;
  const furtherLines = cell.split('\n').slice(1);
  return furtherLines.every(
    (line) => line.split(delimiter).length >= Math.max(recordWidth, MIN_RECORD_WIDTH),
  );
}

/** A stray quote makes the parser read the following cells and lines as one cell. */
function hasStrayQuote({ data, errors }: Papa.ParseStepResult<string[]>, delimiter: string) {
  if (errors.length > 0) return true;
  return data.some((cell) =>
    delimiter === '\t' ? cell.includes('\t') : holdsRecords(cell, delimiter, data.length),
  );
}

/**
 * Splits `text`, whose lines end in LF, into records. A line with a stray quote is read without
 * quoting, as GBIF's tab-separated files require, so it cannot take other rows with it.
 */
export function splitRecords(text: string, delimiter: string): string[][] {
  const records: string[][] = [];
  let offset = 0;
  while (offset < text.length) {
    const startOffset = offset;
    Papa.parse<string[]>(text.slice(startOffset), {
      delimiter,
      newline: '\n',
      step(result, parser) {
        if (hasStrayQuote(result, delimiter)) return parser.abort();
        records.push(result.data);
        offset = startOffset + result.meta.cursor;
      },
    });
    if (offset >= text.length) break;

    const newlineIndex = text.indexOf('\n', offset);
    const lineEnd = newlineIndex === -1 ? text.length : newlineIndex;
    records.push(text.slice(offset, lineEnd).split(delimiter));
    offset = lineEnd + 1;
  }
  return records;
}
