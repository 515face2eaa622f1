import { act, screen } from 'expo-router/testing-library';

import { createFakeServices } from '@dev/createFakeServices';
import { RAW_READINGS } from '@dev/FakeAccelerometer';
import * as useTheme from '@/theme/useTheme';
import { getButton, renderConnectedScreen } from '@test/support/renderApp';
import { touchDown } from '@test/support/touch';

async function renderTiltingApp() {
  const app = await renderConnectedScreen('Tilt');
  touchDown('Start tilt');
  await app.emitReadings(RAW_READINGS.flat);
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('tilt is off by default', async () => {
  const app = await renderConnectedScreen('Tilt');

  expect(getButton('Start tilt')).toBeEnabled();
  expect(app.services.accelerometer.subscriberCount).toBe(0);
});

test('a phone at a reading angle is asked to be held flat', async () => {
  const app = await renderConnectedScreen('Tilt');

  touchDown('Start tilt');
  await app.emitReadings(RAW_READINGS.bottomEdgeDown);

  expect(screen.getByText('Hold the phone flat to begin')).toBeOnTheScreen();
});

test('the dial shows the active command and the angle', async () => {
  const app = await renderTiltingApp();

  await app.emitReadings(RAW_READINGS.rightEdgeDown);

  expect(screen.getByRole('img', { name: 'Tilt dial: Right' })).toBeOnTheScreen();
  expect(screen.getByText('+30°')).toBeOnTheScreen();
});

test('a reading renders only the angle that changed', async () => {
  const app = await renderTiltingApp();
  // Every Text, Icon and SVG component reads the colours once per render.
  const colorsSpy = jest.spyOn(useTheme, 'useColors');

  await app.emitReadings({ x: 0, y: 0.1, z: 0.99 }, 1);

  expect(screen.getByText('+6°')).toBeOnTheScreen();
  expect(colorsSpy).toHaveBeenCalledTimes(1);
});

test('Stop tilt sends one Stop on touch-down', async () => {
  const app = await renderTiltingApp();

  touchDown('Stop tilt');

  expect(app.getWrittenChars()).toBe('x');
});

test('a sensor timeout is explained', async () => {
  const app = await renderTiltingApp();

  await app.emitReadings(null, 5);

  expect(screen.getByText(/The tilt sensor stopped responding/)).toBeOnTheScreen();
  expect(getButton('Start tilt')).toBeEnabled();
});

test('a rotation is explained', async () => {
  const app = await renderTiltingApp();

  act(() => app.services.display.setRotation(90));

  expect(screen.getByText(/The screen rotated, so tilt stopped/)).toBeOnTheScreen();
});

test('without an accelerometer, the toggle is disabled with the reason', async () => {
  const services = createFakeServices();
  services.accelerometer.setAvailable(false);

  await renderConnectedScreen('Tilt', { services });

  expect(screen.getByText(/No tilt sensor/)).toBeOnTheScreen();
  expect(getButton('Start tilt')).toBeDisabled();
});
