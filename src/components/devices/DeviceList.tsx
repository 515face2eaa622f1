import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsFirstRender } from '@/hooks/useIsFirstRender';
import { useLayout } from '@/hooks/useLayout';
import { useDevicePicker } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

import { ToastArea } from '../frame/ToastArea';
import { LiveRegion } from '../ui/LiveRegion';
import { DEVICE_ROW_MIN_HEIGHT, DeviceRow } from './DeviceRow';
import { PickerAdvice } from './PickerAdvice';

export function DeviceList(): ReactNode {
  const { height, isLandscape } = useLayout();
  const devices = useDevicePicker((picker) => picker.devices);
  const isFirstRender = useIsFirstRender();

  const visibleRowCount = Math.floor(height / (DEVICE_ROW_MIN_HEIGHT + SPACING.sm));
  const renderedDevices = isFirstRender ? devices.slice(0, visibleRowCount) : devices;

  return (
    <View style={[styles.body, isLandscape && styles.landscapeBody]}>
      <View style={styles.list}>
        <ScrollView contentContainerStyle={styles.listContent}>
          {renderedDevices.map((device) => (
            <DeviceRow key={device.address} device={device} />
          ))}
        </ScrollView>
        <ToastArea edge="bottom" />
      </View>
      <ScrollView style={isLandscape ? styles.landscapeAdvice : styles.portraitAdvice}>
        <LiveRegion>{!isFirstRender && <PickerAdvice />}</LiveRegion>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm },
  landscapeBody: { flexDirection: 'row', gap: SPACING.md },
  list: { flex: 1 },
  listContent: { gap: SPACING.sm },
  portraitAdvice: { flexGrow: 0, maxHeight: '50%' },
  landscapeAdvice: { flexGrow: 0, width: '36%', minWidth: 260 },
});
