import type { CameraSpecification } from '../../core/model/camera';
import type { Formatter } from '../../core/units/formatter';
import { joinParts } from '../../core/units/joinParts';
import { computeFieldOfView } from './fieldOfView';
import { getZoomRange, type Optics } from './lens';

type Resolution = Pick<Optics, 'resW' | 'resH'>;
type DescribedCamera = Optics & Pick<CameraSpecification, 'estimatedValues'>;

/** As the trade rounds it: whole megapixels, except for 1.3 MP and for less than 1 MP. */
export function computeNominalMegapixels({ resW, resH }: Resolution): number {
  const megapixels = (resW * resH) / 1e6;
  if (megapixels < 0.9) return Math.round(megapixels * 100) / 100;
  return megapixels > 1.2 && megapixels < 1.5 ? 1.3 : Math.round(megapixels);
}

/** "2 MP" */
export function formatMegapixels(resolution: Resolution, formatter: Formatter): string {
  return `${formatter.formatCompactNumber(computeNominalMegapixels(resolution), 2)} MP`;
}

/** "4 mm", "2.8–12 mm" or "Fisheye". An estimated focal length reads "~3 mm". */
export function formatLens(camera: DescribedCamera, formatter: Formatter): string {
  if (camera.cameraType === 'fisheye') return 'Fisheye';
  const range = getZoomRange(camera);
  const focalLengthsMm = range ? [range.fMinMm, range.fMaxMm] : [camera.fMm];
  const isEstimated = camera.estimatedValues?.includes('focalLength');
  const ends = focalLengthsMm.map((fMm) => formatter.formatCompactNumber(fMm, isEstimated ? 1 : 2));
  return `${isEstimated ? '~' : ''}${ends.join('–')} mm`;
}

/** "2 MP · 4 mm · 70°" */
export function formatOpticsSummary(camera: DescribedCamera, formatter: Formatter): string {
  const angle = `${formatter.formatNumber(computeFieldOfView(camera).horizontalDeg, 0)}°`;
  return joinParts(formatMegapixels(camera, formatter), formatLens(camera, formatter), angle);
}

/** "2 MP · 4 mm · 70° · 3.0 m high" */
export function formatCameraSummary(
  camera: DescribedCamera & Pick<CameraSpecification, 'mountHeightM'>,
  formatter: Formatter,
): string {
  const height = formatter.formatLength(camera.mountHeightM);
  return `${formatOpticsSummary(camera, formatter)} · ${height} high`;
}
