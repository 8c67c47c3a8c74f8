import type { CameraSpecification } from '../../../core/model/camera';
import type { CameraTemplate } from '../../../core/model/cameraTemplate';
import { LIMITS } from '../../../core/model/limits';
import { FIELD_NAMES, getHeaderAxis, type ColumnMapping, type FieldName } from './columns';
import type { CsvRow, CsvTable } from './csvTable';
import { memoizeByValues } from './memoizeByValues';
import { createCameraReader, type CameraReading, type TechnicalCells } from './readCamera';
import type { SkipReason } from './skipReasons';

export type TemplateDraft = Pick<CameraTemplate, 'name' | 'specification'>;

export interface SkippedRow extends CsvRow {
  readonly name: string;
  readonly reason: SkipReason;
}

/** What an import would do. Nothing is stored yet. */
export interface ImportPlan {
  readonly drafts: readonly TemplateDraft[];
  /** In file order. */
  readonly skippedRows: readonly SkippedRow[];
}

const TECHNICAL_FIELD_NAMES = FIELD_NAMES.filter((name) => name !== 'name' && name !== 'brand');
/** Leaves room for the lens that tells a model's templates apart. */
const MAX_MODEL_LENGTH = LIMITS.nameLength - 30;
const ROWS_PER_STEP = 20;
/** A spreadsheet's closing row, whose sums can look like a resolution and an angle. */
const TOTAL_ROW_NAME = /^((grand |sub-?)?totals?|sum(me)?|gesamt):?$/i;

function getCell({ cells }: CsvRow, mapping: ColumnMapping, fieldName: FieldName): string {
  const columnIndex = mapping[fieldName];
  return (columnIndex === undefined ? '' : (cells[columnIndex] ?? '')).trim();
}

function readModelName(row: CsvRow, mapping: ColumnMapping): string {
  const name = getCell(row, mapping, 'name');
  const brand = getCell(row, mapping, 'brand');
  const needsBrand = name !== '' && !name.toLowerCase().startsWith(brand.toLowerCase());
  return (needsBrand ? `${brand} ${name}` : name).replace(/\s+/g, ' ');
}

/** Lists repeat a few datasheets over many models, so each distinct set of cells is read once. */
function createRowReader({ headers }: CsvTable, mapping: ColumnMapping) {
  const readCamera = createCameraReader(getHeaderAxis(headers[mapping.angle ?? -1] ?? ''));
  const readTexts = memoizeByValues((...texts: string[]) => {
    const entries = TECHNICAL_FIELD_NAMES.map((fieldName, index) => [fieldName, texts[index]]);
    return readCamera(Object.fromEntries(entries) as TechnicalCells);
  });

  return (row: CsvRow, name: string): CameraReading => {
    // An unquoted delimiter has shifted the later cells into the wrong columns.
    if (row.cells.slice(headers.length).some((cell) => cell.trim()))
      return { skipReason: 'extraCells' };
    if (name === '') return { skipReason: 'noName' };
    if (TOTAL_ROW_NAME.test(name)) return { skipReason: 'totalRow' };
    if (name.length > MAX_MODEL_LENGTH) return { skipReason: 'longName' };

    return readTexts(...TECHNICAL_FIELD_NAMES.map((fieldName) => getCell(row, mapping, fieldName)));
  };
}

/** Two templates with the same key are the same product. */
function getProductKey(model: string, specification: CameraSpecification): string {
  const { resW, resH, fMm, fMinMm, fMaxMm, statedHfovDeg } = specification;
  return `${model.toLowerCase()}|${resW}|${resH}|${fMaxMm ? fMinMm : fMm}|${fMaxMm}|${statedHfovDeg}`;
}

/** The stated focal length, or the angle where the focal length is an estimate. */
function describeLens(specification: CameraSpecification): string {
  const { fMm, fMaxMm, statedHfovDeg, statedTeleHfovDeg, estimatedValues } = specification;
  const joinEnds = (wide: number, tele: number | undefined) =>
    tele ? `${wide}–${tele}` : `${wide}`;
  return statedHfovDeg && estimatedValues?.includes('focalLength')
    ? `${joinEnds(statedHfovDeg, statedTeleHfovDeg)}°`
    : `${joinEnds(fMm, fMaxMm)} mm`;
}

/** A model with several templates, from one row or from several, has its lens in each name. */
function nameDrafts(drafts: readonly TemplateDraft[], countsByModel: ReadonlyMap<string, number>) {
  return drafts.map((draft) => {
    if (countsByModel.get(draft.name.toLowerCase()) === 1) return draft;
    const name = `${draft.name}, ${describeLens(draft.specification)}`;
    return { ...draft, name: name.slice(0, LIMITS.nameLength) };
  });
}

/** Turns each row into templates or a skipped row. A product in `storedTemplates` is not added again. */
export function* planImport(
  table: CsvTable,
  mapping: ColumnMapping,
  storedTemplates: readonly TemplateDraft[],
): Generator<number, ImportPlan> {
  const storedKeys = new Set<string>();
  for (const [index, { name, specification }] of storedTemplates.entries()) {
    if (index % ROWS_PER_STEP === 0) yield 0;
    storedKeys.add(getProductKey(specification.model ?? name, specification));
  }

  const readRow = createRowReader(table, mapping);
  const seenKeys = new Set<string>();
  const countsByModel = new Map<string, number>();
  const drafts: TemplateDraft[] = [];
  const skippedRows: SkippedRow[] = [];

  /** Returns the reason when the row adds no draft. */
  function addDrafts(
    name: string,
    specifications: readonly CameraSpecification[],
  ): SkipReason | undefined {
    const previousCounts = { seen: seenKeys.size, drafts: drafts.length };
    for (const specification of specifications) {
      const key = getProductKey(name, specification);
      if (seenKeys.has(key)) continue;
      seenKeys.add(key);
      countsByModel.set(name.toLowerCase(), (countsByModel.get(name.toLowerCase()) ?? 0) + 1);
      if (!storedKeys.has(key))
        drafts.push({ name, specification: { ...specification, model: name } });
    }
    if (drafts.length > previousCounts.drafts) return undefined;
    return seenKeys.size > previousCounts.seen ? 'alreadyImported' : 'repeated';
  }

  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / table.rows.length;
    const name = readModelName(row, mapping);
    const reading = readRow(row, name);
    const reason =
      'skipReason' in reading ? reading.skipReason : addDrafts(name, reading.specifications);
    if (reason) skippedRows.push({ ...row, name, reason });
  }
  return { drafts: nameDrafts(drafts, countsByModel), skippedRows };
}
