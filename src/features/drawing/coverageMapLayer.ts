import type { Bounds } from '../../core/geometry/bounds';
import { DORI_LEVELS_FAR_TO_NEAR } from '../optics/doriLevels';
import type { DrawingContext } from './drawingContext';
import { getRingsPath } from './pathCache';
import { formatPolyline } from './pathData';
import { mergePaths, type PathShape } from './shapes';

const HATCH_SPACING = 9;

/** Lines x + y = constant, anchored to the plan's origin so that panning does not shift them. */
function listHatchLines({ minX, minY, maxX, maxY }: Bounds, spacingPx: number): string[] {
  const lines: string[] = [];
  const firstSum = Math.ceil((minX + minY) / spacingPx) * spacingPx;
  for (let sum = firstSum; sum < maxX + maxY; sum += spacingPx) {
    lines.push(
      formatPolyline([
        { x: sum - minY, y: minY },
        { x: sum - maxY, y: maxY },
      ]),
    );
  }
  return lines;
}

export function drawCoverageMap(context: DrawingContext): PathShape[] {
  const { coverageMap, cullBounds, palette, plan, scale } = context;
  if (!coverageMap) return [];

  // Each outline contains the better levels, which are painted over it.
  const bands = DORI_LEVELS_FAR_TO_NEAR.flatMap((level) =>
    mergePaths(`map-${level}`, [getRingsPath(coverageMap.levelOutlines[level], cullBounds)], {
      fill: palette.level[level],
      fillOpacity: plan.imageUri === undefined ? 0.9 : 0.5,
    }),
  );

  const blindPath = getRingsPath(coverageMap.blindOutlines, cullBounds);
  if (blindPath === '') return bands;
  return [
    ...bands,
    ...mergePaths('map-blind', [blindPath], {
      fill: palette.blindSpot,
      fillOpacity: 0.12,
    }),
    ...mergePaths('map-hatching', listHatchLines(cullBounds, HATCH_SPACING / scale), {
      stroke: palette.blindSpot,
      strokeWidth: 1.25 / scale,
      clipPathData: blindPath,
    }),
  ];
}
