import { convertToRadians } from '../../../src/core/geometry/angle';
import { createRectangleQuad, mapQuad } from '../../../src/core/geometry/homography';
import type { Point } from '../../../src/core/geometry/point';
import { listRingEdges } from '../../../src/core/geometry/polygon';
import { createImage } from './testImages';

export const SHEET_SIZE_M = { width: 20, height: 14 };
/** In metres on the sheet. Red to green is 14 m across, and red to blue is 9 m down. */
export const SHEET_DOTS = { red: { x: 3, y: 2 }, lime: { x: 17, y: 2 }, blue: { x: 3, y: 11 } };

export interface PhotoOptions {
  readonly yawDeg?: number;
  readonly pitchDeg?: number;
  readonly focalLength35Mm?: number;
  readonly widthPx?: number;
  readonly heightPx?: number;
}

/** A pinhole camera that looks at the centre of the sheet from an angle. */
export function createSheetCamera({
  yawDeg = 35,
  pitchDeg = 0,
  focalLength35Mm = 26,
  widthPx = 1600,
  heightPx = 1200,
}: PhotoOptions) {
  const focalLengthPx = (focalLength35Mm / 43.267) * Math.hypot(widthPx, heightPx);
  const distanceM = (SHEET_SIZE_M.width * focalLengthPx) / (0.62 * widthPx);
  const [yawRad, pitchRad] = [yawDeg, pitchDeg].map(convertToRadians);

  const projectPoint = (point: Point): Point => {
    const x = point.x - SHEET_SIZE_M.width / 2;
    const y = point.y - SHEET_SIZE_M.height / 2;
    const yawedZ = x * Math.sin(yawRad);
    const depthM = distanceM + y * Math.sin(pitchRad) + yawedZ * Math.cos(pitchRad);
    const pitchedY = y * Math.cos(pitchRad) - yawedZ * Math.sin(pitchRad);
    return {
      x: widthPx / 2 + (focalLengthPx * x * Math.cos(yawRad)) / depthM,
      y: heightPx / 2 + (focalLengthPx * pitchedY) / depthM,
    };
  };
  const corners = mapQuad(
    createRectangleQuad(SHEET_SIZE_M.width, SHEET_SIZE_M.height),
    projectPoint,
  );
  return { widthPx, heightPx, projectPoint, corners };
}

/** A JPEG of a framed sheet with three dots and a few walls, and the sheet's corners in it. */
export async function createPlanPhoto(options: PhotoOptions = {}) {
  const { widthPx, heightPx, projectPoint, corners } = createSheetCamera(options);
  const bytes = await createImage({ widthPx, heightPx, format: 'jpeg' }, (painter) => {
    const rooms = [4, 8, 12].map((x) =>
      mapQuad(createRectangleQuad(4, 8), (point) =>
        projectPoint({ x: point.x + x, y: point.y + 4 }),
      ),
    );
    for (const { start, end } of [corners, ...rooms].flatMap(listRingEdges)) {
      painter.drawLine(start, end, widthPx / 300);
    }
    for (const [color, point] of Object.entries(SHEET_DOTS))
      painter.drawDot(projectPoint(point), color);
  });
  return { bytes, corners, widthPx, heightPx };
}
