import type { ReactNode } from 'react';

import { useConnection, useDevicePicker } from '@/hooks/useStores';
import { getDeviceName } from '@/lib/devices';

import { BluetoothSettingsButton } from '../connection/BluetoothSettingsButton';
import { Card } from '../ui/Card';
import { NumberedList } from '../ui/NumberedList';
import { Text } from '../ui/Text';

const FAILURE_CHECKLIST = [
  'Is the rover’s power on? Switch it off and on.',
  'Is it in range? Move closer.',
  'Is another phone connected to it?',
  'Still nothing? Forget it and pair again.',
];

/** The card beside the list: why the last selection failed, or else how to pair. */
export function PickerAdvice(): ReactNode {
  const lowEnergyDevice = useDevicePicker((picker) => picker.lowEnergyDevice);
  const hasFailed = useConnection((connection) => connection.lastError === 'connectFailed');

  if (lowEnergyDevice) {
    return (
      <Card title="No serial link" icon="warning">
        <Text color="textMuted">
          “{getDeviceName(lowEnergyDevice)}” uses Bluetooth Low Energy only, so Trundle can’t drive
          it. Fit a classic Bluetooth module, such as a genuine HC-05 or HC-06.
        </Text>
        <BluetoothSettingsButton />
      </Card>
    );
  }
  if (hasFailed) {
    return (
      <Card title="Check your rover" icon="wrench">
        <NumberedList items={FAILURE_CHECKLIST} />
        <BluetoothSettingsButton />
      </Card>
    );
  }
  return (
    <Card title="Rover not listed?">
      <Text color="textMuted">
        Pair its module in your phone’s Bluetooth settings first. The PIN is usually 1234 or 0000.
      </Text>
      <BluetoothSettingsButton />
    </Card>
  );
}
