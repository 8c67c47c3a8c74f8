import type { Camera } from '../../core/model/camera';
import type { Optics } from '../optics/lens';

/** The fields that decide a camera's footprint. */
export type FootprintCamera = Optics & Pick<Camera, 'mountHeightM' | 'tiltDeg'>;

/** The fields that decide a camera's cone. */
export type CoverageCamera = FootprintCamera & Pick<Camera, 'x' | 'y' | 'bearingDeg'>;
