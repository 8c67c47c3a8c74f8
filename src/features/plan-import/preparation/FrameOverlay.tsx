import { Path } from 'react-native-svg';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { convertToScreen } from '../../../core/canvas/viewport';
import {
  applyHomography,
  computeUnitSquareHomography,
  createRectangleQuad,
  mapQuad,
  type Quad,
} from '../../../core/geometry/homography';
import type { ImageSize } from '../../../core/images/imageLayout';
import { lightColors } from '../../../core/ui/tokens';
import { formatPolyline, formatRings } from '../../drawing/pathData';

const GUIDE_FRACTIONS = [0.25, 0.5, 0.75];

/** Lines in the frame's perspective. They run parallel to the walls when the corners are right. */
function createGuidePath(corners: Quad): string {
  const homography = computeUnitSquareHomography(corners);
  const projectPoint = (x: number, y: number) => applyHomography(homography, { x, y });
  return GUIDE_FRACTIONS.map(
    (fraction) =>
      formatPolyline([projectPoint(fraction, 0), projectPoint(fraction, 1)]) +
      formatPolyline([projectPoint(0, fraction), projectPoint(1, fraction)]),
  ).join('');
}

interface FrameOverlayProps {
  /** In pixels of the turned image. */
  readonly corners: Quad;
  readonly imageSize: ImageSize;
  readonly color: string;
  readonly hasGuides: boolean;
}

/** Outlines the frame and dims what it cuts off. For a `CanvasLayer`. */
export function FrameOverlay({ corners, imageSize, color, hasGuides }: FrameOverlayProps) {
  const { viewport } = useCanvasView();
  const convertQuad = (quad: Quad) => mapQuad(quad, (point) => convertToScreen(point, viewport));
  const frame = convertQuad(corners);
  const image = convertQuad(createRectangleQuad(imageSize.widthPx, imageSize.heightPx));
  return (
    <>
      <Path
        d={formatRings([image, frame])}
        fill={lightColors.text}
        fillOpacity={0.5}
        fillRule="evenodd"
      />
      {hasGuides && (
        <Path d={createGuidePath(frame)} stroke={color} strokeOpacity={0.5} fill="none" />
      )}
      <Path
        d={formatRings([frame])}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        fill="none"
      />
    </>
  );
}
