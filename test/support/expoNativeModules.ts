/** Mocks of Expo native modules. Import this file before the libraries that run on top of them. */

function createNativeModule<Methods extends object>(methods: Methods) {
  return Object.assign(new globalThis.expo.EventEmitter(), methods);
}

function createSensorModule() {
  return createNativeModule({ isAvailableAsync: jest.fn(), setUpdateInterval: jest.fn() });
}

/** The library replaces `abort` on the module with a wrapper, so tests use this reference. */
export const abortRecognition = jest.fn();

export const speechModule = createNativeModule({
  start: jest.fn(),
  stop: jest.fn(),
  abort: abortRecognition,
  isRecognitionAvailable: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
});

export const accelerometerModule = createSensorModule();
export const deviceMotionModule = createSensorModule();

export const orientationModule = createNativeModule({
  lockAsync: jest.fn(),
  lockPlatformAsync: jest.fn(),
});

export const keepAwakeModule = { activate: jest.fn(), deactivate: jest.fn() };
export const hapticsModule = { impactAsync: jest.fn() };
export const intentLauncherModule = { startActivity: jest.fn() };

const NATIVE_MODULES = {
  ExpoSpeechRecognition: speechModule,
  ExponentAccelerometer: accelerometerModule,
  ExponentDeviceMotion: deviceMotionModule,
  ExpoLightSensor: createSensorModule(),
  ExpoScreenOrientation: orientationModule,
  ExpoKeepAwake: keepAwakeModule,
  ExpoHaptics: hapticsModule,
  ExpoIntentLauncher: intentLauncherModule,
};

const expoModulesCore = jest.requireMock('expo-modules-core');
for (const loaderName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const loadPresetModule = expoModulesCore[loaderName];
  expoModulesCore[loaderName] = (name) => NATIVE_MODULES[name] ?? loadPresetModule(name);
}
