import type { Unsubscribe } from '@/lib/createEmitter';
import type { Reading } from '@/lib/tilt';
import { READING_INTERVAL_MS, type Accelerometer } from '@/services/Accelerometer';

/** Raw Android readings at display rotation 0, with the named edge 30° down. */
export const RAW_READINGS = {
  flat: { x: 0, y: 0, z: 1 },
  topEdgeDown: { x: 0, y: -0.5, z: 0.866 },
  bottomEdgeDown: { x: 0, y: 0.5, z: 0.866 },
  leftEdgeDown: { x: 0.5, y: 0, z: 0.866 },
  rightEdgeDown: { x: -0.5, y: 0, z: 0.866 },
} as const satisfies Record<string, Reading>;

export class FakeAccelerometer implements Accelerometer {
  subscriberCount = 0;
  private hasSensor = true;
  private reading: Reading | null = RAW_READINGS.flat;

  async isAvailable(): Promise<boolean> {
    return this.hasSensor;
  }

  onReading(listener: (reading: Reading) => void): Unsubscribe {
    const timer = setInterval(() => {
      if (this.reading) listener(this.reading);
    }, READING_INTERVAL_MS);

    this.subscriberCount += 1;
    return () => {
      clearInterval(timer);
      this.subscriberCount -= 1;
    };
  }

  /** With null, the sensor reports nothing. */
  setReading(reading: Reading | null): void {
    this.reading = reading;
  }

  setAvailable(isAvailable: boolean): void {
    this.hasSensor = isAvailable;
  }
}
