import { DEFAULT_CHAR_MAP } from '@/lib/charMap';
import { advanceTime, createDrivingHarness, ROVER_B } from '@test/support/storeHarness';

async function createLostWhileMovingHarness() {
  const app = await createDrivingHarness('remote');
  app.pressButton('forward');
  await advanceTime(200);
  app.services.roverLink.dropConnection();
  return app;
}

test('a link that drops 200 ms after Forward gets x, and nothing else, on Reconnect', async () => {
  const app = await createLostWhileMovingHarness();

  app.pressButton('left');
  await app.reconnect();
  await advanceTime(5000);

  expect(app.getWrittenChars()).toBe('wx');
});

test('the Stop on reconnecting creates no SendEvent', async () => {
  const app = await createLostWhileMovingHarness();

  await app.reconnect();

  expect(app.drive.getState().lastSent?.char).toBe('w');
});

test('the Stop on reconnecting uses the mapping at the time of the loss', async () => {
  const app = await createLostWhileMovingHarness();
  app.settings.setState({ charMap: { ...DEFAULT_CHAR_MAP, forward: 'x', stop: 'q' } });

  await app.reconnect();

  expect(app.getWrittenChars()).toBe('wx');
});

test('the Stop goes to the lost rover only, also after a connection to another one', async () => {
  const app = await createLostWhileMovingHarness();

  await app.connect(ROVER_B);
  await app.connect();

  expect([app.getWrittenChars(), app.getWrittenChars(ROVER_B)]).toEqual(['wx', '']);
});

test('the Stop is written on the next connection only', async () => {
  const app = await createLostWhileMovingHarness();
  await app.reconnect();

  app.connection.getState().disconnect();
  await app.connect();

  expect(app.getWrittenChars()).toBe('wx');
});

test('a Stop that fails on reconnecting is written on the following connection', async () => {
  const app = await createLostWhileMovingHarness();
  await advanceTime(60_000);
  app.services.roverLink.setWriteBehavior('fail');
  await app.reconnect();

  app.services.roverLink.setWriteBehavior('succeed');
  await app.reconnect();

  expect(app.getWrittenChars()).toBe('wx');
});

test('a loss soon after the Stop on reconnecting makes it pending again', async () => {
  const app = await createLostWhileMovingHarness();
  await advanceTime(60_000);
  await app.reconnect();

  app.services.roverLink.dropConnection();
  await app.reconnect();

  expect(app.getWrittenChars()).toBe('wxx');
});

test.each([
  [30_000, 'wxx'],
  [30_001, 'wx'],
])('a loss %d ms after a long movement ended leads to %j', async (delayMs, expected) => {
  const app = await createDrivingHarness('remote');
  app.pressButton('forward');
  await advanceTime(60_000);
  app.pressButton('stop');
  await advanceTime(delayMs);

  app.services.roverLink.dropConnection();
  await app.reconnect();

  expect(app.getWrittenChars()).toBe(expected);
});

test('a rover that never moved gets nothing on Reconnect', async () => {
  const app = await createDrivingHarness('remote');

  app.services.roverLink.dropConnection();
  await app.reconnect();

  expect(app.getWrittenChars()).toBe('');
});
