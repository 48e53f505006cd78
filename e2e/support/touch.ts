import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** Real touch input, which Playwright offers only for taps. */
export async function finger(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at: Point = { x: 0, y: 0 };

  const touch = {
    async press(point: Point) {
      at = point;
      await send('touchStart', point);
    },
    async moveTo(to: Point, steps = 8, stepMs = 0) {
      const from = at;
      for (let step = 1; step <= steps; step++) {
        const share = step / steps;
        at = { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
        await Promise.all([send('touchMove', at), setTimeout(stepMs)]);
      }
    },
    async lift() {
      await send('touchEnd');
    },
    /** Half the screen's height, clear of the controls at its edges. */
    async swipe(direction: 'up' | 'down', stepMs = 0) {
      const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
      const [from, to] = direction === 'up' ? [0.66, 0.16] : [0.16, 0.66];
      await touch.press({ x: width * 0.45, y: height * from });
      await touch.moveTo({ x: width * 0.45, y: height * to }, 8, stepMs);
      await touch.lift();
    },
  };
  return touch;
}
