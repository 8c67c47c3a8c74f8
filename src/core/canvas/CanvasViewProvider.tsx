import { useMemo, type ReactNode } from 'react';
import { CanvasContext, type CanvasView } from './canvasContext';
import { computeVisibleBounds } from './viewport';

interface CanvasViewProviderProps extends Omit<CanvasView, 'visibleBounds'> {
  readonly children: ReactNode;
}

export function CanvasViewProvider({
  viewport,
  liveViewport,
  size,
  insets,
  marginDp,
  children,
}: CanvasViewProviderProps) {
  const visibleBounds = useMemo(
    () => computeVisibleBounds(viewport, size, marginDp),
    [viewport, size, marginDp],
  );
  const view = useMemo(
    () => ({ viewport, liveViewport, size, insets, marginDp, visibleBounds }),
    [viewport, liveViewport, size, insets, marginDp, visibleBounds],
  );
  return <CanvasContext value={view}>{children}</CanvasContext>;
}
