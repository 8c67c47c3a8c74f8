/**
 * After a fast drag Chromium starts a fling, even where nothing scrolls, and the tap that stops it
 * produces no click. Cancelling the canvas's touch moves keeps the next button press working.
 */
export function preventCanvasFling() {
  const cancelCanvasMove = (event: TouchEvent) => {
    const { target } = event;
    if (target instanceof Element && target.closest('[data-testid="canvas"]')) {
      event.preventDefault();
    }
  };
  document.addEventListener('touchmove', cancelCanvasMove, { passive: false });
}
