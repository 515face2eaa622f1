import { NativeModules, PermissionsAndroid, Platform, type Permission } from 'react-native';
import RNBluetoothClassic from 'react-native-bluetooth-classic';

import { sharePendingCall } from '@/lib/sharePendingCall';

import type { Bluetooth, BluetoothStatus } from '../Bluetooth';
import { enqueuePermissionRequest } from './permissionQueue';

const ANDROID_12_API_LEVEL = 31;

function isSupported(): boolean {
  return Platform.OS === 'android' && Boolean(NativeModules.RNBluetoothClassic);
}

function getRequiredPermissions(): Permission[] {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_CONNECT, BLUETOOTH_SCAN]
    : [ACCESS_FINE_LOCATION];
}

async function hasPermission(): Promise<boolean> {
  const results = await Promise.all(
    getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

async function getStatus(): Promise<BluetoothStatus> {
  if (!isSupported()) return 'unsupported';
  try {
    if (!(await RNBluetoothClassic.isBluetoothAvailable())) return 'noAdapter';
    if (!(await hasPermission())) return 'permissionDenied';
    return (await RNBluetoothClassic.isBluetoothEnabled()) ? 'ready' : 'off';
  } catch {
    // These calls reject only with a SecurityException from the adapter.
    return 'permissionDenied';
  }
}

async function requestPermission(): Promise<void> {
  try {
    await enqueuePermissionRequest(() =>
      PermissionsAndroid.requestMultiple(getRequiredPermissions()),
    );
  } catch {
    // The request rejects when there is no activity. getStatus still reports the denial.
  }
}

async function requestEnable(): Promise<void> {
  try {
    await RNBluetoothClassic.requestBluetoothEnabled();
  } catch {
    // The library rejects when the user declines. getStatus still reports "off".
  }
}

export function createNativeBluetooth(): Bluetooth {
  return {
    isSupported,
    getStatus,
    requestPermission,
    // A second concurrent request would leave the library's first promise pending for ever.
    requestEnable: sharePendingCall(requestEnable),
    onAdapterStateChange(listener) {
      const subscription = RNBluetoothClassic.onStateChanged(() => listener());
      return () => subscription.remove();
    },
  };
}
