import { createContext, useContext, useMemo } from 'react';
import type { LayoutRectangle } from 'react-native';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../tokens';

/** The panel's last frame in the window. */
interface ExitingPanel extends LayoutRectangle {
  readonly slideDistance: number;
}

export interface ExitAnimation {
  readonly panel: SharedValue<ExitingPanel>;
  /** 1 while no overlay is closing. */
  readonly progress: SharedValue<number>;
}

export const ExitAnimationContext = createContext<ExitAnimation | undefined>(undefined);

export function useNewExitAnimation(): ExitAnimation {
  const panel = useSharedValue({ x: 0, y: 0, width: 0, height: 0, slideDistance: 0 });
  const progress = useSharedValue(1);
  return useMemo(() => ({ panel, progress }), [panel, progress]);
}

/** The animation of the nearest `OverlayHost`. */
export function useExitAnimation(): ExitAnimation {
  const animation = useContext(ExitAnimationContext);
  if (!animation) throw new Error('useExitAnimation requires an OverlayHost ancestor');
  return animation;
}

/** With Reduce Motion on, Reanimated jumps to the end. */
export function playExit({ panel, progress }: ExitAnimation, exitingPanel: ExitingPanel): void {
  panel.set(exitingPanel);
  progress.set(0);
  progress.set(withTiming(1, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.quad) }));
}
