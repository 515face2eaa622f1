/** The real stores over the fakes, with the steps that store tests share. */
import { createFakeServices } from '@dev/createFakeServices';
import { DEFAULT_CONNECT_DELAY_MS, PAIRED_ROVERS } from '@dev/FakeRoverLink';
import { SPEECH_STEP_INTERVAL_MS, type SpeechStep } from '@dev/FakeSpeech';
import type { Command, Mode } from '@/lib/commands';
import type { PairedDevice } from '@/lib/devices';
import type { Reading } from '@/lib/tilt';
import { READING_INTERVAL_MS } from '@/services/Accelerometer';
import type { Services } from '@/services/Services';
import { createStores } from '@/store/createStores';
import type { Settings } from '@/store/settings';

export const [ROVER_A, ROVER_B] = PAIRED_ROVERS;

/** The time for which a mode's controls are disabled after entering it. */
export const ENTRY_GUARD_MS = 300;

export const advanceTime = jest.advanceTimersByTimeAsync;

export function createHarness(serviceOverrides: Partial<Services> = {}) {
  const services = createFakeServices();
  const stores = createStores({ ...services, ...serviceOverrides });

  async function connect(device: PairedDevice = ROVER_A) {
    void stores.connection.getState().connect(device);
    await advanceTime(DEFAULT_CONNECT_DELAY_MS);
  }

  async function reconnect() {
    void stores.connection.getState().reconnect();
    await advanceTime(DEFAULT_CONNECT_DELAY_MS);
  }

  async function enterMode(mode: Mode) {
    stores.drive.getState().enterMode(mode);
    await advanceTime(ENTRY_GUARD_MS);
  }

  async function playSpeech(steps: SpeechStep[]) {
    services.speech.queueSteps(steps);
    stores.voice.getState().toggleListening();
    await advanceTime(steps.length * SPEECH_STEP_INTERVAL_MS);
  }

  async function emitReadings(reading: Reading | null, readingCount = 2) {
    services.accelerometer.setReading(reading);
    await advanceTime(readingCount * READING_INTERVAL_MS);
  }

  /** Turns tilt on and delivers one reading. */
  async function startTilt() {
    stores.tilt.getState().toggleTilt();
    await advanceTime(READING_INTERVAL_MS);
  }

  return {
    ...stores,
    services,
    connect,
    reconnect,
    enterMode,
    playSpeech,
    emitReadings,
    startTilt,
    pressButton: (command: Command) => stores.buttons.getState().pressButton(command),
    releaseButton: (command: Command) => stores.buttons.getState().releaseButton(command),
    getWrittenChars: (device: PairedDevice = ROVER_A) =>
      services.roverLink.getWrittenChars(device.address),
    getToastMessage: () => stores.toast.getState().toast?.message,
  };
}

export type Harness = ReturnType<typeof createHarness>;

/** A harness that is connected to ROVER_A with `mode` focused. */
export async function createDrivingHarness(mode: Mode, settings: Partial<Settings> = {}) {
  const app = createHarness();
  app.settings.setState(settings);
  await app.connect();
  await app.enterMode(mode);
  return app;
}
