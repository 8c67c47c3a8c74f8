import { computeBounds, hasBoundsOverlap } from '../../core/geometry/bounds';
import { clampNumber } from '../../core/geometry/clamp';
import type { Point } from '../../core/geometry/point';
import type { CoverageArea } from '../../core/model/coverageArea';
import { splitBySelection, type DrawingContext } from './drawingContext';
import { getPolylinePath } from './pathCache';
import { formatRings } from './pathData';
import { mergePaths, type PathShape } from './shapes';

const WALL_THICKNESS_M = 0.15;
/** On a whole site, even a thin line would fill the rooms if it stood for more than this. */
const MAX_DRAWN_THICKNESS_M = 0.5;
const MAX_WALL_WIDTH = 4;
const MAX_CABLE_WIDTH = 1.75;
const SELECTION_HALO_WIDTH = 12;

function listPaths(lines: readonly { points: readonly Point[] }[], context: DrawingContext) {
  return lines.map(({ points }) => getPolylinePath(points, context.cullBounds));
}

/** Walls get thinner when zoomed out, so that small rooms stay open. */
function computeWallWidth({ plan, scale, detail, content }: DrawingContext): number {
  if (detail === 'thumbnail') return clampNumber(4 / Math.sqrt(content.walls.length), 0.15, 1);
  if (plan.pxPerMetre === undefined) return MAX_WALL_WIDTH / 2;
  const unitsPerMetre = plan.pxPerMetre * scale;
  const minWidth = clampNumber(MAX_DRAWN_THICKNESS_M * unitsPerMetre, 0.4, 1.25);
  return clampNumber(WALL_THICKNESS_M * unitsPerMetre, minWidth, MAX_WALL_WIDTH);
}

export function drawWalls(context: DrawingContext): PathShape[] {
  const { palette, scale } = context;
  const { selected, unselected } = splitBySelection(context.content.walls, context);
  const selectedPaths = listPaths(selected, context);
  const strokeWidth = computeWallWidth(context) / scale;
  return [
    ...mergePaths('walls', listPaths(unselected, context), { stroke: palette.ink, strokeWidth }),
    ...mergePaths('wall-halos', selectedPaths, {
      stroke: palette.accent,
      strokeOpacity: 0.25,
      strokeWidth: SELECTION_HALO_WIDTH / scale,
    }),
    ...mergePaths('selected-walls', selectedPaths, { stroke: palette.accent, strokeWidth }),
  ];
}

export function drawCables(context: DrawingContext): PathShape[] {
  const { palette, scale } = context;
  const { selected, unselected } = splitBySelection(context.content.routes, context);
  const selectedPaths = listPaths(selected, context);
  return [
    ...mergePaths('cables', listPaths(unselected, context), {
      stroke: palette.cable,
      strokeWidth: Math.min(MAX_CABLE_WIDTH, 0.7 * computeWallWidth(context)) / scale,
    }),
    ...mergePaths('cable-halos', selectedPaths, {
      stroke: palette.cable,
      strokeOpacity: 0.25,
      strokeWidth: SELECTION_HALO_WIDTH / scale,
    }),
    ...mergePaths('selected-cables', selectedPaths, {
      stroke: palette.cable,
      strokeWidth: 3.5 / scale,
    }),
  ];
}

export function drawAreas(context: DrawingContext): PathShape[] {
  const { palette, scale, cullBounds } = context;
  const { selected, unselected } = splitBySelection(context.content.areas, context);
  const formatArea = ({ points }: CoverageArea) =>
    hasBoundsOverlap(computeBounds(points), cullBounds) ? formatRings([points]) : '';
  return [
    ...mergePaths('areas', unselected.map(formatArea), {
      stroke: palette.area,
      strokeWidth: 1.5 / scale,
      dashLengths: [6 / scale, 5 / scale],
    }),
    ...mergePaths('selected-areas', selected.map(formatArea), {
      fill: palette.area,
      fillOpacity: 0.12,
      stroke: palette.area,
      strokeWidth: 2.5 / scale,
    }),
  ];
}
