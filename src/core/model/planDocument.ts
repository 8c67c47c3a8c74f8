import type { CableRoute } from './cableRoute';
import type { Camera } from './camera';
import type { CoverageArea } from './coverageArea';
import type { HeadEnd } from './headEnd';
import type { Label } from './label';
import type { Plan } from './plan';
import type { Wall } from './wall';

/** Everything drawn on one plan. Array order has no meaning: sort where it is shown. */
export interface PlanContent {
  readonly cameras: readonly Camera[];
  readonly routes: readonly CableRoute[];
  readonly headEnds: readonly HeadEnd[];
  readonly labels: readonly Label[];
  readonly walls: readonly Wall[];
  readonly areas: readonly CoverageArea[];
}

/** Immutable: an unchanged entity keeps its reference, which saving and caching rely on. */
export interface PlanDocument extends PlanContent {
  readonly plan: Plan;
}

export type PlanCollectionName = keyof PlanContent;

export const PLAN_COLLECTION_NAMES = [
  'cameras',
  'routes',
  'headEnds',
  'labels',
  'walls',
  'areas',
] as const satisfies readonly PlanCollectionName[];

export function createPlanDocument(plan: Plan): PlanDocument {
  return { plan, cameras: [], routes: [], headEnds: [], labels: [], walls: [], areas: [] };
}
