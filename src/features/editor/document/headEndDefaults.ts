import type { HeadEnd } from '../../../core/model/headEnd';
import type { ProjectDocument } from '../../../core/model/projectDocument';
import { createHeadEnd } from '../../cabling/headEnds';

type Plans = Pick<ProjectDocument, 'plans'>;

/** The recorders and switches of the project's other plans. */
function listRemoteTerminals({ plans }: Plans, planId: string): HeadEnd[] {
  return plans
    .flatMap(({ headEnds }) => headEnds)
    .filter((headEnd) => headEnd.planId !== planId && headEnd.kind !== 'riser');
}

/** The first head-end of a plan is a riser when another plan already has the equipment. */
export function suggestFirstHeadEndKind(project: Plans, planId: string): HeadEnd['kind'] {
  return listRemoteTerminals(project, planId).length > 0 ? 'riser' : 'recorder';
}

/** As `createHeadEnd`. A riser leads to the only recorder or switch on the other plans. */
export function createLinkedHeadEnd(
  project: Plans,
  fields: Parameters<typeof createHeadEnd>[1],
): HeadEnd {
  const headEnd = createHeadEnd(project, fields);
  const [terminal, ...otherTerminals] = listRemoteTerminals(project, fields.planId);
  const isLinked = fields.kind === 'riser' && terminal && otherTerminals.length === 0;
  return isLinked ? { ...headEnd, upstreamHeadEndId: terminal.id } : headEnd;
}
