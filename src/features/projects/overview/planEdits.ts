import { collectIds } from '../../../core/collections/collectIds';
import type { HeadEnd } from '../../../core/model/headEnd';
import {
  findPlanDocument,
  updatePlanDocument,
  type ProjectDocument,
} from '../../../core/model/projectDocument';

export function renamePlan(
  document: ProjectDocument,
  planId: string,
  name: string,
): ProjectDocument {
  return updatePlanDocument(document, planId, (planDocument) => ({
    ...planDocument,
    plan: { ...planDocument.plan, name },
  }));
}

/** Moves a plan one position, and renumbers `order`, since an imported file may repeat a number. */
export function movePlan(
  document: ProjectDocument,
  planId: string,
  offset: -1 | 1,
): ProjectDocument {
  const index = document.plans.findIndex(({ plan }) => plan.id === planId);
  const moved = document.plans[index];
  const neighbour = document.plans[index + offset];
  if (!moved || !neighbour) return document;

  const plans = document.plans
    .map((entry) => (entry === moved ? neighbour : entry === neighbour ? moved : entry))
    .map((entry, order) =>
      entry.plan.order === order ? entry : { ...entry, plan: { ...entry.plan, order } },
    );
  return { ...document, plans };
}

/** Head-ends on other plans lose an upstream head-end that was on the deleted plan. */
export function deletePlan(document: ProjectDocument, planId: string): ProjectDocument {
  const deletedIds = collectIds(findPlanDocument(document, planId)?.headEnds ?? []);
  const disconnectUpstream = (headEnd: HeadEnd): HeadEnd =>
    headEnd.upstreamHeadEndId !== undefined && deletedIds.has(headEnd.upstreamHeadEndId)
      ? { ...headEnd, upstreamHeadEndId: undefined }
      : headEnd;
  const plans = document.plans
    .filter(({ plan }) => plan.id !== planId)
    .map((entry) => ({ ...entry, headEnds: entry.headEnds.map(disconnectUpstream) }));
  return { ...document, plans };
}
