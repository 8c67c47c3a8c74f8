import type { ProjectSession } from '../../core/database/projectSession';
import { createId } from '../../core/model/createId';
import { LIMITS } from '../../core/model/limits';
import { planSchema, type Plan } from '../../core/model/plan';
import { createPlanDocument } from '../../core/model/planDocument';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { UserFacingError } from '../../core/model/userFacingError';

type NewPlanFields = Pick<Plan, 'source' | 'widthPx' | 'heightPx' | 'coneLevel'> &
  Partial<Omit<Plan, 'id' | 'projectId' | 'order'>>;

export function countAddablePlans({ plans }: Pick<ProjectDocument, 'plans'>): number {
  return Math.max(0, LIMITS.planCount - plans.length);
}

export function suggestPlanName({ plans }: Pick<ProjectDocument, 'plans'>): string {
  const names = new Set(plans.map(({ plan }) => plan.name));
  let number = plans.length + 1;
  while (names.has(`Plan ${number}`)) number++;
  return `Plan ${number}`;
}

/** `name`, or "name (2)" and so on if a plan has it, within the length limit for names. */
function createUniqueName({ plans }: ProjectDocument, name: string): string {
  const names = new Set(plans.map(({ plan }) => plan.name));
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const candidate = name.slice(0, LIMITS.nameLength - suffix.length) + suffix;
    if (!names.has(candidate)) return candidate;
  }
}

function appendPlan(document: ProjectDocument, id: string, fields: NewPlanFields): ProjectDocument {
  const plan = planSchema.parse({
    ...fields,
    id,
    projectId: document.project.id,
    name: fields.name ? createUniqueName(document, fields.name) : suggestPlanName(document),
    order: (document.plans.at(-1)?.plan.order ?? -1) + 1,
  });
  return { ...document, plans: [...document.plans, createPlanDocument(plan)] };
}

/** Adds all of the plans or none, and resolves to their ids. */
export async function addPlans(
  session: ProjectSession,
  plans: readonly NewPlanFields[],
): Promise<string[]> {
  if (plans.length > countAddablePlans(session.getDocument())) {
    throw new UserFacingError(
      `Adding ${plans.length} plans exceeds the limit of ${LIMITS.planCount}`,
      `A project holds up to ${LIMITS.planCount} plans. Delete a plan, or start another project.`,
    );
  }
  const entries = plans.map((fields) => ({ id: createId(), fields }));
  await session.commit((document) =>
    entries.reduce((result, { id, fields }) => appendPlan(result, id, fields), document),
  );
  return entries.map(({ id }) => id);
}
