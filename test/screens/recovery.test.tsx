import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  getButton,
  openScreen,
  renderApp,
  renderConnectedScreen,
  tapButton,
} from '@test/support/renderApp';
import { tapTouchButton } from '@test/support/touch';

const MOVING_WARNING = 'Your rover may still be moving.';

async function renderLostWhileMoving() {
  const app = await renderConnectedScreen('Remote');
  tapTouchButton('Forward');
  await advanceTime(200);
  app.dropConnection();
  return app;
}

test.each([
  ['Remote', 'Forward'],
  ['Voice', 'Command'],
  ['Tilt', 'Start tilt'],
])('without a connection, %s shows the hint and disables %s', async (modeLabel, controlLabel) => {
  await renderApp();

  await openScreen(modeLabel);

  expect(screen.getByText('Not connected – tap Connect')).toBeOnTheScreen();
  expect(getButton(controlLabel)).toBeDisabled();
});

test("the hint's Connect opens the picker", async () => {
  const app = await renderApp();
  await openScreen('Remote');

  await tapButton('Connect');

  expect(app.getPathname()).toBe('/devices');
});

test('a loss while moving adds the warning', async () => {
  await renderLostWhileMoving();

  expect(screen.getByText(MOVING_WARNING)).toBeOnTheScreen();
});

test('a loss while stopped adds no warning', async () => {
  const app = await renderConnectedScreen('Remote');

  app.dropConnection();

  expect(screen.queryByText(MOVING_WARNING)).toBeNull();
});

test('Reconnect stays on the screen and writes x only', async () => {
  const app = await renderLostWhileMoving();

  await tapButton('Reconnect');
  await advanceTime(1000);

  expect([app.getPathname(), app.getWrittenChars()]).toEqual(['/remote', 'wx']);
  expect(getButton('Forward')).toBeEnabled();
});

test('a failed Reconnect says what to check', async () => {
  const app = await renderLostWhileMoving();
  app.services.roverLink.setRefusing(true);

  await tapButton('Reconnect');
  await advanceTime(1000);

  expect(screen.getByText('Check that it is switched on and in range.')).toBeOnTheScreen();
});

test.each([
  ['Bluetooth is off', ({ bluetooth }) => bluetooth.setAdapterStatus('off')],
  ['the permission is gone', ({ bluetooth }) => bluetooth.setPermissionGranted(false)],
])('Reconnect opens the picker when %s', async (_name, arrange) => {
  const app = await renderLostWhileMoving();
  arrange(app.services);

  await tapButton('Reconnect');

  expect(app.getPathname()).toBe('/devices');
});

test.each(['Remote', 'Monitor'])('leaving %s cancels Reconnect', async (screenLabel) => {
  const app = await renderConnectedScreen(screenLabel);
  app.dropConnection();
  await tapButton('Reconnect');

  await tapButton('Back');
  await advanceTime(1000);

  expect(app.services.roverLink.getConnectedAddress()).toBeNull();
});
