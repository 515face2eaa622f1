import { screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@dev/createFakeServices';
import {
  advanceTime,
  connectRover,
  getButton,
  renderApp,
  tapButton,
} from '@test/support/renderApp';
import { ROVER_A, ROVER_B } from '@test/support/storeHarness';

async function renderPicker(arrange: (services: FakeServices) => void = () => {}) {
  const services = createFakeServices();
  arrange(services);
  const app = await renderApp({ services });
  await tapButton('Connect');
  return app;
}

test('lists each device with its name and address', async () => {
  await renderPicker(({ roverLink }) => roverLink.setDevices([{ ...ROVER_A, name: null }]));

  expect(getButton('Unnamed device')).toHaveTextContent(ROVER_A.address, { exact: false });
});

test('an empty list explains pairing', async () => {
  await renderPicker(({ roverLink }) => roverLink.setDevices([]));

  expect(
    screen.getByText(
      "No paired devices. Pair your robot's module in system Bluetooth settings (common PIN 1234 or 0000).",
    ),
  ).toBeOnTheScreen();
});

test('Refresh lists a newly paired device', async () => {
  const app = await renderPicker(({ roverLink }) => roverLink.setDevices([]));
  app.services.roverLink.setDevices([ROVER_B]);

  await tapButton('Refresh');

  expect(getButton('HC-06')).toBeOnTheScreen();
});

test('a failed listing offers another try', async () => {
  const app = await renderPicker(({ roverLink }) => roverLink.setListFailing(true));
  app.services.roverLink.setListFailing(false);

  await tapButton('Try again');

  expect(getButton('HC-05')).toBeOnTheScreen();
});

test('with Bluetooth off, the enable prompt leads to the list', async () => {
  await renderPicker(({ bluetooth }) => bluetooth.setAdapterStatus('off'));
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();

  await tapButton('Turn on Bluetooth');

  expect(getButton('HC-05')).toBeOnTheScreen();
});

test('after a denial, Open settings opens the app settings', async () => {
  const app = await renderPicker(({ bluetooth }) => bluetooth.setPermissionGranted(false));

  await tapButton('Open settings');

  expect(app.services.systemSettings.openedPages).toEqual(['app']);
});

test('after a denial, Try again asks again', async () => {
  const app = await renderPicker(({ bluetooth }) => bluetooth.setPermissionGranted(false));

  await tapButton('Try again');

  expect(app.services.bluetooth.permissionRequestCount).toBe(2);
});

test('Bluetooth settings opens the system page', async () => {
  const app = await renderPicker();

  await tapButton('Bluetooth settings');

  expect(app.services.systemSettings.openedPages).toEqual(['bluetooth']);
});

test('a settings page that cannot be opened gives a toast', async () => {
  const app = await renderPicker();
  jest.spyOn(app.services.systemSettings, 'openBluetoothSettings').mockRejectedValue(new Error());

  await tapButton('Bluetooth settings');

  expect(screen.getByText('Open your phone’s Settings app instead')).toBeOnTheScreen();
});

test('the selected row shows that it is connecting', async () => {
  await renderPicker();

  await tapButton('HC-05');

  expect(getButton('HC-05')).toHaveTextContent(/Connecting$/);
});

test('a timeout shows the toast and stays on the list', async () => {
  const app = await renderPicker(({ roverLink }) => roverLink.setConnectDelay(60_000));

  await tapButton('HC-05');
  await advanceTime(10_000);

  expect(screen.getByText('Could not connect')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/devices');
});

test('the failure checklist outlasts the toast', async () => {
  await renderPicker(({ roverLink }) => roverLink.setRefusing(true));

  await tapButton('HC-05');
  await advanceTime(10_000);

  expect(screen.queryByText('Could not connect')).toBeNull();
  expect(screen.getByText('Is another phone connected to it?')).toBeOnTheScreen();
});

test('a Low Energy "HC-05" is explained at once, with no attempt', async () => {
  const app = await renderPicker(({ roverLink }) =>
    roverLink.setDevices([{ ...ROVER_A, isLowEnergyOnly: true }]),
  );
  const connectSpy = jest.spyOn(app.services.roverLink, 'connect');

  await tapButton('Low Energy only');

  expect(screen.getByText(/“HC-05” uses Bluetooth Low Energy only/)).toBeOnTheScreen();
  expect(connectSpy).not.toHaveBeenCalled();
});

test('leaving cancels the attempt', async () => {
  const app = await renderPicker();
  await tapButton('HC-05');

  await tapButton('Back');
  await advanceTime(1000);

  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  expect(app.services.roverLink.getConnectedAddress()).toBeNull();
});

test('tapping the connected device returns to Home without reconnecting', async () => {
  const app = await renderApp();
  await connectRover();
  const connectSpy = jest.spyOn(app.services.roverLink, 'connect');
  await tapButton('Connected to HC-05');

  await tapButton('HC-05');

  expect(app.getPathname()).toBe('/');
  expect(connectSpy).not.toHaveBeenCalled();
});

test('tapping another device switches to it and sends nothing', async () => {
  const app = await renderApp();
  await connectRover();
  await tapButton('Connected to HC-05');

  await tapButton('HC-06');
  await advanceTime(1000);

  expect(screen.getByText('Connected to HC-06')).toBeOnTheScreen();
  expect(app.getWrittenChars(ROVER_A)).toBe('');
});

test('the last used device comes first and is marked', async () => {
  await renderApp();
  await connectRover(ROVER_B);
  await tapButton('Disconnect');

  await tapButton('Connect');

  const [firstRow] = screen.getAllByRole('button', { name: /\w\w:\w\w/ });
  expect(firstRow).toHaveTextContent(/^HC-06.*Last used$/);
});
