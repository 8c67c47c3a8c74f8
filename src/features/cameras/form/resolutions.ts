import type { CameraSpecification } from '../../../core/model/camera';

type Resolution = Pick<CameraSpecification, 'resW' | 'resH'>;

export const RESOLUTION_OPTIONS = [
  { label: '2 MP', value: { resW: 1920, resH: 1080 } },
  { label: '4 MP', value: { resW: 2560, resH: 1440 } },
  { label: '5 MP', value: { resW: 2592, resH: 1944 } },
  { label: '4K', value: { resW: 3840, resH: 2160 } },
];

/** The value of the matching option, which chips compare by reference. */
export function findResolution({ resW, resH }: Partial<Resolution>): Resolution | undefined {
  return RESOLUTION_OPTIONS.find(({ value }) => value.resW === resW && value.resH === resH)?.value;
}
