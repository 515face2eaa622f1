import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockPlatformAsync, unlockAsync } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';

import type { Unsubscribe } from '@/lib/createEmitter';
import type { DisplayRotation } from '@/lib/tilt';

import { READING_INTERVAL_MS } from '../Accelerometer';
import type { Display } from '../Display';

/** ActivityInfo.SCREEN_ORIENTATION_LOCKED: keeps the current rotation, whichever it is. */
const SCREEN_ORIENTATION_LOCKED = 14;
const KEEP_AWAKE_TAG = 'trundle-drive';

/**
 * DeviceMotion events carry Display.getRotation() and arrive on any phone with an accelerometer.
 * expo-screen-orientation reports portrait or landscape instead, which maps to another rotation
 * on a tablet whose natural orientation is landscape.
 */
function onRotation(listener: (rotation: DisplayRotation) => void): Unsubscribe {
  let lastRotation: DisplayRotation | null = null;

  DeviceMotion.setUpdateInterval(READING_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(({ orientation }) => {
    const rotation = orientation === -90 ? 270 : orientation;
    if (rotation === lastRotation) return;
    lastRotation = rotation;
    listener(rotation);
  });
  return () => subscription.remove();
}

/** These calls reject only when there is no activity, and so no window to configure. */
function ignoreMissingActivity(): void {}

export function createNativeDisplay(): Display {
  return {
    onRotation,
    setOrientationLocked(isLocked) {
      const request = isLocked
        ? lockPlatformAsync({ screenOrientationConstantAndroid: SCREEN_ORIENTATION_LOCKED })
        : unlockAsync();
      request.catch(ignoreMissingActivity);
    },
    setKeepAwake(isKeptAwake) {
      // A recreated activity gets the window flag only if the tag is released first.
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreMissingActivity);
      if (isKeptAwake) activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreMissingActivity);
    },
  };
}
