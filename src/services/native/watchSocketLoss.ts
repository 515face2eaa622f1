import { AppState, DeviceEventEmitter } from 'react-native';
import RNBluetoothClassic from 'react-native-bluetooth-classic';

import type { Unsubscribe } from '@/lib/createEmitter';

import { isSocketOpen } from './bluetoothSocket';

/** Calls `onLoss` for each sign that the socket to `address` has closed; one loss gives several. */
export function watchSocketLoss(address: string, onLoss: () => void): Unsubscribe {
  const subscriptions = [
    // The socket reader's event. The library emits it but has no wrapper for it, which is a
    // reason for the exact version pin. It is the only one delivered in the background.
    DeviceEventEmitter.addListener(`DEVICE_DISCONNECTED@${address}`, onLoss),

    // The system broadcast, sent for any Bluetooth device, such as earbuds.
    RNBluetoothClassic.onDeviceDisconnected((event) => {
      if (event.device.address === address) onLoss();
    }),

    RNBluetoothClassic.onStateChanged((event) => {
      if (!event.enabled) onLoss();
    }),

    // Both broadcasts are dropped while the activity is paused.
    AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && !(await isSocketOpen(address))) onLoss();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
