import type { Point } from '../../../core/geometry/point';
import { isPointInRing } from '../../../core/geometry/polygon';
import type { CoverageArea } from '../../../core/model/coverageArea';
import { createId } from '../../../core/model/createId';
import type { PlanDocument } from '../../../core/model/planDocument';

/**
 * New areas for `outlines`, which require the plan's cone level. Each takes the name of a label
 * inside it, or else the first free one of "Area 1", "Area 2" and so on.
 */
export function createAreas(
  outlines: readonly (readonly Point[])[],
  { plan, areas, labels }: PlanDocument,
): CoverageArea[] {
  const usedNames = new Set(areas.map(({ name }) => name));
  let areaNumber = 1;
  return outlines.map((points) => {
    while (usedNames.has(`Area ${areaNumber}`)) areaNumber += 1;
    const label = labels.find(
      (entry) => !usedNames.has(entry.text) && isPointInRing(entry, points),
    );
    const name = label?.text ?? `Area ${areaNumber}`;
    usedNames.add(name);
    return { id: createId(), planId: plan.id, name, requiredLevel: plan.coneLevel, points };
  });
}
