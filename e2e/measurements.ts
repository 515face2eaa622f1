/** The benchmark's instruments. Each returns durations in milliseconds. */
import type { Browser, Locator, Page } from '@playwright/test';

import { getCenter } from './preview';

const CPU_THROTTLING_RATE = 4;

declare global {
  var pendingDuration: Promise<number>;
}

export async function throttleCpu(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
}

export function getPercentile(durations: number[], percentile: number): number {
  const sortedDurations = durations.toSorted((first, second) => first - second);
  return sortedDurations[Math.ceil((percentile / 100) * durations.length) - 1];
}

/** From a capture-phase `pointerdown` listener to the call of RoverLink.write. */
export async function measureTouchToWrite(
  page: Page,
  point: { x: number; y: number },
): Promise<number> {
  await page.evaluate(() => {
    globalThis.pendingDuration = new Promise((resolve) => {
      const { roverLink } = devServices;
      const { write } = roverLink;
      let startTime = 0;
      addEventListener('pointerdown', () => (startTime = performance.now()), {
        capture: true,
        once: true,
      });
      roverLink.write = (char) => {
        resolve(performance.now() - startTime);
        roverLink.write = write;
        return roverLink.write(char);
      };
    });
  });
  await page.touchscreen.tap(point.x, point.y);
  return page.evaluate(() => pendingDuration);
}

/** From the `pointerup` of a tap on `target` to the paint of the first frame that shows `selector`. */
export async function measureTapToPaint(
  page: Page,
  target: Locator,
  selector: string,
): Promise<number> {
  const { x, y } = await getCenter(target);
  await page.evaluate((expectedSelector) => {
    globalThis.pendingDuration = new Promise((resolve) => {
      function waitForPaint(startTime: number): void {
        requestAnimationFrame(() => {
          const elements = [...document.querySelectorAll(expectedSelector)];
          if (!elements.some((element) => element.checkVisibility()))
            return waitForPaint(startTime);
          // A message posted from an animation frame is delivered after that frame's paint.
          const { port1, port2 } = new MessageChannel();
          port1.onmessage = () => resolve(performance.now() - startTime);
          port2.postMessage(null);
        });
      }
      addEventListener('pointerup', () => waitForPaint(performance.now()), {
        capture: true,
        once: true,
      });
    });
  }, selector);
  await page.touchscreen.tap(x, y);
  return page.evaluate(() => pendingDuration);
}

/** The duration of each main-thread task that runs JavaScript while `action` is pending. */
export async function measureTasks(
  browser: Browser,
  page: Page,
  action: () => Promise<void>,
): Promise<number[]> {
  await browser.startTracing(page, {
    categories: ['devtools.timeline', 'disabled-by-default-devtools.timeline'],
  });
  await action();
  const { traceEvents } = JSON.parse((await browser.stopTracing()).toString());

  const calls = traceEvents.filter((event) => event.name === 'FunctionCall');
  return traceEvents
    .filter((task) => task.name === 'RunTask')
    .filter((task) =>
      calls.some(
        (call) => call.tid === task.tid && call.ts >= task.ts && call.ts < task.ts + task.dur,
      ),
    )
    .map((task) => task.dur / 1000);
}
