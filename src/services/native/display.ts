import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockPlatformAsync, unlockAsync } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { AppState, type NativeEventSubscription } from 'react-native';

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
function subscribeToRotation(listener: (rotation: DisplayRotation) => void): Unsubscribe {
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

/**
 * Once DeviceMotion has been used, expo-sensors restarts its five sensors on every resume, even
 * without a listener. Removing the last listener is the only call that stops them.
 */
function stopUnobservedSensors(): void {
  if (!DeviceMotion.hasListeners()) DeviceMotion.addListener(() => {}).remove();
}

function configureWindow(request: Promise<void>): void {
  request.catch(() => {
    // The request rejects only when there is no activity, and so no window to configure.
  });
}

export function createNativeDisplay(): Display {
  let focusSubscription: NativeEventSubscription | undefined;

  return {
    onRotation(listener) {
      // Window focus follows the resume, so the sensors have restarted by then.
      focusSubscription ??= AppState.addEventListener('focus', stopUnobservedSensors);
      return subscribeToRotation(listener);
    },
    setOrientationLocked(isLocked) {
      configureWindow(
        isLocked
          ? lockPlatformAsync({ screenOrientationConstantAndroid: SCREEN_ORIENTATION_LOCKED })
          : unlockAsync(),
      );
    },
    setKeepAwake(isKeptAwake) {
      // A recreated activity gets the window flag only if the tag is released first.
      configureWindow(deactivateKeepAwake(KEEP_AWAKE_TAG));
      if (isKeptAwake) configureWindow(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    },
  };
}
