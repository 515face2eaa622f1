import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@dev/createFakeServices';
import {
  connectRover,
  getButton,
  renderApp,
  renderConnectedScreen,
  tapButton,
} from '@test/support/renderApp';
import { ROVER_A } from '@test/support/storeHarness';
import { tapTouchButton } from '@test/support/touch';

async function renderOnIos() {
  const services = createFakeServices();
  services.bluetooth.setAdapterStatus('unsupported');
  return renderApp({ services });
}

test.each([
  ['Remote', '/remote'],
  ['Voice', '/voice'],
  ['Tilt', '/tilt'],
  ['Configuration', '/configuration'],
  ['Monitor', '/monitor'],
  ['Help', '/help'],
])('the %s tile opens its screen while disconnected', async (label, pathname) => {
  const app = await renderApp();

  await tapButton(label);

  expect(app.getPathname()).toBe(pathname);
});

test('a connection returns to Home with a toast, the name and the address', async () => {
  await renderApp();

  await connectRover();

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(getButton('Connected to HC-05')).toHaveTextContent(ROVER_A.address, { exact: false });
});

test('Disconnect sends nothing and resets the banner', async () => {
  const app = await renderApp();
  await connectRover();

  await tapButton('Disconnect');

  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  expect(app.getWrittenChars()).toBe('');
});

test('STOP is disabled without a connection', async () => {
  await renderApp();

  expect(getButton('STOP')).toBeDisabled();
});

test('STOP writes Stop', async () => {
  const app = await renderApp();
  await connectRover();

  tapTouchButton('STOP');

  expect(app.getWrittenChars()).toBe('x');
});

test('the banner warns about a rover that was lost while moving', async () => {
  const app = await renderConnectedScreen('Remote');
  tapTouchButton('Forward');
  app.dropConnection();

  await tapButton('Back');

  expect(screen.getByText('Your rover may still be moving.')).toBeOnTheScreen();
});

test('on iOS, Connect is disabled', async () => {
  await renderOnIos();

  expect(getButton('Connect')).toBeDisabled();
});

test('on iOS, the reason links to the explanation in the picker', async () => {
  await renderOnIos();

  await tapButton('Needs an Android phone');

  expect(screen.getByText(/iOS doesn’t let apps reach classic Bluetooth/)).toBeOnTheScreen();
});
