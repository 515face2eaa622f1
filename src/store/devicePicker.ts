import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/createEmitter';
import { sortDevices, type PairedDevice } from '@/lib/devices';
import type { BluetoothStatus } from '@/services/Bluetooth';
import type { Services } from '@/services/Services';

import type { ConnectionStore, ConnectResult } from './connection';

export type PickerStatus = BluetoothStatus | 'loading' | 'listFailed';

interface DeviceList {
  status: PickerStatus;
  devices: PairedDevice[];
}

export interface DevicePickerState extends DeviceList {
  isBluetoothSupported: boolean;
  /** The Low Energy device that was selected last, for which no attempt was made. */
  lowEnergyDevice: PairedDevice | null;
  selectDevice: (device: PairedDevice) => Promise<ConnectResult>;
  openPicker: () => void;
  /** Also cancels a connection attempt. */
  closePicker: () => void;
  refreshDevices: () => Promise<void>;
  requestPermission: () => Promise<void>;
  requestEnable: () => Promise<void>;
}

export type DevicePickerStore = StoreApi<DevicePickerState>;

export function createDevicePickerStore(
  { appLifecycle, bluetooth, roverLink }: Services,
  connection: ConnectionStore,
): DevicePickerStore {
  let subscriptions: Unsubscribe[] = [];
  /** Changes with each refresh and on closing, so that only the latest list is shown. */
  let currentRefreshId = 0;

  async function loadDeviceList(): Promise<DeviceList> {
    const status = await bluetooth.getStatus();
    if (status !== 'ready') return { status, devices: [] };
    try {
      const devices = await roverLink.listBonded();
      return { status, devices: sortDevices(devices, connection.getState().lastDevice?.address) };
    } catch {
      return { status: 'listFailed', devices: [] };
    }
  }

  return createStore<DevicePickerState>((set) => {
    /** Returns the new list, or null if a later refresh or closePicker superseded this one. */
    async function loadLatestDeviceList(): Promise<DeviceList | null> {
      currentRefreshId += 1;
      const refreshId = currentRefreshId;
      const deviceList = await loadDeviceList();
      return refreshId === currentRefreshId ? deviceList : null;
    }

    async function refreshDevices(): Promise<void> {
      const deviceList = await loadLatestDeviceList();
      if (deviceList) set(deviceList);
    }

    async function requestPermission(): Promise<void> {
      set({ status: 'loading' });
      await bluetooth.requestPermission();
      await refreshDevices();
    }

    async function loadFirstDeviceList(): Promise<void> {
      const deviceList = await loadLatestDeviceList();
      if (deviceList?.status === 'permissionDenied') await requestPermission();
      else if (deviceList) set(deviceList);
    }

    return {
      status: 'loading',
      devices: [],
      isBluetoothSupported: bluetooth.isSupported(),
      lowEnergyDevice: null,
      refreshDevices,
      requestPermission,

      async selectDevice(device) {
        set({ lowEnergyDevice: device.isLowEnergyOnly ? device : null });
        if (!device.isLowEnergyOnly) return connection.getState().connect(device);
        connection.getState().cancelAttempt();
        return 'cancelled';
      },

      openPicker() {
        set({ lowEnergyDevice: null });
        subscriptions = [
          bluetooth.onAdapterStateChange(refreshDevices),
          // A resume never prompts: the prompt itself causes a resume, which would loop.
          appLifecycle.onForegroundChange((isForeground) => {
            if (isForeground) void refreshDevices();
          }),
        ];
        void loadFirstDeviceList();
      },

      closePicker() {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        subscriptions = [];
        currentRefreshId += 1;
        connection.getState().cancelAttempt();
      },

      async requestEnable() {
        await bluetooth.requestEnable();
        await refreshDevices();
      },
    };
  });
}
