import type { Bounds } from '../../core/geometry/bounds';
import type { DoriLevel } from '../../core/model/fields';
import type { Plan } from '../../core/model/plan';
import { DORI_LEVELS_FAR_TO_NEAR } from '../optics/doriLevels';
import type { DrawingContext } from './drawingContext';
import type { DrawingPalette } from './palette';
import { getRingsPath } from './pathCache';
import { formatPolyline } from './pathData';
import { mergePaths, type PathShape } from './shapes';

const HATCH_SPACING = 9;

/** Over an image the fills are translucent, so that the drawing shows through all four of them. */
const IMAGE_OPACITIES: Record<DoriLevel, number> = { D: 0.4, O: 0.28, R: 0.3, I: 0.4 };

function getMapOpacity({ imageUri }: Pick<Plan, 'imageUri'>, level: DoriLevel): number {
  return imageUri === undefined ? 0.9 : IMAGE_OPACITIES[level];
}

function parseHexColor(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

/** The colour that each level has on the map, after the translucent fills have stacked. For legends. */
export function computeMapColors(
  plan: Pick<Plan, 'imageUri'>,
  palette: DrawingPalette,
): Record<DoriLevel, string> {
  const colors = { ...palette.level };
  let channels = parseHexColor(palette.paper);
  for (const level of DORI_LEVELS_FAR_TO_NEAR) {
    const below = channels;
    const opacity = getMapOpacity(plan, level);
    channels = parseHexColor(palette.level[level]).map((channel, index) =>
      Math.round(channel * opacity + (below[index] ?? 0) * (1 - opacity)),
    );
    colors[level] = `rgb(${channels.join(', ')})`;
  }
  return colors;
}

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

export function drawSightLines({ coverageMap, palette, scale }: DrawingContext): PathShape[] {
  const paths =
    coverageMap?.sightLines?.map(({ start, end }) => formatPolyline([start, end])) ?? [];
  return [
    ...mergePaths('sight-line-halos', paths, {
      stroke: palette.paper,
      strokeOpacity: 0.7,
      strokeWidth: 4 / scale,
    }),
    ...mergePaths('sight-lines', paths, {
      stroke: palette.ink,
      strokeWidth: 1.5 / scale,
      dashLengths: [4 / scale, 5 / scale],
    }),
  ];
}

export function drawCoverageMap(context: DrawingContext): PathShape[] {
  const { coverageMap, cullBounds, palette, plan, scale } = context;
  if (!coverageMap) return [];

  // Each outline contains the better levels, which are painted over it.
  const bands = DORI_LEVELS_FAR_TO_NEAR.flatMap((level) =>
    mergePaths(
      `map-${level}`,
      coverageMap.levelCones[level].map((cone) => getRingsPath(cone, cullBounds)),
      { fill: palette.level[level], fillOpacity: getMapOpacity(plan, level) },
    ),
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
