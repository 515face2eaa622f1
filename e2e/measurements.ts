/** The benchmark's instruments. Each returns durations in milliseconds. */
import type { Browser, Page } from '@playwright/test';

import type { Point } from './preview';

const CPU_THROTTLING_RATE = 4;
const PRESS_DURATION_MS = 60;
/** Trace events of Chromium's own rendering, which a phone does not run on the JavaScript thread. */
const RENDERING_EVENTS = ['UpdateLayoutTree', 'Layout', 'PrePaint', 'Paint', 'Layerize', 'Commit'];

declare global {
  var pendingDuration: Promise<number>;
}

export async function throttleCpu(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
}

/** Holds the press, so that its start and its end are separate tasks, as they are for a finger. */
export async function tapPoint(page: Page, { x, y }: Point): Promise<void> {
  await page.mouse.click(x, y, { delay: PRESS_DURATION_MS });
}

export function getPercentile(durations: number[], percentile: number): number {
  const sortedDurations = durations.toSorted((first, second) => first - second);
  return sortedDurations[Math.ceil((percentile / 100) * durations.length) - 1];
}

/** From a capture-phase `pointerdown` listener to the call of RoverLink.write. */
export async function measureTouchToWrite(page: Page, point: Point): Promise<number> {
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
  await tapPoint(page, point);
  return page.evaluate(() => pendingDuration);
}

/** From the `pointerup` of a tap on `point` to the paint of the first frame that shows `selector`. */
export async function measureTapToPaint(
  page: Page,
  point: Point,
  selector: string,
): Promise<number> {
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
  await tapPoint(page, point);
  return page.evaluate(() => pendingDuration);
}

interface TraceEvent {
  name: string;
  tid: number;
  /** Start and duration in microseconds. */
  ts: number;
  dur: number;
}

/** The time that `events` cover, counting nested and overlapping ones once. */
function getCoveredDuration(events: TraceEvent[]): number {
  let coveredUntil = 0;
  let duration = 0;
  for (const { ts, dur } of events.toSorted((first, second) => first.ts - second.ts)) {
    duration += Math.max(0, ts + dur - Math.max(ts, coveredUntil));
    coveredUntil = Math.max(coveredUntil, ts + dur);
  }
  return duration;
}

/** Each main-thread task that runs JavaScript while `action` is pending. */
export async function measureTasks(
  browser: Browser,
  page: Page,
  action: () => Promise<void>,
): Promise<{ whole: number; withoutRendering: number }[]> {
  const categories = ['devtools.timeline', 'disabled-by-default-devtools.timeline'];
  await browser.startTracing(page, { categories });
  await action();
  const trace: { traceEvents: TraceEvent[] } = JSON.parse((await browser.stopTracing()).toString());

  const mainThreadId = trace.traceEvents.find((event) => event.name === 'FunctionCall').tid;
  const events = trace.traceEvents.filter((event) => event.tid === mainThreadId && event.dur > 0);

  return events
    .filter((task) => task.name === 'RunTask')
    .flatMap((task) => {
      const children = events.filter(({ ts }) => ts >= task.ts && ts < task.ts + task.dur);
      if (!children.some(({ name }) => name === 'FunctionCall')) return [];
      const rendering = children.filter(({ name }) => RENDERING_EVENTS.includes(name));
      return {
        whole: task.dur / 1000,
        withoutRendering: (task.dur - getCoveredDuration(rendering)) / 1000,
      };
    });
}
