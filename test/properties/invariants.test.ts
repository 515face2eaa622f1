import * as fc from 'fast-check';

import { REPLY_DELAY_MS } from '@dev/FakeRoverLink';
import { advanceTime, createHarness, type Harness } from '@test/support/storeHarness';

import { scenario, STOP_STEP, type Step } from './scenario';

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 300 };

interface Write {
  char: string;
  isMovement: boolean;
  /** The address that the fake link would deliver to, and the one that the app displays. */
  linkAddress: string | null;
  displayedAddress: string | undefined;
  connectedAt: Date | null;
  /** The mapped characters, or on a link's first write also the Stop character of its last loss. */
  allowedChars: string[];
  isAfterStop: boolean;
}

/** Keeps each subscription that `service[methodName]` creates in `subscriptions` until it ends. */
function trackSubscriptions(service: object, methodName: string, subscriptions: Set<() => void>) {
  const subscribe = service[methodName].bind(service);
  service[methodName] = (listener) => {
    const unsubscribe = subscribe(listener);
    subscriptions.add(unsubscribe);
    return () => {
      subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  };
}

/** Runs `steps` on a connected app and records each call to RoverLink.write. */
async function runScenario(steps: Step[], afterStep?: (app: Harness, writes: Write[]) => void) {
  jest.clearAllTimers();
  const app = createHarness();
  const { roverLink } = app.services;
  const writes: Write[] = [];
  const stopCharsAtLoss = new Map<string | undefined, string[]>();
  let isAfterStop = false;

  app.connection.subscribe(({ lastError, lastDevice }, previous) => {
    if (lastError !== 'linkLost' || previous.state !== 'connected') return;
    const earlierChars = stopCharsAtLoss.get(lastDevice?.address) ?? [];
    stopCharsAtLoss.set(lastDevice?.address, [
      ...earlierChars,
      app.settings.getState().charMap.stop,
    ]);
  });

  const subscriptions = new Set<() => void>();
  trackSubscriptions(app.services.accelerometer, 'onReading', subscriptions);
  trackSubscriptions(app.services.display, 'onRotation', subscriptions);
  trackSubscriptions(app.services.appLifecycle, 'onBackPress', subscriptions);

  const write = roverLink.write.bind(roverLink);
  roverLink.write = (char) => {
    const { state, device, connectedAt } = app.connection.getState();
    const { charMap } = app.settings.getState();
    const isOnConnecting =
      connectedAt?.getTime() === Date.now() && writes.at(-1)?.connectedAt !== connectedAt;
    const earlierStopChars = isOnConnecting ? (stopCharsAtLoss.get(device?.address) ?? []) : [];
    writes.push({
      char,
      isMovement: char !== charMap.stop && !earlierStopChars.includes(char),
      linkAddress: roverLink.getConnectedAddress(),
      displayedAddress: state === 'connected' ? device?.address : undefined,
      connectedAt,
      allowedChars: [...Object.values(charMap), ...earlierStopChars],
      isAfterStop,
    });
    return write(char);
  };

  await app.connect();
  for (const step of steps) {
    if (step.isDriveInput) isAfterStop = false;
    if (step === STOP_STEP) isAfterStop = true;
    await step.run(app);
    afterStep?.(app, writes);
  }
  return { app, writes, subscriptions };
}

function assertForAllScenarios(check: (steps: Step[]) => Promise<void>) {
  return fc.assert(fc.asyncProperty(scenario, check), RUN_OPTIONS);
}

test('nothing is written while disconnected or to a previous device', () =>
  assertForAllScenarios(async (steps) => {
    const { writes } = await runScenario(steps);

    expect(writes.filter((write) => write.linkAddress !== write.displayedAddress)).toEqual([]);
  }));

test('each write is one mapped character', () =>
  assertForAllScenarios(async (steps) => {
    const { writes } = await runScenario(steps);

    expect(writes.filter((write) => !write.allowedChars.includes(write.char))).toEqual([]);
  }));

test('outside a focused, foreground mode screen the last byte on a live link is no movement', () =>
  assertForAllScenarios(async (steps) => {
    await runScenario(steps, (app, writes) => {
      const { connectedAt } = app.connection.getState();
      const isDriving = app.drive.getState().mode && app.services.appLifecycle.isForeground();
      if (isDriving || !connectedAt) return;

      const lastWrite = writes.findLast((write) => write.connectedAt === connectedAt);
      expect(lastWrite?.isMovement ?? false).toBe(false);
    });
  }));

test('nothing moves after STOP without new input', () =>
  assertForAllScenarios(async (steps) => {
    const { writes } = await runScenario(steps);

    expect(writes.filter((write) => write.isAfterStop && write.isMovement)).toEqual([]);
  }));

test('no timer or subscription is left after leaving the mode', () =>
  assertForAllScenarios(async (steps) => {
    const { app, subscriptions } = await runScenario(steps);

    app.drive.getState().leaveMode();
    app.connection.getState().cancelAttempt();
    await advanceTime(REPLY_DELAY_MS);

    const toastTimerCount = app.getToastMessage() ? 1 : 0;
    expect([jest.getTimerCount(), subscriptions.size]).toEqual([toastTimerCount, 0]);
  }));
