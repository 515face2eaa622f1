import type { Accelerometer } from './Accelerometer';
import type { AppLifecycle } from './AppLifecycle';
import type { Bluetooth } from './Bluetooth';
import type { Display } from './Display';
import type { Haptics } from './Haptics';
import type { RoverLink } from './RoverLink';
import type { Speech } from './Speech';
import type { SystemSettings } from './SystemSettings';

/** Every device capability that the app uses. Each entry point supplies one implementation. */
export interface Services {
  accelerometer: Accelerometer;
  appLifecycle: AppLifecycle;
  bluetooth: Bluetooth;
  display: Display;
  haptics: Haptics;
  roverLink: RoverLink;
  speech: Speech;
  systemSettings: SystemSettings;
}
