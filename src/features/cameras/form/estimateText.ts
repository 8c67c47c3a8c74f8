import type { CameraSpecification } from '../../../core/model/camera';
import type { EstimatedValue } from '../cameraEdit';

export function describeEstimate({ estimatedValues }: CameraSpecification, value: EstimatedValue) {
  return estimatedValues?.includes(value) ? 'Estimated. Check the datasheet.' : undefined;
}
