import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Bounds } from '../geometry/bounds';
import type { Insets, Size, Viewport } from './viewport';

export interface CanvasView {
  /** The committed viewport, which changes only when a gesture ends. */
  readonly viewport: Viewport;
  /** Follows the fingers on the UI thread. Absent in a view that cannot be panned. */
  readonly liveViewport?: SharedValue<Viewport>;
  readonly size: Size;
  readonly insets: Insets;
  /** How far layers extend past each edge, so that a short pan reveals drawn content. */
  readonly marginDp: number;
  /** What the layers cover, in plan pixels. */
  readonly visibleBounds: Bounds;
}

export const CanvasContext = createContext<CanvasView | null>(null);

export function useCanvasView(): CanvasView {
  const view = useContext(CanvasContext);
  if (!view) throw new Error('useCanvasView was called outside Canvas');
  return view;
}
