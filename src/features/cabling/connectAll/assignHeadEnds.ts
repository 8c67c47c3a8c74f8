import FlatQueue from 'flatqueue';
import type { Point } from '../../../core/geometry/point';
import type { Camera } from '../../../core/model/camera';
import type { HeadEnd } from '../../../core/model/headEnd';
import { canConnectUpstream, traceCablePath, type Network } from '../network';
import type { RoutingFrame } from './routingFrame';

export interface Assignment {
  /** A camera, or a switch that needs an uplink. */
  readonly source: Camera | HeadEnd;
  readonly headEnd: HeadEnd;
}

interface Devices {
  readonly cameras: readonly Camera[];
  readonly switches: readonly HeadEnd[];
  readonly headEnds: readonly HeadEnd[];
}

interface Target extends Point {
  readonly headEnd: HeadEnd;
  readonly terminal: HeadEnd | undefined;
}

/** An uplink leads to the upstream that the user chose for the switch, or else to a recorder. */
export function canTakeUplink(network: Network, switchId: string, headEnd: HeadEnd): boolean {
  if (!canConnectUpstream(network, switchId, headEnd.id)) return false;
  const upstream = network.upstreamsById.get(switchId);
  const { terminal } = traceCablePath(network, headEnd.id);
  return upstream ? upstream === headEnd || upstream === terminal : terminal?.kind === 'recorder';
}

/**
 * Pairs sources with head-ends by right-angled distance, shortest pair first, so that the last ports
 * of a head-end go to its nearest cameras. Uplinks get their ports before any camera. A riser uses
 * the ports of the head-end that it leads to.
 */
export function assignHeadEnds(
  { cameras, switches, headEnds }: Devices,
  network: Network,
  frame: RoutingFrame,
): Assignment[] {
  const usedPortCountsById = new Map(network.usedPortCountsById);
  const getUsedPortCount = ({ id }: HeadEnd) => usedPortCountsById.get(id) ?? 0;
  const hasFreePort = ({ terminal }: Target) =>
    !terminal || getUsedPortCount(terminal) < (terminal.portCount ?? Infinity);
  let freeTargets = headEnds
    .map((headEnd) => ({
      ...frame.convertToFrame(headEnd),
      headEnd,
      terminal: traceCablePath(network, headEnd.id).terminal,
    }))
    .filter(hasFreePort);

  function assignSources<Source extends Camera | HeadEnd>(
    sources: readonly Source[],
    listTargets: (source: Source) => readonly Target[],
  ): Assignment[] {
    const queue = new FlatQueue<{ source: Source; target: Target }>();
    function enqueueSource(source: Source): void {
      const { x, y } = frame.convertToFrame(source);
      const targets = listTargets(source);
      const distancesM = targets.map((target) => Math.abs(target.x - x) + Math.abs(target.y - y));
      const minDistanceM = Math.min(...distancesM);
      const target = targets[distancesM.indexOf(minDistanceM)];
      if (target) queue.push({ source, target }, minDistanceM);
    }
    sources.forEach(enqueueSource);

    const assignments: Assignment[] = [];
    for (let pair = queue.pop(); pair; pair = queue.pop()) {
      const { source, target } = pair;
      if (!hasFreePort(target)) {
        enqueueSource(source);
        continue;
      }
      const { headEnd, terminal } = target;
      assignments.push({ source, headEnd });
      if (terminal) usedPortCountsById.set(terminal.id, getUsedPortCount(terminal) + 1);
      if (!hasFreePort(target)) freeTargets = freeTargets.filter(hasFreePort);
    }
    return assignments;
  }

  const uplinkAssignments = assignSources(switches, ({ id }) =>
    freeTargets.filter(({ headEnd }) => canTakeUplink(network, id, headEnd)),
  );
  return [...assignSources(cameras, () => freeTargets), ...uplinkAssignments];
}
