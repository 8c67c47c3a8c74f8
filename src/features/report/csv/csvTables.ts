import type { Camera } from '../../../core/model/camera';
import type { Formatter } from '../../../core/units/formatter';
import { convertToDisplayLength } from '../../../core/units/length';
import { describeLengthStatus, formatUnmeasuredCount } from '../../cabling/cableText';
import { selectCabling, type CableRun, type CableTotal } from '../../cabling/cableTotals';
import { selectBillOfMaterials } from '../../equipment/billOfMaterials';
import { MATERIAL_CATEGORY_NAMES, type MaterialLine } from '../../equipment/materialLine';
import { CENTS_PER_UNIT } from '../../equipment/money';
import { selectPoeLoad } from '../../equipment/power';
import { computeCameraStorageGb, selectStorage } from '../../equipment/storage';
import { formatLens } from '../../optics/cameraSummary';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../../optics/doriLevels';
import { computeFieldOfView } from '../../optics/fieldOfView';
import type { ExportInput } from '../reportInput';
import { LENGTH_PARTS } from '../sections/cableTables';
import { listPriceTotals } from '../sections/materials';
import {
  computeLevelDistanceM,
  convertMountHeight,
  formatResolution,
  sortCameras,
} from '../sections/reportText';
import { formatCsv, type CsvCell } from './formatCsv';

interface CsvColumn<Item> {
  readonly title: string;
  readonly getCell: (item: Item) => CsvCell;
  /** The cell in the closing total row. */
  readonly total?: CsvCell;
}

function createRows<Item>(
  columns: readonly CsvColumn<Item>[],
  items: readonly Item[],
): CsvCell[][] {
  const totalRows = columns.some(({ total }) => total !== undefined)
    ? [columns.map(({ total }) => total)]
    : [];
  return [
    columns.map(({ title }) => title),
    ...items.map((item) => columns.map(({ getCell }) => getCell(item))),
    ...totalRows,
  ];
}

function roundToTenth(value: number): number {
  return Number(value.toFixed(1));
}

/** In the user's unit, rounded as on screen. */
function convertLength(lengthM: number | undefined, { units }: Formatter): number | undefined {
  return lengthM === undefined ? undefined : roundToTenth(convertToDisplayLength(lengthM, units));
}

/** A total with no measured route is empty, never 0. */
function convertCableTotal(total: CableTotal | undefined, formatter: Formatter): CsvCell {
  const isMeasured = total && total.unmeasuredCount < total.routeCount;
  return isMeasured ? convertLength(total.lengthM, formatter) : undefined;
}

function describeCableTotal(total: CableTotal | undefined): CsvCell {
  if (!total) return 'No cable';
  return total.unmeasuredCount > 0 ? formatUnmeasuredCount(total) : undefined;
}

function listCameraRows({ document, settings, formatter }: ExportInput): CsvCell[][] {
  const unit = formatter.lengthUnit;
  const { totalsByCameraId } = selectCabling(document, settings);
  const planNames = new Map(document.plans.map(({ plan }) => [plan.id, plan.name]));
  const columns: CsvColumn<Camera>[] = [
    { title: 'Camera', getCell: ({ label }) => label, total: 'Total' },
    { title: 'Plan', getCell: ({ planId }) => planNames.get(planId) },
    { title: 'Purpose', getCell: ({ purpose }) => purpose },
    { title: 'Model', getCell: ({ model }) => model },
    { title: 'Resolution', getCell: formatResolution },
    { title: 'Lens', getCell: (camera) => formatLens(camera, formatter) },
    { title: 'Focal length (mm)', getCell: ({ fMm }) => fMm },
    {
      title: 'Horizontal view (°)',
      getCell: (camera) => roundToTenth(computeFieldOfView(camera).horizontalDeg),
    },
    {
      title: 'Vertical view (°)',
      getCell: (camera) => roundToTenth(computeFieldOfView(camera).verticalDeg),
    },
    {
      title: `Height (${unit})`,
      getCell: (camera) => convertMountHeight(camera, formatter),
    },
    { title: 'Bearing (°)', getCell: ({ bearingDeg }) => bearingDeg },
    { title: 'Tilt (°)', getCell: ({ tiltDeg }) => tiltDeg },
    ...DORI_LEVELS_NEAR_TO_FAR.map((level) => ({
      title: `${DORI_LEVELS[level].name} (${unit})`,
      getCell: (camera: Camera) => convertLength(computeLevelDistanceM(camera, level), formatter),
    })),
    {
      title: `Cable (${unit})`,
      getCell: ({ id }) => convertCableTotal(totalsByCameraId.get(id), formatter),
    },
    { title: 'Cable remark', getCell: ({ id }) => describeCableTotal(totalsByCameraId.get(id)) },
    {
      title: 'PoE (W)',
      getCell: ({ poeW }) => poeW,
      total: selectPoeLoad(document, settings).loadW,
    },
    { title: 'Bitrate (Mbit/s)', getCell: ({ bitrateMbps }) => bitrateMbps },
    { title: 'Hours per day', getCell: ({ hoursPerDay }) => hoursPerDay },
    { title: 'Retention (days)', getCell: ({ retentionDays }) => retentionDays },
    {
      title: 'Storage (GB)',
      getCell: (camera) => computeCameraStorageGb(camera) ?? 'Excluded',
      total: selectStorage(document).totalGb,
    },
    { title: 'Note', getCell: ({ note }) => note },
  ];
  return createRows(columns, document.plans.flatMap(sortCameras));
}

function listCableRows({ document, settings, formatter }: ExportInput): CsvCell[][] {
  const unit = formatter.lengthUnit;
  const { runs, total } = selectCabling(document, settings);
  const planNames = new Map(document.plans.map(({ plan }) => [plan.id, plan.name]));
  const columns: CsvColumn<CableRun>[] = [
    { title: 'Cable', getCell: ({ name }) => name, total: 'Total' },
    { title: 'Plan', getCell: ({ route }) => planNames.get(route.planId) },
    { title: 'To', getCell: ({ destinationLabel }) => destinationLabel },
    { title: 'Type', getCell: ({ cableType }) => cableType },
    ...LENGTH_PARTS.map(({ title, field }) => ({
      title: `${title} (${unit})`,
      getCell: ({ length }: CableRun) => convertLength(length?.[field], formatter),
    })),
    {
      title: `Total (${unit})`,
      getCell: ({ length }) => convertLength(length?.totalM, formatter),
      total: convertCableTotal(total, formatter),
    },
    {
      title: 'Remark',
      getCell: (run) => (run.length ? describeLengthStatus(run, formatter) : 'Not measured'),
      total: describeCableTotal(total),
    },
  ];
  return createRows(columns, runs);
}

function listMaterialRows({ document, settings, formatter }: ExportInput): CsvCell[][] {
  const { includePrices, includeStorage } = document.reportOptions;
  const bill = selectBillOfMaterials(document, settings, formatter, includeStorage);
  const convertCents = (cents: number | undefined) =>
    cents === undefined ? undefined : cents / CENTS_PER_UNIT;
  const columns: CsvColumn<MaterialLine>[] = [
    { title: 'Category', getCell: ({ category }) => MATERIAL_CATEGORY_NAMES[category] },
    { title: 'Item', getCell: ({ description }) => description },
    { title: 'Details', getCell: ({ detail }) => detail },
    { title: 'Quantity', getCell: ({ quantity }) => quantity },
    { title: 'Unit', getCell: ({ unit }) => unit },
  ];
  if (!includePrices) return createRows(columns, bill.lines);

  const priceColumns: CsvColumn<MaterialLine>[] = [
    {
      title: `Unit price (${bill.currencyCode})`,
      getCell: ({ unitPriceCents }) => convertCents(unitPriceCents),
    },
    {
      title: `Amount (${bill.currencyCode})`,
      getCell: ({ totalCents }) => convertCents(totalCents),
    },
  ];
  return [
    ...createRows([...columns, ...priceColumns], bill.lines),
    ...listPriceTotals(bill, formatter).map(({ title, cents }) => [
      title,
      ...columns.map(() => ''),
      convertCents(cents),
    ]),
  ];
}

const ROW_BUILDERS = {
  cameras: listCameraRows,
  cables: listCableRows,
  materials: listMaterialRows,
};

export type CsvKind = keyof typeof ROW_BUILDERS;

export function createCsv(kind: CsvKind, input: ExportInput): string {
  return formatCsv(ROW_BUILDERS[kind](input), input.formatter);
}
