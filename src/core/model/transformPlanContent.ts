import { computeBearingDeg, offsetByBearing } from '../geometry/angle';
import type { Point } from '../geometry/point';
import type { PlanContent } from './planDocument';

/** Moves everything drawn on a plan by `mapPoint`, which must be affine. Cameras keep their aim. */
export function transformPlanContent(
  content: PlanContent,
  mapPoint: (point: Point) => Point,
): PlanContent {
  const moveMarker = <Marker extends Point>(marker: Marker): Marker => ({
    ...marker,
    ...mapPoint(marker),
  });
  const moveLine = <Line extends { readonly points: readonly Point[] }>(line: Line): Line => ({
    ...line,
    points: line.points.map(mapPoint),
  });

  return {
    cameras: content.cameras.map((camera) => {
      const aimPoint = offsetByBearing(camera, camera.bearingDeg, 1);
      const bearingDeg = computeBearingDeg(mapPoint(camera), mapPoint(aimPoint));
      return { ...moveMarker(camera), bearingDeg };
    }),
    headEnds: content.headEnds.map(moveMarker),
    labels: content.labels.map(moveMarker),
    routes: content.routes.map(moveLine),
    walls: content.walls.map(moveLine),
    areas: content.areas.map(moveLine),
  };
}
