import type { Camera } from '../../../core/model/camera';
import type { HeadEnd } from '../../../core/model/headEnd';
import { traceCablePath, type Network } from '../network';
import type { RoutingFrame } from './routingFrame';

export interface Assignment {
  readonly camera: Camera;
  readonly headEnd: HeadEnd;
  /** The right-angled distance, which is the horizontal length of the cable. */
  readonly distanceM: number;
}

/**
 * Pairs cameras with head-ends, shortest pair first, so that the last ports of a head-end go to its
 * nearest cameras. A riser uses the ports of the head-end that it leads to.
 */
export function assignHeadEnds(
  cameras: readonly Camera[],
  headEnds: readonly HeadEnd[],
  network: Network,
  frame: RoutingFrame,
): Assignment[] {
  const sources = cameras.map((camera) => ({ camera, ...frame.convertToFrame(camera) }));
  const candidates = headEnds.flatMap((headEnd) => {
    const target = frame.convertToFrame(headEnd);
    const { terminal } = traceCablePath(network, headEnd.id);
    return sources.map(({ camera, x, y }) => {
      const distanceM = Math.abs(target.x - x) + Math.abs(target.y - y);
      return { camera, headEnd, terminal, distanceM };
    });
  });
  candidates.sort((first, second) => first.distanceM - second.distanceM);

  const usedPortCountsById = new Map(network.usedPortCountsById);
  const assignmentsByCamera = new Map<Camera, Assignment>();
  for (const candidate of candidates) {
    const { camera, terminal } = candidate;
    if (assignmentsByCamera.has(camera)) continue;
    if (terminal) {
      const usedPortCount = usedPortCountsById.get(terminal.id) ?? 0;
      if (usedPortCount >= (terminal.portCount ?? Infinity)) continue;
      usedPortCountsById.set(terminal.id, usedPortCount + 1);
    }
    assignmentsByCamera.set(camera, candidate);
  }
  return [...assignmentsByCamera.values()];
}
