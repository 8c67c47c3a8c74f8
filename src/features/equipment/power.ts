import { createSelector } from 'reselect';
import type { Settings } from '../../core/model/settings';
import { selectPlans } from '../cabling/network';
import { MAX_TWISTED_PAIR_LENGTH_M } from '../cabling/routeLength';
import { computeExcess, sumExactly } from './exactSum';

export interface PoeLoad {
  /** The cameras' own consumption, without cable loss. */
  readonly loadW: number;
  readonly budgetW: number | undefined;
  readonly excessW: number;
}

const MAX_DELIVERED_POWER_W = 71.3;

/** The lowest source voltage and the highest loop resistance of the IEEE 802.3 type for `poeW`. */
function getWorstCaseSupply(poeW: number): { voltageV: number; ohmsPer100M: number } {
  if (poeW <= 12.95) return { voltageV: 44, ohmsPer100M: 20 };
  if (poeW <= 25.5) return { voltageV: 50, ohmsPer100M: 12.5 };
  return { voltageV: poeW <= 51 ? 50 : 52, ohmsPer100M: 6.25 };
}

/**
 * The power that a port supplies so that `poeW` arrives over `lengthM` of twisted pair. The loss is
 * evaluated at no more than 100 m and 71.3 W, beyond which the quadratic may have no root.
 */
export function computePortPowerW(poeW: number, lengthM: number | undefined): number {
  if (!lengthM) return poeW;
  const deliveredW = Math.min(poeW, MAX_DELIVERED_POWER_W);
  const { voltageV, ohmsPer100M } = getWorstCaseSupply(deliveredW);
  const resistanceOhms = (ohmsPer100M * Math.min(lengthM, MAX_TWISTED_PAIR_LENGTH_M)) / 100;
  const currentA =
    (voltageV - Math.sqrt(voltageV ** 2 - 4 * resistanceOhms * deliveredW)) / (2 * resistanceOhms);
  return Math.max(poeW, voltageV * currentA);
}

export const selectPoeLoad = createSelector(
  [
    selectPlans,
    (_document: unknown, settings: Pick<Settings, 'poeBudgetW'>) => settings.poeBudgetW,
  ],
  (plans, budgetW): PoeLoad => {
    const loadW = sumExactly(plans.flatMap(({ cameras }) => cameras.map(({ poeW }) => poeW)));
    return { loadW, budgetW, excessW: computeExcess(loadW, budgetW) };
  },
);
