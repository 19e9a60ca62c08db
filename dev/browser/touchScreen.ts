import type { Page } from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

export interface TouchScreen {
  /** Moves one finger along each path and leaves the fingers down. */
  dragFingers(...paths: [from: Point, to: Point][]): Promise<void>;
  liftFingers(): Promise<void>;
  doubleTap(point: Point): Promise<void>;
}

const DRAG_STEP_COUNT = 12;
const FRAME_DURATION_SEC = 0.016;

/** Playwright's own touch screen can only tap. */
export async function openTouchScreen(page: Page): Promise<TouchScreen> {
  const session = await page.context().newCDPSession(page);
  let timestamp = 0;
  const dispatchTouch = async (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> => {
    // Velocities come from these timestamps, which a slow machine must not stretch.
    timestamp =
      (type === 'touchStart' ? Math.max(timestamp, Date.now() / 1000) : timestamp) +
      FRAME_DURATION_SEC;
    await session.send('Input.dispatchTouchEvent', {
      type,
      timestamp,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  };
  return {
    async dragFingers(...paths) {
      for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
        // It accelerates like a finger, so that its direction is known when a pan is recognised.
        const ratio = (step / DRAG_STEP_COUNT) ** 2;
        const points = paths.map(([from, to]) => ({
          x: from.x + (to.x - from.x) * ratio,
          y: from.y + (to.y - from.y) * ratio,
        }));
        await dispatchTouch(step === 0 ? 'touchStart' : 'touchMove', points);
      }
    },
    liftFingers: () => dispatchTouch('touchEnd', []),
    async doubleTap(point) {
      // Sent together, so that a slow machine cannot stretch them into two single taps.
      await Promise.all(
        [1, 2].flatMap(() => [dispatchTouch('touchStart', [point]), dispatchTouch('touchEnd', [])]),
      );
    },
  };
}
