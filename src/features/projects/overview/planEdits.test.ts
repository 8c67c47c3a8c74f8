import {
  createHeadEnd,
  createPlanDocument,
  createProjectDocument,
} from '../../../../test/support/data/factories';
import { deletePlan, movePlan } from './planEdits';

function createDocument(orders) {
  const plans = orders.map((order, index) =>
    createPlanDocument({ plan: { id: `plan-${index}`, order } }),
  );
  return createProjectDocument({ plans });
}

it('gives distinct orders to moved plans that shared one', () => {
  const { plans } = movePlan(createDocument([0, 0, 0]), 'plan-2', -1);

  expect(plans.map(({ plan }) => [plan.id, plan.order])).toEqual([
    ['plan-0', 0],
    ['plan-2', 1],
    ['plan-1', 2],
  ]);
});

it('returns the same document when the first plan is moved up', () => {
  const document = createDocument([0, 1]);

  expect(movePlan(document, 'plan-0', -1)).toBe(document);
});

it('disconnects a riser whose upstream head-end was on the deleted plan', () => {
  const recorder = createHeadEnd();
  const riser = createHeadEnd({ kind: 'riser', upstreamHeadEndId: recorder.id });
  const document = createProjectDocument({
    plans: [
      createPlanDocument({ headEnds: [recorder] }),
      createPlanDocument({ plan: { id: 'plan-2' }, headEnds: [riser] }),
    ],
  });

  const { plans } = deletePlan(document, 'plan-1');

  expect(plans[0].headEnds[0].upstreamHeadEndId).toBeUndefined();
});
