import { computeBearingDeg, normalizeBearing } from '../../../core/geometry/angle';
import type { Point } from '../../../core/geometry/point';
import { getPosition } from '../document/entities';
import type { SnapSource, SnapTarget } from '../document/snapping';
import type { ToolContext } from './tool';

const BEARING_STEP_DEG = 45;
const BEARING_TOLERANCE_DEG = 3;

/** The bearing of `camera` for a finger that points from `origin` to `point`. */
export function aimCamera(
  camera: Point,
  origin: Point,
  point: Point,
  context: ToolContext,
): { bearingDeg: number; snap?: SnapTarget } {
  const fingerBearingDeg = computeBearingDeg(origin, point);
  const snapToBearing: SnapSource = () => {
    const nearestDeg = Math.round(fingerBearingDeg / BEARING_STEP_DEG) * BEARING_STEP_DEG;
    if (Math.abs(nearestDeg - fingerBearingDeg) > BEARING_TOLERANCE_DEG) return undefined;
    const bearingDeg = normalizeBearing(nearestDeg);
    return { point: getPosition(camera), key: `bearing ${bearingDeg}`, bearingDeg };
  };
  const snap = context.snapPoint(point, [snapToBearing]);
  return { bearingDeg: snap?.bearingDeg ?? fingerBearingDeg, snap };
}
