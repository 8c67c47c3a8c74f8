import { useState } from 'react';
import { View, type AccessibilityActionEvent, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  getSliderFraction,
  getSliderValue,
  stepSliderValue,
  type SliderRange,
} from './sliderScale';
import { createThemedStyles } from './theme';
import { lightColors, MIN_TOUCH_SIZE_DP } from './tokens';

const THUMB_SIZE_DP = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps extends SliderRange {
  /** The accessible name. */
  label: string;
  value: number;
  /** What a screen reader announces: "6.0 mm". */
  valueText?: string;
  onChange: (value: number) => void;
  onChangeEnd?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  valueText,
  onChange,
  onChangeEnd,
  style,
  ...range
}: SliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_SIZE_DP);
  const thumbOffset = getSliderFraction(value, range) * travel;
  const getValueAt = (x: number) => getSliderValue((x - THUMB_SIZE_DP / 2) / travel, range);

  function commitValue(nextValue: number) {
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  }

  // The pan activates only on sideways movement, so a vertical swipe still scrolls the page.
  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onUpdate: ({ x }) => {
      if (getValueAt(x) !== value) onChange(getValueAt(x));
    },
    onDeactivate: ({ x }) => commitValue(getValueAt(x)),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: 8,
    onActivate: ({ x }) => commitValue(getValueAt(x)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    commitValue(stepSliderValue(value, nativeEvent.actionName === 'increment' ? 1 : -1, range));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={label}
        aria-valuetext={valueText ?? String(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.slider, style]}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE_DP / 2 }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { height: MIN_TOUCH_SIZE_DP, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: 2, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE_DP,
    height: THUMB_SIZE_DP,
    borderRadius: THUMB_SIZE_DP / 2,
    backgroundColor: lightColors.surface,
    boxShadow: '0px 0px 0px 1px rgba(15, 23, 40, 0.12), 0px 2px 5px rgba(15, 23, 40, 0.24)',
  },
}));
