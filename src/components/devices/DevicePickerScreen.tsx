import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDevicePicker, useStores } from '@/hooks/useStores';

import { PageHeader } from '../frame/PageHeader';
import { Screen } from '../frame/Screen';
import { ToastArea } from '../frame/ToastArea';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LiveRegion } from '../ui/LiveRegion';
import { DeviceList } from './DeviceList';
import { PickerNotice } from './PickerNotice';

export function DevicePickerScreen(): ReactNode {
  const { devicePicker } = useStores();
  const hasDevices = useDevicePicker((picker) => picker.devices.length > 0);
  const isSupported = useDevicePicker((picker) => picker.isBluetoothSupported);
  const refreshDevices = useDevicePicker((picker) => picker.refreshDevices);

  useFocusEffect(
    useCallback(() => {
      const { openPicker, closePicker } = devicePicker.getState();
      openPicker();
      return closePicker;
    }, [devicePicker]),
  );

  return (
    <Screen>
      <PageHeader
        title="Choose a rover"
        action={
          <Button
            label="Refresh"
            icon="refresh"
            isDisabled={!isSupported}
            onPress={refreshDevices}
          />
        }
      />
      {hasDevices ? (
        <DeviceList />
      ) : (
        <Card style={styles.noticeCard}>
          <LiveRegion style={styles.fill}>
            <PickerNotice />
          </LiveRegion>
          <ToastArea edge="bottom" />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, noticeCard: { flex: 1, padding: 0 } });
