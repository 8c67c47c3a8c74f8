import { createCamera } from '../../../test/support/data/factories';
import { LOCALES } from '../../../test/support/services/createTestServices';
import { createFormatter } from '../../core/units/formatter';
import { formatLens } from './cameraSummary';

const formatter = createFormatter(LOCALES.uk, 'metric');

it('prints a stated focal length as it is', () => {
  expect(formatLens(createCamera({ fMm: 2.99 }), formatter)).toBe('2.99 mm');
});

it('marks an estimated focal length', () => {
  const camera = createCamera({ fMm: 2.99, estimatedValues: ['focalLength'] });

  expect(formatLens(camera, formatter)).toBe('~3 mm');
});
