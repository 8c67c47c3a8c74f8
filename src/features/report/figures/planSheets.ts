import { expandBounds, type Bounds } from '../../../core/geometry/bounds';
import { clampNumber } from '../../../core/geometry/clamp';
import type { PlanDocument } from '../../../core/model/planDocument';
import type { PageSize } from '../../../core/services/services';
import { countOmittedCaptions } from '../../drawing/drawPlan';
import { computeDrawnExtent, computePlanExtent } from '../../drawing/planExtent';
import {
  fitFrame,
  fitSnugFrame,
  FRAME_PADDING,
  LARGE_POINTS_PER_UNIT,
  MIN_POINTS_PER_UNIT,
  type FigureFrame,
} from './figureFrame';
import { createDrawingOptions } from './planFigure';

/** With less paper per marker than this, markers and captions hide the plan under them. */
const MIN_AREA_PER_MARKER_PT2 = 6500;
const MIN_CROWDED_MARKER_COUNT = 30;
const MAX_LARGE_MARKER_COUNT = 16;
const MAX_TILES_PER_SIDE = 12;
/** A tiling is tried only if it shows the plan this much larger than the one before it. */
const MIN_SCALE_GAIN = 1.1;

/** The whole plan in one figure, or the enlarged sheets that a key plan refers to. */
type PlanSheets =
  { readonly whole: FigureFrame } | { readonly enlargements: readonly FigureFrame[] };

interface SheetSpace {
  /** The whole plan's limit when the camera table is to share its page. */
  readonly sharedSize: PageSize;
  /** The whole plan's limit when it has the rest of its page. */
  readonly fullSize: PageSize;
  readonly enlargementSize: PageSize;
}

function countOmissions(document: PlanDocument, frame: FigureFrame, targetHeightM: number): number {
  return countOmittedCaptions(document, createDrawingOptions(frame, targetHeightM));
}

function countMarkers({ cameras, headEnds }: PlanDocument): number {
  return cameras.length + headEnds.length;
}

export function isCrowded(document: PlanDocument, extent: Bounds, scale: number): boolean {
  const markerCount = countMarkers(document);
  const areaPx2 = (extent.maxX - extent.minX) * (extent.maxY - extent.minY);
  const areaPt2 = areaPx2 * (scale * MIN_POINTS_PER_UNIT) ** 2;
  return markerCount >= MIN_CROWDED_MARKER_COUNT && areaPt2 < MIN_AREA_PER_MARKER_PT2 * markerCount;
}

/** A frame with large markers and captions; undefined when the plan has no room for them. */
export function fitLargeCaptionFrame(
  document: PlanDocument,
  extent: Bounds,
  maxSize: PageSize,
  targetHeightM: number,
): FigureFrame | undefined {
  if (countMarkers(document) > MAX_LARGE_MARKER_COUNT) return undefined;
  const frame = fitSnugFrame(extent, { ...maxSize, pointsPerUnit: LARGE_POINTS_PER_UNIT });
  return countOmissions(document, frame, targetHeightM) === 0 ? frame : undefined;
}

interface Tiling {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly isTurned: boolean;
  readonly scale: number;
}

function computeTile(
  extent: Bounds,
  { columnCount, rowCount }: Pick<Tiling, 'columnCount' | 'rowCount'>,
  tileIndex: number,
): Bounds {
  const width = (extent.maxX - extent.minX) / columnCount;
  const height = (extent.maxY - extent.minY) / rowCount;
  const minX = extent.minX + (tileIndex % columnCount) * width;
  const minY = extent.minY + Math.floor(tileIndex / columnCount) * height;
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

/** Ways to cut `extent` into equal tiles, from the fewest tiles and the smallest scale upwards. */
function listTilings(extent: Bounds, size: PageSize, singleSheetScale: number): Tiling[] {
  const counts = Array.from({ length: MAX_TILES_PER_SIDE }, (_, index) => index + 1);
  const tilings = [false, true].flatMap((isTurned) =>
    counts.flatMap((columnCount) =>
      counts.map((rowCount) => {
        const tile = computeTile(extent, { columnCount, rowCount }, 0);
        return { columnCount, rowCount, isTurned, scale: fitFrame(tile, size, isTurned).scale };
      }),
    ),
  );
  const countTiles = ({ columnCount, rowCount }: Tiling) => columnCount * rowCount;
  tilings.sort(
    (first, second) => countTiles(first) - countTiles(second) || second.scale - first.scale,
  );

  const usefulTilings: Tiling[] = [];
  for (const tiling of tilings) {
    const previousScale = usefulTilings.at(-1)?.scale ?? singleSheetScale;
    if (countTiles(tiling) > 1 && tiling.scale >= previousScale * MIN_SCALE_GAIN)
      usefulTilings.push(tiling);
  }
  return usefulTilings;
}

/** A frame for each tile that holds a camera, a head-end or a label. */
function listTileFrames(
  document: PlanDocument,
  extent: Bounds,
  tiling: Tiling,
  size: PageSize,
): FigureFrame[] {
  const findIndex = (position: number, min: number, max: number, count: number) =>
    clampNumber(Math.floor(((position - min) / (max - min)) * count), 0, count - 1);
  const tileIndexes = [...document.cameras, ...document.headEnds, ...document.labels].map(
    ({ x, y }) =>
      findIndex(y, extent.minY, extent.maxY, tiling.rowCount) * tiling.columnCount +
      findIndex(x, extent.minX, extent.maxX, tiling.columnCount),
  );
  return [...new Set(tileIndexes)]
    .sort((first, second) => first - second)
    .map((tileIndex) =>
      fitSnugFrame(computeTile(extent, tiling, tileIndex), size, tiling.isTurned),
    );
}

/** The first tiling that omits the fewest captions; undefined when none improves on `single`. */
function chooseTiling(
  document: PlanDocument,
  extent: Bounds,
  single: FigureFrame,
  size: PageSize,
  targetHeightM: number,
): Tiling | undefined {
  const tilings = listTilings(extent, size, single.scale);
  const roomyTilings = tilings.filter(({ scale }) => !isCrowded(document, extent, scale));
  let bestTiling: Tiling | undefined;
  let fewestOmissions = isCrowded(document, extent, single.scale)
    ? Infinity
    : countOmissions(document, single, targetHeightM);

  for (const tiling of roomyTilings.length > 0 ? roomyTilings : tilings.slice(-1)) {
    const { scale, isTurned } = tiling;
    const omissionCount = countOmittedCaptions(document, {
      ...createDrawingOptions({ ...single, scale, isTurned }, targetHeightM),
      visibleBounds: expandBounds(extent, FRAME_PADDING / scale),
    });
    if (omissionCount < fewestOmissions) {
      bestTiling = tiling;
      fewestOmissions = omissionCount;
    }
    if (omissionCount === 0) break;
  }
  return bestTiling;
}

/**
 * Captions have a minimum size, so a plan on which they do not all fit is shown larger: on a whole page,
 * cropped to what is drawn, turned, and at last split into sheets.
 */
export function layOutPlanSheets(
  document: PlanDocument,
  targetHeightM: number,
  { sharedSize, fullSize, enlargementSize }: SheetSpace,
): PlanSheets {
  const planExtent = computePlanExtent(document, targetHeightM);
  const largeCaptionFrame = fitLargeCaptionFrame(document, planExtent, sharedSize, targetHeightM);
  if (largeCaptionFrame) return { whole: largeCaptionFrame };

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
  if (legibleFrame) return { whole: legibleFrame };

  const single = fitSnugFrame(drawnExtent, fullSize);
  const tiling = chooseTiling(document, drawnExtent, single, enlargementSize, targetHeightM);
  if (!tiling) return { whole: single };
  return { enlargements: listTileFrames(document, drawnExtent, tiling, enlargementSize) };
}
