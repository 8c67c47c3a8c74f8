import { readFileSync } from 'node:fs';
import path from 'node:path';
import { groupBy } from '../../src/core/collections/groupBy';
import { planListImport } from '../support/drivers/cameraLists';

const MIN_SHARE = 0.9;
const PLANNING_TIMEOUT_MS = 120_000;
const HORIZONTAL_LABEL = /horizontal|(?:^|[^a-z])h(?:[^a-z]|$)/i;
const OTHER_LABEL = /vertical|diagonal|pan\b|tilt|(?:^|[^a-z])[vd](?:[^a-z]|$)/i;

/**
 * A naive reading that shares no code with the importer: the numbers in the first part of the cell
 * that is labelled horizontal, or else in the first part of a cell with no axis at all.
 */
function readExpectedAngles(cell: string): number[] {
  const parts = cell.replace(/[\d.]+(?: ?(?:-|to) ?[\d.]+)? ?mm/g, '').split(/[/,;]| x /);
  const part =
    parts.find((text) => HORIZONTAL_LABEL.test(text)) ?? (OTHER_LABEL.test(cell) ? '' : parts[0]);
  return (part.match(/\d+(?:\.\d+)?/g) ?? []).map(Number).sort((first, second) => second - first);
}

function hasExpectedAngles(
  { cameraType, statedHfovDeg, statedTeleHfovDeg },
  cell: string,
): boolean {
  const [wideDeg, teleDeg] = readExpectedAngles(cell);
  if (cameraType === 'fisheye') return wideDeg >= 170;
  return wideDeg !== undefined && statedHfovDeg === wideDeg && statedTeleHfovDeg === teleDeg;
}

/** The list's megapixels column, which the importer reads last, is the reference. */
function hasExpectedResolution({ resW, resH }, megapixels: string): boolean {
  return Math.abs((resW * resH) / 1e6 / Number(megapixels) - 1) <= 0.15;
}

describe('the rows of cameras.csv that state an angle', () => {
  let rows;

  beforeAll(async () => {
    const text = readFileSync(path.join(process.env.SAMPLES_DIRECTORY, 'cameras.csv'), 'utf8');
    const { table, drafts, skippedRows } = await planListImport(text);
    const skippedRowNumbers = new Set(skippedRows.map(({ rowNumber }) => rowNumber));
    const specificationsByModel = groupBy(
      drafts.map((draft) => draft.specification),
      ({ model }) => model,
    );

    rows = table.rows
      .map(({ rowNumber, cells: [, brand, model, , , megapixels, , angle] }) => ({
        angle,
        megapixels,
        isSkipped: skippedRowNumbers.has(rowNumber),
        specifications:
          specificationsByModel.get(`${brand} ${model}`) ?? specificationsByModel.get(model) ?? [],
      }))
      .filter(({ angle }) => angle !== '');
  }, PLANNING_TIMEOUT_MS);

  it('are at least 90% usable', () => {
    const usableRows = rows.filter(({ isSkipped }) => !isSkipped);

    expect(usableRows.length / rows.length).toBeGreaterThanOrEqual(MIN_SHARE);
  });

  it('are at least 90% read with the expected angles and resolution', () => {
    const correctRows = rows.filter(({ specifications, angle, megapixels }) =>
      specifications.some(
        (specification) =>
          hasExpectedAngles(specification, angle) &&
          hasExpectedResolution(specification, megapixels),
      ),
    );

    expect(correctRows.length / rows.length).toBeGreaterThanOrEqual(MIN_SHARE);
  });

  it('are never usable with only a diagonal angle', () => {
    const diagonalRows = rows.filter(({ angle }) => /^[\d.]+ (?:D|diagonal)$/.test(angle));

    expect(new Set(diagonalRows.map(({ isSkipped }) => isSkipped))).toEqual(new Set([true]));
  });
});
