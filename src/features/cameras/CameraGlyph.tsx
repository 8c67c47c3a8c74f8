import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { offsetByBearing } from '../../core/geometry/angle';
import { useTheme } from '../../core/ui/theme';
import { radii } from '../../core/ui/tokens';
import { computeFieldOfView, MAX_RECTILINEAR_ANGLE_DEG } from '../optics/fieldOfView';
import type { Optics } from '../optics/lens';

const SIZE_DP = 40;
const CENTRE = SIZE_DP / 2;

/** A camera's horizontal angle as a small cone, so that lenses can be compared at a glance. */
export function CameraGlyph({ camera }: { camera: Optics }) {
  const { colors } = useTheme();
  const angleDeg = camera.cameraType === 'fisheye' ? 360 : computeFieldOfView(camera).horizontalDeg;
  const halfAngleDeg = Math.min(angleDeg / 2, 179.9);
  const isPanoramic = angleDeg > MAX_RECTILINEAR_ANGLE_DEG;
  const apex = { x: CENTRE, y: isPanoramic ? CENTRE : 29 };
  const radius = isPanoramic ? 14 : 19;
  const start = offsetByBearing(apex, -halfAngleDeg, radius);
  const end = offsetByBearing(apex, halfAngleDeg, radius);
  const arc = `A${radius} ${radius} 0 ${halfAngleDeg > 90 ? 1 : 0} 1 ${end.x} ${end.y}`;

  return (
    <Svg width={SIZE_DP} height={SIZE_DP}>
      <Rect width={SIZE_DP} height={SIZE_DP} rx={radii.chip} fill={colors.accentMuted} />
      <Path
        d={`M${apex.x} ${apex.y}L${start.x} ${start.y}${arc}Z`}
        fill={colors.accent}
        fillOpacity={0.45}
      />
      <Circle cx={apex.x} cy={apex.y} r={3} fill={colors.text} />
    </Svg>
  );
}
