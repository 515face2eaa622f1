import { RAW_READINGS } from '@dev/FakeAccelerometer';
import { createDrivingHarness, type Harness } from '@test/support/storeHarness';

const { flat, topEdgeDown, bottomEdgeDown, leftEdgeDown } = RAW_READINGS;

async function createTiltingHarness() {
  const app = await createDrivingHarness('tilt');
  await app.startTilt();
  return app;
}

test('Start sends nothing', async () => {
  const app = await createTiltingHarness();

  await app.emitReadings(flat, 10);

  expect(app.getWrittenChars()).toBe('');
});

test.each([
  [1, ''],
  [2, 'w'],
  [20, 'w'],
])('%d readings with the top edge down write %j', async (readingCount, expected) => {
  const app = await createTiltingHarness();

  await app.emitReadings(topEdgeDown, readingCount);

  expect(app.getWrittenChars()).toBe(expected);
});

test('no movement is sent before a reading lies in the dead zone', async () => {
  const app = await createDrivingHarness('tilt');
  await app.emitReadings(bottomEdgeDown);

  await app.startTilt();
  await app.emitReadings(bottomEdgeDown, 20);

  expect([app.getWrittenChars(), app.tilt.getState().status]).toEqual(['', 'awaitingNeutral']);
});

test('each Start needs its own neutral reading', async () => {
  const app = await createTiltingHarness();
  await app.emitReadings(leftEdgeDown);
  app.tilt.getState().toggleTilt();

  await app.startTilt();
  await app.emitReadings(leftEdgeDown, 20);

  expect(app.getWrittenChars()).toBe('ax');
});

test('directions follow the display rotation', async () => {
  const app = await createDrivingHarness('tilt');
  app.services.display.setRotation(90);
  await app.startTilt();

  await app.emitReadings({ x: 0, y: -0.5, z: 0.866 });

  expect(app.getWrittenChars()).toBe('a');
});

test.each([NaN, Infinity])('a reading that contains %d is ignored', async (value) => {
  const app = await createTiltingHarness();

  await app.emitReadings({ x: value, y: -0.5, z: 0.866 }, 4);

  expect([app.getWrittenChars(), app.tilt.getState().pitch]).toEqual(['', 0]);
});

test.each([
  ['no readings', null],
  ['non-finite readings', { x: NaN, y: NaN, z: NaN }],
])('500 ms of %s end tilt with Stop', async (_name, reading) => {
  const app = await createTiltingHarness();
  await app.emitReadings(topEdgeDown);

  await app.emitReadings(reading, 5);

  expect([app.getWrittenChars(), app.tilt.getState().status]).toEqual(['wx', 'sensorTimeout']);
});

test('the orientation is locked while tilt is on', async () => {
  const app = await createTiltingHarness();

  expect(app.services.display.isOrientationLocked).toBe(true);
});

const END_TRIGGERS: [string, (app: Harness) => void][] = [
  ['the toggle', (app) => app.tilt.getState().toggleTilt()],
  ['a display rotation', (app) => app.services.display.setRotation(180)],
  ['leaving', (app) => app.drive.getState().leaveMode()],
  ['the background', (app) => app.services.appLifecycle.setForeground(false)],
  ['STOP', (app) => app.buttons.getState().pressHeaderStop()],
];

test.each(END_TRIGGERS)('%s sends one Stop even when the phone is flat', async (_name, trigger) => {
  const app = await createTiltingHarness();

  trigger(app);
  app.drive.getState().leaveMode();

  expect(app.getWrittenChars()).toBe('x');
});

test.each([
  ...END_TRIGGERS,
  ['link loss', (app: Harness) => app.services.roverLink.dropConnection()],
])('%s releases the sensor and the orientation', async (_name, trigger) => {
  const app = await createTiltingHarness();

  trigger(app);

  expect(app.tilt.getState().enabled).toBe(false);
  expect(app.services.accelerometer.subscriberCount).toBe(0);
  expect(app.services.display.isOrientationLocked).toBe(false);
});
