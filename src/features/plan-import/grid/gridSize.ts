import { z } from 'zod';
import { GRID_PX_PER_METRE, gridSideSchema, type Plan } from '../../../core/model/plan';
import type { PlanContent } from '../../../core/model/planDocument';

export const gridSizeSchema = z.object({ gridWidthM: gridSideSchema, gridHeightM: gridSideSchema });
export type GridSize = z.infer<typeof gridSizeSchema>;

export function computeGridFields(
  { gridWidthM, gridHeightM }: GridSize,
  pxPerMetre = GRID_PX_PER_METRE,
) {
  return {
    gridWidthM,
    gridHeightM,
    widthPx: Math.max(1, Math.round(gridWidthM * pxPerMetre)),
    heightPx: Math.max(1, Math.round(gridHeightM * pxPerMetre)),
  };
}

export function getGridSize(plan: Plan): GridSize {
  const pxPerMetre = plan.pxPerMetre ?? GRID_PX_PER_METRE;
  return {
    gridWidthM: plan.gridWidthM ?? plan.widthPx / pxPerMetre,
    gridHeightM: plan.gridHeightM ?? plan.heightPx / pxPerMetre,
  };
}

/** Counts the entities that reach past the right or bottom edge. */
export function countEntitiesOutside(
  { cameras, headEnds, labels, routes, walls, areas }: PlanContent,
  { widthPx, heightPx }: Pick<Plan, 'widthPx' | 'heightPx'>,
): number {
  return [
    ...[...cameras, ...headEnds, ...labels].map((marker) => [marker]),
    ...[...routes, ...walls, ...areas].map(({ points }) => points),
  ].filter((points) => points.some(({ x, y }) => x > widthPx || y > heightPx)).length;
}
