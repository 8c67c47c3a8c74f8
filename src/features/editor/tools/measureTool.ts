import { snapToDevice, snapToVertex, snapToWall } from '../document/snapping';
import { advanceSketch, EMPTY_SKETCH, type PolylineSketch } from './polylineSketch';
import type { Tool } from './tool';

/** The grid is left out: it would round the length that is being measured. */
const MEASURE_SNAP_SOURCES = [snapToDevice, snapToVertex, snapToWall];

/** Measures between two points. The next tap or drag starts a new measurement. */
export const measureTool: Tool<PolylineSketch> = {
  initialState: EMPTY_SKETCH,

  isInProgress: ({ points }) => points.length > 0,

  handleEvent(state, event, context) {
    const isRestart =
      event.type === 'dragStart' || (event.type === 'tap' && state.points.length === 2);
    const { sketch, ...effects } = advanceSketch(isRestart ? EMPTY_SKETCH : state, event, (point) =>
      context.snapPoint(point, MEASURE_SNAP_SOURCES),
    );
    return { state: sketch, ...effects };
  },

  getHint({ points }, { document }) {
    if (document.plan.pxPerMetre === undefined) return 'Calibrate the scale to measure';
    return points.length === 1 ? 'Tap the other end' : 'Drag between two points, or tap both';
  },
};
