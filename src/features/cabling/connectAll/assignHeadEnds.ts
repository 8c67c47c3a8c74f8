import FlatQueue from 'flatqueue';
import type { Point } from '../../../core/geometry/point';
import type { Camera } from '../../../core/model/camera';
import type { HeadEnd } from '../../../core/model/headEnd';
import { traceCablePath, type Network } from '../network';
import type { RoutingFrame } from './routingFrame';

export interface Assignment {
  readonly camera: Camera;
  readonly headEnd: HeadEnd;
}

interface Target extends Point {
  readonly headEnd: HeadEnd;
  readonly terminal: HeadEnd | undefined;
}

/**
 * Pairs cameras with head-ends by right-angled distance, shortest pair first, so that the last ports
 * of a head-end go to its nearest cameras. A riser uses the ports of the head-end that it leads to.
 */
export function assignHeadEnds(
  cameras: readonly Camera[],
  headEnds: readonly HeadEnd[],
  network: Network,
  frame: RoutingFrame,
): Assignment[] {
  const usedPortCountsById = new Map(network.usedPortCountsById);
  const hasFreePort = ({ terminal }: Target) =>
    !terminal || (usedPortCountsById.get(terminal.id) ?? 0) < (terminal.portCount ?? Infinity);
  let freeTargets = headEnds
    .map((headEnd) => ({
      ...frame.convertToFrame(headEnd),
      headEnd,
      terminal: traceCablePath(network, headEnd.id).terminal,
    }))
    .filter(hasFreePort);

  const queue = new FlatQueue<{ camera: Camera; target: Target }>();
  function enqueueCamera(camera: Camera): void {
    const { x, y } = frame.convertToFrame(camera);
    const distancesM = freeTargets.map((target) => Math.abs(target.x - x) + Math.abs(target.y - y));
    const minDistanceM = Math.min(...distancesM);
    const target = freeTargets[distancesM.indexOf(minDistanceM)];
    if (target) queue.push({ camera, target }, minDistanceM);
  }
  cameras.forEach(enqueueCamera);

  const assignments: Assignment[] = [];
  for (let pair = queue.pop(); pair; pair = queue.pop()) {
    const { camera, target } = pair;
    if (!hasFreePort(target)) {
      enqueueCamera(camera);
      continue;
    }
    assignments.push({ camera, headEnd: target.headEnd });
    const { terminal } = target;
    if (terminal) usedPortCountsById.set(terminal.id, (usedPortCountsById.get(terminal.id) ?? 0) + 1);
    if (!hasFreePort(target)) freeTargets = freeTargets.filter(hasFreePort);
  }
  return assignments;
}
