import type { ReactNode } from 'react';

import { useDevicePicker, useStores } from '@/hooks/useStores';

import { BluetoothSettingsButton } from '../connection/BluetoothSettingsButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Why the picker has no device to list, and what to do next. */
export function PickerNotice(): ReactNode {
  const { openAppSettings } = useStores().systemActions;
  const status = useDevicePicker((picker) => picker.status);
  const refreshDevices = useDevicePicker((picker) => picker.refreshDevices);
  const requestEnable = useDevicePicker((picker) => picker.requestEnable);
  const requestPermission = useDevicePicker((picker) => picker.requestPermission);

  switch (status) {
    case 'loading':
      return (
        <Notice
          icon="bluetoothSearching"
          title="Looking for paired devices…"
          message="If your phone asks, allow Trundle to use Bluetooth."
        />
      );
    case 'unsupported':
      return (
        <Notice
          icon="bluetoothOff"
          title="Trundle needs an Android phone"
          message="iOS doesn’t let apps reach classic Bluetooth serial modules such as the HC-05, so an iPhone or iPad can’t connect to your rover."
        />
      );
    case 'noAdapter':
      return (
        <Notice
          icon="bluetoothOff"
          title="This device has no Bluetooth"
          message="Use an Android phone or tablet with Bluetooth to drive your rover."
        />
      );
    case 'permissionDenied':
      return (
        <Notice
          icon="shield"
          title="Bluetooth permission needed"
          message="Trundle needs the Nearby devices permission (Location on Android 11 and earlier) to list your rovers and connect. It never reads your location."
        >
          <Button
            label="Open settings"
            icon="externalLink"
            variant="primary"
            onPress={openAppSettings}
          />
          <Button label="Try again" onPress={requestPermission} />
        </Notice>
      );
    case 'off':
      return (
        <Notice
          icon="bluetoothOff"
          title="Bluetooth is off"
          message="Turn it on to see your rovers."
        >
          <Button
            label="Turn on Bluetooth"
            icon="bluetooth"
            variant="primary"
            onPress={requestEnable}
          />
        </Notice>
      );
    case 'listFailed':
      return (
        <Notice
          icon="warning"
          title="Couldn’t list your devices"
          message="Turn Bluetooth off and on, then try again."
        >
          <Button label="Try again" variant="primary" onPress={refreshDevices} />
          <BluetoothSettingsButton />
        </Notice>
      );
    case 'ready':
      return (
        <Notice
          icon="bluetoothSearching"
          title="Pair your rover first"
          message="No paired devices. Pair your robot's module in system Bluetooth settings (common PIN 1234 or 0000)."
        >
          <BluetoothSettingsButton variant="primary" />
        </Notice>
      );
  }
}
