import { groupBy } from '../../../core/collections/groupBy';
import { formatCount } from '../../../core/units/formatCount';
import type { Formatter } from '../../../core/units/formatter';
import { countBoxes, selectCableOrders } from '../../cabling/cableOrder';
import { HEAD_END_KIND_NAMES } from '../../cabling/headEnds';
import { selectBillOfMaterials, type BillOfMaterials } from '../../equipment/billOfMaterials';
import { formatBandwidth, formatHeadEndPower, formatPorts } from '../../equipment/equipmentText';
import { selectHeadEndLoads } from '../../equipment/headEndLoads';
import {
  formatQuantity,
  MATERIAL_CATEGORY_NAMES,
  type MaterialLine,
} from '../../equipment/materialLine';
import { formatMoney } from '../../equipment/money';
import { selectStorage } from '../../equipment/storage';
import { createLines, stackBlocks } from '../html/blocks';
import { createHeading, createStatistics, SECTION_SPACE_PT } from '../html/elements';
import { addTable, type Table, type TableRow } from '../html/table';
import type { ReportContext } from '../reportContext';
import type { ExportInput } from '../reportInput';
import { createPowerStatistic, listStorageStatistics } from './summary';

/** Subtotal, tax and total, or only the total when no tax is set. */
export function listPriceTotals(bill: BillOfMaterials, formatter: Formatter) {
  const total = { title: 'Total', cents: bill.totalCents };
  if (bill.taxPct === undefined) return [total];
  return [
    { title: 'Subtotal', cents: bill.subtotalCents },
    { title: `Tax ${formatter.formatCompactNumber(bill.taxPct, 3)}%`, cents: bill.taxCents },
    total,
  ];
}

function createMaterialsTable({ document, settings, formatter }: ExportInput): Table {
  const { includePrices, includeStorage } = document.reportOptions;
  const bill = selectBillOfMaterials(document, settings, formatter, includeStorage);
  const formatPrice = (cents: number | undefined) =>
    cents === undefined ? '–' : formatMoney(cents, bill.currencyCode, formatter);

  const createLineRow = (line: MaterialLine): TableRow => ({
    kind: 'data',
    cells: [
      line.description,
      { text: line.detail ?? '', styleName: 'note' },
      { text: formatQuantity(line, formatter), styleName: 'cellStrong' },
      ...(includePrices ? [formatPrice(line.unitPriceCents), formatPrice(line.totalCents)] : []),
    ],
  });
  const lineRows = [...groupBy(bill.lines, ({ category }) => category)].flatMap(
    ([category, lines]): TableRow[] => [
      { kind: 'group', text: MATERIAL_CATEGORY_NAMES[category] },
      ...lines.map(createLineRow),
    ],
  );
  const totalRows = listPriceTotals(bill, formatter).map(({ title, cents }): TableRow => ({
    kind: 'total',
    text: title,
    aside: formatPrice(cents),
  }));
  const numberTitles = includePrices ? ['Quantity', 'Unit price', 'Amount'] : ['Quantity'];

  return {
    title: 'Bill of materials',
    headingLevel: 'title',
    aside:
      includePrices && bill.unpricedCount > 0
        ? `The total leaves out ${formatCount(bill.unpricedCount, 'item')} without a price`
        : '',
    columns: [
      { title: 'Item', kind: 'text' },
      { title: 'Details', kind: 'text' },
      ...numberTitles.map((title) => ({ title, kind: 'number' }) as const),
    ],
    rows: includePrices && lineRows.length > 0 ? [...lineRows, ...totalRows] : lineRows,
  };
}

function createHeadEndTable({ document, settings, formatter }: ExportInput): Table {
  return {
    title: 'Recorders, switches and risers',
    headingLevel: 'heading',
    aside: 'Power includes cable loss',
    columns: [
      { title: 'Name', kind: 'text' },
      { title: 'Type', kind: 'text' },
      { title: 'Connects to', kind: 'text' },
      { title: 'In use', kind: 'number' },
      { title: 'Power', kind: 'number' },
      { title: 'Bandwidth', kind: 'number' },
    ],
    rows: [...selectHeadEndLoads(document, settings).values()].map((load) => ({
      kind: 'data',
      cells: [
        { text: load.headEnd.label, styleName: 'cellStrong' },
        HEAD_END_KIND_NAMES[load.headEnd.kind],
        load.upstream?.label ?? '–',
        { text: formatPorts(load), styleName: load.excessPortCount > 0 ? 'warning' : 'cell' },
        {
          text: formatHeadEndPower(load, formatter),
          styleName: load.excessW > 0 ? 'warning' : 'cell',
        },
        formatBandwidth(load.bandwidthMbps, formatter),
      ],
    })),
  };
}

function addSystemTotals(context: ReportContext): void {
  const { flow, document, settings, formatter } = context;
  const { includeStorage } = document.reportOptions;
  const boxCount = countBoxes(selectCableOrders(document, settings));
  const statistics = [
    {
      value: formatter.formatNumber(boxCount, 0),
      caption: boxCount === 1 ? 'Cable box' : 'Cable boxes',
    },
    createPowerStatistic(context),
    ...listStorageStatistics(context),
  ];
  const title = includeStorage ? 'Cable, power and storage' : 'Cable and power';
  flow.addBlock(
    stackBlocks([
      createHeading('heading', title, '', flow.widthPt),
      createStatistics(statistics, flow.widthPt, 3),
    ]),
    { spaceBeforePt: SECTION_SPACE_PT },
  );

  const { excludedCameras } = selectStorage(document);
  if (!includeStorage || excludedCameras.length === 0) return;
  const labels = excludedCameras.map(({ label }) => label).join(', ');
  const text = `Excluded from the storage estimate, for lack of a bitrate, hours or retention: ${labels}.`;
  createLines(text, 'note', flow.widthPt).forEach((line, index) =>
    flow.addBlock(line, { spaceBeforePt: index === 0 ? 7.5 : 0 }),
  );
}

export function addMaterials(context: ReportContext): void {
  const table = createMaterialsTable(context);
  if (table.rows.length === 0) return;
  addTable(context.flow, table);
  addSystemTotals(context);
  addTable(context.flow, createHeadEndTable(context));
}
