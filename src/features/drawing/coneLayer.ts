import {
  computeBounds,
  expandBounds,
  hasBoundsOverlap,
  type Bounds,
} from '../../core/geometry/bounds';
import type { Camera } from '../../core/model/camera';
import type { DoriLevel } from '../../core/model/fields';
import { computeReachM } from '../coverage/footprint';
import { getBlindZone, getCone } from '../coverage/coverageCache';
import type { CoverageScene } from '../coverage/scene';
import { DORI_LEVELS, DORI_LEVELS_FAR_TO_NEAR } from '../optics/doriLevels';
import { splitBySelection, type DrawingContext } from './drawingContext';
import { getRingsPath } from './pathCache';
import { formatCircle, formatRings } from './pathData';
import { mergePaths, type PathShape } from './shapes';

const CONE_OPACITY = 0.13;
const FADE_STEP_OPACITY = 0.04;
/** The outlines of more cones than this merge into a solid fill on a thumbnail. */
const MAX_OUTLINED_THUMBNAIL_CONES = 20;
const BAND_OPACITIES: Record<DoriLevel, number> = { I: 0.64, R: 0.52, O: 0.42, D: 0.4 };

const reachBoundsByCamera = new WeakMap<Camera, { scene: CoverageScene; bounds: Bounds }>();

export function computeReachPx(camera: Camera, level: DoriLevel, scene: CoverageScene): number {
  const reachM = computeReachM(camera, scene.targetHeightM, DORI_LEVELS[level].densityPxPerM);
  return reachM * scene.pxPerMetre;
}

/** Contains everything that is drawn for `camera`, and needs no visibility pass. */
function getReachBounds(camera: Camera, scene: CoverageScene): Bounds {
  const cached = reachBoundsByCamera.get(camera);
  if (cached?.scene === scene) return cached.bounds;
  const bounds = expandBounds(computeBounds([camera]), computeReachPx(camera, 'D', scene));
  reachBoundsByCamera.set(camera, { scene, bounds });
  return bounds;
}

/** The camera that shows its four bands: the selection, when that is exactly one camera. */
export function findBandedCamera({ content, selectedIds }: DrawingContext): Camera | undefined {
  return selectedIds.size === 1 ? content.cameras.find(({ id }) => selectedIds.has(id)) : undefined;
}

/** One translucent fill per level from Detection inwards; where they stack, the cone darkens. */
function drawQuietCones(
  key: string,
  cameras: readonly Camera[],
  emphasis: number,
  scene: CoverageScene,
  { plan, palette, scale, cullBounds, detail }: DrawingContext,
): PathShape[] {
  const listConePaths = (level: DoriLevel) =>
    cameras.map((camera) => getRingsPath(getCone(camera, scene, level), cullBounds));
  if (detail === 'thumbnail') {
    return mergePaths(key, listConePaths(plan.coneLevel), {
      fill: palette.accent,
      fillOpacity: 0.22,
      stroke: cameras.length > MAX_OUTLINED_THUMBNAIL_CONES ? undefined : palette.accent,
      strokeOpacity: 0.5,
      strokeWidth: 0.5 / scale,
    });
  }

  const fadeLevels = DORI_LEVELS_FAR_TO_NEAR.slice(
    0,
    DORI_LEVELS_FAR_TO_NEAR.indexOf(plan.coneLevel),
  );
  const blindZonePaths = cameras.map((camera) =>
    getRingsPath(getBlindZone(camera, scene), cullBounds),
  );
  const ptzRingPaths = cameras
    .filter(({ cameraType }) => cameraType === 'ptz')
    .map((camera) => formatCircle(camera, computeReachPx(camera, plan.coneLevel, scene)));
  const fillFactor = emphasis * palette.coneOpacityFactor;
  const outline = { stroke: palette.accent, strokeOpacity: 0.5 * emphasis, strokeWidth: 1 / scale };
  return [
    ...fadeLevels.flatMap((level) =>
      mergePaths(`${key}-${level}`, listConePaths(level), {
        fill: palette.accent,
        fillOpacity: FADE_STEP_OPACITY * fillFactor,
      }),
    ),
    ...mergePaths(key, listConePaths(plan.coneLevel), {
      ...outline,
      strokeOpacity: 0.3 * emphasis,
      fill: palette.accent,
      fillOpacity: CONE_OPACITY * fillFactor,
    }),
    ...mergePaths(`${key}-blind-zones`, blindZonePaths, {
      ...outline,
      dashLengths: [1 / scale, 3 / scale],
    }),
    ...mergePaths(`${key}-ptz`, ptzRingPaths, { ...outline, dashLengths: [6 / scale, 6 / scale] }),
  ];
}

function drawBands(camera: Camera, scene: CoverageScene, context: DrawingContext): PathShape[] {
  const { palette, plan, scale, cullBounds } = context;
  const conePaths = DORI_LEVELS_FAR_TO_NEAR.map((level) =>
    getRingsPath(getCone(camera, scene, level), cullBounds),
  );
  const fills = DORI_LEVELS_FAR_TO_NEAR.flatMap((level, index) =>
    mergePaths(`band-${level}`, conePaths.slice(index, index + 2), {
      fill: palette.level[level],
      fillOpacity: BAND_OPACITIES[level] * palette.coneOpacityFactor,
      fillRule: 'evenodd',
    }),
  );
  const outline = { stroke: palette.accent, strokeWidth: 1.25 / scale };
  const ptzRingPath =
    camera.cameraType === 'ptz'
      ? formatCircle(camera, computeReachPx(camera, plan.coneLevel, scene))
      : '';
  return [
    ...fills,
    ...mergePaths('band-edges', conePaths, { ...outline, strokeOpacity: 0.55 }),
    ...mergePaths('band-blind-zone', [formatRings(getBlindZone(camera, scene))], {
      ...outline,
      dashLengths: [1 / scale, 3.5 / scale],
    }),
    ...mergePaths('band-ptz', [ptzRingPath], { ...outline, dashLengths: [6 / scale, 6 / scale] }),
    ...drawNightRange(camera, scene, context),
  ];
}

/** The horizontal distance at which the line of sight reaches the camera's night range. */
export function computeNightRadiusPx(camera: Camera, scene: CoverageScene): number | undefined {
  const heightDifferenceM = Math.abs(camera.mountHeightM - scene.targetHeightM);
  if (camera.nightRangeM === undefined || camera.nightRangeM <= heightDifferenceM) return undefined;
  return Math.sqrt(camera.nightRangeM ** 2 - heightDifferenceM ** 2) * scene.pxPerMetre;
}

function drawNightRange(
  camera: Camera,
  scene: CoverageScene,
  { palette, scale, cullBounds }: DrawingContext,
): PathShape[] {
  const radiusPx = computeNightRadiusPx(camera, scene);
  const clipPathData = getRingsPath(getCone(camera, scene, 'D'), cullBounds);
  if (radiusPx === undefined || clipPathData === '') return [];
  return mergePaths('night-range', [formatCircle(camera, radiusPx)], {
    stroke: palette.ink,
    strokeWidth: 1.5 / scale,
    dashLengths: [4 / scale, 5 / scale],
    clipPathData,
  });
}

export function drawCones(context: DrawingContext): PathShape[] {
  const { scene, cullBounds, coverageMap } = context;
  if (!scene) return [];

  const cameras = context.content.cameras.filter((camera) =>
    hasBoundsOverlap(getReachBounds(camera, scene), cullBounds),
  );
  const { selected, unselected } = splitBySelection(cameras, context);
  const bandedCamera = findBandedCamera(context);
  return [
    ...(coverageMap
      ? []
      : drawQuietCones('cones', unselected, bandedCamera ? 0.6 : 1, scene, context)),
    ...(bandedCamera
      ? drawBands(bandedCamera, scene, context)
      : drawQuietCones('selected-cones', selected, 1.8, scene, context)),
  ];
}
