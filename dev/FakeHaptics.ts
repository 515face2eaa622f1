import type { Haptics } from '@/services/Haptics';

export class FakeHaptics implements Haptics {
  pulseCount = 0;

  playPulse(): void {
    this.pulseCount += 1;
  }
}
