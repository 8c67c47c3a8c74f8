import { createSelector, weakMapMemoize } from 'reselect';
import { groupBy } from '../../core/collections/groupBy';
import type { CableRoute } from '../../core/model/cableRoute';
import type { PlanDocument } from '../../core/model/planDocument';
import type { CableType, Settings, UnitSystem } from '../../core/model/settings';
import { sortNaturally } from '../../core/units/naturalOrder';
import { createCableTypeResolver } from './cableTypes';
import { sumLengths } from './exactLength';
import {
  computeRiserLengthM,
  selectNetwork,
  selectPlans,
  traceCablePath,
  type Network,
} from './network';
import {
  computeRouteLength,
  getLengthStatus,
  type LengthStatus,
  type RouteLength,
} from './routeLength';

/** A route with everything that is derived from it. */
export interface CableRun {
  readonly route: CableRoute;
  /** "C01", "SW1 uplink" or "Unassigned". */
  readonly name: string;
  /** The label of the last head-end that the cable reaches. */
  readonly destinationLabel: string | undefined;
  readonly cableType: string;
  readonly medium: CableType['medium'];
  /** Undefined when the route is not measured. */
  readonly length: RouteLength | undefined;
  readonly lengthStatus: LengthStatus;
}

export interface CableTotal {
  /** The exact sum of the measured routes' rounded lengths. */
  readonly lengthM: number;
  readonly routeCount: number;
  readonly unmeasuredCount: number;
}

export interface Cabling {
  /** In plan order, then name order. */
  readonly runs: readonly CableRun[];
  readonly runsById: ReadonlyMap<string, CableRun>;
  readonly runsByPlanId: ReadonlyMap<string, readonly CableRun[]>;
  readonly runsByCameraId: ReadonlyMap<string, readonly CableRun[]>;
  readonly total: CableTotal;
  readonly totalsByPlanId: ReadonlyMap<string, CableTotal>;
  /** Contains only the cameras that have a route. */
  readonly totalsByCameraId: ReadonlyMap<string, CableTotal>;
}

export type CablingSettings = Pick<Settings, 'units' | 'customCableTypes'>;

interface RunContext {
  readonly network: Network;
  readonly units: UnitSystem;
  readonly resolveCableType: (name: string) => CableType;
}

/** Cached on the route's reference, so that an edit measures only the edited route. */
const getRouteLength = weakMapMemoize(
  (route: CableRoute, pxPerMetre: number | undefined, riserM: number, units: UnitSystem) =>
    computeRouteLength(route, { pxPerMetre, riserM, units }),
);

export function sumRuns(runs: readonly CableRun[]): CableTotal {
  const lengthsM = runs.flatMap(({ length }) => (length ? [length.totalM] : []));
  return {
    lengthM: sumLengths(lengthsM),
    routeCount: runs.length,
    unmeasuredCount: runs.length - lengthsM.length,
  };
}

function listPlanRuns(
  { plan, cameras, routes }: PlanDocument,
  { network, units, resolveCableType }: RunContext,
): CableRun[] {
  const cameraLabelsById = new Map(cameras.map(({ id, label }) => [id, label]));
  const getRunName = ({ cameraId, sourceHeadEndId }: CableRoute) => {
    const source = sourceHeadEndId && network.headEndsById.get(sourceHeadEndId);
    if (source) return `${source.label} uplink`;
    return (cameraId && cameraLabelsById.get(cameraId)) ?? 'Unassigned';
  };

  const runs = routes.map((route): CableRun => {
    const path = traceCablePath(network, route.headEndId);
    const length = getRouteLength(route, plan.pxPerMetre, computeRiserLengthM(path), units);
    const { name: cableType, medium } = resolveCableType(route.cableType);
    return {
      route,
      name: getRunName(route),
      destinationLabel: (path.terminal ?? path.risers[path.risers.length - 1])?.label,
      cableType,
      medium,
      length,
      lengthStatus: getLengthStatus(length, medium),
    };
  });
  return sortNaturally(runs, ({ name }) => name);
}

function sumRunGroups(groups: ReadonlyMap<string, readonly CableRun[]>): Map<string, CableTotal> {
  return new Map([...groups].map(([id, runs]) => [id, sumRuns(runs)]));
}

export const selectCabling = createSelector(
  [
    selectPlans,
    selectNetwork,
    (_document: unknown, settings: CablingSettings) => settings.units,
    (_document: unknown, settings: CablingSettings) => settings.customCableTypes,
  ],
  (plans, network, units, customCableTypes): Cabling => {
    const resolveCableType = createCableTypeResolver({ customCableTypes });
    const runsByPlanId = new Map(
      plans.map((planDocument) => [
        planDocument.plan.id,
        listPlanRuns(planDocument, { network, units, resolveCableType }),
      ]),
    );
    const runs = [...runsByPlanId.values()].flat();
    const runsByCameraId = groupBy(runs, ({ route }) => route.cameraId ?? undefined);
    return {
      runs,
      runsById: new Map(runs.map((run) => [run.route.id, run])),
      runsByPlanId,
      runsByCameraId,
      total: sumRuns(runs),
      totalsByPlanId: sumRunGroups(runsByPlanId),
      totalsByCameraId: sumRunGroups(runsByCameraId),
    };
  },
);
