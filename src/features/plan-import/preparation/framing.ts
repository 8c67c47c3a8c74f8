import {
  applyHomography,
  computeRectifyingHomography,
  computeUnitSquareHomography,
  createRectangleQuad,
  mapQuad,
  type Quad,
} from '../../../core/geometry/homography';
import { computeDistance, isSamePoint, type Point } from '../../../core/geometry/point';
import { listRingEdges } from '../../../core/geometry/polygon';
import type { ImageSize } from '../../../core/images/imageLayout';

/** The part of an image that becomes the plan. */
export interface Framing {
  /** Clockwise, 0 to 3. */
  readonly quarterTurnCount: number;
  /** Fractions of the turned image's width and height. */
  readonly corners: Quad;
}

export const WHOLE_IMAGE: Framing = { quarterTurnCount: 0, corners: createRectangleQuad(1, 1) };

const MIN_SIDE_FRACTION = 0.03;
/** The sine of 20°: corners must have angles between 20° and 160°. */
const MIN_CORNER_SINE = 0.342;
const ROUNDING_TOLERANCE = 1e-9;

function turnPoint({ x, y }: Point): Point {
  return { x: 1 - y, y: x };
}

function createBoxQuad(minX: number, minY: number, maxX: number, maxY: number): Quad {
  return mapQuad(WHOLE_IMAGE.corners, ({ x, y }) => ({ x: x ? maxX : minX, y: y ? maxY : minY }));
}

export function turnFraming({ quarterTurnCount, corners: [a, b, c, d] }: Framing): Framing {
  return {
    quarterTurnCount: (quarterTurnCount + 1) % 4,
    corners: mapQuad([d, a, b, c], turnPoint),
  };
}

export function getTurnedSize(size: ImageSize, { quarterTurnCount }: Framing): ImageSize {
  return quarterTurnCount % 2 === 0 ? size : { widthPx: size.heightPx, heightPx: size.widthPx };
}

export function scaleCorners(corners: Quad, { widthPx, heightPx }: ImageSize): Quad {
  return mapQuad(corners, ({ x, y }) => ({ x: x * widthPx, y: y * heightPx }));
}

/** The corners as fractions of the image before it was turned, in the output's order. */
export function computeSourceCorners({ quarterTurnCount, corners }: Framing): Quad {
  let sourceCorners = corners;
  for (let turnCount = quarterTurnCount; turnCount % 4 !== 0; turnCount++) {
    sourceCorners = mapQuad(sourceCorners, turnPoint);
  }
  return sourceCorners;
}

export function moveCorner(corners: Quad, movedIndex: number, point: Point): Quad {
  return mapQuad(corners, (corner, index) => (index === movedIndex ? point : corner));
}

/** Moves a corner of a rectangle with its two edges, which stop short of the opposite ones. */
function moveRectangleCorner([min, , max]: Quad, index: number, point: Point): Quad {
  const isLeft = index === 0 || index === 3;
  const isTop = index < 2;
  const gap = 2 * MIN_SIDE_FRACTION;
  return createBoxQuad(
    isLeft ? Math.max(0, Math.min(point.x, max.x - gap)) : min.x,
    isTop ? Math.max(0, Math.min(point.y, max.y - gap)) : min.y,
    isLeft ? max.x : Math.min(1, Math.max(point.x, min.x + gap)),
    isTop ? max.y : Math.min(1, Math.max(point.y, min.y + gap)),
  );
}

function isInsideImage({ x, y }: Point): boolean {
  return Math.min(x, y) >= -ROUNDING_TOLERANCE && Math.max(x, y) <= 1 + ROUNDING_TOLERANCE;
}

/** The same for a rectangle that is seen at an angle. An unusable result leaves `corners` as is. */
function movePerspectiveCorner(corners: Quad, index: number, point: Point): Quad {
  const { x, y } = applyHomography(computeRectifyingHomography(corners, 1, 1), point);
  const [minX, maxX] = index === 0 || index === 3 ? [x, 1] : [0, x];
  const [minY, maxY] = index < 2 ? [y, 1] : [0, y];
  const homography = computeUnitSquareHomography(corners);
  const moved = mapQuad(createBoxQuad(minX, minY, maxX, maxY), (corner) =>
    applyHomography(homography, corner),
  );
  const isUsable =
    minX < maxX && minY < maxY && moved.every(isInsideImage) && !findCornerProblem(moved);
  return isUsable ? moved : corners;
}

/** Crops without changing the perspective, so that a straightened sheet stays straight. */
export function moveCropCorner(corners: Quad, index: number, point: Point): Quad {
  const move = hasPerspective({ corners }) ? movePerspectiveCorner : moveRectangleCorner;
  return move(corners, index, point);
}

export function hasPerspective({ corners: [a, b, c, d] }: Pick<Framing, 'corners'>): boolean {
  return a.y !== b.y || b.x !== c.x || c.y !== d.y || d.x !== a.x;
}

export function isWholeImage({ quarterTurnCount, corners }: Framing): boolean {
  const [topLeft, , bottomRight] = corners;
  return (
    quarterTurnCount === 0 &&
    !hasPerspective({ corners }) &&
    isSamePoint(topLeft, { x: 0, y: 0 }) &&
    isSamePoint(bottomRight, { x: 1, y: 1 })
  );
}

/** Why `corners` cannot be the view of a rectangle, if they cannot. */
export function findCornerProblem(corners: Quad): 'collapsed' | 'crossed' | undefined {
  const edges = listRingEdges(corners);
  if (edges.some(({ start, end }) => computeDistance(start, end) < MIN_SIDE_FRACTION)) {
    return 'collapsed';
  }
  const cornerSines = edges.map(({ start, end }, index) => {
    const next = corners[(index + 2) % 4] ?? start;
    const cross = (end.x - start.x) * (next.y - end.y) - (end.y - start.y) * (next.x - end.x);
    return cross / (computeDistance(start, end) * computeDistance(end, next));
  });
  const minSine = Math.min(...cornerSines);
  if (minSine < 0) return 'crossed';
  return minSine < MIN_CORNER_SINE ? 'collapsed' : undefined;
}
