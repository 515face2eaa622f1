import { advanceTime, createHarness, ROVER_A, ROVER_B } from '@test/support/storeHarness';

async function createDeniedHarness() {
  const app = createHarness();
  app.services.bluetooth.setPermissionGranted(false);
  app.devicePicker.getState().openPicker();
  await advanceTime(0);
  return app;
}

test('opening asks for a missing permission', async () => {
  const app = await createDeniedHarness();

  expect(app.services.bluetooth.permissionRequestCount).toBe(1);
});

test('a resume does not ask for the permission again', async () => {
  const app = await createDeniedHarness();

  app.services.appLifecycle.setForeground(false);
  app.services.appLifecycle.setForeground(true);
  await advanceTime(0);

  expect(app.services.bluetooth.permissionRequestCount).toBe(1);
});

test('a resume detects a permission that was granted in settings', async () => {
  const app = await createDeniedHarness();

  app.services.appLifecycle.setForeground(false);
  app.services.bluetooth.setPermissionGranted(true);
  app.services.appLifecycle.setForeground(true);
  await advanceTime(0);

  expect(app.devicePicker.getState().status).toBe('ready');
});

test('a picker that closes before its first check shows no prompt', async () => {
  const app = createHarness();
  app.services.bluetooth.setPermissionGranted(false);

  app.devicePicker.getState().openPicker();
  app.devicePicker.getState().closePicker();
  await advanceTime(0);

  expect(app.services.bluetooth.permissionRequestCount).toBe(0);
});

test('switching Bluetooth off empties the open picker', async () => {
  const app = createHarness();
  app.devicePicker.getState().openPicker();
  await advanceTime(0);

  app.services.bluetooth.setAdapterStatus('off');
  await advanceTime(0);

  expect(app.devicePicker.getState()).toMatchObject({ status: 'off', devices: [] });
});

test('selecting a Low Energy device keeps the open link', async () => {
  const app = createHarness();
  await app.connect();

  await app.devicePicker.getState().selectDevice({ ...ROVER_B, isLowEnergyOnly: true });

  expect(app.services.roverLink.getConnectedAddress()).toBe(ROVER_A.address);
});
