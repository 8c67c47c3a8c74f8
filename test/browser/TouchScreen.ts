import type { CDPSession, Locator, Page } from 'playwright-core';
import { interpolatePoint, type Point } from '../../src/core/geometry/point';

const STEP_COUNT = 10;
const LONG_PRESS_MS = 700;
/** A finger that lifts sooner than this after moving flings, and Chromium then ignores the next tap. */
const FLING_TIMEOUT_MS = 120;

/** A position in the window, in dp, or an element, which is touched at its centre. */
export type TouchTarget = Point | Locator;

async function resolvePoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) return target;
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends real touch input through the Chrome DevTools Protocol. */
export class TouchScreen {
  /** Each tap, double tap, long press, drag and pinch counts once. */
  gestureCount = 0;

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async tap(target: TouchTarget): Promise<void> {
    this.gestureCount += 1;
    if ('x' in target) await this.tapRepeatedly(target, 1);
    else await target.tap();
  }

  async doubleTap(target: TouchTarget): Promise<void> {
    this.gestureCount += 1;
    await this.tapRepeatedly(await resolvePoint(target), 2);
  }

  async longPress(target: TouchTarget): Promise<void> {
    await this.press(target);
    await this.page.waitForTimeout(LONG_PRESS_MS);
    await this.release();
  }

  async drag(start: TouchTarget, ...waypoints: Point[]): Promise<void> {
    let position = await this.press(start);
    for (const waypoint of waypoints) {
      await this.moveFingers([position], [waypoint]);
      position = waypoint;
    }
    await this.page.waitForTimeout(FLING_TIMEOUT_MS);
    await this.release();
  }

  /** Two fingers move apart by `factor`, or together when it is under 1. */
  async pinch(centre: TouchTarget, factor: number): Promise<void> {
    const { x, y } = await resolvePoint(centre);
    const createFingers = (offset: number) => [
      { x: x - offset, y },
      { x: x + offset, y },
    ];
    const startOffset = factor > 1 ? 40 : 120;
    this.gestureCount += 1;
    await this.dispatch('touchStart', createFingers(startOffset));
    await this.moveFingers(createFingers(startOffset), createFingers(startOffset * factor));
    await this.release();
  }

  /** Starts a gesture that `moveFingers` continues and `release` ends. */
  async press(target: TouchTarget): Promise<Point> {
    const point = await resolvePoint(target);
    this.gestureCount += 1;
    await this.dispatch('touchStart', [point]);
    return point;
  }

  async moveFingers(starts: Point[], ends: Point[]): Promise<void> {
    for (let step = 1; step <= STEP_COUNT; step += 1) {
      const points = starts.map((start, index) =>
        interpolatePoint(start, ends[index], step / STEP_COUNT),
      );
      await this.dispatch('touchMove', points);
    }
  }

  async release(): Promise<void> {
    await this.dispatch('touchEnd', []);
    await this.waitForFrames();
  }

  /** Queues every event at once, so that a busy machine cannot stretch a tap into a press. */
  private async tapRepeatedly(point: Point, tapCount: number): Promise<void> {
    const events = Array.from({ length: tapCount }, () => [
      this.dispatch('touchStart', [point]),
      this.dispatch('touchEnd', []),
    ]);
    await Promise.all(events.flat());
    await this.waitForFrames();
  }

  dispatch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  private waitForFrames(): Promise<unknown> {
    return this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  }
}
