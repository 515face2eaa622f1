import { emitAppStateEvent, resetAppState } from '@test/support/appState';
import {
  deviceMotionModule,
  keepAwakeModule,
  orientationModule,
} from '@test/support/expoNativeModules';
import { createHarness } from '@test/support/storeHarness';

import { createNativeDisplay } from './display';

let display;

beforeEach(() => {
  jest.resetAllMocks();
  resetAppState();
  display = createNativeDisplay();
  deviceMotionModule.removeAllListeners('deviceMotionDidUpdate');
});

afterEach(() => jest.restoreAllMocks());

function emitOrientation(orientation: number) {
  deviceMotionModule.emit('deviceMotionDidUpdate', { orientation });
}

test('reports the first rotation and each change', () => {
  const listener = jest.fn();
  display.onRotation(listener);

  [0, 0, 90, 180, -90, -90].forEach(emitOrientation);

  expect(listener.mock.calls).toEqual([[0], [90], [180], [270]]);
});

test('stops the sensors that the library restarts on a resume after tilt has ended', () => {
  display.onRotation(jest.fn())();
  // The native module stops its sensors when its last listener is removed.
  const stopSensors = jest.fn();
  jest.spyOn(deviceMotionModule, 'addListener').mockReturnValueOnce({ remove: stopSensors });

  emitAppStateEvent('focus');

  expect(stopSensors).toHaveBeenCalledTimes(1);
});

describe('on a tablet whose natural orientation is landscape', () => {
  test.each([
    ['landscape', 'top', 0, { x: 0, y: -0.5 }, 'w'],
    ['landscape', 'left', 0, { x: 0.5, y: 0 }, 'a'],
    ['portrait', 'top', -90, { x: 0.5, y: 0 }, 'w'],
    ['portrait', 'left', -90, { x: 0, y: 0.5 }, 'a'],
  ])('in %s, the %s edge down drives that way', async (_layout, _edge, orientation, axes, char) => {
    const app = createHarness({ display });
    await app.connect();
    await app.enterMode('tilt');
    app.tilt.getState().toggleTilt();
    emitOrientation(orientation);
    await app.emitReadings({ x: 0, y: 0, z: 1 });

    await app.emitReadings({ ...axes, z: 0.866 });

    expect(app.getWrittenChars()).toBe(char);
  });
});

test('locks with SCREEN_ORIENTATION_LOCKED', () => {
  display.setOrientationLocked(true);

  expect(orientationModule.lockPlatformAsync).toHaveBeenCalledWith(14);
});

test('unlocks with OrientationLock.DEFAULT', () => {
  display.setOrientationLocked(false);

  expect(orientationModule.lockAsync).toHaveBeenCalledWith(0);
});

test.each([
  [true, ['deactivate', 'activate']],
  [false, ['deactivate']],
])('setKeepAwake(%s) calls %j', (isKeptAwake, expected) => {
  const calls: string[] = [];
  keepAwakeModule.activate.mockImplementation(() => calls.push('activate'));
  keepAwakeModule.deactivate.mockImplementation(() => calls.push('deactivate'));

  display.setKeepAwake(isKeptAwake);

  expect(calls).toEqual(expected);
});
