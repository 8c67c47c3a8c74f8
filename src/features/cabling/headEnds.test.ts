import {
  createHeadEnd,
  createPlanDocument,
  createProjectDocument,
} from '../../../test/support/data/factories';
import { getNextHeadEndLabel } from './headEnds';

describe('getNextHeadEndLabel', () => {
  const document = createProjectDocument({
    plans: [
      createPlanDocument({ headEnds: [createHeadEnd({ kind: 'switch', label: 'SW9' })] }),
      createPlanDocument({
        plan: { id: 'plan-2' },
        headEnds: [createHeadEnd({ label: 'Rack 4' })],
      }),
    ],
  });

  it('continues after the highest number on any plan', () => {
    expect(getNextHeadEndLabel(document, 'switch')).toBe('SW10');
  });

  it('ignores labels that the user chose', () => {
    expect(getNextHeadEndLabel(document, 'riser')).toBe('R1');
  });
});
