import { FakeAccelerometer } from './FakeAccelerometer';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBluetooth } from './FakeBluetooth';
import { FakeDisplay } from './FakeDisplay';
import { FakeHaptics } from './FakeHaptics';
import { FakeRoverLink } from './FakeRoverLink';
import { FakeSpeech } from './FakeSpeech';
import { FakeSystemSettings } from './FakeSystemSettings';

export interface FakeServices {
  accelerometer: FakeAccelerometer;
  appLifecycle: FakeAppLifecycle;
  bluetooth: FakeBluetooth;
  display: FakeDisplay;
  haptics: FakeHaptics;
  roverLink: FakeRoverLink;
  speech: FakeSpeech;
  systemSettings: FakeSystemSettings;
}

export function createFakeServices(): FakeServices {
  return {
    accelerometer: new FakeAccelerometer(),
    appLifecycle: new FakeAppLifecycle(),
    bluetooth: new FakeBluetooth(),
    display: new FakeDisplay(),
    haptics: new FakeHaptics(),
    roverLink: new FakeRoverLink(),
    speech: new FakeSpeech(),
    systemSettings: new FakeSystemSettings(),
  };
}
