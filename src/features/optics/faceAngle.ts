import { convertToDegrees } from '../../core/geometry/angle';

const MAX_GOOD_FACE_ANGLE_DEG = 15;
const MAX_USABLE_FACE_ANGLE_DEG = 30;

export type FaceAngleRating = 'good' | 'fair' | 'steep';

/** The angle at which the camera looks down on a face; negative when it looks up. */
export function computeFaceAngleDeg(heightDifferenceM: number, forwardM: number): number {
  return convertToDegrees(Math.atan2(heightDifferenceM, Math.abs(forwardM)));
}

export function rateFaceAngle(faceAngleDeg: number): FaceAngleRating {
  if (Math.abs(faceAngleDeg) <= MAX_GOOD_FACE_ANGLE_DEG) return 'good';
  return Math.abs(faceAngleDeg) <= MAX_USABLE_FACE_ANGLE_DEG ? 'fair' : 'steep';
}
