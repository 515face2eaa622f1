import { createHarness, ROVER_B, type Harness } from '@test/support/storeHarness';

const BYTES_PER_READ = 1152;
const READS_IN_TEN_MINUTES = 6000;

async function createConnectedHarness() {
  const app = createHarness();
  await app.connect();
  return app;
}

function getLines(app: Harness) {
  return app.monitor.getState().lines.map((line) => line.text);
}

test.each([
  ['with', 'distance: 1234\r\n'],
  ['without', 'distance: 1234, '],
])('11,520 B/s for 10 minutes %s line endings holds 200 short lines', async (_name, text) => {
  const app = await createConnectedHarness();
  const read = text.repeat(BYTES_PER_READ / text.length);

  for (let index = 0; index < READS_IN_TEN_MINUTES; index += 1) {
    app.services.roverLink.emitData(read);
  }

  expect(getLines(app)).toHaveLength(200);
  expect(getLines(app).filter((line) => line.length > 200)).toEqual([]);
});

test('lines are cleared when another device connects', async () => {
  const app = await createConnectedHarness();
  app.services.roverLink.emitData('ready\n');

  await app.connect(ROVER_B);

  expect(getLines(app)).toEqual([]);
});

test('text after a reconnection starts a new line under the earlier ones', async () => {
  const app = await createConnectedHarness();
  app.services.roverLink.emitData('batt');
  app.services.roverLink.dropConnection();

  await app.reconnect();
  app.services.roverLink.emitData('ready\n');

  expect(getLines(app)).toEqual(['batt', 'ready']);
});
