import Papa from 'papaparse';

/** A negative number is no formula, and stays a number in a spreadsheet. */
const FORMULA = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

/** Excel needs the byte order mark to read Indian scripts. Text that is a formula stays text. */
export function formatCsv(rows: (string | number)[][]): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA });
}
