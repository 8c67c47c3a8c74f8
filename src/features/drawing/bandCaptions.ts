import { offsetByBearing } from '../../core/geometry/angle';
import type { Point } from '../../core/geometry/point';
import { isPointInRing } from '../../core/geometry/polygon';
import type { Camera } from '../../core/model/camera';
import { getCone } from '../coverage/coverageCache';
import type { CoverageScene } from '../coverage/scene';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../optics/doriLevels';
import type { CaptionPlacer } from './captionPlacer';
import { computeNightRadiusPx, computeReachPx, findBandedCamera } from './coneLayer';
import { projectPoint, type DrawingContext } from './drawingContext';
import { createCentredBox, measureLabel, ROTATION_HANDLE_DISTANCE_DP } from './markerSizes';
import type { Rings } from './pathData';

const BEARING_OFFSETS_DEG = [0, -14, 14, -28, 28, -42, 42];
/** Positions across a band, from its inner edge (0) to its outer edge (1), best first. */
const BAND_FRACTIONS = [0.5, 0.75, 0.25, 0.08];

function isPointInRings(point: Point, rings: Rings): boolean {
  return rings.filter((ring) => isPointInRing(point, ring)).length % 2 === 1;
}

/** Points at the given distances from `camera` that lie inside `cone`, near its centre line first. */
function listPointsInCone(camera: Camera, cone: Rings, distancesPx: readonly number[]): Point[] {
  return BEARING_OFFSETS_DEG.flatMap((offsetDeg) =>
    distancesPx.map((distancePx) =>
      offsetByBearing(camera, camera.bearingDeg + offsetDeg, distancePx),
    ),
  ).filter((point) => isPointInRings(point, cone));
}

function placeCameraBands(
  camera: Camera,
  scene: CoverageScene,
  placer: CaptionPlacer,
  context: DrawingContext,
) {
  const { palette } = context;
  const projectPoints = (points: Point[]) => points.map((point) => projectPoint(point, context));
  const handleDistances = context.isPrinted
    ? []
    : [ROTATION_HANDLE_DISTANCE_DP / 2, ROTATION_HANDLE_DISTANCE_DP];
  for (const distance of handleDistances) {
    const handlePoint = offsetByBearing(camera, camera.bearingDeg, distance / context.scale);
    placer.reserveBox(createCentredBox(projectPoint(handlePoint, context), 26));
  }

  let innerRadiusPx = 0;
  for (const level of DORI_LEVELS_NEAR_TO_FAR) {
    const outerRadiusPx = computeReachPx(camera, level, scene);
    const distancesPx = BAND_FRACTIONS.map(
      (fraction) => innerRadiusPx + (outerRadiusPx - innerRadiusPx) * fraction,
    );
    const centres = projectPoints(
      listPointsInCone(camera, getCone(camera, scene, level), distancesPx),
    );
    const colors = { background: palette.level[level], text: palette.onLevel[level] };
    const placeText = (text: string) =>
      placer.placeCaption(`band-${level}`, measureLabel(text), centres, colors);
    if (!placeText(DORI_LEVELS[level].name)) placeText(level);
    innerRadiusPx = outerRadiusPx;
  }

  const nightRadiusPx = computeNightRadiusPx(camera, scene);
  if (nightRadiusPx === undefined) return;
  placer.placeCaption(
    'night-range',
    measureLabel('Night range'),
    projectPoints(listPointsInCone(camera, getCone(camera, scene, 'D'), [nightRadiusPx])),
    { background: palette.ink, text: palette.paper },
  );
}

/** Names the night range and the bands of the selected camera; a narrow band gets only its letter. */
export function placeBandCaptions(placer: CaptionPlacer, context: DrawingContext): void {
  if (context.hasBandCaptions === false) return;
  const camera = findBandedCamera(context);
  if (camera && context.scene) placeCameraBands(camera, context.scene, placer, context);
}
