import { screen, within } from 'expo-router/testing-library';

import { createFakeServices } from '@dev/createFakeServices';
import { RAW_READINGS } from '@dev/FakeAccelerometer';

import {
  connectRover,
  getButton,
  openScreen,
  renderApp,
  renderConnectedScreen,
  tapButton,
  typeChar,
} from './support/renderApp';
import { ROVER_A, ROVER_B } from './support/storeHarness';
import { tapTouchButton, touchDown } from './support/touch';

async function saveStopChar(char: string) {
  await openScreen('Configuration');
  typeChar('Stop', char);
  await tapButton('Save');
  await tapButton('Back');
}

async function renderTiltingApp() {
  const app = await renderConnectedScreen('Tilt');
  touchDown('Start tilt');
  await app.emitReadings(RAW_READINGS.flat);
  return app;
}

test('1. Remote sends the default character', async () => {
  const app = await renderConnectedScreen('Remote');

  tapTouchButton('Forward');

  expect(app.getWrittenChars()).toBe('w');
  expect(screen.getByText(/^w at \d\d:\d\d:\d\d$/)).toBeOnTheScreen();
});

test('2. A custom character is used', async () => {
  const app = await renderApp();
  await connectRover();

  await saveStopChar('q');
  await openScreen('Remote');
  tapTouchButton('Stop');

  expect(app.getWrittenChars()).toBe('q');
});

test('3. Custom characters reset on restart', async () => {
  const firstRun = await renderApp();
  await saveStopChar('q');
  firstRun.unmount();

  const app = await renderConnectedScreen('Configuration');
  expect(screen.getByLabelText('Stop')).toHaveDisplayValue('x');

  await tapButton('Back');
  await openScreen('Remote');
  tapTouchButton('Stop');
  expect(app.getWrittenChars()).toBe('x');
});

test('4. A duplicate character is rejected', async () => {
  await renderApp();
  await openScreen('Configuration');

  typeChar('Left', 'w');

  expect(screen.getByText('Already used by Forward')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('5. A voice command is recognised', async () => {
  const app = await renderConnectedScreen('Voice');

  await app.playSpeech([{ final: ['go left'] }]);

  expect(screen.getByText('“go left”')).toBeOnTheScreen();
  expect(within(screen.getByTestId('matched-command')).getByText('Left')).toBeOnTheScreen();
  expect(app.getWrittenChars()).toBe('a');
});

test('6. A voice command is not understood', async () => {
  const app = await renderConnectedScreen('Voice');

  await app.playSpeech([{ final: ['banana'] }]);

  expect(screen.getByText("Not understood: 'banana'")).toBeOnTheScreen();
  expect(app.getWrittenChars()).toBe('');
});

test('7. Tilting forward sends w once, and flat sends x once', async () => {
  const app = await renderTiltingApp();

  await app.emitReadings(RAW_READINGS.topEdgeDown, 10);
  expect(app.getWrittenChars()).toBe('w');

  await app.emitReadings(RAW_READINGS.flat, 10);
  expect(app.getWrittenChars()).toBe('wx');
});

test('8. Leaving Tilt stops the robot', async () => {
  const app = await renderTiltingApp();
  await app.emitReadings(RAW_READINGS.topEdgeDown);

  await tapButton('Back');

  expect(app.getWrittenChars()).toBe('wx');
  expect(app.services.accelerometer.subscriberCount).toBe(0);
});

test('9. After switching robots, characters reach the new one only', async () => {
  const app = await renderApp();
  await connectRover(ROVER_A);

  await tapButton('Disconnect');
  await connectRover(ROVER_B);
  expect(screen.getByText('Connected to HC-06')).toBeOnTheScreen();

  await openScreen('Remote');
  tapTouchButton('Forward');
  expect([app.getWrittenChars(ROVER_A), app.getWrittenChars(ROVER_B)]).toEqual(['', 'w']);
});

test('10. A lost link shows the toast and disables the buttons', async () => {
  const app = await renderConnectedScreen('Remote');

  app.dropConnection();

  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  for (const label of ['Forward', 'Backward', 'Left', 'Right', 'Stop']) {
    expect(getButton(label)).toBeDisabled();
  }
});

test('11. A denied Bluetooth permission is explained', async () => {
  const services = createFakeServices();
  services.bluetooth.setPermissionGranted(false);
  await renderApp({ services });

  await tapButton('Connect');

  expect(screen.getByText(/needs the Nearby devices permission/)).toBeOnTheScreen();
  expect(getButton('Open settings')).toBeEnabled();
});
