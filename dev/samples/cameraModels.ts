import type { CameraSpecification } from '../../src/core/model/camera';

export const DOME: CameraSpecification = {
  model: '2 MP dome',
  sensorWidthMm: 5.6,
  sensorHeightMm: 3.15,
  resW: 1920,
  resH: 1080,
  lensType: 'fixed',
  fMm: 4,
  mountHeightM: 3,
  tiltDeg: 20,
  poeW: 6.5,
  bitrateMbps: 4,
  hoursPerDay: 24,
  retentionDays: 30,
};

export const WIDE_TURRET: CameraSpecification = {
  ...DOME,
  model: '4 MP turret',
  resW: 2560,
  resH: 1440,
  fMm: 2.8,
  mountHeightM: 2.7,
  poeW: 8,
  bitrateMbps: 6,
};

export const VARIFOCAL_BULLET: CameraSpecification = {
  ...DOME,
  model: '8 MP varifocal bullet',
  sensorWidthMm: 7.68,
  sensorHeightMm: 4.32,
  resW: 3840,
  resH: 2160,
  lensType: 'varifocal',
  fMinMm: 2.8,
  fMaxMm: 12,
  fMm: 6,
  mountHeightM: 4,
  tiltDeg: 18,
  poeW: 12.5,
  bitrateMbps: 8,
};
