import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../tokens';

/** Runs from 0 to 1 on mount. With Reduce Motion on, Reanimated jumps to 1. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
