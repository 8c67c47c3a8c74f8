import { expandBounds, type Bounds } from '../../../core/geometry/bounds';
import { clampNumber } from '../../../core/geometry/clamp';
import type { Point } from '../../../core/geometry/point';
import type { PlanDocument } from '../../../core/model/planDocument';
import type { PageSize } from '../../../core/services/services';
import { countOmittedCaptions } from '../../drawing/drawPlan';
import { computeDrawnExtent, computePlanExtent } from '../../drawing/planExtent';
import { fitSnugFrame, FRAME_PADDING, POINTS_PER_UNIT, type FigureFrame } from './figureFrame';
import { createDrawingOptions } from './planFigure';

/** With less paper per marker than this, markers and captions hide the plan under them. */
const MIN_AREA_PER_MARKER_PT2 = 3600;
/** The columns and rows to try, in order. Each step enlarges the plan. */
const GRID_SIZES = [
  [2, 1],
  [1, 2],
  [3, 1],
  [2, 2],
  [1, 3],
  [3, 2],
  [2, 3],
  [3, 3],
  [4, 3],
  [3, 4],
  [4, 4],
  [6, 6],
  [8, 8],
] as const;

export interface PlanSheets {
  /** Shows the whole plan. With `enlargements` it is a key plan, without captions. */
  readonly main: FigureFrame;
  readonly enlargements: readonly FigureFrame[];
}

interface SheetSpace {
  /** The main figure's limit when the camera table is to share its page. */
  readonly sharedSize: PageSize;
  readonly fullSize: PageSize;
}

function listMarkerPoints({ cameras, headEnds, labels }: PlanDocument): Point[] {
  return [...cameras, ...headEnds, ...labels];
}

function countOmissions(document: PlanDocument, frame: FigureFrame, targetHeightM: number): number {
  return countOmittedCaptions(document, createDrawingOptions(frame, targetHeightM));
}

function isCrowded(document: PlanDocument, extent: Bounds, scale: number): boolean {
  const areaPx2 = (extent.maxX - extent.minX) * (extent.maxY - extent.minY);
  const areaPt2 = areaPx2 * (scale * POINTS_PER_UNIT) ** 2;
  return areaPt2 < MIN_AREA_PER_MARKER_PT2 * (document.cameras.length + document.headEnds.length);
}

/** Cuts `extent` into equal tiles, and returns a frame for each one that holds a marker or a label. */
function splitExtent(
  points: readonly Point[],
  extent: Bounds,
  [columnCount, rowCount]: readonly [number, number],
  size: PageSize,
): FigureFrame[] {
  const tileWidth = (extent.maxX - extent.minX) / columnCount;
  const tileHeight = (extent.maxY - extent.minY) / rowCount;
  const tileIndexes = new Set(
    points.map(({ x, y }) => {
      const column = clampNumber(Math.floor((x - extent.minX) / tileWidth), 0, columnCount - 1);
      const row = clampNumber(Math.floor((y - extent.minY) / tileHeight), 0, rowCount - 1);
      return row * columnCount + column;
    }),
  );
  return [...tileIndexes]
    .sort((first, second) => first - second)
    .map((tileIndex) => {
      const minX = extent.minX + (tileIndex % columnCount) * tileWidth;
      const minY = extent.minY + Math.floor(tileIndex / columnCount) * tileHeight;
      return fitSnugFrame({ minX, minY, maxX: minX + tileWidth, maxY: minY + tileHeight }, size);
    });
}

/**
 * Captions have one size, so a plan on which they do not all fit is shown larger: on a whole page,
 * cropped to what is drawn, turned, and at last split into sheets.
 */
export function layOutPlanSheets(
  document: PlanDocument,
  targetHeightM: number,
  { sharedSize, fullSize }: SheetSpace,
): PlanSheets {
  const planExtent = computePlanExtent(document, targetHeightM);
  const drawnExtent = computeDrawnExtent(document, targetHeightM);
  const singleFrames = [
    fitSnugFrame(planExtent, sharedSize),
    fitSnugFrame(drawnExtent, sharedSize),
    fitSnugFrame(drawnExtent, fullSize),
    fitSnugFrame(drawnExtent, fullSize, true),
  ];
  const legibleFrame = singleFrames.find(
    (frame) =>
      !isCrowded(document, drawnExtent, frame.scale) &&
      countOmissions(document, frame, targetHeightM) === 0,
  );
  if (legibleFrame) return { main: legibleFrame, enlargements: [] };

  const main = fitSnugFrame(drawnExtent, fullSize);
  const points = listMarkerPoints(document);
  let best = { enlargements: [] as FigureFrame[], omissionCount: Infinity };
  for (const gridSize of GRID_SIZES) {
    const enlargements = splitExtent(points, drawnExtent, gridSize, fullSize);
    const scale = enlargements[0]?.scale ?? 0;
    const isLast = gridSize === GRID_SIZES[GRID_SIZES.length - 1];
    if (!isLast && isCrowded(document, drawnExtent, scale)) continue;

    const visibleBounds = expandBounds(drawnExtent, FRAME_PADDING / scale);
    const omissionCount = countOmittedCaptions(document, {
      ...createDrawingOptions(main, targetHeightM),
      scale,
      visibleBounds,
    });
    if (omissionCount < best.omissionCount) best = { enlargements, omissionCount };
    if (omissionCount === 0) break;
  }

  // Markers at one position collide at any scale, and then more sheets do not help.
  const isImprovement =
    isCrowded(document, drawnExtent, main.scale) ||
    best.omissionCount < countOmissions(document, main, targetHeightM);
  return { main, enlargements: isImprovement ? best.enlargements : [] };
}
