import { createSelector } from 'reselect';
import { groupBy } from '../../core/collections/groupBy';
import type { CableType, Settings } from '../../core/model/settings';
import { sortNaturally } from '../../core/units/naturalOrder';
import {
  selectCabling,
  sumRuns,
  type CableRun,
  type CableTotal,
  type CablingSettings,
} from './cableTotals';
import { computeGroupedCutList } from './cutList';
import { convertToMicrometres, sumLengths } from './exactLength';

export interface CableBox {
  readonly runs: readonly CableRun[];
  readonly usedM: number;
  readonly remainingM: number;
}

/** What to order and how to cut it, for one cable type. */
export interface CableOrder {
  readonly cableType: string;
  readonly medium: CableType['medium'];
  readonly total: CableTotal;
  readonly boxes: readonly CableBox[];
  /** The boxes that the same runs would need if they could be joined. */
  readonly minBoxCount: number;
  /** Runs that are longer than a box. They are in no box. */
  readonly specialRuns: readonly CableRun[];
  readonly unmeasuredRuns: readonly CableRun[];
}

export type CableOrderSettings = CablingSettings & Pick<Settings, 'boxLengthM'>;

function createCableOrder(runs: [CableRun, ...CableRun[]], boxLengthM: number): CableOrder {
  const routeLengths = runs.flatMap((run) =>
    run.length ? [{ routeId: run.route.id, lengthM: run.length.totalM, run }] : [],
  );
  // Cable is pulled from a box that stands at the head-end.
  const lengthsByHeadEndId = groupBy(routeLengths, ({ run }) => run.route.headEndId);
  const cutList = computeGroupedCutList([...lengthsByHeadEndId.values()], boxLengthM);
  const boxes = cutList.boxes.map(({ routeLengths: cuts }): CableBox => {
    const usedM = sumLengths(cuts.map(({ lengthM }) => lengthM));
    const remainingM = sumLengths([boxLengthM, -usedM]);
    return { runs: cuts.map(({ run }) => run), usedM, remainingM };
  });
  const boxedLengthM = sumLengths(boxes.map(({ usedM }) => usedM));
  return {
    cableType: runs[0].cableType,
    medium: runs[0].medium,
    total: sumRuns(runs),
    boxes,
    minBoxCount: Math.ceil(convertToMicrometres(boxedLengthM) / convertToMicrometres(boxLengthM)),
    specialRuns: cutList.oversizeRouteLengths.map(({ run }) => run),
    unmeasuredRuns: runs.filter(({ length }) => !length),
  };
}

export const selectCableOrders = createSelector(
  [selectCabling, (_document: unknown, settings: CableOrderSettings) => settings.boxLengthM],
  ({ runs }, boxLengthM): readonly CableOrder[] => {
    const runGroups = [...groupBy(runs, ({ cableType }) => cableType).values()];
    const orders = runGroups.map((typeRuns) => createCableOrder(typeRuns, boxLengthM));
    return sortNaturally(orders, ({ cableType }) => cableType);
  },
);

export function countBoxes(orders: readonly CableOrder[]): number {
  return orders.reduce((count, { boxes }) => count + boxes.length, 0);
}
