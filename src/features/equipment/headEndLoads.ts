import { createSelector } from 'reselect';
import { groupBy } from '../../core/collections/groupBy';
import type { Camera } from '../../core/model/camera';
import type { HeadEnd } from '../../core/model/headEnd';
import { selectCabling, type CableRun } from '../cabling/cableTotals';
import {
  listUpstreamChain,
  selectNetwork,
  selectPlans,
  traceCablePath,
  type Network,
} from '../cabling/network';
import { computeExcess, sumExactly } from './exactSum';
import { computePortPowerW } from './power';

export interface HeadEndLoad {
  readonly headEnd: HeadEnd;
  readonly upstream: HeadEnd | undefined;
  /** For a riser, the number of cables that pass through it. */
  readonly usedPortCount: number;
  /** Cameras whose video reaches this head-end, including those behind a switch. */
  readonly cameraCount: number;
  /** PoE power supplied, with cable loss. A switch powers its own cameras, and a riser none. */
  readonly powerW: number;
  readonly bandwidthMbps: number;
  readonly excessPortCount: number;
  readonly excessW: number;
}

/** What one camera adds to one head-end. */
interface CameraDemand {
  readonly headEndId: string;
  readonly powerW: number;
  readonly bandwidthMbps: number;
}

function getTwistedPairLengthM({ medium, length }: CableRun): number {
  return medium === 'twistedPair' && length ? length.totalM : 0;
}

/** A camera counts once per head-end, and draws its power over its longest twisted-pair run. */
function listCameraDemands(
  camera: Camera,
  runs: readonly CableRun[],
  network: Network,
): CameraDemand[] {
  const [supply] = runs
    .map((run) => ({
      terminal: traceCablePath(network, run.route.headEndId).terminal,
      lengthM: getTwistedPairLengthM(run),
    }))
    .filter(({ terminal }) => terminal !== undefined)
    .sort((first, second) => second.lengthM - first.lengthM);
  const headEnds = new Set(
    runs.flatMap(({ route }) => listUpstreamChain(network, route.headEndId)),
  );

  return [...headEnds].map((headEnd) => ({
    headEndId: headEnd.id,
    powerW: headEnd === supply?.terminal ? computePortPowerW(camera.poeW, supply.lengthM) : 0,
    bandwidthMbps: camera.bitrateMbps ?? 0,
  }));
}

function createLoad(headEnd: HeadEnd, demands: CameraDemand[], network: Network): HeadEndLoad {
  const usedPortCount = network.usedPortCountsById.get(headEnd.id) ?? 0;
  const powerW = sumExactly(demands.map((demand) => demand.powerW));
  const portCount = headEnd.kind === 'riser' ? undefined : headEnd.portCount;
  return {
    headEnd,
    upstream: network.upstreamsById.get(headEnd.id),
    usedPortCount,
    cameraCount: demands.length,
    powerW,
    bandwidthMbps: sumExactly(demands.map((demand) => demand.bandwidthMbps)),
    excessPortCount: computeExcess(usedPortCount, portCount),
    excessW: computeExcess(powerW, headEnd.poeBudgetW),
  };
}

/** Keyed by head-end id, in plan order and then label order. */
export const selectHeadEndLoads = createSelector(
  [selectPlans, selectNetwork, selectCabling],
  (plans, network, { runsByCameraId }): ReadonlyMap<string, HeadEndLoad> => {
    const demands = plans
      .flatMap(({ cameras }) => cameras)
      .flatMap((camera) => listCameraDemands(camera, runsByCameraId.get(camera.id) ?? [], network));
    const demandsByHeadEndId = groupBy(demands, ({ headEndId }) => headEndId);
    return new Map(
      [...network.headEndsById].map(([id, headEnd]) => [
        id,
        createLoad(headEnd, demandsByHeadEndId.get(id) ?? [], network),
      ]),
    );
  },
);
