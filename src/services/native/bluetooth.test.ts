import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

import {
  emitAdapterOff,
  nativeModule,
  nativeState,
  resetNativeModule,
} from '@test/support/bluetoothNativeModule';

import { createNativeBluetooth } from './bluetooth';

const bluetooth = createNativeBluetooth();
const checkSpy = jest.spyOn(PermissionsAndroid, 'check');
const requestSpy = jest.spyOn(PermissionsAndroid, 'requestMultiple');
const apiLevelSpy = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  resetNativeModule();
  NativeModules.RNBluetoothClassic = nativeModule;
  checkSpy.mockResolvedValue(true);
  requestSpy.mockResolvedValue({});
  apiLevelSpy.mockReturnValue(36);
});

test.each([
  ['ready', () => {}],
  ['off', () => (nativeState.isEnabled = false)],
  ['noAdapter', () => (nativeState.hasAdapter = false)],
  ['unsupported', () => (NativeModules.RNBluetoothClassic = null)],
  ['permissionDenied', () => checkSpy.mockResolvedValueOnce(false)],
])('getStatus reports %s', async (status, arrange) => {
  arrange();

  expect(await bluetooth.getStatus()).toBe(status);
});

test('getStatus never prompts', async () => {
  checkSpy.mockResolvedValue(false);

  await bluetooth.getStatus();

  expect(requestSpy).not.toHaveBeenCalled();
});

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_CONNECT', 'android.permission.BLUETOOTH_SCAN']],
])('API level %d requests %j', async (apiLevel, permissions) => {
  apiLevelSpy.mockReturnValue(apiLevel);

  await bluetooth.requestPermission();

  expect(requestSpy).toHaveBeenCalledWith(permissions);
});

test('a permission request waits for the previous one', async () => {
  requestSpy.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));

  void bluetooth.requestPermission();
  void bluetooth.requestPermission();
  await jest.advanceTimersByTimeAsync(999);
  const requestCountWhilePending = requestSpy.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1);

  expect([requestCountWhilePending, requestSpy.mock.calls.length]).toEqual([1, 2]);
});

test('requestPermission resolves when the native request rejects', async () => {
  requestSpy.mockRejectedValueOnce(new Error('E_INVALID_ACTIVITY'));

  await expect(bluetooth.requestPermission()).resolves.toBeUndefined();
});

test('requestEnable resolves when the user declines', async () => {
  nativeModule.requestBluetoothEnabled.mockRejectedValueOnce(new Error('EUNSPECIFIED'));

  await expect(bluetooth.requestEnable()).resolves.toBeUndefined();
});

test('two concurrent requestEnable calls show one prompt', async () => {
  await Promise.all([bluetooth.requestEnable(), bluetooth.requestEnable()]);

  expect(nativeModule.requestBluetoothEnabled).toHaveBeenCalledTimes(1);
});

test('adapter changes are reported until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = bluetooth.onAdapterStateChange(listener);

  emitAdapterOff();
  unsubscribe();
  emitAdapterOff();

  expect(listener).toHaveBeenCalledTimes(1);
});
