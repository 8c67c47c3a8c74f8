import type { CameraSpecification } from '../../../core/model/camera';
import type { EstimatedValue } from '../cameraEdit';

type Estimates = Pick<CameraSpecification, 'estimatedValues'>;

const ESTIMATE_NAMES: Record<EstimatedValue, string> = {
  sensor: 'sensor',
  resolution: 'pixels',
  focalLength: 'lens',
  power: 'power',
  bitrate: 'bitrate',
};

export function describeEstimate({ estimatedValues }: Estimates, value: EstimatedValue) {
  return estimatedValues?.includes(value) ? 'Estimated. Check the datasheet.' : undefined;
}

/** "Estimated: lens, power"; undefined when every value is stated. */
export function summarizeEstimates({ estimatedValues = [] }: Estimates): string | undefined {
  const names = estimatedValues.map((value) => ESTIMATE_NAMES[value]);
  return names.length > 0 ? `Estimated: ${names.join(', ')}` : undefined;
}
