import { createHeadEnd, createPlanDocument } from '../../../../test/support/data/factories';
import { createLinkedHeadEnd, suggestFirstHeadEndKind } from './headEndDefaults';

const recorder = createHeadEnd();
const riserFields = { planId: 'plan-2', kind: 'riser', x: 0, y: 0 } as const;
const createPlans = (headEnds: (typeof recorder)[]) => ({
  plans: [createPlanDocument({ headEnds })],
});

it('suggests a riser when another plan has a recorder', () => {
  expect(suggestFirstHeadEndKind(createPlans([recorder]), 'plan-2')).toBe('riser');
});

it('links a new riser to the only recorder on another plan', () => {
  expect(createLinkedHeadEnd(createPlans([recorder]), riserFields).upstreamHeadEndId).toBe(
    recorder.id,
  );
});

it('leaves a new riser unlinked when there are two candidates', () => {
  const project = createPlans([recorder, createHeadEnd({ kind: 'switch' })]);

  expect(createLinkedHeadEnd(project, riserFields).upstreamHeadEndId).toBeUndefined();
});
