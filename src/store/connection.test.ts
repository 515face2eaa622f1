import { advanceTime, createHarness, ROVER_A, ROVER_B } from '@test/support/storeHarness';

async function createLostHarness() {
  const app = createHarness();
  await app.connect();
  app.services.roverLink.dropConnection();
  return app;
}

test('a successful attempt sets the device and the connection time', async () => {
  const app = createHarness();

  await app.connect();

  expect(app.connection.getState()).toMatchObject({
    state: 'connected',
    device: ROVER_A,
    lastError: null,
    connectedAt: new Date(),
  });
});

test('a refusal returns to disconnected with lastError set', async () => {
  const app = createHarness();
  app.services.roverLink.setRefusing(true);

  await app.connect();

  expect(app.connection.getState()).toMatchObject({
    state: 'disconnected',
    device: null,
    lastError: 'connectFailed',
  });
});

test.each([
  [9_999, 'connecting'],
  [10_000, 'disconnected'],
])('after %d ms without an answer the state is %s', async (elapsedMs, state) => {
  const app = createHarness();
  app.services.roverLink.setConnectDelay(60_000);

  void app.connection.getState().connect(ROVER_A);
  await advanceTime(elapsedMs);

  expect(app.connection.getState().state).toBe(state);
});

test('the last selection wins', async () => {
  const app = createHarness();

  const firstResult = app.connection.getState().connect(ROVER_A);
  await app.connect(ROVER_B);

  expect(await firstResult).toBe('cancelled');
  expect(app.connection.getState()).toMatchObject({ state: 'connected', device: ROVER_B });
});

test('selecting a device twice makes one attempt', async () => {
  const app = createHarness();
  const connectSpy = jest.spyOn(app.services.roverLink, 'connect');

  void app.connection.getState().connect(ROVER_A);
  await app.connect(ROVER_A);

  expect(connectSpy).toHaveBeenCalledTimes(1);
});

test('a cancelled attempt opens no link and shows no toast', async () => {
  const app = createHarness();

  void app.connection.getState().connect(ROVER_A);
  app.connection.getState().cancelAttempt();
  await advanceTime(1000);

  expect(app.connection.getState().state).toBe('disconnected');
  expect(app.services.roverLink.getConnectedAddress()).toBeNull();
  expect(app.getToastMessage()).toBeUndefined();
});

test('disconnecting closes the link and sends nothing', async () => {
  const app = createHarness();
  await app.connect();

  app.connection.getState().disconnect();

  expect(app.services.roverLink.getConnectedAddress()).toBeNull();
  expect(app.getWrittenChars()).toBe('');
});

test('one loss is reported once', async () => {
  const app = await createLostHarness();
  const toastListener = jest.fn();
  app.toast.subscribe(toastListener);

  app.connection.getState().reportLoss();

  expect(toastListener).not.toHaveBeenCalled();
});

test('Reconnect stays available after it fails', async () => {
  const app = await createLostHarness();
  app.services.roverLink.setRefusing(true);

  await app.reconnect();

  expect(app.connection.getState()).toMatchObject({ state: 'disconnected', canReconnect: true });
});

test('Reconnect makes no attempt while Bluetooth is off', async () => {
  const app = await createLostHarness();
  app.services.bluetooth.setAdapterStatus('off');

  expect(await app.connection.getState().reconnect()).toBe('bluetoothNotReady');
  expect(app.connection.getState().state).toBe('disconnected');
});

test('Reconnect can be cancelled during its Bluetooth check', async () => {
  const app = await createLostHarness();

  void app.connection.getState().reconnect();
  app.connection.getState().cancelAttempt();
  await advanceTime(1000);

  expect(app.services.roverLink.getConnectedAddress()).toBeNull();
});

test('going to the background keeps the link open', async () => {
  const app = createHarness();
  await app.connect();

  app.services.appLifecycle.setForeground(false);

  expect(app.connection.getState().state).toBe('connected');
});
