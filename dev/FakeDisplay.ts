import { createEmitter, type Unsubscribe } from '@/lib/createEmitter';
import type { DisplayRotation } from '@/lib/tilt';
import type { Display } from '@/services/Display';

export class FakeDisplay implements Display {
  isOrientationLocked = false;
  isKeptAwake = false;
  private rotation: DisplayRotation = 0;
  private readonly rotationEmitter = createEmitter<DisplayRotation>();

  onRotation(listener: (rotation: DisplayRotation) => void): Unsubscribe {
    listener(this.rotation);
    return this.rotationEmitter.subscribe(listener);
  }

  setOrientationLocked(isLocked: boolean): void {
    this.isOrientationLocked = isLocked;
  }

  setKeepAwake(isKeptAwake: boolean): void {
    this.isKeptAwake = isKeptAwake;
  }

  /** Ignores the orientation lock, as Android 16 does on a tablet. */
  setRotation(rotation: DisplayRotation): void {
    if (rotation === this.rotation) return;
    this.rotation = rotation;
    this.rotationEmitter.emit(rotation);
  }
}
