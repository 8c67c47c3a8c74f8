import { Circle, Line, Path } from 'react-native-svg';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { convertToScreen } from '../../../core/canvas/viewport';
import { offsetByBearing } from '../../../core/geometry/angle';
import { isPointInBounds } from '../../../core/geometry/bounds';
import type { Point } from '../../../core/geometry/point';
import type { Camera } from '../../../core/model/camera';
import { lightColors } from '../../../core/ui/tokens';
import { CAMERA_RADIUS } from '../../drawing/markerSizes';
import { formatCircle } from '../../drawing/pathData';
import { useEditorState } from '../store/useEditor';
import { listHandles, type Handle } from '../tools/handles';
import { useOverlayColors } from './useOverlayColors';

const ROTATION_RADIUS_DP = 10;
const VERTEX_RADIUS_DP = 7;
const INSERTION_RADIUS_DP = 8;

function RotationHandle({ camera, centre }: { camera: Camera; centre: Point }) {
  const { viewport } = useCanvasView();
  const { accent, surface } = useOverlayColors();
  const start = offsetByBearing(
    convertToScreen(camera, viewport),
    camera.bearingDeg,
    CAMERA_RADIUS + 1,
  );
  const stem = { x1: start.x, y1: start.y, x2: centre.x, y2: centre.y };
  return (
    <>
      <Line {...stem} stroke={surface} strokeWidth={4} />
      <Line {...stem} stroke={accent} strokeWidth={1.5} />
      <Circle
        cx={centre.x}
        cy={centre.y}
        r={ROTATION_RADIUS_DP}
        fill={lightColors.surface}
        stroke={accent}
        strokeWidth={3}
      />
    </>
  );
}

/** SVG elements for the handles of the selected entity. */
export function HandleShapes() {
  const { viewport, visibleBounds } = useCanvasView();
  const { accent, surface } = useOverlayColors();
  const document = useEditorState((state) => state.draft?.document ?? state.document);
  const selection = useEditorState((state) => state.draft?.selection ?? state.selection);
  const canManipulate = useEditorState(({ tool }) => tool.findManipulation !== undefined);
  const handles = canManipulate ? listHandles(document, selection, viewport.scale) : [];

  const [firstHandle] = handles;
  if (!firstHandle) return null;
  if (firstHandle.kind === 'rotation') {
    return (
      <RotationHandle
        camera={firstHandle.entry.entity}
        centre={convertToScreen(firstHandle, viewport)}
      />
    );
  }

  const formatHandles = (kind: Handle['kind'], formatShape: (centre: Point) => string) =>
    handles
      .filter((handle) => handle.kind === kind && isPointInBounds(handle, visibleBounds))
      .map((handle) => formatShape(convertToScreen(handle, viewport)))
      .join('');
  return (
    <>
      <Path
        d={formatHandles('insertion', (centre) => formatCircle(centre, INSERTION_RADIUS_DP))}
        fill={accent}
      />
      <Path
        d={formatHandles('insertion', ({ x, y }) => `M${x - 4} ${y}h8M${x} ${y - 4}v8`)}
        stroke={surface}
        strokeWidth={1.75}
        strokeLinecap="round"
      />
      <Path
        d={formatHandles('vertex', (centre) => formatCircle(centre, VERTEX_RADIUS_DP))}
        fill={surface}
        stroke={accent}
        strokeWidth={2.5}
      />
    </>
  );
}
