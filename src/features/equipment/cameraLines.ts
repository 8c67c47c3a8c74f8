import { groupBy } from '../../core/collections/groupBy';
import type { Camera } from '../../core/model/camera';
import { sortNaturally } from '../../core/units/naturalOrder';
import type { Formatter } from '../../core/units/formatter';
import type { MaterialLine } from './materialLine';

const TYPE_NAMES = { standard: 'Camera', ptz: 'PTZ camera', fisheye: 'Fisheye camera' };

function listFocalLengthsMm({ lensType, fMm, fMinMm = fMm, fMaxMm = fMm }: Camera): number[] {
  return lensType === 'varifocal' ? [fMinMm, fMaxMm] : [fMm];
}

/** One model with two lenses is two products. A varifocal camera's zoom setting does not count. */
function getProductKey(camera: Camera): string {
  const name = camera.model?.trim().toLowerCase() || (camera.cameraType ?? 'standard');
  return `camera:${name}:${camera.resW}x${camera.resH}:${listFocalLengthsMm(camera).join('-')}`;
}

export function listCameraLines(cameras: readonly Camera[], formatter: Formatter): MaterialLine[] {
  const lines = [...groupBy(cameras, getProductKey)].map(([key, group]): MaterialLine => {
    const [camera] = group;
    const lensText = listFocalLengthsMm(camera)
      .map((focalLengthMm) => formatter.formatCompactNumber(focalLengthMm, 2))
      .join('–');
    return {
      key,
      category: 'cameras',
      description: camera.model?.trim() || TYPE_NAMES[camera.cameraType ?? 'standard'],
      detail: `${camera.resW} × ${camera.resH} · ${lensText} mm`,
      quantity: group.length,
    };
  });
  return sortNaturally(lines, ({ key }) => key);
}
