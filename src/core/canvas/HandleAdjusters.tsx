import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../geometry/clamp';
import type { Point } from '../geometry/point';
import { MIN_TOUCH_SIZE_DP } from '../ui/tokens';
import type { Size } from './viewport';

const STEP_FRACTION = 0.005;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const AXES = [
  { coordinate: 'x', dimension: 'width', label: 'from the left' },
  { coordinate: 'y', dimension: 'height', label: 'from the top' },
] as const;

interface HandleAdjustersProps {
  readonly handles: readonly Point[];
  /** The accessible name of each handle. */
  readonly names: readonly string[];
  readonly contentSize: Size;
  readonly onMove: (index: number, point: Point) => void;
}

/**
 * Invisible sliders, two per handle, with which a screen reader moves the handles. Render them
 * beside the `Canvas`, which is a single accessibility element.
 */
export function HandleAdjusters({ handles, names, contentSize, onMove }: HandleAdjustersProps) {
  const renderSlider = (handle: Point, index: number, axis: (typeof AXES)[number]) => {
    const sizePx = contentSize[axis.dimension];
    const fraction = handle[axis.coordinate] / sizePx;
    const moveHandle = (stepCount: number) =>
      onMove(index, {
        ...handle,
        [axis.coordinate]: clampNumber(fraction + stepCount * STEP_FRACTION, 0, 1) * sizePx,
      });
    return (
      <View
        key={`${index} ${axis.coordinate}`}
        accessible
        role="slider"
        aria-label={`${names[index]}, ${axis.label}`}
        aria-valuetext={`${Math.round(fraction * 1000) / 10}%`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveHandle(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={styles.slider}
      />
    );
  };

  return (
    <View style={styles.row}>
      {handles.flatMap((handle, index) => AXES.map((axis) => renderSlider(handle, index, axis)))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, flexDirection: 'row', pointerEvents: 'none' },
  slider: { width: MIN_TOUCH_SIZE_DP, height: MIN_TOUCH_SIZE_DP },
});
