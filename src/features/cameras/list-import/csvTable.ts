import Papa from 'papaparse';
import { LIMITS, MEGABYTE } from '../../../core/model/limits';
import { UserFacingError } from '../../../core/model/userFacingError';
import { decodeUtf8, readBinaryString, type BinaryString } from '../../../core/services/fileBytes';
import type { FileStore } from '../../../core/services/fileStore';
import type { PickedFile } from '../../../core/services/services';
import { runInSlices, type TaskOptions } from '../../../core/services/timeSlicing';
import { detectMapping } from './columns';

export interface CsvRow {
  /** One-based, as a spreadsheet numbers it. */
  readonly rowNumber: number;
  readonly cells: readonly string[];
}

export interface CsvTable {
  readonly headers: readonly string[];
  /** The rows after the header that are not blank. */
  readonly rows: readonly CsvRow[];
}

const MAX_FILE_MEGABYTES = 30;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 100_000;
const ROWS_PER_STEP = 2000;

function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function parseRows(text: string, delimiter: string, rowCount: number) {
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    preview: rowCount,
  });
}

/**
 * The header is the first row with the most known column names under any delimiter. If none has two,
 * it is the first of the widest rows.
 */
function findHeader(text: string) {
  const head = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(head, delimiter, HEADER_SEARCH_ROW_COUNT).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      fieldCount: Math.max(1, Object.keys(detectMapping(cells)).length),
      width: countFilledCells(cells),
    })),
  );
  const [header] = candidates.sort(
    (first, second) =>
      second.fieldCount - first.fieldCount ||
      (first.fieldCount === 1 ? second.width - first.width : 0) ||
      first.rowIndex - second.rowIndex,
  );
  if (header && header.width >= 2) return header;
  throw new UserFacingError(
    `No row with 2 or more cells in the first ${HEADER_SEARCH_ROW_COUNT}`,
    text.trim() === ''
      ? 'This file is empty.'
      : 'This file has no columns. Separate them with commas, semicolons or tabs, under a row of column names.',
  );
}

/** Throws a `UserFacingError` for a malformed file or one over the row limit. */
export function* parseCsvTable(fileText: string): Generator<number, CsvTable> {
  const text = fileText.replace(/\ufeff/g, '').replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const rows: CsvRow[] = [];
  let rowNumber = 0;

  for (let offset = 0; offset < text.length;) {
    const { data, errors, meta } = parseRows(text.slice(offset), header.delimiter, ROWS_PER_STEP);
    const [error] = errors;
    if (error) {
      const errorRowNumber = rowNumber + (error.row ?? 0) + 1;
      throw new UserFacingError(
        `${error.code} in row ${errorRowNumber}`,
        `Row ${errorRowNumber} has a misplaced or unclosed quotation mark. Correct it and try again.`,
      );
    }
    for (const cells of data) {
      rowNumber++;
      const isData = rowNumber > header.rowIndex + 1 && cells.some((cell) => cell.trim() !== '');
      if (isData) rows.push({ rowNumber, cells });
    }
    if (rows.length > LIMITS.csvRowCount) {
      throw new UserFacingError(
        `rowCount exceeds ${LIMITS.csvRowCount}`,
        `This list has more than ${LIMITS.csvRowCount} rows. Split it into smaller files.`,
      );
    }
    offset += meta.cursor;
    yield offset / text.length;
  }

  if (rows.length === 0) {
    throw new UserFacingError(
      'rowCount is 0',
      'This file has column names but no cameras under them.',
    );
  }
  return { headers: header.cells.map((cell) => cell.trim()), rows };
}

/** A lenient decoder would consume the delimiter after an invalid byte. */
function decodeCsvText(content: BinaryString): string {
  try {
    return decodeUtf8(content);
  } catch {
    throw new UserFacingError(
      'The file is not valid UTF-8',
      'This file is not UTF-8 text. Open it in your spreadsheet and save it as "CSV UTF-8".',
    );
  }
}

export async function readCsvTable(
  fileStore: FileStore,
  file: PickedFile,
  options?: TaskOptions,
): Promise<CsvTable> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw new UserFacingError(
      `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_MEGABYTES} MB`,
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Remove the columns you do not need, or split it.`,
    );
  }
  const text = decodeCsvText(await readBinaryString(fileStore, file.path));
  return runInSlices(parseCsvTable(text), options);
}
