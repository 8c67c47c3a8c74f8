import { SketchOverlay } from '../canvas/SketchOverlay';
import { useToolState } from '../store/useEditor';
import { listSketchPoints } from '../tools/polylineSketch';
import { RectangleOverlay } from './RectangleOverlay';
import { wallTool } from './wallTool';

export function WallOverlay() {
  const { mode, sketch } = useToolState(wallTool);
  const points = listSketchPoints(sketch);
  if (mode === 'rectangle') return <RectangleOverlay corners={points} color="text" />;
  const color = mode === 'door' ? 'danger' : 'text';
  return <SketchOverlay points={points} measuredPoints={points.slice(-2)} color={color} />;
}
