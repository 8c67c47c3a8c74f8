import { convertToRadians } from '../../../core/geometry/angle';
import { clampNumber } from '../../../core/geometry/clamp';
import type { Point } from '../../../core/geometry/point';
import type { DoriLevel } from '../../../core/model/fields';
import type { FootprintCamera } from '../../coverage/coverageCamera';
import { computeFieldOfView } from '../../optics/fieldOfView';
import { computeGroundBands, type GroundBand } from './groundBands';

export const PERSON_HEIGHT_M = 1.75;
export const BAND_THICKNESS_PX = 8;

/** Room for the height label on the left, the camera marker above and the distances below. */
const MARGINS_PX = { left: 52, top: 34, bottom: 32 };
/** Extra room on the left for a camera that sees behind itself. */
const BEHIND_WIDTH_PX = 28;
const MIN_TICK_SPACING_PX = 36;
const EXTENT_MARGIN_FACTOR = 1.18;

export interface SideViewOptions {
  readonly targetHeightM: number;
  readonly widthPx: number;
  readonly heightPx: number;
  /** 'near' ends just after the Observation band, which leaves room for the short bands. */
  readonly extent?: 'near' | 'full';
  /** A distance that must be in the picture even if no band reaches it. */
  readonly includedDistanceM?: number;
}

export interface Span {
  readonly startX: number;
  readonly endX: number;
}

/** Pixels, with y down. The two axes have different scales, so drawn angles are not true angles. */
export interface SideView {
  readonly cameraPoint: Point;
  readonly groundY: number;
  readonly targetY: number;
  readonly horizontalPxPerM: number;
  readonly verticalPxPerM: number;
  /** The ground distance at the right edge. */
  readonly extentM: number;
  /** The vertical field of view as a polygon that starts at the camera. */
  readonly beam: readonly Point[];
  readonly axisEnd: Point;
  /** Overlapping, in painting order: Detection first. They hang below `groundY`. */
  readonly bands: readonly (Span & { readonly level: DoriLevel })[];
  readonly blindZone?: Span;
  /** Band ends, left to right, far enough apart for a label each. */
  readonly ticks: readonly { readonly x: number; readonly distanceM: number }[];
}

export function computeSideView(camera: FootprintCamera, options: SideViewOptions): SideView {
  const { targetHeightM, widthPx, heightPx, extent = 'full', includedDistanceM = 0 } = options;
  const groundBands = computeGroundBands(camera, targetHeightM);
  const outerBand = groundBands.at(-1);

  const groundY = heightPx - MARGINS_PX.bottom;
  const topM = Math.max(camera.mountHeightM, targetHeightM, PERSON_HEIGHT_M * 1.4);
  const verticalPxPerM = (groundY - MARGINS_PX.top) / topM;

  const seesBehind = outerBand !== undefined && outerBand.nearM < 0;
  const cameraX = MARGINS_PX.left + (seesBehind ? BEHIND_WIDTH_PX : 0);
  const aheadM =
    Math.max(computeShownDistanceM(groundBands, extent), includedDistanceM) * EXTENT_MARGIN_FACTOR;
  const horizontalPxPerM = Math.min(verticalPxPerM, (widthPx - cameraX) / aheadM);

  const cameraPoint = {
    x: cameraX,
    y: groundY - camera.mountHeightM * verticalPxPerM,
  };
  const convertToX = (distanceM: number) => cameraPoint.x + distanceM * horizontalPxPerM;
  const createSpan = (startM: number, endM: number) => ({
    startX: clampNumber(convertToX(startM), 0, widthPx),
    endX: clampNumber(convertToX(endM), 0, widthPx),
  });
  const frame = { cameraPoint, groundY, widthPx, horizontalPxPerM, verticalPxPerM };
  const extentM = (widthPx - cameraPoint.x) / horizontalPxPerM;
  const blindEndM = outerBand?.nearM ?? extentM;

  return {
    cameraPoint,
    groundY,
    targetY: groundY - targetHeightM * verticalPxPerM,
    horizontalPxPerM,
    verticalPxPerM,
    extentM,
    beam: computeBeam(camera, frame),
    axisEnd: castRay(convertToRadians(camera.tiltDeg), frame),
    bands: groundBands
      .map(({ level, nearM, farM }) => ({ level, ...createSpan(nearM, farM) }))
      .reverse(),
    blindZone: blindEndM > 0 ? createSpan(0, blindEndM) : undefined,
    ticks: selectTicks(groundBands, extentM, convertToX),
  };
}

function computeShownDistanceM(bands: readonly GroundBand[], extent: 'near' | 'full'): number {
  const observationBand = bands.find(({ level }) => level === 'O');
  const lastBand = (extent === 'near' && observationBand) || bands.at(-1);
  return Math.max(0, lastBand?.farM ?? 0);
}

function selectTicks(
  bands: readonly GroundBand[],
  extentM: number,
  convertToX: (distanceM: number) => number,
): SideView['ticks'] {
  const ticks: { x: number; distanceM: number }[] = [];
  for (const { farM } of [...bands].reverse()) {
    const x = convertToX(farM);
    const isClear = (ticks[0]?.x ?? Infinity) - x >= MIN_TICK_SPACING_PX;
    if (farM <= extentM && isClear) ticks.unshift({ x, distanceM: farM });
  }
  return ticks;
}

type Frame = Pick<SideView, 'cameraPoint' | 'groundY' | 'horizontalPxPerM' | 'verticalPxPerM'> & {
  readonly widthPx: number;
};

/** Where a ray from the camera, `depressionRad` below the horizon, leaves the picture. */
function castRay(depressionRad: number, frame: Frame): Point {
  const { cameraPoint, groundY, widthPx, horizontalPxPerM, verticalPxPerM } = frame;
  const stepX = Math.cos(depressionRad) * horizontalPxPerM;
  const stepY = Math.sin(depressionRad) * verticalPxPerM;
  const lengthM = Math.min(
    stepX === 0 ? Infinity : ((stepX > 0 ? widthPx : 0) - cameraPoint.x) / stepX,
    stepY === 0 ? Infinity : ((stepY > 0 ? groundY : 0) - cameraPoint.y) / stepY,
  );
  return { x: cameraPoint.x + stepX * lengthM, y: cameraPoint.y + stepY * lengthM };
}

function computeBeam(camera: FootprintCamera, frame: Frame): Point[] {
  const { cameraPoint, groundY, widthPx, horizontalPxPerM, verticalPxPerM } = frame;
  const halfAngleDeg = computeFieldOfView(camera).verticalDeg / 2;
  const upperRad = convertToRadians(camera.tiltDeg - halfAngleDeg);
  const lowerRad = convertToRadians(camera.tiltDeg + halfAngleDeg);
  const clockwiseCorners = [
    { x: 0, y: 0 },
    { x: widthPx, y: 0 },
    { x: widthPx, y: groundY },
    { x: 0, y: groundY },
  ];
  const cornersInBeam = clockwiseCorners.filter(({ x, y }) => {
    const depressionRad = Math.atan2(
      (y - cameraPoint.y) / verticalPxPerM,
      (x - cameraPoint.x) / horizontalPxPerM,
    );
    return depressionRad > upperRad && depressionRad < lowerRad;
  });
  return [cameraPoint, castRay(upperRad, frame), ...cornersInBeam, castRay(lowerRad, frame)];
}
