/** Generates interleavings of user input, rover faults and time, and runs them on the real stores. */
import * as fc from 'fast-check';

import { RAW_READINGS } from '@dev/FakeAccelerometer';
import { CHAR_MAP_PRESETS, DEFAULT_CHAR_MAP } from '@/lib/charMap';
import { COMMANDS, MODES, type Mode } from '@/lib/commands';
import { advanceTime, ROVER_A, ROVER_B, type Harness } from '@test/support/storeHarness';

export interface Step {
  name: string;
  /** Whether the step is a user action that may start a movement. */
  isDriveInput: boolean;
  run: (app: Harness) => unknown;
}

function createStep(name: string, run: Step['run'], isDriveInput = false): Step {
  return Object.assign({ name, run, isDriveInput }, { [fc.toStringMethod]: () => name });
}

/** Reuses the default characters for other commands, so that a stale mapping is detectable. */
const SWAPPED_CHAR_MAP = { forward: 'x', backward: 'w', left: 'd', right: 'a', stop: 's' };
const TRANSCRIPTS = ['forward', 'go left', 'stop', 'banana', ''];
const READINGS = { ...RAW_READINGS, nonFinite: { x: NaN, y: 0, z: 1 }, none: null };

function leaveMode(app: Harness) {
  app.drive.getState().leaveMode();
}

export const STOP_STEP = createStep('STOP', (app) => app.buttons.getState().pressHeaderStop());

const dropStep = createStep('drop', (app) => app.services.roverLink.dropConnection());

const remoteSteps = COMMANDS.flatMap((command) => [
  createStep(`press ${command}`, (app) => app.pressButton(command), true),
  createStep(`release ${command}`, (app) => app.releaseButton(command)),
]);

const voiceSteps = TRANSCRIPTS.map((transcript) =>
  createStep(
    `say "${transcript}"`,
    (app) => {
      app.services.speech.queueSteps([{ interim: [transcript] }, { final: [transcript] }]);
      app.voice.getState().toggleListening();
    },
    true,
  ),
);

const tiltSteps = Object.entries(READINGS).map(([name, reading]) =>
  createStep(`reading ${name}`, (app) => app.emitReadings(reading)),
);
const toggleTiltStep = createStep('toggle tilt', (app) => app.startTilt(), true);

const INPUTS_BY_MODE = {
  remote: fc.constantFrom(...remoteSteps),
  voice: fc.constantFrom(...voiceSteps),
  tilt: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...tiltSteps) },
    { weight: 1, arbitrary: fc.constant(toggleTiltStep) },
  ),
};

const timeSteps = [50, 300, 1000].map((durationMs) =>
  createStep(`wait ${durationMs} ms`, () => advanceTime(durationMs)),
);

const interruptSteps = [
  createStep('leave', leaveMode),
  createStep('back', (app) => app.services.appLifecycle.emitBackPress()),
  createStep('background', (app) => app.services.appLifecycle.setForeground(false)),
  createStep('rotate', (app) => app.services.display.setRotation(90)),
  createStep('write error', (app) => app.services.roverLink.setWriteBehavior('fail')),
  createStep('write stall', (app) => app.services.roverLink.setWriteBehavior('stall')),
  createStep('connect timeout', (app) => {
    app.services.roverLink.setConnectDelay(60_000);
    void app.connection.getState().reconnect();
    return advanceTime(10_000);
  }),
  // Disconnect and the picker are reachable only from outside a mode screen.
  createStep('disconnect', (app) => {
    leaveMode(app);
    app.connection.getState().disconnect();
  }),
  ...[ROVER_A, ROVER_B].map((rover) =>
    createStep(`select ${rover.name}`, (app) => {
      leaveMode(app);
      void app.connection.getState().connect(rover);
    }),
  ),
];

const recoverySteps = [
  createStep('foreground', (app) => app.services.appLifecycle.setForeground(true)),
  createStep('reconnect', (app) => {
    app.services.roverLink.setWriteBehavior('succeed');
    app.services.roverLink.setConnectDelay(100);
    return app.reconnect();
  }),
];

const saveStep = fc
  .record({
    charMap: fc.constantFrom(DEFAULT_CHAR_MAP, SWAPPED_CHAR_MAP, ...CHAR_MAP_PRESETS),
    isHoldEnabled: fc.boolean(),
    isRepeatEnabled: fc.boolean(),
  })
  .map((settings) =>
    createStep(`save ${JSON.stringify(settings)}`, (app) => {
      // Save is reachable only from outside a mode screen.
      leaveMode(app);
      app.settingsForm.getState().updateDraft(settings);
      app.settingsForm.getState().saveDraft();
    }),
  );

/** One visit to the screen of `mode`, often after a Save. Some input comes from other modes. */
function createVisit(mode: Mode) {
  const enterStep = createStep(`enter ${mode}`, (app) => app.drive.getState().enterMode(mode));
  const step = fc.oneof(
    { weight: 7, arbitrary: INPUTS_BY_MODE[mode] },
    { weight: 1, arbitrary: fc.oneof(...Object.values(INPUTS_BY_MODE)) },
    { weight: 5, arbitrary: fc.constantFrom(...timeSteps) },
    { weight: 2, arbitrary: fc.constantFrom(...interruptSteps) },
    { weight: 3, arbitrary: fc.constantFrom(...recoverySteps) },
    { weight: 1, arbitrary: fc.constantFrom(STOP_STEP, dropStep) },
  );
  return fc
    .tuple(fc.option(saveStep), fc.array(step, { maxLength: 30, size: 'max' }))
    .map(([save, steps]) => [...(save ? [save] : []), enterStep, ...steps]);
}

export const scenario = fc
  .array(fc.oneof(...MODES.map(createVisit)), { minLength: 1, maxLength: 4, size: 'max' })
  .map((visits) => visits.flat());
