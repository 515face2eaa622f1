import type { Services } from '../Services';
import { createNativeAccelerometer } from './accelerometer';
import { createNativeAppLifecycle } from './appLifecycle';
import { createNativeBluetooth } from './bluetooth';
import { createNativeDisplay } from './display';
import { createNativeHaptics } from './haptics';
import { createNativeRoverLink } from './roverLink';
import { createNativeSpeech } from './speech';
import { createNativeSystemSettings } from './systemSettings';

export function createNativeServices(): Services {
  return {
    accelerometer: createNativeAccelerometer(),
    appLifecycle: createNativeAppLifecycle(),
    bluetooth: createNativeBluetooth(),
    display: createNativeDisplay(),
    haptics: createNativeHaptics(),
    roverLink: createNativeRoverLink(),
    speech: createNativeSpeech(),
    systemSettings: createNativeSystemSettings(),
  };
}
