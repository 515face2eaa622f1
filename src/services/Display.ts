import type { Unsubscribe } from '@/lib/createEmitter';
import type { DisplayRotation } from '@/lib/tilt';

export interface Display {
  /** Reports the current rotation soon after subscribing, and then each change. */
  onRotation(listener: (rotation: DisplayRotation) => void): Unsubscribe;
  /** Android 16 ignores the lock on tablets, so the rotation can still change. */
  setOrientationLocked(isLocked: boolean): void;
  setKeepAwake(isKeptAwake: boolean): void;
}
