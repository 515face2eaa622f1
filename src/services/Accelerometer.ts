import type { Unsubscribe } from '@/lib/createEmitter';
import type { Reading } from '@/lib/tilt';

export const READING_INTERVAL_MS = 100;

export interface Accelerometer {
  /** Never rejects. */
  isAvailable(): Promise<boolean>;
  /** Reports a raw Android reading every READING_INTERVAL_MS. The sensor runs until unsubscribed. */
  onReading(listener: (reading: Reading) => void): Unsubscribe;
}
