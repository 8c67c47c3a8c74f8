import { formatCount } from '../../../core/units/formatCount';
import type { Formatter } from '../../../core/units/formatter';
import { joinParts } from '../../../core/units/joinParts';
import {
  countBoxes,
  selectCableOrders,
  type CableBox,
  type CableOrder,
} from '../../cabling/cableOrder';
import {
  formatBoxCount,
  formatCableTotal,
  formatLengthLimit,
  formatRunLength,
  formatUnmeasuredCount,
} from '../../cabling/cableText';
import { selectCabling, type CableRun } from '../../cabling/cableTotals';
import { sumLengths } from '../../cabling/exactLength';
import type { RouteLength } from '../../cabling/routeLength';
import type { Cell, Table, TableColumn, TableRow } from '../html/table';
import type { ExportInput } from '../reportInput';

export const LENGTH_PARTS: readonly { title: string; field: keyof RouteLength }[] = [
  { title: 'Horizontal', field: 'horizontalM' },
  { title: 'Drop', field: 'dropM' },
  { title: 'Loops', field: 'loopsM' },
  { title: 'Riser', field: 'riserM' },
  { title: 'Slack', field: 'slackM' },
];

const RUN_COLUMNS: readonly TableColumn[] = [
  { title: 'Cable', kind: 'text' },
  { title: 'To', kind: 'text' },
];

function listRunCells({ name, destinationLabel }: CableRun): Cell[] {
  return [{ text: name, styleName: 'cellStrong' }, destinationLabel ?? '–'];
}

function createLengthCell(run: CableRun, formatter: Formatter): Cell {
  const text = formatRunLength(run, formatter);
  if (run.lengthStatus === 'ok') return { text, styleName: 'cellStrong' };
  return {
    text,
    styleName: 'warning',
    detail: `over ${formatLengthLimit(run.lengthStatus, formatter)}`,
  };
}

export function createCableTable({ document, settings, formatter }: ExportInput): Table {
  const { runs, runsByPlanId, totalsByPlanId, total } = selectCabling(document, settings);
  const hasRisers = runs.some(({ length }) => length && length.riserM > 0);
  const parts = LENGTH_PARTS.filter(({ field }) => hasRisers || field !== 'riserM');

  const createRunRow = (run: CableRun): TableRow => ({
    kind: 'data',
    cells: [
      ...listRunCells(run),
      run.cableType,
      ...parts.map(({ field }) => (run.length ? formatter.formatLength(run.length[field]) : 'n/a')),
      createLengthCell(run, formatter),
    ],
  });
  const rows = document.plans.flatMap(({ plan }): TableRow[] => {
    const planRuns = runsByPlanId.get(plan.id) ?? [];
    if (planRuns.length === 0 || document.plans.length === 1) return planRuns.map(createRunRow);
    const aside = formatCableTotal(totalsByPlanId.get(plan.id), formatter);
    return [{ kind: 'group', text: plan.name, aside }, ...planRuns.map(createRunRow)];
  });

  return {
    title: 'Cables',
    headingLevel: 'title',
    aside: `${formatCount(runs.length, 'cable')} · each total is rounded up`,
    columns: [
      ...RUN_COLUMNS,
      { title: 'Type', kind: 'text' },
      ...parts.map(({ title }) => ({ title, kind: 'number' }) as const),
      { title: 'Total', kind: 'number' },
    ],
    rows:
      rows.length === 0
        ? []
        : [
            ...rows,
            { kind: 'total', text: 'Project total', aside: formatCableTotal(total, formatter) },
          ],
  };
}

/** What a box holds after each of its runs has been cut, in order. */
function listRemainingLengthsM({ runs, usedM, remainingM }: CableBox): number[] {
  let lengthM = sumLengths([usedM, remainingM]);
  return runs.map(({ length }) => (lengthM = sumLengths([lengthM, -(length?.totalM ?? 0)])));
}

function listPullRows(
  order: CableOrder,
  planNames: ReadonlyMap<string, string>,
  formatter: Formatter,
): TableRow[] {
  const createRunRow = (run: CableRun, remainingM: number | undefined): TableRow => ({
    kind: 'data',
    cells: [
      ...listRunCells(run),
      planNames.get(run.route.planId) ?? '',
      createLengthCell(run, formatter),
      remainingM === undefined ? '–' : formatter.formatLength(remainingM),
    ],
  });
  const createGroup = (title: string, aside: string, rows: readonly TableRow[]): TableRow[] =>
    rows.length === 0
      ? []
      : [{ kind: 'group', text: `${order.cableType} · ${title}`, aside }, ...rows];
  const listUnboxedRows = (runs: readonly CableRun[]) =>
    runs.map((run) => createRunRow(run, undefined));

  return [
    ...order.boxes.flatMap((box, boxIndex) => {
      const remainingLengthsM = listRemainingLengthsM(box);
      return createGroup(
        `Box ${boxIndex + 1} of ${order.boxes.length}`,
        `${formatter.formatLength(box.usedM)} used · ${formatter.formatLength(box.remainingM)} left`,
        box.runs.map((run, runIndex) => createRunRow(run, remainingLengthsM[runIndex])),
      );
    }),
    ...createGroup('Special lengths', 'Longer than a box', listUnboxedRows(order.specialRuns)),
    ...createGroup('Not measured', 'Measure on site', listUnboxedRows(order.unmeasuredRuns)),
  ];
}

export function createPullList({ document, settings, formatter }: ExportInput): Table {
  const orders = selectCableOrders(document, settings);
  const { total } = selectCabling(document, settings);
  const planNames = new Map(document.plans.map(({ plan }) => [plan.id, plan.name]));
  return {
    title: 'Pull list',
    headingLevel: 'title',
    aside: joinParts(
      `${formatBoxCount(countBoxes(orders))} of ${formatter.formatCompactLength(settings.boxLengthM)}`,
      total.unmeasuredCount > 0 && formatUnmeasuredCount(total),
    ),
    columns: [
      ...RUN_COLUMNS,
      { title: 'Plan', kind: 'text' },
      { title: 'Cut length', kind: 'number' },
      { title: 'Left in box', kind: 'number' },
      { title: 'Pulled', kind: 'checkbox' },
    ],
    rows: orders.flatMap((order) => listPullRows(order, planNames, formatter)),
  };
}
