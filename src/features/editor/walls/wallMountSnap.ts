import { getCoverageScene } from '../../coverage/coverageCache';
import { findWallMount } from '../../placement/wallMount';
import { getPosition, isVisible } from '../document/entities';
import { getSnapRadiusPx, type SnapSource } from '../document/snapping';

/** Mounts a camera just off the nearest wall or corner, on the finger's side, facing the room. */
export const snapToWallMount: SnapSource = (point, { document, targetHeightM, scale }) => {
  const scene = isVisible(document.plan, 'walls') && getCoverageScene(document, targetHeightM);
  const mount = scene && findWallMount(point, scene, getSnapRadiusPx(scale));
  if (!mount) return undefined;
  const { kind, bearingDeg } = mount;
  return { point: getPosition(mount), key: `${kind} mount ${bearingDeg}`, bearingDeg };
};
