import type { CameraTemplate } from '../../../core/model/cameraTemplate';
import { createId } from '../../../core/model/createId';
import { SENSOR_FORMATS } from '../../optics/sensorFormats';
import { applyCameraEdit, type CameraEdit } from '../cameraEdit';
import { createPresetEdit } from '../presets/presetEdit';
import { DEFAULT_SPECIFICATION, getSeededPresetId } from '../specification';

function selectSensor(formatName: string): CameraEdit {
  const format = SENSOR_FORMATS.find(({ name }) => name === formatName);
  if (!format) throw new Error(`formatName ${formatName} is not in SENSOR_FORMATS`);
  return createPresetEdit({ id: getSeededPresetId(format), ...format });
}

const TWO_MEGAPIXEL = { ...selectSensor('1/2.8"'), resW: 1920, resH: 1080, bitrateMbps: 3 };
const FOUR_MEGAPIXEL = { ...selectSensor('1/3"'), resW: 2560, resH: 1440, bitrateMbps: 4 };
const EIGHT_MEGAPIXEL = { ...selectSensor('1/2.8"'), resW: 3840, resH: 2160, bitrateMbps: 8 };
const ZOOM_LENS = { lensType: 'varifocal', fMinMm: 2.8, fMaxMm: 12, fMm: 4 } as const;

/** Generic cameras with the angles, power and bitrate that are typical of their class. */
const STARTERS: Readonly<Record<string, CameraEdit>> = {
  '2 MP dome, 2.8 mm': { ...TWO_MEGAPIXEL, model: 'Dome', fMm: 2.8, statedHfovDeg: 106, poeW: 5 },
  '2 MP bullet, 4 mm': { ...TWO_MEGAPIXEL, model: 'Bullet', fMm: 4, statedHfovDeg: 86, poeW: 6 },
  '4 MP turret, 2.8 mm': {
    ...FOUR_MEGAPIXEL,
    model: 'Turret',
    fMm: 2.8,
    statedHfovDeg: 103,
    poeW: 6.5,
  },
  '4 MP turret, 4 mm': { ...FOUR_MEGAPIXEL, model: 'Turret', fMm: 4, statedHfovDeg: 84, poeW: 6.5 },
  '4 MP bullet, 6 mm': { ...FOUR_MEGAPIXEL, model: 'Bullet', fMm: 6, statedHfovDeg: 52, poeW: 7 },
  '4 MP dome, 2.8–12 mm': {
    ...FOUR_MEGAPIXEL,
    ...ZOOM_LENS,
    model: 'Dome',
    statedHfovDeg: 98,
    statedTeleHfovDeg: 28,
    poeW: 12,
  },
  '8 MP turret, 2.8 mm': {
    ...EIGHT_MEGAPIXEL,
    model: 'Turret',
    fMm: 2.8,
    statedHfovDeg: 107,
    poeW: 7.5,
  },
  '8 MP bullet, 2.8–12 mm': {
    ...EIGHT_MEGAPIXEL,
    ...ZOOM_LENS,
    model: 'Bullet',
    statedHfovDeg: 108,
    statedTeleHfovDeg: 30,
    poeW: 12.9,
  },
  '12 MP fisheye': {
    ...selectSensor('1/1.8"'),
    model: 'Fisheye',
    cameraType: 'fisheye',
    resW: 4000,
    resH: 3000,
    fMm: 1.3,
    bitrateMbps: 10,
    poeW: 12.5,
  },
  '4 MP PTZ, 25× zoom': {
    ...FOUR_MEGAPIXEL,
    ...selectSensor('1/2.8"'),
    model: 'PTZ',
    cameraType: 'ptz',
    lensType: 'varifocal',
    fMinMm: 4.8,
    fMaxMm: 120,
    fMm: 4.8,
    mountHeightM: 5,
    bitrateMbps: 6,
    poeW: 24,
  },
};

export function createStarterTemplates(): CameraTemplate[] {
  return Object.entries(STARTERS).map(([name, edit]) => ({
    id: createId(),
    name,
    specification: applyCameraEdit(DEFAULT_SPECIFICATION, edit),
  }));
}
