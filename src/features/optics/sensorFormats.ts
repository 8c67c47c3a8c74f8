import type { SensorPreset } from '../../core/model/sensorPreset';

export type SensorFormat = Pick<SensorPreset, 'name' | 'widthMm' | 'heightMm'>;

export const DEFAULT_SENSOR_FORMAT: SensorFormat = {
  name: '1/2.8"',
  widthMm: 5.57,
  heightMm: 3.13,
};

/** Approximate active areas of the usual optical formats, narrowest format first. */
export const SENSOR_FORMATS: readonly SensorFormat[] = [
  { name: '1/4"', widthMm: 3.84, heightMm: 2.16 },
  { name: '1/3"', widthMm: 5.38, heightMm: 3.04 },
  { name: '1/2.9"', widthMm: 5.38, heightMm: 3.02 },
  DEFAULT_SENSOR_FORMAT,
  { name: '1/2.8" 4:3', widthMm: 5.18, heightMm: 3.89 },
  { name: '1/2.7"', widthMm: 5.76, heightMm: 3.24 },
  { name: '1/2.5"', widthMm: 6.22, heightMm: 3.5 },
  { name: '1/2"', widthMm: 7.2, heightMm: 4.05 },
  { name: '1/1.8"', widthMm: 7.68, heightMm: 4.32 },
  { name: '1/1.2"', widthMm: 11.14, heightMm: 6.26 },
  { name: '1"', widthMm: 13.13, heightMm: 7.39 },
];
