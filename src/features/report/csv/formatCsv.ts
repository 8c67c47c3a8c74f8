import Papa from 'papaparse';
import type { Formatter } from '../../../core/units/formatter';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula that spans lines or follows a space. */
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;
const MAX_DECIMAL_COUNT = 3;

/** A number must be non-negative. Undefined is an empty cell. */
export type CsvCell = string | number | undefined;

/** Spreadsheets in regions with a decimal comma separate fields with a semicolon. */
export function formatCsv(rows: readonly (readonly CsvCell[])[], formatter: Formatter): string {
  const formatCell = (cell: CsvCell = '') =>
    typeof cell === 'number' ? formatter.formatEditableNumber(cell, MAX_DECIMAL_COUNT) : cell;
  const text = Papa.unparse(
    rows.map((row) => row.map((cell) => formatCell(cell))),
    {
      delimiter: formatter.locale.decimalSeparator === ',' ? ';' : ',',
      escapeFormulae: FORMULA_START,
    },
  );
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
