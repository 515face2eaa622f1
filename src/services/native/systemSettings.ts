import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';

import { sharePendingCall } from '@/lib/sharePendingCall';

import type { SystemSettings } from '../SystemSettings';

async function openAppSettings(): Promise<void> {
  try {
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  } catch {
    await openSettings();
  }
}

async function openBluetoothSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.BLUETOOTH_SETTINGS);
}

export function createNativeSystemSettings(): SystemSettings {
  // startActivityAsync resolves when the user returns, and rejects a second call until then.
  return {
    openAppSettings: sharePendingCall(openAppSettings),
    openBluetoothSettings: sharePendingCall(openBluetoothSettings),
  };
}
