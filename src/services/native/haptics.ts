import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '../Haptics';

export function createNativeHaptics(): Haptics {
  return {
    playPulse() {
      impactAsync(ImpactFeedbackStyle.Medium).catch(() => {
        // A failed pulse has no effect on the command, which is already written.
      });
    },
  };
}
