import { Accelerometer as Sensor } from 'expo-sensors';

import { READING_INTERVAL_MS, type Accelerometer } from '../Accelerometer';

/**
 * On Android 12 and later the sensor reaches 10 Hz only with HIGH_SAMPLING_RATE_SENSORS, which
 * app.json declares.
 */
export function createNativeAccelerometer(): Accelerometer {
  return {
    isAvailable: () => Sensor.isAvailableAsync().catch(() => false),
    onReading(listener) {
      Sensor.setUpdateInterval(READING_INTERVAL_MS);
      const subscription = Sensor.addListener(listener);
      return () => subscription.remove();
    },
  };
}
