import { groupBy } from '../../core/collections/groupBy';
import { formatCount } from '../../core/units/formatCount';
import type { Formatter } from '../../core/units/formatter';
import { joinParts } from '../../core/units/joinParts';
import type { CableOrder } from '../cabling/cableOrder';
import { formatMinBoxCount, formatUnmeasuredCount } from '../cabling/cableText';
import { getCableTypeKey } from '../cabling/cableTypes';
import { sumLengths } from '../cabling/exactLength';
import type { MaterialLine } from './materialLine';

const CONNECTORS_PER_RUN = 2;
const CONNECTOR_NAMES = {
  twistedPair: 'RJ45 connector',
  fibre: 'Fibre connector',
  other: 'Cable connector',
};

function describeBoxes(order: CableOrder, formatter: Formatter): string {
  const { boxes, total } = order;
  const details: (string | undefined)[] = [];
  if (boxes.length > 0) {
    const lengthText = formatter.formatLength(sumLengths(boxes.map(({ usedM }) => usedM)));
    const runCount = boxes.reduce((count, { runs }) => count + runs.length, 0);
    details.push(`${lengthText} in ${formatCount(runCount, 'run')}`);
  }
  details.push(formatMinBoxCount(order));
  if (total.unmeasuredCount > 0) details.push(formatUnmeasuredCount(total));
  return joinParts(...details);
}

function listBoxLines(order: CableOrder, boxLengthM: number, formatter: Formatter): MaterialLine[] {
  if (order.specialRuns.length === order.total.routeCount) return [];
  return [
    {
      key: `box:${getCableTypeKey(order.cableType)}:${boxLengthM.toFixed(1)}`,
      category: 'cable',
      description: `${order.cableType}, ${formatter.formatCompactLength(boxLengthM)} box`,
      detail: describeBoxes(order, formatter),
      quantity: order.boxes.length,
      unit: order.boxes.length === 1 ? 'box' : 'boxes',
    },
  ];
}

function listSpecialLengthLines(order: CableOrder, formatter: Formatter): MaterialLine[] {
  const runsByLengthM = groupBy(order.specialRuns, ({ length }) => length?.totalM);
  return [...runsByLengthM].map(([lengthM, runs]) => ({
    key: `special:${getCableTypeKey(order.cableType)}:${lengthM.toFixed(2)}`,
    category: 'cable',
    description: `${order.cableType}, special length ${formatter.formatLength(lengthM)}`,
    detail: runs.map(({ name }) => name).join(', '),
    quantity: runs.length,
  }));
}

function listConnectorLines(orders: readonly CableOrder[]): MaterialLine[] {
  return [...groupBy(orders, ({ medium }) => medium)].map(([medium, group]) => ({
    key: `connector:${medium}`,
    category: 'cable',
    description: CONNECTOR_NAMES[medium],
    detail: `${CONNECTORS_PER_RUN} per cable`,
    quantity: group.reduce((count, { total }) => count + CONNECTORS_PER_RUN * total.routeCount, 0),
  }));
}

export function listCableLines(
  orders: readonly CableOrder[],
  boxLengthM: number,
  formatter: Formatter,
): MaterialLine[] {
  return [
    ...orders.flatMap((order) => [
      ...listBoxLines(order, boxLengthM, formatter),
      ...listSpecialLengthLines(order, formatter),
    ]),
    ...listConnectorLines(orders),
  ];
}
