import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMayStillBeMoving } from '@/hooks/useConnectionStatus';
import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { useConnection, useDevicePicker } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

import { getConnectionLabel } from '../connection/getConnectionLabel';
import { MovingWarning } from '../connection/MovingWarning';
import { StatusDot } from '../connection/StatusDot';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LiveRegion } from '../ui/LiveRegion';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

function BannerDetail(): ReactNode {
  const address = useConnection((connection) => connection.device?.address);
  const isSupported = useDevicePicker((picker) => picker.isBluetoothSupported);
  const mayStillBeMoving = useMayStillBeMoving();

  if (address) {
    return (
      <Text variant="monoSmall" color="textMuted">
        {address}
      </Text>
    );
  }
  if (mayStillBeMoving) return <MovingWarning />;
  return (
    <Text variant="caption" color={isSupported ? 'textMuted' : 'accentText'}>
      {isSupported ? 'Switch your rover on first' : 'Needs an Android phone. See why'}
    </Text>
  );
}

export function ConnectionBanner(): ReactNode {
  const { isLargeText } = useLayout();
  const { openScreen } = useNavigate();
  const label = useConnection(getConnectionLabel);
  const hasDevice = useConnection((connection) => connection.device !== null);
  const disconnect = useConnection((connection) => connection.disconnect);
  const isSupported = useDevicePicker((picker) => picker.isBluetoothSupported);
  const openPicker = (): void => openScreen('/devices');

  const summary = (
    <>
      <View style={styles.labelRow}>
        <Text variant="label" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {hasDevice && <Icon name="chevronDown" size={16} color="textMuted" />}
      </View>
      <BannerDetail />
    </>
  );

  return (
    <Card style={[styles.card, isLargeText && styles.stackedCard]}>
      <View style={[styles.status, !isLargeText && styles.fill]}>
        <StatusDot />
        <LiveRegion style={styles.fill}>
          {hasDevice || !isSupported ? (
            <Pressable
              accessibilityHint="Opens the list of rovers"
              onPress={openPicker}
              style={styles.summary}
            >
              {summary}
            </Pressable>
          ) : (
            <View accessible style={styles.summary}>
              {summary}
            </View>
          )}
        </LiveRegion>
      </View>
      {hasDevice ? (
        <Button label="Disconnect" onPress={disconnect} />
      ) : (
        <Button
          label="Connect"
          icon="bluetooth"
          variant="primary"
          isDisabled={!isSupported}
          onPress={openPicker}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  stackedCard: { flexDirection: 'column', alignItems: 'stretch' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  summary: { justifyContent: 'center', gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
