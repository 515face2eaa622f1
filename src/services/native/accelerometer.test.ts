import { accelerometerModule } from '@test/support/expoNativeModules';

import { createNativeAccelerometer } from './accelerometer';

const accelerometer = createNativeAccelerometer();

test('asks for a reading every 100 ms', () => {
  accelerometer.onReading(jest.fn())();

  expect(accelerometerModule.setUpdateInterval).toHaveBeenCalledWith(100);
});

test('passes raw readings on until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = accelerometer.onReading(listener);

  accelerometerModule.emit('accelerometerDidUpdate', { x: 0.5, y: 0, z: 0.866 });
  unsubscribe();
  accelerometerModule.emit('accelerometerDidUpdate', { x: 0, y: 0, z: 1 });

  expect(listener.mock.calls).toEqual([[{ x: 0.5, y: 0, z: 0.866 }]]);
});

test('a failed availability check means no sensor', async () => {
  accelerometerModule.isAvailableAsync.mockRejectedValue(new Error('No sensor service'));

  expect(await accelerometer.isAvailable()).toBe(false);
});
