const FINGER_OFFSET_PX = 10;
const ZOOM_PER_WHEEL_PX = 0.002;
const FIRST_POINTER_ID = 1000;

/** The browser refuses to capture a synthetic pointer, and the gesture library would throw. */
const NO_POINTER_CAPTURE = { setPointerCapture() {}, releasePointerCapture() {} };

function dispatchPinch(target: Element, { clientX, clientY }: WheelEvent, factor: number) {
  const dispatchFingers = (type: string, offsetPx: number) =>
    [-offsetPx, offsetPx].forEach((offset, index) =>
      target.dispatchEvent(
        new PointerEvent(type, {
          bubbles: true,
          pointerType: 'touch',
          pointerId: FIRST_POINTER_ID + index,
          buttons: 1,
          clientX: clientX + offset,
          clientY,
        }),
      ),
    );

  Object.assign(target, NO_POINTER_CAPTURE);
  dispatchFingers('pointerdown', FINGER_OFFSET_PX);
  dispatchFingers('pointermove', FINGER_OFFSET_PX * factor);
  dispatchFingers('pointerup', FINGER_OFFSET_PX * factor);
  Object.keys(NO_POINTER_CAPTURE).forEach((name) => Reflect.deleteProperty(target, name));
}

/** Turns the mouse wheel over a canvas into the two-finger pinch that the app understands. */
export function installWheelZoom() {
  const zoomCanvas = (event: WheelEvent) => {
    const { target } = event;
    if (!(target instanceof Element) || !target.closest('[data-testid="canvas"]')) return;
    event.preventDefault();
    if (event.buttons === 0)
      dispatchPinch(target, event, Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PX));
  };
  document.addEventListener('wheel', zoomCanvas, { passive: false });
}
