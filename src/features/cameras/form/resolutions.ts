import type { CameraSpecification } from '../../../core/model/camera';

type Resolution = Pick<CameraSpecification, 'resW' | 'resH'>;

export const RESOLUTIONS = {
  '2 MP': { resW: 1920, resH: 1080 },
  '4 MP': { resW: 2560, resH: 1440 },
  '5 MP': { resW: 2592, resH: 1944 },
  '4K': { resW: 3840, resH: 2160 },
} as const satisfies Record<string, Resolution>;

type ResolutionName = keyof typeof RESOLUTIONS;

const RESOLUTION_NAMES = Object.keys(RESOLUTIONS) as ResolutionName[];

export const RESOLUTION_OPTIONS = RESOLUTION_NAMES.map((name) => ({ value: name, label: name }));

export function findResolutionName({
  resW,
  resH,
}: Partial<Resolution>): ResolutionName | undefined {
  return RESOLUTION_NAMES.find(
    (name) => RESOLUTIONS[name].resW === resW && RESOLUTIONS[name].resH === resH,
  );
}
