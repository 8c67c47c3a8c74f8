import {
  PLAN_COLLECTION_NAMES,
  type PlanCollectionName,
  type PlanContent,
} from '../../../core/model/planDocument';
import { formatCount } from '../../../core/units/formatCount';

const ENTITY_NOUNS: Record<PlanCollectionName, string> = {
  cameras: 'camera',
  routes: 'cable',
  headEnds: 'head-end',
  labels: 'label',
  walls: 'wall',
  areas: 'area',
};

/** "10 cameras, 2 cables". */
export function describeContent(content: PlanContent): string {
  return PLAN_COLLECTION_NAMES.filter((name) => content[name].length > 0)
    .map((name) => formatCount(content[name].length, ENTITY_NOUNS[name]))
    .join(', ');
}
